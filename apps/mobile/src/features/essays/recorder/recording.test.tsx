import { act, screen, waitFor } from '@testing-library/react-native';

import { recordAnnouncements } from '../../../../test/announcements';
import { createFakeDevice } from '../../../../test/device';
import { renderRecorder } from '../../../../test/memoryRecorder';
import { buildUnwrittenEssay } from '../../../../test/records/essays';
import { getCurrentRoute, pressButton } from '../../../../test/render';

const CLIPS_URL = '/essays/{id}/clips';

test('a recording is uploaded and becomes a clip that answers the shown question', async () => {
  const { server, startRecording } = await renderRecorder();
  await startRecording(42);

  await pressButton('Stop recording');

  expect(await screen.findByText('Writing it down…')).toBeOnTheScreen();
  const [upload] = server.getRequests('put', '/media/{key}');
  expect(server.getRequests('post', CLIPS_URL)).toMatchObject([
    { body: { audioKey: upload?.path.key, question: 'What could you see from the door of your first home?' } },
  ]);
});

test('nothing is announced while the microphone is open', async () => {
  const { startRecording } = await renderRecorder();
  const announcements = recordAnnouncements();

  await startRecording(590, 0);

  expect(announcements).toEqual([]);
});

test('announcements resume when the recording ends', async () => {
  const { startRecording } = await renderRecorder();
  await startRecording(42);
  const announcements = recordAnnouncements();

  await pressButton('Stop recording');

  await waitFor(() => expect(announcements).toContain('Saved. Tap to tell more.'));
});

test('a kill at minute four keeps four minutes', async () => {
  const { device, startRecording } = await renderRecorder();
  const { path } = await startRecording(240);
  const relaunchedDevice = createFakeDevice();
  device.fileSystem.files.forEach((file, filePath) => relaunchedDevice.fileSystem.files.set(filePath, file));
  device.preferenceStore.items.forEach((value, key) => relaunchedDevice.preferenceStore.items.set(key, value));
  const sizeBytes = device.fileSystem.getInfo(path)?.sizeBytes;
  await screen.unmount();

  await renderRecorder(buildUnwrittenEssay(), relaunchedDevice);

  await screen.findByText('Writing it down…');
  const audioFiles = [...relaunchedDevice.fileSystem.files].filter(([filePath]) => filePath.endsWith('.aac'));
  expect(audioFiles.map(([, file]) => file.bytes.length)).toEqual([sizeBytes]);
});

test('a phone call pauses the recording, and it can go on', async () => {
  const { startRecording } = await renderRecorder();
  const recording = await startRecording(240);

  await act(() => recording.interrupt());
  await pressButton('Continue');

  expect(recording.getStatus()).toMatchObject({ state: 'recording', durationSeconds: 240 });
});

test('a recorder failure keeps what was said', async () => {
  const { server, startRecording } = await renderRecorder();
  const recording = await startRecording(240);

  await act(() => recording.fail());

  expect(await screen.findByText('The recording was cut short.')).toBeOnTheScreen();
  await waitFor(() => expect(server.getRequests('post', CLIPS_URL)).toHaveLength(1));
});

test('a recording saves itself at ten minutes', async () => {
  const { startRecording } = await renderRecorder();

  await startRecording(601);

  expect(await screen.findByText('Ten minutes are saved.')).toBeOnTheScreen();
});

test('an empty recording gets a message and is not queued', async () => {
  const { startRecording } = await renderRecorder();
  await startRecording(0);

  await pressButton('Stop recording');

  expect(await screen.findByText('Nothing was recorded.')).toBeOnTheScreen();
  expect(screen.queryByText(/^Clip 1/)).toBeNull();
});

test('a long silence gets a warning', async () => {
  const { startRecording } = await renderRecorder();

  await startRecording(10, 0);

  expect(screen.getByText(/We can’t hear anything/)).toBeOnTheScreen();
});

test('a full disk is reported before recording starts', async () => {
  const { device } = await renderRecorder();
  device.fileSystem.availableBytes = 1_000_000;

  await pressButton('Start recording');

  expect(await screen.findByText('This phone has no room for a recording.')).toBeOnTheScreen();
  expect(device.audioRecorder.recordings).toEqual([]);
});

test('leaving in the middle of a recording saves it', async () => {
  const { server, startRecording } = await renderRecorder();
  await startRecording(30);

  await pressButton('Back');
  await pressButton('Save and leave');

  await waitFor(() => expect(server.getRequests('post', CLIPS_URL)).toHaveLength(1));
  expect(getCurrentRoute().name).toBe('Tabs');
});

test('a denied microphone offers the Settings app', async () => {
  const device = createFakeDevice();
  device.audioRecorder.permission = 'denied';
  await renderRecorder(buildUnwrittenEssay(), device);

  await pressButton('Open settings');

  expect(device.settingsLauncher.openCount).toBe(1);
});

test('the record button returns once the microphone is allowed in the Settings app', async () => {
  const device = createFakeDevice();
  device.audioRecorder.permission = 'denied';
  await renderRecorder(buildUnwrittenEssay(), device);
  await screen.findByText('The microphone is off');

  await act(() => device.appLifecycle.setForeground(false));
  device.audioRecorder.permission = 'granted';
  await act(() => device.appLifecycle.setForeground(true));

  expect(await screen.findByRole('button', { name: 'Start recording' })).toBeOnTheScreen();
});

test("an offline recording shows the phone's own preview", async () => {
  const { device, startRecording } = await renderRecorder();
  Object.assign(device.speechRecognizer, { isInstalled: true, fileTranscript: 'we had a persimmon tree' });
  await act(() => device.networkMonitor.setOnline(false));
  await startRecording(30);

  await pressButton('Stop recording');

  expect(await screen.findByText('we had a persimmon tree')).toBeOnTheScreen();
  expect(screen.getByText('Safe on this phone')).toBeOnTheScreen();
});

test('a refused recording stays playable and shareable', async () => {
  const { server, device, startRecording } = await renderRecorder();
  server.fail('post', CLIPS_URL, 'audio_unreadable', { status: 422 });
  await startRecording(30);
  await pressButton('Stop recording');
  await screen.findByText('This recording can’t be read.');

  await pressButton('Play clip 1');
  await pressButton('Share');

  await waitFor(() => expect(device.shareSheet.sharedFiles).toHaveLength(1));
  expect(device.audioPlayer.requests).toEqual([{ path: device.shareSheet.sharedFiles[0]?.path }]);
});
