import { act, screen } from '@testing-library/react-native';

import { mockApi } from '../../../test/api';
import { createFakeDevice, type FakeDevice } from '../../../test/device';
import { renderComponent } from '../../../test/render';
import { DictationField } from './DictationField';

let device: FakeDevice;

async function startDictation() {
  const onChangeText = jest.fn();
  const rendering = await renderComponent(<DictationField label="Idea" language="ko" onChangeText={onChangeText} />, {
    device,
  });
  await rendering.user.press(await screen.findByRole('button', { name: 'Dictate' }));
  return { ...rendering, onChangeText };
}

beforeEach(() => {
  mockApi();
  device = createFakeDevice();
  device.speechRecognizer.isInstalled = true;
});

test('recognition uses the record’s language', async () => {
  await startDictation();

  expect(device.speechRecognizer.request?.language).toBe('ko');
});

test('a final result, a pause and another final result are both in the field', async () => {
  await startDictation();

  await act(() => device.speechRecognizer.emitSegment('공룡이'));
  await act(() => device.speechRecognizer.emitSegment('날아요'));

  expect(screen.getByDisplayValue('공룡이 날아요')).toBeOnTheScreen();
});

test('an interim result is reported, and its final result replaces it', async () => {
  const { onChangeText } = await startDictation();

  await act(() => device.speechRecognizer.emitSegment('공룡', { isFinal: false }));
  await act(() => device.speechRecognizer.emitSegment('공룡이'));

  expect(onChangeText.mock.calls).toEqual([['공룡'], ['공룡이']]);
});

test('a result that arrives after unmounting is dropped', async () => {
  const { onChangeText, unmount } = await startDictation();
  const { request } = device.speechRecognizer;
  await unmount();

  request?.onSegment({ text: '공룡이', isFinal: true });

  expect(onChangeText).not.toHaveBeenCalled();
});

test('unmounting stops listening', async () => {
  const { unmount } = await startDictation();

  await unmount();

  expect(device.speechRecognizer.request).toBeNull();
});

test('a denied microphone offers the system settings', async () => {
  device.audioRecorder.permission = 'denied';
  const { user } = await startDictation();

  await user.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(device.settingsLauncher.openCount).toBe(1);
});
