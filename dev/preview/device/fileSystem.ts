import { DownloadError, getFileName, getMimeType, type FilePath, type FileSystem } from '@dotori/mobile/src/device';
import { createStore, delMany, entries, set } from 'idb-keyval';

import { getOptions } from '../options';

const DEFAULT_AVAILABLE_BYTES = 10 ** 10;

export interface BrowserFileSystem extends FileSystem {
  /** Throws when no file exists at `path`. */
  getFile: (path: FilePath) => File;
  writeBlob: (path: FilePath, contents: BlobPart) => Promise<void>;
  listAllPaths: () => FilePath[];
}

/** Keeps files in IndexedDB, so that they survive a reload, with an index in memory for the synchronous calls. */
export async function openFileSystem(): Promise<BrowserFileSystem> {
  const store = createStore('dotori-preview', 'files');
  const files = new Map(await entries<FilePath, File>(store));
  const objectUrls = new WeakMap<File, string>();
  const listDescendants = (directory: FilePath) =>
    [...files.keys()].filter((path) => path.startsWith(`${directory.replace(/\/$/, '')}/`));

  const fileSystem: BrowserFileSystem = {
    listAllPaths: () => [...files.keys()],
    getFile(path) {
      const file = files.get(path);
      if (file === undefined) throw new Error(`No file exists at ${path}.`);
      return file;
    },
    async writeBlob(path, contents) {
      const file = new File([contents], getFileName(path), { type: getMimeType(path) });
      if (file.size > fileSystem.getAvailableBytes()) throw new Error(`No space is left to write ${path}.`);
      await set(path, file, store);
      files.set(path, file);
    },
    getInfo(path) {
      const file = files.get(path);
      return file === undefined ? null : { path, sizeBytes: file.size, modifiedAt: file.lastModified };
    },
    listFiles: (directory) =>
      listDescendants(directory)
        .filter((path) => !path.includes('/', directory.length + 1))
        .flatMap((path) => fileSystem.getInfo(path) ?? []),
    getUri(path) {
      const file = files.get(path);
      if (file === undefined) return 'blob:missing';
      const objectUrl = objectUrls.get(file) ?? URL.createObjectURL(file);
      objectUrls.set(file, objectUrl);
      return objectUrl;
    },
    getAvailableBytes: () => getOptions().availableBytes ?? DEFAULT_AVAILABLE_BYTES,
    readText: async (path) => (await files.get(path)?.text()) ?? null,
    writeText: (path, text) => fileSystem.writeBlob(path, text),
    writeBytes: (path, bytes) => fileSystem.writeBlob(path, new Uint8Array(bytes)),
    async move(sourcePath, targetPath) {
      await fileSystem.writeBlob(targetPath, await fileSystem.getFile(sourcePath).arrayBuffer());
      await fileSystem.remove(sourcePath);
    },
    async remove(path) {
      const removedPaths = [path, ...listDescendants(path)];
      await delMany(removedPaths, store);
      removedPaths.forEach((removedPath) => files.delete(removedPath));
    },
    async download({ url, headers, path, signal, onProgress }) {
      const rejectWithoutStatus = (cause: unknown) => Promise.reject(new DownloadError(null, { cause }));
      const response = await fetch(url, { headers, signal }).catch(rejectWithoutStatus);
      if (!response.ok) throw new DownloadError(response.status);
      const body = await response.arrayBuffer().catch(rejectWithoutStatus);
      onProgress?.(body.byteLength);
      await fileSystem.writeBlob(path, body);
    },
    createUploadBody(path) {
      const body = new FormData();
      body.append('file', fileSystem.getFile(path));
      return body;
    },
  };
  return fileSystem;
}
