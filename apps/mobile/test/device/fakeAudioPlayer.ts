import { createEmitter, type AudioPlayer, type PlaybackRequest, type PlaybackStatus } from '../../src/device';
import { IDLE_PLAYBACK_STATUS } from '../../src/device/audio';
import { startAudioActivity, type AudioActivity } from '../../src/device/audioActivity';
import type { AudioFocus } from '../../src/device/audioFocus';
import type { FakeFileSystem } from './fakeFileSystem';

export interface FakeAudioPlayer extends AudioPlayer {
  requests: PlaybackRequest[];
  rate: number;
  /** Plays the current file to its end. */
  finish: () => void;
  fail: () => void;
}

export function createFakeAudioPlayer(audioFocus: AudioFocus, fileSystem: FakeFileSystem): FakeAudioPlayer {
  const { subscribe, emit } = createEmitter<PlaybackStatus>();
  let status = IDLE_PLAYBACK_STATUS;
  let activity: AudioActivity | undefined;

  const setStatus = (nextStatus: PlaybackStatus) => {
    status = nextStatus;
    emit(status);
  };
  const setState = (state: 'playing' | 'paused') => {
    if (activity?.isActive()) setStatus({ ...status, state });
  };

  const player: FakeAudioPlayer = {
    requests: [],
    rate: 1,
    subscribe,
    getStatus: () => status,
    async play(request) {
      fileSystem.readBytes(request.path);
      activity = startAudioActivity(audioFocus, () => setStatus(IDLE_PLAYBACK_STATUS));
      player.requests.push(request);
      player.rate = request.rate ?? 1;
      setStatus({ state: 'playing', path: request.path, positionSeconds: 0, durationSeconds: 10 });
      return activity.result;
    },
    pause: () => setState('paused'),
    resume: () => setState('playing'),
    setRate(rate) {
      player.rate = rate;
    },
    stop: () => activity?.stop(),
    finish: () => activity?.finish(),
    fail: () => activity?.fail(new Error('The audio file cannot be decoded.')),
  };
  return player;
}
