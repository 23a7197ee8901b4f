import { DownloadError, getFileName, type DownloadRequest, type FilePath, type FileSystem } from '../../src/device';

export interface FakeFileSystem extends FileSystem {
  files: Map<FilePath, { bytes: Uint8Array; modifiedAt: number }>;
  /** A write of more bytes than this rejects, as on a full disk. */
  availableBytes: number;
  downloads: DownloadRequest[];
  /** Supplies the body of a download. Replace it with one that throws a `DownloadError` to fail downloads. */
  fetchFile: (request: DownloadRequest) => Promise<Uint8Array>;
  /** Throws when no file exists at `path`, as native modules do. */
  readBytes: (path: FilePath) => Uint8Array;
}

export function createFakeFileSystem(isOnline: () => boolean): FakeFileSystem {
  const files: FakeFileSystem['files'] = new Map();
  const listPaths = (directory: FilePath) =>
    [...files.keys()].filter((path) => path.startsWith(`${directory.replace(/\/$/, '')}/`));

  const fileSystem: FakeFileSystem = {
    files,
    availableBytes: 10 ** 10,
    downloads: [],
    fetchFile: async ({ url }) => Buffer.from(`Contents of ${url}`),
    readBytes(path) {
      const file = files.get(path);
      if (file === undefined) throw new Error(`No file exists at ${path}.`);
      return file.bytes;
    },
    getInfo(path) {
      const file = files.get(path);
      return file === undefined ? null : { path, sizeBytes: file.bytes.length, modifiedAt: file.modifiedAt };
    },
    listFiles: (directory) =>
      listPaths(directory)
        .filter((path) => !path.includes('/', directory.length + 1))
        .flatMap((path) => fileSystem.getInfo(path) ?? []),
    getUri: (path) => `file:///${path}`,
    getAvailableBytes: () => fileSystem.availableBytes,
    readText: async (path) => (files.has(path) ? Buffer.from(fileSystem.readBytes(path)).toString() : null),
    writeText: (path, text) => fileSystem.writeBytes(path, Buffer.from(text)),
    async writeBytes(path, bytes) {
      if (bytes.length > fileSystem.availableBytes) throw new Error(`No space is left to write ${path}.`);
      files.set(path, { bytes, modifiedAt: Date.now() });
    },
    async move(sourcePath, targetPath) {
      const bytes = fileSystem.readBytes(sourcePath);
      files.delete(sourcePath);
      files.set(targetPath, { bytes, modifiedAt: Date.now() });
    },
    async remove(path) {
      [path, ...listPaths(path)].forEach((removedPath) => files.delete(removedPath));
    },
    async download(request) {
      fileSystem.downloads.push(request);
      if (!isOnline()) throw new DownloadError(null);
      const bytes = await fileSystem.fetchFile(request);
      if (request.signal?.aborted) throw new DownloadError(null);
      request.onProgress?.(bytes.length);
      await fileSystem.writeBytes(request.path, bytes);
    },
    createUploadBody(path) {
      fileSystem.readBytes(path);
      const body = new FormData();
      body.append('file', getFileName(path));
      return body;
    },
  };
  return fileSystem;
}
