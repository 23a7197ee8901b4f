import { File, Paths, removeAllFiles } from '../../../test/expoFileSystem';
import { createFileSystem } from './fileSystem';

jest.mock('expo-file-system', () => jest.requireActual<object>('../../../test/expoFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));

const PATH = 'documents/accounts/1/story.json';
const DOWNLOAD = { url: 'https://api.test/media/a.jpg', headers: {}, path: PATH } as const;
const fileSystem = createFileSystem();

afterEach(removeAllFiles);

test('a write creates the missing directories', async () => {
  await fileSystem.writeText(PATH, '달토끼');

  expect(await new File(Paths.document, 'accounts/1/story.json').text()).toBe('달토끼');
});

test('the later of two concurrent writes wins', async () => {
  await Promise.all([fileSystem.writeText(PATH, 'x'.repeat(5_000_000)), fileSystem.writeText(PATH, 'newer')]);

  expect(await fileSystem.readText(PATH)).toBe('newer');
});

test('a pending write does not undo a later removal of its directory', async () => {
  await Promise.all([fileSystem.writeText(PATH, 'text'), fileSystem.remove('documents/accounts/1')]);

  expect(fileSystem.getInfo(PATH)).toBeNull();
});

test('a listing leaves out subdirectories', async () => {
  await fileSystem.writeText(PATH, 'text');
  await fileSystem.writeText('documents/accounts/1/media/a.jpg', 'image');

  expect(fileSystem.listFiles('documents/accounts/1').map(({ path }) => path)).toEqual([PATH]);
});

test('a path cannot leave the app’s directories', () => {
  expect(() => fileSystem.getUri('documents/../other')).toThrow('path must not contain a ".." segment.');
});

test('an interrupted download leaves the existing file as it was', async () => {
  await fileSystem.writeText(PATH, 'complete');
  File.downloadFileAsync.mockImplementation(async (_url, file) => {
    await file.write('partial');
    throw new Error('Connection reset');
  });

  await expect(fileSystem.download(DOWNLOAD)).rejects.toMatchObject({ status: null });
  expect(await fileSystem.readText(PATH)).toBe('complete');
});

test.each([
  ['iOS', 'Unable to download a file: response has status 401'],
  ['Android', 'Unable to download a file: response has status: 401'],
])('the status of a refused download is read from the message of %s', async (_platform, message) => {
  File.downloadFileAsync.mockRejectedValue(new Error(message));

  await expect(fileSystem.download(DOWNLOAD)).rejects.toMatchObject({ status: 401 });
});
