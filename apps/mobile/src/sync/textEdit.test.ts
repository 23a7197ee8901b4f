import { createFakeDevice } from '../../test/device';
import { startSyncQueue } from '../../test/sync';
import { ApiError } from '../api';
import { defineTextEdit, keepLocalText } from './textEdit';

const RECORD = { type: 'essay', id: 'essay' } as const;
const QUERY_KEY = ['essay', RECORD.id];

/** A server with one text field, which the phone has cached as `original` at revision 0. */
async function arrangeField() {
  const server = { text: 'original', revision: 0, savedTexts: [] as string[], isResponseLost: false };
  const readField = () => ({ text: server.text, revision: server.revision });
  const operation = defineTextEdit({
    kind: 'text',
    getQueryKey: (_target: null) => QUERY_KEY,
    fetchRecord: async () => readField(),
    selectField: (field) => field,
    async save(_api, _target, text, baseRevision) {
      if (text === 'too long') throw new ApiError('invalid_request', { status: 400 });
      if (baseRevision !== server.revision) throw new ApiError('edit_conflict', { status: 409 });
      Object.assign(server, { text: text.trim(), revision: server.revision + 1 });
      server.savedTexts.push(text);
      if (server.isResponseLost) throw new ApiError('timeout');
      return readField();
    },
  });
  const device = createFakeDevice();
  const { queue, queryClient, getItems } = await startSyncQueue(device, [operation]);
  queryClient.setQueryData(QUERY_KEY, readField());

  let baseText = 'original';
  async function typeText(text: string) {
    await queue.enqueue(operation, RECORD, { target: null, text, baseText });
    baseText = text;
  }
  const flushEdits = () => queue.flush(RECORD.id).catch((error: unknown) => error);
  return { server, queue, getItems, typeText, flushEdits };
}

test('unsent edits of one field are saved as one request', async () => {
  const { server, typeText, flushEdits } = await arrangeField();

  await typeText('original a');
  await typeText('original ab');
  await flushEdits();

  expect(server.savedTexts).toEqual(['original ab']);
});

test("the server's trimming of an earlier edit is no conflict", async () => {
  const { server, typeText, flushEdits } = await arrangeField();
  await typeText('first ');
  await flushEdits();

  await typeText('first second');
  await flushEdits();

  expect(server.text).toBe('first second');
});

test('a revision raised by another field is no conflict', async () => {
  const { server, typeText, flushEdits } = await arrangeField();
  server.revision = 5;

  await typeText('mine');
  await flushEdits();

  expect(server.text).toBe('mine');
});

test('an edit whose response was lost is applied once and does not conflict with the next', async () => {
  const { server, getItems, typeText, flushEdits } = await arrangeField();
  server.isResponseLost = true;
  await typeText('first');
  await flushEdits();
  server.isResponseLost = false;

  await typeText('second');
  await flushEdits();

  expect(server.savedTexts).toEqual(['first', 'second']);
  expect(getItems()).toEqual([]);
});

test('a text changed on another device is a conflict that keeps both versions', async () => {
  const { server, getItems, typeText, flushEdits } = await arrangeField();
  Object.assign(server, { text: 'theirs', revision: 1 });

  await typeText('mine');

  expect(await flushEdits()).toMatchObject({ code: 'edit_conflict' });
  expect(getItems()).toMatchObject([{ status: 'conflict', remoteText: 'theirs', payload: { text: 'mine' } }]);
});

test("keeping the local text replaces the server's", async () => {
  const { server, queue, getItems, typeText, flushEdits } = await arrangeField();
  Object.assign(server, { text: 'theirs', revision: 1 });
  await typeText('mine');
  await flushEdits();

  getItems().forEach((item) => keepLocalText(queue, item));
  await flushEdits();

  expect(server.text).toBe('mine');
});

test('correcting a rejected text saves it', async () => {
  const { server, typeText, flushEdits } = await arrangeField();
  await typeText('too long');
  await flushEdits();

  await typeText('short');
  await flushEdits();

  expect(server.text).toBe('short');
});
