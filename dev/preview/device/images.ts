import type { FilePath, ImageEncoder, ImagePicker } from '@dotori/mobile/src/device';
import { MAX_PHOTO_PIXELS } from '@dotori/mobile/src/device/images';

import { getOptions } from '../options';
import type { BrowserFileSystem } from './fileSystem';

function chooseFile(): Promise<File | undefined> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    input.addEventListener('change', () => resolve(input.files?.[0]));
    input.addEventListener('cancel', () => resolve(undefined));
    input.click();
  });
}

/** Re-encodes from pixels, which applies the EXIF orientation and drops all metadata. */
async function encodeJpeg(image: Blob, maxPixels: number): Promise<Uint8Array> {
  const bitmap = await createImageBitmap(image);
  const scale = Math.min(1, maxPixels / Math.max(bitmap.width, bitmap.height));
  const canvas = new OffscreenCanvas(Math.round(bitmap.width * scale), Math.round(bitmap.height * scale));
  canvas.getContext('2d')?.drawImage(bitmap, 0, 0, canvas.width, canvas.height);
  return (await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.85 })).bytes();
}

export function createImagePicker(fileSystem: BrowserFileSystem): ImagePicker {
  return {
    async pickPhoto(source) {
      if (source === 'camera' && getOptions().cameraPermission === 'denied') return { status: 'denied' };
      const file = await chooseFile();
      if (file === undefined) return { status: 'cancelled' };
      const jpeg = await encodeJpeg(file, MAX_PHOTO_PIXELS).catch(() => null);
      if (jpeg === null) return { status: 'unreadable' };
      const path: FilePath = `cache/photos/${crypto.randomUUID()}.jpg`;
      await fileSystem.writeBytes(path, jpeg);
      return { status: 'picked', path };
    },
  };
}

export function createImageEncoder(fileSystem: BrowserFileSystem): ImageEncoder {
  return {
    encodeDataUri: async (path, maxPixels) =>
      `data:image/jpeg;base64,${(await encodeJpeg(fileSystem.getFile(path), maxPixels)).toBase64()}`,
  };
}
