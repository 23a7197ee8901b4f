import { screen, waitFor } from '@testing-library/react-native';

import { mockApi, type MockApi } from '../../../test/api';
import { createFakeDevice, type FakeDevice } from '../../../test/device';
import { mockGuardian } from '../../../test/guardian';
import { buildPhoto } from '../../../test/records/guardian';
import { renderComponent } from '../../../test/render';
import { NewPhotoForm } from './NewPhotoForm';

let server: MockApi;
let device: FakeDevice;

const startApp = () => renderComponent(<NewPhotoForm childId="child-mina" onAdded={jest.fn()} />, { device });

async function endAppBehindCamera() {
  const pickPhoto = jest.spyOn(device.imagePicker, 'pickPhoto').mockReturnValue(new Promise(jest.fn()));
  const { user, unmount } = await startApp();
  await user.press(screen.getByRole('button', { name: 'Take a photo' }));
  await waitFor(() => expect(pickPhoto).toHaveBeenCalled());
  await unmount();
  device.imagePicker.hasPendingPhoto = true;
}

beforeEach(() => {
  device = createFakeDevice();
  server = mockApi();
  mockGuardian(server);
  server.on('put', '/media/{key}', { key: 'mina.jpg', contentType: 'image/jpeg', sizeBytes: 4 });
  server.on('post', '/photos', buildPhoto());
});

test('the next start adds the photo for the person it was taken of', async () => {
  await endAppBehindCamera();

  await startApp();

  expect(await screen.findByText(/^Your photo is saved\./)).toBeOnTheScreen();
  expect(server.getRequests('post', '/photos')).toMatchObject([{ body: { subject: 'child', childId: 'child-mina' } }]);
});

test('a recovered group photo is refused and not uploaded', async () => {
  await endAppBehindCamera();
  device.faceDetector.faceCount = 3;

  await startApp();

  expect(await screen.findByText(/Use a photo showing one face/)).toBeOnTheScreen();
  expect(server.getRequests('put', '/media/{key}')).toEqual([]);
});

test('a photo that this account did not ask for is deleted and not uploaded', async () => {
  const remove = jest.spyOn(device.fileSystem, 'remove');
  device.imagePicker.hasPendingPhoto = true;

  await startApp();

  await waitFor(() => expect(remove).toHaveBeenCalledWith('cache/photos/photo-0.jpg'));
  expect(server.getRequests('put', '/media/{key}')).toEqual([]);
});
