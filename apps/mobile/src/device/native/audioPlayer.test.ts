import type { AudioStatus } from 'expo-audio';

import { flushPromises } from '../../../test/timers';
import { createAudioFocus } from '../audioFocus';
import { createAudioPlayer } from './audioPlayer';

const mockNativePlayer = {
  addListener: jest.fn<void, [string, (event: Partial<AudioStatus>) => void]>(),
  clearLockScreenControls: jest.fn(),
  pause: jest.fn(),
  play: jest.fn(),
  replace: jest.fn(),
  setActiveForLockScreen: jest.fn(),
  setPlaybackRate: jest.fn(),
  updateLockScreenMetadata: jest.fn(),
};
jest.mock('expo-audio', () => ({
  createAudioPlayer: () => mockNativePlayer,
  setAudioModeAsync: async () => undefined,
}));
jest.mock('./files', () => ({ getExistingFile: (path: string) => ({ uri: `file:///${path}` }) }));

const REQUEST = { path: 'cache/page.mp3', lockScreen: { title: 'The Moon Rabbit', artist: 'Dotori' } } as const;
const emitStatus = (event: Partial<AudioStatus>) => mockNativePlayer.addListener.mock.lastCall?.[1](event);

async function startPlayback(rate?: number) {
  const player = createAudioPlayer(createAudioFocus());
  const result = player.play({ ...REQUEST, rate });
  await flushPromises();
  return { player, result };
}

beforeEach(() => jest.clearAllMocks());

test('resolves when the file ends', async () => {
  const { result } = await startPlayback();

  emitStatus({ didJustFinish: true });

  await expect(result).resolves.toBe('finished');
});

test('rejects when the file cannot be decoded', async () => {
  const { result } = await startPlayback();

  emitStatus({ error: 'Source error' });

  await expect(result).rejects.toThrow('Playback failed: Source error');
});

test('keeps the pitch at another rate', async () => {
  await startPlayback(1.5);

  expect(mockNativePlayer.setPlaybackRate).toHaveBeenCalledWith(1.5, 'high');
});

test('follows a pause made by the system', async () => {
  const { player } = await startPlayback();

  emitStatus({ isLoaded: true, playing: false, currentTime: 3, duration: 10 });

  expect(player.getStatus()).toEqual({ state: 'paused', path: REQUEST.path, positionSeconds: 3, durationSeconds: 10 });
});

test('does not start a file that was paused while it loaded', async () => {
  const player = createAudioPlayer(createAudioFocus());

  void player.play(REQUEST);
  player.pause();
  await flushPromises();

  expect(mockNativePlayer.play).not.toHaveBeenCalled();
});

test('the end of the previous file does not end the next one', async () => {
  const { player } = await startPlayback();

  void player.play({ path: 'cache/next.mp3' });
  emitStatus({ didJustFinish: true });

  expect(player.getStatus()).toMatchObject({ state: 'playing', path: 'cache/next.mp3' });
});

test('keeps the lock-screen controls from one file to the next', async () => {
  const { player } = await startPlayback();

  emitStatus({ didJustFinish: true });
  void player.play(REQUEST);
  await flushPromises();

  expect(mockNativePlayer.setActiveForLockScreen).toHaveBeenCalledTimes(1);
  expect(mockNativePlayer.clearLockScreenControls).not.toHaveBeenCalled();
});

test('stop removes the lock-screen controls', async () => {
  const { player } = await startPlayback();

  player.stop();

  expect(mockNativePlayer.clearLockScreenControls).toHaveBeenCalledTimes(1);
});
