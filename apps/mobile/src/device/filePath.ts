/**
 * A path relative to one of the app's two directories. Unlike a URI it stays valid after an app update, so it may be
 * persisted. The system can delete files under `cache/` and backs up files under `documents/`.
 */
export type FilePath = `${'documents' | 'cache'}/${string}`;

const MIME_TYPES: Record<string, string> = {
  aac: 'audio/aac',
  jpeg: 'image/jpeg',
  jpg: 'image/jpeg',
  m4a: 'audio/mp4',
  mp3: 'audio/mpeg',
  pdf: 'application/pdf',
  png: 'image/png',
  txt: 'text/plain',
  wav: 'audio/wav',
  webp: 'image/webp',
  zip: 'application/zip',
};

export function getFileName(path: FilePath): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns the lower-case extension without its dot, or an empty string. */
export function getFileExtension(path: FilePath): string {
  return /\.([^./]+)$/.exec(path)?.[1]?.toLowerCase() ?? '';
}

export function getMimeType(path: FilePath): string {
  return MIME_TYPES[getFileExtension(path)] ?? 'application/octet-stream';
}
