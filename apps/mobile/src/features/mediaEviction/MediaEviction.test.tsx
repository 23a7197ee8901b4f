import { act, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';

import { mockApi, TEST_USER_ID } from '../../../test/api';
import { createFakeDevice, type FakeDevice } from '../../../test/device';
import { renderRecorder } from '../../../test/memoryRecorder';
import { buildLibraryItem } from '../../../test/records/account';
import { pressButton, renderComponent } from '../../../test/render';
import { MediaImage } from '../../api';
import { Button } from '../../components';
import { getFileName, type FilePath } from '../../device';
import { getAccountStorage } from '../../session/accountStorage';
import { LibraryScreen } from '../library';
import { MAX_EVICTABLE_MEDIA_BYTES } from './MediaEviction';

const MEDIA_DIRECTORY: FilePath = `${getAccountStorage(TEST_USER_ID).directory}/media`;
/** Zero-filled and never written, so it takes no physical memory. */
const HALF_LIMIT_BYTES = new Uint8Array(MAX_EVICTABLE_MEDIA_BYTES / 2);

let device: FakeDevice;

/** Stores files of half the limit each, oldest first, all newer than any existing file. */
function storeLargeFiles(...keys: string[]) {
  const { files } = device.fileSystem;
  for (const key of keys) {
    files.set(`${MEDIA_DIRECTORY}/${key}`, { bytes: HALF_LIMIT_BYTES, modifiedAt: Date.now() + files.size });
  }
}

const listStoredKeys = () => device.fileSystem.listFiles(MEDIA_DIRECTORY).map(({ path }) => getFileName(path));
const moveToBackground = () => act(async () => device.appLifecycle.setForeground(false));

function ImageToggle({ mediaKey }: { mediaKey: string }) {
  const [isVisible, setIsVisible] = useState(true);
  return (
    <>
      <Button label="Toggle" onPress={() => setIsVisible(!isVisible)} />
      {isVisible && <MediaImage mediaKey={mediaKey} alt="Illustration" />}
    </>
  );
}

beforeEach(() => {
  mockApi();
  device = createFakeDevice();
});

test('the oldest files beyond the limit are evicted', async () => {
  storeLargeFiles('a.jpg', 'b.aac', 'c.jpg', 'd.jpg');
  await renderComponent(<></>, { device });

  await moveToBackground();

  expect(listStoredKeys()).toEqual(['c.jpg', 'd.jpg']);
});

test('a PDF is not evicted', async () => {
  storeLargeFiles('book.pdf', 'a.jpg', 'b.jpg', 'c.jpg');
  await renderComponent(<></>, { device });

  await moveToBackground();

  expect(listStoredKeys()).toEqual(['book.pdf', 'b.jpg', 'c.jpg']);
});

test('a cover is not evicted, also when the Library is not open', async () => {
  mockApi().on('get', '/library', { items: [buildLibraryItem({ coverKey: 'cover.jpg' })], nextCursor: null });
  storeLargeFiles('cover.jpg', 'a.jpg', 'b.jpg', 'c.jpg');
  const { unmount } = await renderComponent(<LibraryScreen />, { device });
  await screen.findByRole('button', { name: /^Options for/ });
  await unmount();
  await renderComponent(<></>, { device });

  await moveToBackground();

  expect(listStoredKeys()).toEqual(['cover.jpg', 'b.jpg', 'c.jpg']);
});

test('an unsent recording is not evicted', async () => {
  const { startRecording } = await renderRecorder(undefined, device);
  await act(() => device.networkMonitor.setOnline(false));
  await startRecording(30);
  await pressButton('Stop recording');
  await screen.findByRole('button', { name: 'Start recording' });
  storeLargeFiles('a.jpg', 'b.jpg', 'c.jpg');

  await moveToBackground();

  expect(listStoredKeys()).toEqual([expect.stringMatching(/\.aac$/), 'b.jpg', 'c.jpg']);
});

test('a displayed illustration is not evicted', async () => {
  storeLargeFiles('page.jpg', 'a.jpg', 'b.jpg', 'c.jpg');
  await renderComponent(<MediaImage mediaKey="page.jpg" alt="Illustration" />, { device });

  await moveToBackground();

  expect(listStoredKeys()).toEqual(['page.jpg', 'b.jpg', 'c.jpg']);
});

test('an evicted illustration is downloaded when it is displayed again', async () => {
  storeLargeFiles('page.jpg', 'a.jpg', 'b.jpg');
  const { user } = await renderComponent(<ImageToggle mediaKey="page.jpg" />, { device });
  await user.press(screen.getByRole('button', { name: 'Toggle' }));
  await moveToBackground();

  await user.press(screen.getByRole('button', { name: 'Toggle' }));

  await waitFor(() => expect(device.fileSystem.downloads).toMatchObject([{ path: `${MEDIA_DIRECTORY}/page.jpg` }]));
});
