import { screen, waitFor } from '@testing-library/react-native';

import { mockApi } from '../../../test/api';
import { createFakeDevice } from '../../../test/device';
import { createRefusedClip } from '../../../test/memoryRecorder';
import { buildUnwrittenEssay } from '../../../test/records/essays';
import { getCurrentRoute, renderComponent, renderScreen } from '../../../test/render';
import { UnsentWorkBanner } from './UnsentWorkBanner';
import { UnsentWorkScreen } from './UnsentWorkScreen';

async function renderRefusedClip() {
  const device = createFakeDevice();
  await createRefusedClip(device, 'storage_limit_reached');
  const server = mockApi();
  const { user } = await renderScreen('UnsentWork', UnsentWorkScreen, { device });
  return { server, device, user };
}

test('the banner leads to refused work', async () => {
  const device = createFakeDevice();
  await createRefusedClip(device, 'storage_limit_reached');
  const { user } = await renderComponent(<UnsentWorkBanner />, { device });

  await user.press(screen.getByRole('button', { name: 'Take a look' }));

  expect(getCurrentRoute().name).toBe('UnsentWork');
});

test('a refused item says why', async () => {
  await renderRefusedClip();

  expect(screen.getByText('Your Library is full.')).toBeOnTheScreen();
});

test('a refused text can be shared', async () => {
  const { device, user } = await renderRefusedClip();

  await user.press(screen.getByRole('button', { name: 'Share' }));

  await waitFor(() => expect(device.shareSheet.sharedFiles).toHaveLength(1));
  const texts = await Promise.all(device.shareSheet.sharedFiles.map(({ path }) => device.fileSystem.readText(path)));
  expect(texts).toEqual(['We had a tree.']);
});

test('a refused item can be sent again', async () => {
  const { server, user } = await renderRefusedClip();
  server.on('post', '/essays/{id}/clips', buildUnwrittenEssay());

  await user.press(screen.getByRole('button', { name: 'Send again' }));

  await waitFor(() => expect(server.getRequests('post', '/essays/{id}/clips')).toHaveLength(1));
  expect(screen.getByText('Nothing needs your attention')).toBeOnTheScreen();
});
