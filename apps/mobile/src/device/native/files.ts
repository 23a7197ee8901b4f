import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import type { FilePath } from '../filePath';

/** Holds partial downloads and writes, and copies made for sharing. */
export const STAGING_DIRECTORY: FilePath = 'cache/staging';

function getSegments(path: FilePath): [Directory, ...string[]] {
  const [root, ...names] = path.split('/');
  if (names.includes('..')) throw new Error('path must not contain a ".." segment.');
  return [root === 'cache' ? Paths.cache : Paths.document, ...names];
}

export function getFile(path: FilePath): File {
  return new File(...getSegments(path));
}

export function getDirectory(path: FilePath): Directory {
  return new Directory(...getSegments(path));
}

/** Some native modules crash on a missing file instead of rejecting. */
export function getExistingFile(path: FilePath): File {
  const file = getFile(path);
  if (!file.exists) throw new Error(`No file exists at ${path}.`);
  return file;
}

export function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function createStagingDirectory(): Directory {
  const directory = getDirectory(`${STAGING_DIRECTORY}/${randomUUID()}`);
  directory.create({ intermediates: true });
  return directory;
}

/** Synchronous, so that no other call sees the moment between deleting the old file and renaming the new one. */
export function moveFile(source: File, targetPath: FilePath): void {
  const target = getFile(targetPath);
  target.parentDirectory.create({ idempotent: true, intermediates: true });
  source.moveSync(target, { overwrite: true });
}
