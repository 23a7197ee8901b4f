import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi } from '../../../../test/api';
import { createFakeDevice } from '../../../../test/device';
import { createRefusedClip, mockEssayApi } from '../../../../test/memoryRecorder';
import { buildUnwrittenEssay, ESSAY_ID } from '../../../../test/records/essays';
import { getCurrentRoute, renderScreen } from '../../../../test/render';
import { NewEssayScreen } from './NewEssayScreen';

async function renderForm(options: Parameters<typeof renderScreen<'NewEssay'>>[2] = {}) {
  const { user, ...rendering } = await renderScreen('NewEssay', NewEssayScreen, options);
  async function submitName(name: string) {
    await fireEvent.changeText(screen.getByLabelText('Who is telling the story?'), name);
    await user.press(screen.getByRole('button', { name: 'Start telling' }));
  }
  return { user, submitName, ...rendering };
}

test('the essay is created with its storyteller, language and topic', async () => {
  const server = mockApi();
  const { user, submitName } = await renderForm();
  await user.press(screen.getByRole('radio', { name: '한국어' }));
  await user.press(screen.getByRole('radio', { name: 'Work' }));

  await submitName(' 순자 ');

  await waitFor(() =>
    expect(server.getRequests('post', '/essays')).toMatchObject([
      { body: { storytellerName: '순자', language: 'ko', topic: 'work' } },
    ]),
  );
});

test.each([
  [' ', 'Please enter a name. It goes on the title page.'],
  ['가'.repeat(31), 'A name can have up to 30 characters.'],
])('the name "%s" gets an error', async (name, expectedError) => {
  mockApi();
  const { submitName } = await renderForm();

  await submitName(name);

  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('an essay can be started offline', async () => {
  mockApi();
  const device = createFakeDevice();
  device.networkMonitor.setOnline(false);
  const { submitName } = await renderForm({ device });

  await submitName('Soonja');

  await waitFor(() => expect(getCurrentRoute().name).toBe('MemoryRecorder'));
});

test("the storyteller's name is remembered", async () => {
  mockApi();
  const { device, submitName, unmount } = await renderForm();
  await submitName('Soonja');
  await waitFor(() => expect(getCurrentRoute().name).toBe('MemoryRecorder'));
  await unmount();

  await renderForm({ device });

  expect(screen.getByDisplayValue('Soonja')).toBeOnTheScreen();
});

test("a deleted essay's unsent clip becomes the new essay's first", async () => {
  const device = createFakeDevice();
  await createRefusedClip(device, 'not_found');
  const server = mockEssayApi(buildUnwrittenEssay());
  server.on('post', '/essays', buildUnwrittenEssay());
  const { submitName } = await renderForm({ device, params: { recoveredRecordId: ESSAY_ID } });

  await submitName('Soonja');

  await waitFor(() =>
    expect(server.getRequests('post', '/essays/{id}/clips')).toMatchObject([
      { path: { id: server.getRequests('post', '/essays')[0]?.body.id }, body: { transcript: 'We had a tree.' } },
    ]),
  );
});
