import type { Schemas } from '@dotori/api-types';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi, MockApiFailure } from '../../../test/api';
import { createFakeDevice } from '../../../test/device';
import { buildEssay, ESSAY_ID } from '../../../test/records/essays';
import { getCurrentRoute, pressButton, renderScreen } from '../../../test/render';
import { setUpFakeTimers } from '../../../test/timers';
import { EssayScreen } from './EssayScreen';

const COMPARISON: Schemas['EssayComparison'] = {
  sourceOverlapRatio: 0.96,
  paragraphs: [
    {
      sentences: [
        {
          clipId: 'clip-1',
          segments: [
            { kind: 'unchanged', text: 'We had a tree' },
            { kind: 'removed', text: ', you know' },
          ],
        },
      ],
    },
  ],
};

async function renderEssay(fields: Partial<Schemas['Essay']> = {}, device = createFakeDevice()) {
  const server = mockApi();
  const stored = { essay: buildEssay(fields) };
  const updateEssay = (change: Partial<Schemas['Essay']>) => (stored.essay = { ...stored.essay, ...change });
  server.on('get', '/essays/{id}', () => stored.essay);
  server.on('get', '/essays/{id}/comparison', COMPARISON);
  server.on('put', '/essays/{id}/text', ({ body: { title, body, baseRevision } }) => {
    if (baseRevision !== stored.essay.revision) throw new MockApiFailure('edit_conflict', 409);
    return updateEssay({ title, body, revision: baseRevision + 1 });
  });
  server.on('post', '/essays/{id}/finish', () => updateEssay({ status: 'finished' }));
  const { user, unmount } = await renderScreen('Essay', EssayScreen, { params: { essayId: ESSAY_ID }, device });

  return {
    server,
    device,
    user,
    unmount,
    stored,
    updateEssay,
    openComparison: async () => user.press(await screen.findByRole('button', { name: 'Compare' })),
    typeText: async (label: string, text: string) => fireEvent.changeText(await screen.findByLabelText(label), text),
  };
}

setUpFakeTimers();

test('Finish saves both edited fields first and opens the PDF', async () => {
  const { server, stored, typeText } = await renderEssay();
  await typeText('Title', 'The Gate');
  await typeText('Essay text', 'A new text.');

  await pressButton('Finish');
  await pressButton('Finish and make the PDF');

  await waitFor(() => expect(getCurrentRoute().name).toBe('EssayPdf'));
  expect(stored.essay).toMatchObject({ title: 'The Gate', body: 'A new text.' });
  expect(server.getRequests('post', '/essays/{id}/finish')).toMatchObject([{ body: { baseRevision: 3 } }]);
});

test('the comparison names each change for screen readers', async () => {
  const { openComparison } = await renderEssay();

  await openComparison();

  expect(await screen.findByLabelText('We had a tree(left out: , you know)')).toBeOnTheScreen();
});

test("the server's echo of an edit does not replace the input", async () => {
  const { device, stored, typeText } = await renderEssay();
  const input = await screen.findByLabelText('Essay text');
  await typeText('Essay text', '감나무');

  await act(() => device.appLifecycle.setForeground(false));

  await waitFor(() => expect(stored.essay.body).toBe('감나무'));
  expect(screen.getByLabelText('Essay text')).toBe(input);
});

test('a text changed elsewhere replaces an unedited input', async () => {
  const { server, updateEssay } = await renderEssay();
  await screen.findByLabelText('Essay text');

  updateEssay({ body: 'Their text.', revision: 2 });
  await act(() => server.emitEvent({ kind: 'essay', id: ESSAY_ID }));

  expect(await screen.findByDisplayValue('Their text.')).toBeOnTheScreen();
});

