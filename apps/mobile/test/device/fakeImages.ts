import type { FaceDetector, FilePath, ImageEncoder, ImagePicker, PhotoSource, PickResult } from '../../src/device';
import type { FakeFileSystem } from './fakeFileSystem';

export interface FakeImagePicker extends ImagePicker {
  nextStatus: PickResult['status'];
  openedSources: PhotoSource[];
}

export function createFakeImagePicker(fileSystem: FakeFileSystem): FakeImagePicker {
  const picker: FakeImagePicker = {
    nextStatus: 'picked',
    openedSources: [],
    async pickPhoto(source) {
      picker.openedSources.push(source);
      if (picker.nextStatus !== 'picked') return { status: picker.nextStatus };
      const path: FilePath = `cache/photos/photo-${picker.openedSources.length}.jpg`;
      await fileSystem.writeText(path, 'JPEG');
      return { status: 'picked', path };
    },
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
