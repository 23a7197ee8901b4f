import { launchCameraAsync } from 'expo-image-picker';

import { File, Paths, removeAllFiles } from '../../../test/expoFileSystem';
import { getFile } from './files';
import { imagePicker } from './images';

jest.mock('expo-file-system', () => jest.requireActual<object>('../../../test/expoFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: mockOriginal.uri }] }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => ({ renderAsync: mockRenderImage, release: jest.fn() }) },
}));

const mockOriginal = new File(Paths.cache, 'original.heic');
const mockRenderImage = jest.fn(async () => ({
  release: jest.fn(),
  async saveAsync() {
    const file = new File(Paths.cache, 'rendered.jpg');
    await file.write('JPEG without metadata');
    return { uri: file.uri };
  },
}));

beforeEach(async () => {
  Paths.cache.create();
  await mockOriginal.write('HEIC with GPS tags');
});
afterEach(removeAllFiles);

test('the picked photo is the re-encoded one', async () => {
  const result = await imagePicker.pickPhoto('library');

  expect(result.status === 'picked' && (await getFile(result.path).text())).toBe('JPEG without metadata');
});

test('the original, with its location, is deleted', async () => {
  await imagePicker.pickPhoto('library');

  expect(mockOriginal.exists).toBe(false);
});

test('a photo that cannot be decoded is unreadable', async () => {
  mockRenderImage.mockRejectedValueOnce(new Error('Could not load the image'));

  expect(await imagePicker.pickPhoto('library')).toEqual({ status: 'unreadable' });
});

test('the camera does not open without its permission', async () => {
  expect(await imagePicker.pickPhoto('camera')).toEqual({ status: 'denied' });
  expect(launchCameraAsync).not.toHaveBeenCalled();
});
