import { evictOldestFiles, getFileName, type FilePath, type FileSystem } from '../device';
import type { ApiClient } from './createApiClient';

/** The phone's copies of stored media. A key's content never changes, so a copy is never stale. */
export interface MediaCache {
  getPath: (key: string) => FilePath;
  has: (key: string) => boolean;
  /** Resolves to the local path, and downloads the file first if it is missing. */
  load: (key: string) => Promise<FilePath>;
  /** Moves a file that was made on this phone into the cache. */
  add: (key: string, sourcePath: FilePath) => Promise<void>;
  remove: (key: string) => Promise<void>;
  /** Removes the oldest evictable files until the evictable rest total at most `maxBytes`. */
  evict: (maxBytes: number, isEvictable: (key: string) => boolean) => Promise<void>;
}

export function getMediaUrl(key: string): string {
  return `/media/${encodeURIComponent(key)}`;
}

export function createMediaCache(api: ApiClient, fileSystem: FileSystem, directory: FilePath): MediaCache {
  const downloads = new Map<string, Promise<void>>();
  const getPath = (key: string): FilePath => `${directory}/${encodeURIComponent(key)}`;
  const has = (key: string) => fileSystem.getInfo(getPath(key)) !== null;

  function downloadOnce(key: string): Promise<void> {
    const download =
      downloads.get(key) ?? api.download(getMediaUrl(key), { path: getPath(key) }).finally(() => downloads.delete(key));
    downloads.set(key, download);
    return download;
  }

  return {
    getPath,
    has,
    async load(key) {
      if (!has(key)) await downloadOnce(key);
      return getPath(key);
    },
    add: (key, sourcePath) => fileSystem.move(sourcePath, getPath(key)),
    remove: (key) => fileSystem.remove(getPath(key)),
    async evict(maxBytes, isEvictable) {
      const files = fileSystem
        .listFiles(directory)
        .filter(({ path }) => isEvictable(decodeURIComponent(getFileName(path))));
      await evictOldestFiles(fileSystem, files, maxBytes);
    },
  };
}
