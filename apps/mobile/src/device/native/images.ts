import FaceDetection from '@react-native-ml-kit/face-detection';
import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef, type ImageResult } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import type { FilePath } from '../filePath';
import { MAX_PHOTO_PIXELS, type FaceDetector, type ImageEncoder, type ImagePicker, type PickResult } from '../images';
import { deleteIfPresent, getExistingFile, moveFile, STAGING_DIRECTORY } from './files';
import { getErrorCode } from './nativeErrorCode';

const JPEG_QUALITY = 0.85;
/** Head width over image width. The default of 0.1 misses the small faces of a group photo. */
const MIN_FACE_SIZE = 0.05;

/** Re-encodes from pixels, which converts HEIC, applies the EXIF orientation and drops all metadata. */
async function saveJpeg(uri: string, maxPixels: number): Promise<ImageResult> {
  const context = ImageManipulator.manipulate(uri, { maxWidth: maxPixels, maxHeight: maxPixels });
  let image: ImageRef | undefined;
  try {
    image = await context.renderAsync();
    return await image.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
  } finally {
    image?.release();
    context.release();
  }
}

/** Deletes the picker's copy at `uri`, which still holds the photo's GPS metadata. */
async function normalizePhoto(uri: string): Promise<PickResult> {
  const jpeg = await saveJpeg(uri, MAX_PHOTO_PIXELS).catch(() => null);
  deleteIfPresent(new File(uri));
  if (jpeg === null) return { status: 'unreadable' };
  const path: FilePath = `${STAGING_DIRECTORY}/${randomUUID()}.jpg`;
  moveFile(new File(jpeg.uri), path);
  return { status: 'picked', path };
}

export const imagePicker: ImagePicker = {
  async pickPhoto(source) {
    // The library picker runs outside the app and needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return { status: 'denied' };
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    try {
      const asset = (await launchPicker({ mediaTypes: 'images' })).assets?.[0];
      return asset === undefined ? { status: 'cancelled' } : await normalizePhoto(asset.uri);
    } catch (error) {
      // Up to Android 9, the camera also asks for the storage permission.
      if (getErrorCode(error) === 'ERR_USER_REJECTED_PERMISSIONS') return { status: 'denied' };
      throw error;
    }
  },
};

export const faceDetector: FaceDetector = {
  async countFaces(path) {
    const options = { performanceMode: 'accurate', contourMode: 'none', minFaceSize: MIN_FACE_SIZE } as const;
    return (await FaceDetection.detect(getExistingFile(path).uri, options)).length;
  },
};

export const imageEncoder: ImageEncoder = {
  async encodeDataUri(path, maxPixels) {
    const jpeg = new File((await saveJpeg(getExistingFile(path).uri, maxPixels)).uri);
    try {
      return `data:image/jpeg;base64,${await jpeg.base64()}`;
    } finally {
      deleteIfPresent(jpeg);
    }
  },
};
