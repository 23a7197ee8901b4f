import type { FilePath } from './filePath';

/** The longer side of a picked photo. */
export const MAX_PHOTO_PIXELS = 1280;

export type PhotoSource = 'camera' | 'library';

export type PickResult =
  /** `path` is an upright JPEG without metadata under `cache/`. The caller removes it. */
  { status: 'picked'; path: FilePath } | { status: 'cancelled' } | { status: 'denied' } | { status: 'unreadable' };

export interface ImagePicker {
  pickPhoto: (source: PhotoSource) => Promise<PickResult>;
}

export interface FaceDetector {
  countFaces: (path: FilePath) => Promise<number>;
}

export interface ImageEncoder {
  /** Resolves to a JPEG `data:` URI whose longer side has at most `maxPixels` pixels. */
  encodeDataUri: (path: FilePath, maxPixels: number) => Promise<string>;
}
