import type { Schemas } from '@dotori/api-types';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { mockApi } from '../../../test/api';
import { buildLibraryItem } from '../../../test/records/account';
import { buildEssayCollection, ESSAY_ID } from '../../../test/records/essays';
import { getCurrentRoute, pressButton, renderScreen } from '../../../test/render';
import { EssayCollectionFormScreen } from './EssayCollectionFormScreen';

function buildItem(id: string, personName = 'Soonja'): Schemas['LibraryItem'] {
  return buildLibraryItem({ type: 'essay', id, title: `Essay ${id}`, personName, childId: null });
}

/** Serves one essay per library page, newest first. */
async function renderForm(essays: Schemas['LibraryItem'][], collection?: Schemas['EssayCollection']) {
  const server = mockApi();
  server.on('get', '/library', ({ query }) => {
    const index = Number(query?.cursor ?? 0);
    return { items: essays.slice(index, index + 1), nextCursor: index + 1 < essays.length ? `${index + 1}` : null };
  });
  server.on('post', '/essay-collections', buildEssayCollection());
  if (collection) server.on('get', '/essay-collections/{id}', collection);
  const params = { collectionId: collection?.id };
  await renderScreen('EssayCollectionForm', EssayCollectionFormScreen, { params });

  async function createBook() {
    await pressButton('Make the book');
    await waitFor(() => expect(getCurrentRoute().name).toBe('EssayCollectionPdf'));
    return server.getRequests('post', '/essay-collections')[0]?.body;
  }
  return { server, createBook };
}

test("a new book starts with the latest storyteller's essays, oldest first", async () => {
  const { createBook } = await renderForm([buildItem('c'), buildItem('b', 'Grandpa'), buildItem('a')]);

  expect(await createBook()).toMatchObject({ storytellerName: 'Soonja', essayIds: ['a', 'c'] });
});

test('chapters can be added, moved and taken out', async () => {
  const { createBook } = await renderForm([buildItem('c'), buildItem('b', 'Grandpa'), buildItem('a')]);

  await pressButton(/^Essay b/);
  await pressButton('Move “Essay b” earlier');
  await pressButton('Take “Essay a” out');

  expect(await createBook()).toMatchObject({ essayIds: ['b', 'c'] });
});

test('a book without chapters is not sent', async () => {
  const { server } = await renderForm([buildItem('a')]);
  await pressButton('Take “Essay a” out');

  await pressButton('Make the book');

  expect(screen.getByText('Add at least one essay.')).toBeOnTheScreen();
  expect(server.getRequests('post', '/essay-collections')).toEqual([]);
});

test('a failed save keeps the form, and its retry repeats the same request', async () => {
  const { server, createBook } = await renderForm([buildItem('a')]);
  await fireEvent.changeText(await screen.findByLabelText('Book title'), 'Persimmons');
  server.disconnect('post', '/essay-collections');
  await pressButton('Make the book');
  await screen.findByText('Dotori can’t be reached right now.');
  server.on('post', '/essay-collections', buildEssayCollection());

  const firstBody = await createBook();

  expect(firstBody?.title).toBe('Persimmons');
  expect(server.getRequests('post', '/essay-collections')[1]?.body).toEqual(firstBody);
});

test('an existing book is saved with its revision', async () => {
  const collection = buildEssayCollection({ revision: 4 });
  const { server } = await renderForm([buildItem(ESSAY_ID)], collection);
  server.on('put', '/essay-collections/{id}', collection);

  await pressButton('Save the book');

  await waitFor(() => expect(getCurrentRoute().name).toBe('EssayCollectionPdf'));
  expect(server.getRequests('put', '/essay-collections/{id}')).toMatchObject([
    { body: { baseRevision: 4, essayIds: [ESSAY_ID] } },
  ]);
});

test('with no finished essay, the screen leads to a new one', async () => {
  await renderForm([]);

  await pressButton('Tell a memory');

  expect(getCurrentRoute().name).toBe('NewEssay');
});
