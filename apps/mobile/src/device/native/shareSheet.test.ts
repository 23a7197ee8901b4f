import { shareAsync } from 'expo-sharing';

import { Directory, Paths, removeAllFiles } from '../../../test/expoFileSystem';
import { createFileSystem } from './fileSystem';
import { createShareSheet } from './shareSheet';

jest.mock('expo-file-system', () => jest.requireActual<object>('../../../test/expoFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const REQUEST = { path: 'documents/1f0c.pdf', title: '달토끼' } as const;

beforeEach(async () => {
  jest.clearAllMocks();
  await createFileSystem().writeText(REQUEST.path, '%PDF');
});
afterEach(removeAllFiles);

test('shares a copy that is named after the title', async () => {
  await createShareSheet().share(REQUEST);

  expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/달토끼\.pdf$/), { mimeType: 'application/pdf' });
});

test('a double tap opens one sheet', async () => {
  const shareSheet = createShareSheet();

  await Promise.all([shareSheet.share(REQUEST), shareSheet.share(REQUEST)]);

  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('saving again numbers the file instead of replacing it', async () => {
  const directory = new Directory(Paths.document, 'chosen');
  directory.create();
  Directory.pickDirectoryAsync.mockResolvedValue(directory);

  await createShareSheet().saveToDevice(REQUEST);
  await createShareSheet().saveToDevice(REQUEST);

  expect(
    directory
      .list()
      .map(({ name }) => name)
      .sort(),
  ).toEqual(['달토끼 (2).pdf', '달토끼.pdf']);
});

test.each(['ERR_FILE_PICKING_CANCELLED', 'ERR_PICKER_CANCELLED'])('%s is a cancellation', async (code) => {
  Directory.pickDirectoryAsync.mockRejectedValue(Object.assign(new Error('Cancelled'), { code }));

  expect(await createShareSheet().saveToDevice(REQUEST)).toBe('cancelled');
});
