import { act, fireEvent, screen } from '@testing-library/react-native';

import { mockApi, type MockApi } from '../../../../test/api';
import { renderRecorder } from '../../../../test/memoryRecorder';
import { buildEssay, ESSAY_ID } from '../../../../test/records/essays';
import { pressButton, renderScreen } from '../../../../test/render';
import { UnsentWorkScreen } from '../../unsentWork';

const DRAFT = 'We had a';

async function typeDraft() {
  const recorder = await renderRecorder();
  await pressButton('Type');
  await fireEvent.changeText(screen.getByLabelText('Your memory'), DRAFT);
  return recorder;
}

/** Resolves to the device of an app that was killed with the typing sheet open. */
async function createDeviceWithDraft() {
  const { device, unmount } = await typeDraft();
  await unmount();
  return device;
}

function mockDeletedEssay(server: MockApi) {
  server.fail('get', '/essays/{id}', 'not_found');
  server.fail('post', '/essays/{id}/clips', 'not_found');
}

test('a draft is offered as a new essay when its essay is deleted during typing', async () => {
  const { server } = await typeDraft();

  mockDeletedEssay(server);
  await act(() => server.emitEvent({ kind: 'essay', id: ESSAY_ID }));

  expect(await screen.findByRole('button', { name: 'Keep in a new essay' })).toBeOnTheScreen();
});

test('a draft whose essay was deleted while the app was closed is listed as unsent work', async () => {
  const device = await createDeviceWithDraft();
  mockDeletedEssay(mockApi());

  await renderScreen('UnsentWork', UnsentWorkScreen, { device });

  expect(await screen.findByText(DRAFT)).toBeOnTheScreen();
});

test('a draft whose essay was finished elsewhere is listed as unsent work', async () => {
  const device = await createDeviceWithDraft();
  const server = mockApi();
  server.on('get', '/essays/{id}', buildEssay({ status: 'finished' }));
  server.fail('post', '/essays/{id}/clips', 'invalid_state', { status: 409 });

  await renderScreen('UnsentWork', UnsentWorkScreen, { device });

  expect(await screen.findByText(DRAFT)).toBeOnTheScreen();
});

test('a recovered draft is not recovered again at the next launch', async () => {
  const device = await createDeviceWithDraft();
  const server = mockApi();
  mockDeletedEssay(server);
  const { unmount } = await renderScreen('UnsentWork', UnsentWorkScreen, { device });
  await screen.findByText(DRAFT);
  await unmount();

  await renderScreen('UnsentWork', UnsentWorkScreen, { device });

  expect(await screen.findAllByText(DRAFT)).toHaveLength(1);
  expect(server.getRequests('get', '/essays/{id}')).toHaveLength(1);
});
