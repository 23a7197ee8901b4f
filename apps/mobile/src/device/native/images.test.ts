import { getPendingResultAsync, launchCameraAsync, type ImagePickerResult } from 'expo-image-picker';

import { Directory, File, Paths, removeAllFiles } from '../../../test/expoFileSystem';
import { getFile } from './files';
import { imagePicker } from './images';

jest.mock('expo-file-system', () => jest.requireActual<object>('../../../test/expoFileSystem'));
jest.mock('expo-crypto', () => jest.requireActual<object>('node:crypto'));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  getPendingResultAsync: jest.fn(async () => null),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: async () => ({ assets: [{ uri: mockOriginal.uri }] }),
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: () => ({ renderAsync: mockRenderImage, release: jest.fn() }) },
}));

const pickerDirectory = new Directory(Paths.cache, 'ImagePicker');
const mockOriginal = new File(pickerDirectory, 'original.heic');
const mockRenderImage = jest.fn(async () => ({
  release: jest.fn(),
  async saveAsync() {
    const file = new File(Paths.cache, 'rendered.jpg');
    await file.write('JPEG without metadata');
    return { uri: file.uri };
  },
}));

beforeEach(async () => {
  pickerDirectory.create();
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

test('a photo taken while Android ended the app is recovered without its metadata', async () => {
  const pendingResult = { assets: [{ uri: mockOriginal.uri }] } as ImagePickerResult;
  jest.mocked(getPendingResultAsync).mockResolvedValueOnce(pendingResult);

  const result = await imagePicker.recoverPhoto();

  expect(result.status === 'picked' && (await getFile(result.path).text())).toBe('JPEG without metadata');
});

test('an original that cannot be recovered is deleted', async () => {
  await imagePicker.recoverPhoto();

  expect(mockOriginal.exists).toBe(false);
});
