import { File, Paths } from 'expo-file-system';

import { getFileName, getMimeType, type FilePath } from '../filePath';
import { DownloadError, type FileInfo, type FileSystem } from '../fileSystem';
import { createStagingDirectory, deleteIfPresent, getDirectory, getExistingFile, getFile, moveFile } from './files';

/** expo-file-system reports the HTTP status only in its message, with a colon on Android. */
function parseDownloadStatus(error: unknown): number | null {
  const status = /response has status:? (\d{3})/.exec(String(error))?.[1];
  return status === undefined ? null : Number(status);
}

function getInfo(path: FilePath): FileInfo | null {
  const file = getFile(path);
  return file.exists ? { path, sizeBytes: file.size, modifiedAt: file.lastModified ?? 0 } : null;
}

/** Native writes and downloads are not atomic, so they fill a temporary file that then replaces `path`. */
async function replaceFile(path: FilePath, fillFile: (temporaryFile: File) => Promise<unknown>): Promise<void> {
  const stagingDirectory = createStagingDirectory();
  try {
    const temporaryFile = new File(stagingDirectory, getFileName(path));
    await fillFile(temporaryFile);
    moveFile(temporaryFile, path);
  } finally {
    deleteIfPresent(stagingDirectory);
  }
}

export function createFileSystem(): FileSystem {
  // Native calls run on a thread pool. In call order, an older write cannot overwrite a newer one or undo a removal.
  let lastOperation: Promise<unknown> = Promise.resolve();
  const runInOrder = <Result>(operation: () => Result | Promise<Result>): Promise<Result> => {
    const result = lastOperation.then(operation);
    lastOperation = result.catch(() => undefined);
    return result;
  };
  const writeContents = (path: FilePath, contents: string | Uint8Array) =>
    runInOrder(() => replaceFile(path, (file) => file.write(contents)));

  return {
    getInfo,
    listFiles(directoryPath) {
      const directory = getDirectory(directoryPath);
      return directory.exists ? directory.list().flatMap(({ name }) => getInfo(`${directoryPath}/${name}`) ?? []) : [];
    },
    getUri: (path) => getFile(path).uri,
    getAvailableBytes: () => Paths.availableDiskSpace,
    readText: (path) => runInOrder(() => (getFile(path).exists ? getFile(path).text() : null)),
    writeText: writeContents,
    writeBytes: writeContents,
    move: (sourcePath, targetPath) => runInOrder(() => moveFile(getExistingFile(sourcePath), targetPath)),
    remove: (path) => runInOrder(() => [getFile(path), getDirectory(path)].forEach(deleteIfPresent)),
    async download({ url, headers, path, signal, onProgress }) {
      try {
        await replaceFile(path, (file) =>
          File.downloadFileAsync(url, file, {
            headers,
            signal,
            onProgress: onProgress && (({ bytesWritten }) => onProgress(bytesWritten)),
          }),
        );
      } catch (error) {
        throw new DownloadError(parseDownloadStatus(error), { cause: error });
      }
    },
    createUploadBody(path) {
      const body = new FormData();
      // React Native streams a part of this shape from disk. The global FormData type does not declare it.
      const filePart: unknown = { uri: getExistingFile(path).uri, name: getFileName(path), type: getMimeType(path) };
      body.append('file', filePart as Blob);
      return body;
    },
  };
}