test('an offline edit is shown after a restart', async () => {
  const { device, typeText, unmount } = await renderEssay();
  await screen.findByLabelText('Essay text');
  await act(() => device.networkMonitor.setOnline(false));
  await typeText('Essay text', 'Typed offline.');
  await unmount();

  await renderEssay({}, device);

  expect(await screen.findByDisplayValue('Typed offline.')).toBeOnTheScreen();
});

test("in a conflict the user can take the other device's text", async () => {
  const { device, updateEssay, typeText } = await renderEssay();
  await typeText('Essay text', 'My text.');
  updateEssay({ body: 'Their text.', revision: 2 });
  await act(() => device.appLifecycle.setForeground(false));

  await pressButton('Choose a version');
  await pressButton('Keep the other version');

  expect(await screen.findByDisplayValue('Their text.')).toBeOnTheScreen();
});

test('an empty title disables Finish', async () => {
  const { typeText } = await renderEssay();

  await typeText('Title', ' ');

  expect(screen.getByRole('button', { name: 'Finish' })).toBeDisabled();
});

test('Finish says when recordings are missing from the text', async () => {
  await renderEssay({ hasTranscriptChanges: true });

  await pressButton('Finish');

  expect(screen.getByRole('button', { name: 'Finish without it' })).toBeOnTheScreen();
});

test('the comparison shows the share of own words and strikes out what was left out', async () => {
  const { openComparison } = await renderEssay();

  await openComparison();

  expect(await screen.findByText('96% your own words.')).toBeOnTheScreen();
  expect(screen.getByText(', you know')).toHaveStyle({ textDecorationLine: 'line-through' });
});

test('Hear it plays the source clip', async () => {
  const { device, openComparison } = await renderEssay();
  await openComparison();

  await pressButton('Hear it · Clip 1');

  await waitFor(() => expect(device.audioPlayer.getStatus().path).toMatch(/clip-1\.aac$/));
});

test('restoring a version replaces the text', async () => {
  const { server, updateEssay } = await renderEssay();
  const version = {
    id: 'v1',
    title: 'Old',
    body: 'An earlier text.',
    isEdited: true,
    createdAt: '2027-01-07T09:00:00Z',
  };
  server.on('get', '/essays/{id}/versions', { items: [version] });
  server.on('post', '/essays/{id}/versions/{versionId}/restore', () =>
    updateEssay({ body: version.body, revision: 2 }),
  );
  await pressButton('More');
  await pressButton(/Earlier versions/);

  await pressButton('Go back to this version');

  expect(await screen.findByDisplayValue('An earlier text.')).toBeOnTheScreen();
});

test('a failed essay can be retried', async () => {
  const { server, updateEssay } = await renderEssay({ status: 'failed', failureReason: 'timeout' });
  server.on('post', '/essays/{id}/generate', () => updateEssay({ status: 'generating' }));

  await pressButton('Retry');

  expect(await screen.findByText('Writing your essay')).toBeOnTheScreen();
});

test('a finished essay is read-only', async () => {
  await renderEssay({ status: 'finished' });

  expect(await screen.findByText('We had a persimmon tree right by the gate.')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Essay text')).toBeNull();
});

test('an essay leads to its picture book form', async () => {
  await renderEssay({ status: 'finished' });
  await pressButton('More');

  await pressButton(/Make this a picture book/);

  await waitFor(() => expect(getCurrentRoute()).toEqual({ name: 'StoryFromEssay', params: { essayId: ESSAY_ID } }));
});

test('an edit of an essay that was deleted elsewhere is offered as a new essay', async () => {
  const { server, typeText } = await renderEssay();
  await typeText('Essay text', 'My text.');
  server.fail('get', '/essays/{id}', 'not_found');
  server.fail('put', '/essays/{id}/text', 'not_found');
  await act(() => server.emitEvent({ kind: 'essay', id: ESSAY_ID }));

  await pressButton('Keep in a new essay');

  expect(getCurrentRoute()).toEqual({ name: 'NewEssay', params: { recoveredRecordId: ESSAY_ID } });
});
