import { createEmitter, type AudioPlayer, type FileSystem, type PlaybackStatus } from '@dotori/mobile/src/device';
import { IDLE_PLAYBACK_STATUS } from '@dotori/mobile/src/device/audio';
import { startAudioActivity, type AudioActivity } from '@dotori/mobile/src/device/audioActivity';
import type { AudioFocus } from '@dotori/mobile/src/device/audioFocus';

import type { PreviewLog } from '../options';

export function createAudioPlayer(audioFocus: AudioFocus, fileSystem: FileSystem, log: PreviewLog): AudioPlayer {
  const { subscribe, emit } = createEmitter<PlaybackStatus>();
  let status = IDLE_PLAYBACK_STATUS;
  let playback: { audio: HTMLAudioElement; activity: AudioActivity } | undefined;

  const setStatus = (nextStatus: PlaybackStatus) => {
    status = nextStatus;
    emit(status);
  };
  const resume = () => {
    if (!playback?.activity.isActive()) return;
    const { audio, activity } = playback;
    audio.play().catch((error: DOMException) => {
      // A pause before the first frame aborts the request, which is not a failure.
      if (error.name !== 'AbortError') activity.fail(error);
    });
  };

  return {
    subscribe,
    resume,
    getStatus: () => status,
    async play({ path, rate = 1 }) {
      const audio = new Audio(fileSystem.getUri(path));
      const activity = startAudioActivity(audioFocus, () => {
        audio.pause();
        setStatus(IDLE_PLAYBACK_STATUS);
      });
      const publishStatus = () => {
        if (!activity.isActive() || audio.ended) return;
        const state = audio.paused ? 'paused' : 'playing';
        setStatus({ state, path, positionSeconds: audio.currentTime, durationSeconds: audio.duration || 0 });
      };
      for (const eventName of ['play', 'pause', 'timeupdate']) audio.addEventListener(eventName, publishStatus);
      audio.addEventListener('ended', activity.finish);
      audio.addEventListener('error', () => activity.fail(new Error(`Cannot play ${path}.`)));
      audio.playbackRate = rate;
      playback = { audio, activity };
      log.playbacks.push({ path, rate });
      resume();
      publishStatus();
      return activity.result;
    },
    pause: () => playback?.audio.pause(),
    setRate(rate) {
      if (playback !== undefined) playback.audio.playbackRate = rate;
    },
    stop: () => playback?.activity.stop(),
  };
}
