import { act, screen } from '@testing-library/react-native';

import { mockApi } from '../../../test/api';
import { createFakeDevice, type FakeDevice } from '../../../test/device';
import { renderComponent } from '../../../test/render';
import { DictationButton } from './DictationButton';

let device: FakeDevice;

async function startDictation() {
  const onText = jest.fn();
  const rendering = await renderComponent(<DictationButton language="ko" onText={onText} />, { device });
  await rendering.user.press(await screen.findByRole('button', { name: 'Dictate' }));
  return { ...rendering, onText };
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

test('a final result, a pause and another final result are both delivered', async () => {
  const { onText } = await startDictation();

  await act(() => device.speechRecognizer.emitSegment('공룡이'));
  await act(() => device.speechRecognizer.emitSegment('날아요'));

  expect(onText.mock.calls).toEqual([['공룡이'], ['날아요']]);
});

test('interim text is shown and not delivered', async () => {
  const { onText } = await startDictation();

  await act(() => device.speechRecognizer.emitSegment('공룡', { isFinal: false }));

  expect(screen.getByText('공룡')).toBeOnTheScreen();
  expect(onText).not.toHaveBeenCalled();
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
