import { screen } from '@testing-library/react-native';

import { mockApi, type MockApi } from '../../../test/api';
import { enterPin, mockGuardian } from '../../../test/guardian';
import { buildGuardianStatus, buildPhoto } from '../../../test/records/guardian';
import { buildChild } from '../../../test/records/stories';
import { pressButton, renderScreen } from '../../../test/render';
import { PhotosScreen } from './PhotosScreen';

let server: MockApi;

const removeServerPhotos = () => server.on('get', '/photos', []);

async function renderPhotos() {
  await renderScreen('Photos', PhotosScreen);
  await screen.findByLabelText('Photo of Mina');
}

async function withdrawConsent() {
  await pressButton('Withdraw consent');
  await pressButton('Withdraw and delete');
  await enterPin();
}

beforeEach(() => {
  server = mockApi();
  mockGuardian(server);
  server.on('get', '/children', [buildChild()]);
  server.on('get', '/photos', [buildPhoto()]);
});

test('a photo is deleted after a confirmation', async () => {
  server.on('delete', '/photos/{id}', removeServerPhotos);
  await renderPhotos();

  await pressButton('Delete the photo of Mina');
  await pressButton('Delete');

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  expect(server.getRequests('delete', '/photos/{id}')).toMatchObject([{ path: { id: 'photo-mina' } }]);
});

test('deleting all photos keeps the consent', async () => {
  server.on('delete', '/photos', removeServerPhotos);
  await renderPhotos();

  await pressButton('Delete all photos');
  await pressButton('Delete all');
  await enterPin();

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  expect(screen.getByText('You have allowed photos')).toBeOnTheScreen();
});

test('withdrawing the consent hides the photos', async () => {
  server.on('put', '/guardian/consent', buildGuardianStatus({ hasPhotoConsent: false }));
  await renderPhotos();

  await withdrawConsent();

  expect(await screen.findByText('Photos are off')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Photo of Mina')).toBeNull();
});

test('a failed withdrawal says that the consent still stands', async () => {
  server.disconnect('put', '/guardian/consent');
  await renderPhotos();

  await withdrawConsent();

  expect(await screen.findByText(/^Your consent was not withdrawn\./)).toBeOnTheScreen();
});
