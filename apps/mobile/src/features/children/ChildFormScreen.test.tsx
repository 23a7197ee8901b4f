import { useQueryClient } from '@tanstack/react-query';
import { screen, waitFor, within } from '@testing-library/react-native';
import { useEffect } from 'react';

import { type MockApi, mockApi, TEST_USER_ID } from '../../../test/api';
import { mockGuardian } from '../../../test/guardian';
import { UNVERIFIED_STATUS } from '../../../test/records/guardian';
import { buildChild, buildStory } from '../../../test/records/stories';
import { getCurrentRoute, renderScreen } from '../../../test/render';
import type { FilePath } from '../../device';
import type { ScreenProps } from '../../routes';
import { getAccountStorage } from '../../session/accountStorage';
import { ChildFormScreen } from './ChildFormScreen';

const mina = buildChild();
let server: MockApi;

beforeEach(() => {
  server = mockApi();
  server.on('get', '/children', [mina]);
  server.on('post', '/children', ({ body }) => buildChild({ name: body.name }));
  server.on('put', '/children/{id}', mina);
});

async function openMina() {
  const { user } = await renderScreen('ChildForm', ChildFormScreen, { params: { childId: mina.id } });
  await screen.findByDisplayValue('Mina');
  return user;
}

async function waitForSavedProfile() {
  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  return server.getRequests('put', '/children/{id}')[0]?.body;
}

test('creates a profile from the typed fields and the chosen chips', async () => {
  const { user } = await renderScreen('ChildForm', ChildFormScreen);

  await user.paste(screen.getByLabelText('Name'), ' Leo ');
  await user.paste(screen.getByLabelText('Age'), '８');
  await user.press(screen.getByRole('radio', { name: 'Boy' }));
  await user.press(screen.getByRole('checkbox', { name: 'Robots' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  await waitFor(() => expect(getCurrentRoute().name).toBe('Tabs'));
  expect(server.getRequests('post', '/children')).toMatchObject([
    { body: { name: 'Leo', age: 8, gender: 'boy', interests: ['robots'], appearance: null } },
  ]);
});

test('names each invalid field and sends nothing', async () => {
  const { user } = await renderScreen('ChildForm', ChildFormScreen);

  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(screen.getByText('Enter a name.')).toBeOnTheScreen();
  expect(screen.getByText('Enter an age from 2 to 12.')).toBeOnTheScreen();
  expect(screen.getByText('Pick at least one.')).toBeOnTheScreen();
  expect(server.getRequests('post', '/children')).toEqual([]);
});

test('sets no native length limit, which would cut a Hangul or pinyin composition', async () => {
  await openMina();

  expect(screen.getByLabelText('Name')).not.toHaveProp('maxLength');
});

test('saves an interest that was typed but not added', async () => {
  const user = await openMina();

  await user.paste(screen.getByLabelText('Something else'), 'kites');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect((await waitForSavedProfile())?.interests).toEqual(['dinosaurs', 'space', 'kites']);
});

test('saves the look from the avatar builder', async () => {
  const user = await openMina();

  await user.press(screen.getByRole('button', { name: 'Change the look' }));
  await user.press(screen.getByRole('radio', { name: 'Curly' }));
  await user.press(screen.getByRole('radio', { name: 'With glasses' }));
  await user.press(screen.getByRole('button', { name: 'Done' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect((await waitForSavedProfile())?.appearance).toMatchObject({ hairStyle: 'curly', hasGlasses: true });
});

test('saves a new companion', async () => {
  const user = await openMina();

  await user.press(screen.getByRole('button', { name: 'Add a companion' }));
  const sheet = within(screen.getByLabelText('Add a companion'));
  await user.press(sheet.getByRole('radio', { name: 'Pet' }));
  await user.paste(sheet.getByLabelText('Name'), 'Bori');
  await user.press(sheet.getByRole('button', { name: 'Done' }));
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect((await waitForSavedProfile())?.companions).toEqual([{ kind: 'pet', name: 'Bori', description: '' }]);
});

test('keeps the typed name when saving fails', async () => {
  server.disconnect('put', '/children/{id}');
  const user = await openMina();

  await user.paste(screen.getByLabelText('Name'), 'Minji');
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByRole('alert')).toBeOnTheScreen();
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Minji');
});

test('asks before leaving with unsaved changes', async () => {
  const user = await openMina();
  await user.paste(screen.getByLabelText('Name'), 'Minji');

  await user.press(screen.getByRole('button', { name: 'Back' }));

  expect(screen.getByText('Leave without saving?')).toBeOnTheScreen();
  expect(getCurrentRoute().name).toBe('ChildForm');
});

test('says what goes with a deleted profile', async () => {
  const user = await openMina();

  await user.press(screen.getByRole('button', { name: 'Delete profile' }));

  expect(screen.getByText(/stories, photos and mood entries will be deleted/)).toBeOnTheScreen();
});

function FormWithCachedStory(props: ScreenProps<'ChildForm'>) {
  const queryClient = useQueryClient();
  useEffect(() => void queryClient.setQueryData(['story', 'story-1'], buildStory({ childId: mina.id })), [queryClient]);
  return <ChildFormScreen {...props} />;
}

test('deleting a profile removes its illustrations from the phone', async () => {
  mockGuardian(server, UNVERIFIED_STATUS);
  server.on('delete', '/children/{id}', undefined);
  const { device, user } = await renderScreen('ChildForm', FormWithCachedStory, { params: { childId: mina.id } });
  const imagePath: FilePath = `${getAccountStorage(TEST_USER_ID).directory}/media/picture-0.jpg`;
  await device.fileSystem.writeText(imagePath, 'image');
  await user.press(await screen.findByRole('button', { name: 'Delete profile' }));

  await user.press(screen.getByRole('button', { name: 'Delete' }));

  await waitFor(() => expect(device.fileSystem.getInfo(imagePath)).toBeNull());
});
