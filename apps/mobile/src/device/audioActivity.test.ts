import { startAudioActivity } from './audioActivity';
import { createAudioFocus } from './audioFocus';

test('a new activity stops the current one', async () => {
  const audioFocus = createAudioFocus();
  const firstActivity = startAudioActivity(audioFocus, jest.fn());

  startAudioActivity(audioFocus, jest.fn());

  await expect(firstActivity.result).resolves.toBe('stopped');
});

test('no activity starts while a recording holds the focus', () => {
  const audioFocus = createAudioFocus();
  audioFocus.acquire({});

  expect(() => startAudioActivity(audioFocus, jest.fn())).toThrow('An open recording holds the audio focus.');
});

test('an activity starts once the recording has released the focus', () => {
  const audioFocus = createAudioFocus();
  const releaseFocus = audioFocus.acquire({});

  releaseFocus();

  expect(startAudioActivity(audioFocus, jest.fn()).isActive()).toBe(true);
});

test('an activity ignores a callback that arrives after it has ended', () => {
  const onEnd = jest.fn();
  const activity = startAudioActivity(createAudioFocus(), onEnd);

  activity.stop();
  activity.finish();

  expect(onEnd.mock.calls).toEqual([['stopped']]);
});
