import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { mockApi, type MockApi } from '../../../test/api';
import { createFakeDevice, type FakeDevice } from '../../../test/device';
import { mockGuardian } from '../../../test/guardian';
import { buildPhoto, UNVERIFIED_STATUS } from '../../../test/records/guardian';
import { buildChild } from '../../../test/records/stories';
import { getCurrentRoute, pressButton, renderComponent } from '../../../test/render';
import { AddPhotoRow } from './AddPhotoRow';

let server: MockApi;
let device: FakeDevice;
const onChange = jest.fn();

const renderRow = (photoId: string | null = null) =>
  renderComponent(<AddPhotoRow childId="child-mina" photoId={photoId} onChange={onChange} />, { device });

async function openPicker() {
  await renderRow();
  await pressButton(/Add photo/);
}

beforeEach(() => {
  onChange.mockClear();
  device = createFakeDevice();
  server = mockApi();
  mockGuardian(server);
  server.on('get', '/children', [buildChild(), buildChild({ id: 'child-leo', name: 'Leo' })]);
  server.on('get', '/photos', []);
  server.on('put', '/media/{key}', { key: 'mina.jpg', contentType: 'image/jpeg', sizeBytes: 4 });
  server.on('post', '/photos', buildPhoto());
});

test('an unverified user is sent to verification first', async () => {
  mockGuardian(server, UNVERIFIED_STATUS);

  await openPicker();

  await waitFor(() => expect(getCurrentRoute().name).toBe('GuardianVerification'));
});

test('a photo with one face is uploaded and chosen', async () => {
  await openPicker();

  await pressButton('Choose a photo');

  await waitFor(() => expect(onChange).toHaveBeenCalledWith('photo-mina'));
  const storageKey = server.getRequests('post', '/photos')[0]?.body.storageKey;
  expect(server.getRequests('put', '/media/{key}')).toMatchObject([{ path: { key: storageKey } }]);
  expect(server.getRequests('post', '/photos')[0]?.body).toMatchObject({
    subject: 'child',
    childId: 'child-mina',
    faceCount: 1,
  });
});

test('a parent’s photo belongs to no child', async () => {
  await openPicker();

  await userEvent.press(await screen.findByRole('button', { name: 'Parent' }));
  await pressButton('Take a photo');

  await waitFor(() =>
    expect(server.getRequests('post', '/photos')).toMatchObject([{ body: { subject: 'parent', childId: null } }]),
  );
});

test.each([0, 3])('a photo with %d faces is refused and not uploaded', async (faceCount) => {
  device.faceDetector.faceCount = faceCount;
  await openPicker();

  await pressButton('Choose a photo');

  expect(await screen.findByText('Use a photo showing one face.')).toBeOnTheScreen();
  expect(server.getRequests('put', '/media/{key}')).toEqual([]);
});

test('a failed upload leaves no copy on the phone', async () => {
  server.disconnect('put', '/media/{key}');
  await openPicker();

  await pressButton('Choose a photo');

  await screen.findByText('Dotori can’t be reached right now.');
  expect(device.fileSystem.listFiles('cache/photos')).toEqual([]);
});

test('a denied camera offers the system settings', async () => {
  device.imagePicker.nextStatus = 'denied';
  await openPicker();

  await pressButton('Take a photo');
  await pressButton('Open settings');

  expect(device.settingsLauncher.openCount).toBe(1);
});

test('the user can go on without a photo', async () => {
  await openPicker();

  await pressButton('Continue without a photo');

  expect(onChange).toHaveBeenCalledWith(null);
});

test('the saved photos on offer are this child’s and the parents’', async () => {
  server.on('get', '/photos', [
    buildPhoto(),
    buildPhoto({ id: 'photo-leo', childId: 'child-leo' }),
    buildPhoto({ id: 'photo-parent', subject: 'parent', childId: null }),
  ]);

  await openPicker();

  await screen.findByRole('radio', { name: 'Photo of Mina' });
  expect(screen.getByRole('radio', { name: 'Photo of Parent' })).toBeOnTheScreen();
  expect(screen.queryByRole('radio', { name: 'Photo of Leo' })).toBeNull();
});

test('a chosen photo that has been deleted is cleared', async () => {
  await renderRow('photo-deleted');

  await waitFor(() => expect(onChange).toHaveBeenCalledWith(null));
});
