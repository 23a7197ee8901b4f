import { screen, waitFor } from '@testing-library/react-native';

import { mockApi } from '../../../test/api';
import { createFakeDevice, type FakeDevice } from '../../../test/device';
import { enterPin, mockGuardian } from '../../../test/guardian';
import { pressButton, renderScreen } from '../../../test/render';
import { DownloadError } from '../../device';
import { toLocalDate } from '../../locales';
import { AccountExportScreen } from './AccountExportScreen';

let device: FakeDevice;

const renderExport = () => renderScreen('AccountExport', AccountExportScreen, { device });
const listArchives = () => [...device.fileSystem.files.keys()].filter((path) => path.endsWith('.zip'));

async function startExport() {
  await renderExport();
  await pressButton('Create export');
  await enterPin();
}

beforeEach(() => {
  device = createFakeDevice();
  mockGuardian(mockApi());
});

test('nothing is downloaded before the PIN', async () => {
  await renderExport();

  await pressButton('Create export');

  await screen.findByLabelText('Guardian PIN');
  expect(device.fileSystem.downloads).toEqual([]);
});

test('the archive is saved under a dated name', async () => {
  await startExport();

  await pressButton('Save to device');

  await screen.findByText('Saved to your device.');
  expect(device.shareSheet.savedFiles).toMatchObject([{ fileName: `Dotori ${toLocalDate()}.zip` }]);
});

test('leaving the screen deletes the archive', async () => {
  await startExport();
  await screen.findByRole('button', { name: 'Share' });
  expect(listArchives()).toHaveLength(1);

  await pressButton('Back');

  await waitFor(() => expect(listArchives()).toEqual([]));
});

test('Cancel aborts the download', async () => {
  device.fileSystem.fetchFile = () => new Promise(jest.fn());
  await startExport();

  await pressButton('Cancel');

  expect(device.fileSystem.downloads[0]?.signal?.aborted).toBe(true);
  expect(await screen.findByRole('button', { name: 'Create export' })).toBeOnTheScreen();
});

test('a broken download can be retried', async () => {
  jest.spyOn(device.fileSystem, 'fetchFile').mockRejectedValueOnce(new DownloadError(null));
  await startExport();

  await pressButton('Retry');

  expect(await screen.findByText(/^Your export is ready/)).toBeOnTheScreen();
});

test('a retry after the unlock has expired asks for the PIN again', async () => {
  jest.spyOn(device.fileSystem, 'fetchFile').mockRejectedValueOnce(new DownloadError(403));
  await startExport();

  await pressButton('Retry');

  expect(await screen.findByLabelText('Guardian PIN')).toBeOnTheScreen();
});

test('offline, the export is disabled', async () => {
  device.networkMonitor.setOnline(false);

  await renderExport();

  expect(screen.getByRole('button', { name: 'Create export' })).toBeDisabled();
});
