import type { FaceDetector, FilePath, ImageEncoder, ImagePicker, PhotoSource, PickResult } from '../../src/device';
import type { FakeFileSystem } from './fakeFileSystem';

export interface FakeImagePicker extends ImagePicker {
  nextStatus: PickResult['status'];
  openedSources: PhotoSource[];
  /** True when Android ended the app while a photo was being taken. */
  hasPendingPhoto: boolean;
}

export function createFakeImagePicker(fileSystem: FakeFileSystem): FakeImagePicker {
  async function createPhoto(): Promise<PickResult> {
    const path: FilePath = `cache/photos/photo-${picker.openedSources.length}.jpg`;
    await fileSystem.writeText(path, 'JPEG');
    return { status: 'picked', path };
  }

  const picker: FakeImagePicker = {
    nextStatus: 'picked',
    openedSources: [],
    hasPendingPhoto: false,
    async pickPhoto(source) {
      picker.openedSources.push(source);
      return picker.nextStatus === 'picked' ? createPhoto() : { status: picker.nextStatus };
    },
    recoverPhoto: async () => (picker.hasPendingPhoto ? createPhoto() : { status: 'cancelled' }),
  };
  return picker;
}

export interface FakeFaceDetector extends FaceDetector {
  faceCount: number;
}

export function createFakeFaceDetector(fileSystem: FakeFileSystem): FakeFaceDetector {
  const detector: FakeFaceDetector = {
    faceCount: 1,
    async countFaces(path) {
      fileSystem.readBytes(path);
      return detector.faceCount;
    },
  };
  return detector;
}

export function createFakeImageEncoder(fileSystem: FakeFileSystem): ImageEncoder {
  return {
    encodeDataUri: async (path) =>
      `data:image/jpeg;base64,${Buffer.from(fileSystem.readBytes(path)).toString('base64')}`,
  };
}
