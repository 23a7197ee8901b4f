import { createAudioPlayer as createNativePlayer, setAudioModeAsync, type AudioStatus } from 'expo-audio';

import { IDLE_PLAYBACK_STATUS, type AudioPlayer, type PlaybackRequest, type PlaybackStatus } from '../audio';
import { startAudioActivity, type AudioActivity } from '../audioActivity';
import type { AudioFocus } from '../audioFocus';
import { createEmitter } from '../subscription';
import { PLAYBACK_MODE } from './audioModes';
import { getExistingFile } from './files';

export function createAudioPlayer(audioFocus: AudioFocus): AudioPlayer {
  // One native player for all files keeps the audio session and Android's foreground service alive between pages.
  const player = createNativePlayer(null, { updateInterval: 250, keepAudioSessionActive: true });
  const { subscribe, emit } = createEmitter<PlaybackStatus>();
  let status = IDLE_PLAYBACK_STATUS;
  let activity: AudioActivity | undefined;
  /** False from a request until the native player has its file. Events in between belong to the previous file. */
  let isLoaded = false;
  let rate = 1;
  let hasLockScreenControls = false;

  const updateStatus = (change: Partial<PlaybackStatus>) => {
    status = { ...status, ...change };
    emit(status);
  };

  const setLockScreenControls = (metadata: PlaybackRequest['lockScreen']) => {
    if (metadata === undefined) {
      if (hasLockScreenControls) player.clearLockScreenControls();
    } else if (hasLockScreenControls) player.updateLockScreenMetadata(metadata);
    else player.setActiveForLockScreen(true, metadata);
    hasLockScreenControls = metadata !== undefined;
  };

  // iOS keeps the pitch algorithm per file, so the rate is applied again after each `replace`.
  const applyRate = () => player.setPlaybackRate(rate, 'high');

  const loadFile = async ({ path, lockScreen }: PlaybackRequest, requestActivity: AudioActivity) => {
    await setAudioModeAsync(PLAYBACK_MODE);
    if (!requestActivity.isActive()) return;
    player.replace({ uri: getExistingFile(path).uri });
    isLoaded = true;
    applyRate();
    setLockScreenControls(lockScreen);
    if (status.state === 'playing') player.play();
  };

  player.addListener('playbackStatusUpdate', (event: AudioStatus) => {
    if (!isLoaded) return;
    if (event.error) activity?.fail(new Error(`Playback failed: ${event.error}`));
    else if (event.didJustFinish) activity?.finish();
    else if (event.isLoaded && !event.isBuffering) {
      // The native player pauses at the end of the file just before it reports the end.
      const isAtEnd = event.duration > 0 && event.currentTime >= event.duration;
      const state = event.playing || isAtEnd ? 'playing' : 'paused';
      updateStatus({ state, positionSeconds: event.currentTime, durationSeconds: event.duration });
    }
  });

  return {
    subscribe,
    getStatus: () => status,
    async play(request) {
      const requestActivity = startAudioActivity(audioFocus, () => {
        isLoaded = false;
        player.pause();
        updateStatus(IDLE_PLAYBACK_STATUS);
      });
      activity = requestActivity;
      rate = request.rate ?? 1;
      updateStatus({ state: 'playing', path: request.path });
      loadFile(request, requestActivity).catch(requestActivity.fail);
      return requestActivity.result;
    },
    pause() {
      if (status.state !== 'playing') return;
      player.pause();
      updateStatus({ state: 'paused' });
    },
    resume() {
      if (status.state !== 'paused') return;
      if (isLoaded) player.play();
      updateStatus({ state: 'playing' });
    },
    setRate(nextRate) {
      rate = nextRate;
      applyRate();
    },
    stop() {
      activity?.stop();
      setLockScreenControls(undefined);
    },
  };
}
