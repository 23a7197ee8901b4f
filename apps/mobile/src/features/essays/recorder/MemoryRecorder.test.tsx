import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderRecorder } from '../../../../test/memoryRecorder';
import { buildClip, buildEssay, buildUnwrittenEssay } from '../../../../test/records/essays';
import { getCurrentRoute, pressButton } from '../../../../test/render';

const CLIPS_URL = '/essays/{id}/clips';
const GENERATE_URL = '/essays/{id}/generate';

test("the question is in the essay's language, not the UI's", async () => {
  await renderRecorder({ ...buildUnwrittenEssay(), language: 'ko' });

  expect(screen.getByText('어릴 적 살던 집 마당에서는 무엇이 보였나요?')).toBeOnTheScreen();
});

test('a question that a clip answers is not asked again', async () => {
  const question = 'What could you see from the door of your first home?';

  await renderRecorder(buildUnwrittenEssay([buildClip({ question })]));

  expect(screen.getByRole('heading', { name: /What did the kitchen smell like/ })).toBeOnTheScreen();
});

test('a follow-up question can become the question', async () => {
  await renderRecorder(
    buildUnwrittenEssay([buildClip({ followUpQuestions: ['Who planted it?', 'How tall was it?'] })]),
  );

  await pressButton('Who planted it?');

  expect(screen.getByRole('heading', { name: 'Who planted it?' })).toBeOnTheScreen();
});

test('closing the typing sheet saves the memory', async () => {
  const { server } = await renderRecorder();
  await pressButton('Type');
  await fireEvent.changeText(screen.getByLabelText('Your memory'), '  We had a tree. ');

  await pressButton('Close');

  await waitFor(() =>
    expect(server.getRequests('post', CLIPS_URL)).toMatchObject([{ body: { transcript: 'We had a tree.' } }]),
  );
});

test('a half-typed memory is back after a restart', async () => {
  const { device, unmount } = await renderRecorder();
  await pressButton('Type');
  await fireEvent.changeText(screen.getByLabelText('Your memory'), 'We had a');
  await unmount();

  await renderRecorder(buildUnwrittenEssay(), device);

  expect(screen.getByDisplayValue('We had a')).toBeOnTheScreen();
});

test('two dictated segments are both in the field', async () => {
  const { device } = await renderRecorder();
  device.speechRecognizer.isInstalled = true;
  await pressButton('Type');
  await pressButton('Dictate');

  await act(() => device.speechRecognizer.emitSegment('We had a tree.'));
  await act(() => device.speechRecognizer.emitSegment('It was tall.'));

  expect(screen.getByDisplayValue('We had a tree. It was tall.')).toBeOnTheScreen();
});

test('closing the typing sheet during a dictation saves the words heard so far', async () => {
  const { device, server } = await renderRecorder();
  device.speechRecognizer.isInstalled = true;
  await pressButton('Type');
  await pressButton('Dictate');
  await act(() => device.speechRecognizer.emitSegment('We had a tree', { isFinal: false }));

  await pressButton('Close');

  await waitFor(() =>
    expect(server.getRequests('post', CLIPS_URL)).toMatchObject([{ body: { transcript: 'We had a tree' } }]),
  );
});

test('an edited transcript is saved with its revision', async () => {
  const { server } = await renderRecorder(buildUnwrittenEssay([buildClip({ revision: 2 })]));
  server.on('patch', '/clips/{id}', buildUnwrittenEssay([buildClip({ transcript: 'A pear tree.', revision: 3 })]));
  await pressButton('Read and edit');

  await fireEvent.changeText(screen.getByLabelText('Your words'), 'A pear tree.');

  await waitFor(() =>
    expect(server.getRequests('patch', '/clips/{id}')).toMatchObject([
      { body: { transcript: 'A pear tree.', baseRevision: 2 } },
    ]),
  );
});

test('a failed transcription can be retried', async () => {
  const failedClip = buildClip({ transcript: '', transcriptStatus: 'failed', failureReason: 'timeout' });
  const { server } = await renderRecorder(buildUnwrittenEssay([failedClip]));
  server.on('post', '/clips/{id}/transcribe', buildUnwrittenEssay([{ ...failedClip, transcriptStatus: 'pending' }]));

  await pressButton('Retry');

  expect(await screen.findByText('Writing it down…')).toBeOnTheScreen();
});

test('under 100 words, Write essay is disabled and the progress shows', async () => {
  await renderRecorder(buildUnwrittenEssay([buildClip({ wordCount: 62 })]));

  expect(screen.getByText('Record a bit more first · 62 of 100 words')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Write essay' })).toBeDisabled();
});

test('offline, Write essay is disabled and says why', async () => {
  const { device } = await renderRecorder(buildUnwrittenEssay([buildClip()]));

  await act(() => device.networkMonitor.setOnline(false));

  expect(screen.getByText(/can be written once you are online/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Write essay' })).toBeDisabled();
});

test('Write essay leads to the essay', async () => {
  const { server } = await renderRecorder(buildUnwrittenEssay([buildClip()]));
  server.on('post', GENERATE_URL, buildEssay({ status: 'generating' }));

  await pressButton('Write essay');

  await waitFor(() => expect(getCurrentRoute().name).toBe('Essay'));
});

test('a clip that is not transcribed is left out only when the user says so', async () => {
  const pendingClip = buildClip({ id: 'clip-2', transcript: '', transcriptStatus: 'pending', wordCount: 0 });
  const { server } = await renderRecorder(buildUnwrittenEssay([buildClip(), pendingClip]));
  server.on('post', GENERATE_URL, buildEssay({ status: 'generating' }));
  await pressButton('Write essay');

  await pressButton('Leave it out');

  await waitFor(() =>
    expect(server.getRequests('post', GENERATE_URL)).toMatchObject([{ body: { excludePendingClips: true } }]),
  );
});

test('the next essay is offered before the word limit', async () => {
  await renderRecorder(buildUnwrittenEssay([buildClip({ wordCount: 11_000 })]));

  await pressButton('Start the next essay');

  expect(getCurrentRoute()).toEqual({ name: 'NewEssay', params: { storytellerName: 'Soonja' } });
});
