import type { FileInfo, FileSystem } from './fileSystem';

/** Removes the oldest of `files` until the rest total at most `maxBytes`. */
export async function evictOldestFiles(fileSystem: FileSystem, files: FileInfo[], maxBytes: number): Promise<void> {
  let totalBytes = files.reduce((sum, file) => sum + file.sizeBytes, 0);
  for (const file of [...files].sort((left, right) => left.modifiedAt - right.modifiedAt)) {
    if (totalBytes <= maxBytes) return;
    await fileSystem.remove(file.path);
    totalBytes -= file.sizeBytes;
  }
}
