import type { FilePath } from './filePath';

export interface FileInfo {
  path: FilePath;
  sizeBytes: number;
  /** Milliseconds since the Unix epoch. */
  modifiedAt: number;
}

export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  path: FilePath;
  signal?: AbortSignal;
  onProgress?: (receivedBytes: number) => void;
}

export class DownloadError extends Error {
  /** The HTTP status, or null when no complete response arrived. */
  readonly status: number | null;

  constructor(status: number | null, options?: { cause: unknown }) {
    super(status === null ? 'Download failed without a response.' : `Download failed with status ${status}.`, options);
    this.name = 'DownloadError';
    this.status = status;
  }
}

/** Writes create missing parent directories, replace an existing file, and never leave a partial file at `path`. */
export interface FileSystem {
  /** Returns null when no file exists at `path`. */
  getInfo: (path: FilePath) => FileInfo | null;
  /** Lists the files directly inside `directory`; a missing directory has none. */
  listFiles: (directory: FilePath) => FileInfo[];
  /** Returns a URI for an image component. Persist the path, never the URI. */
  getUri: (path: FilePath) => string;
  getAvailableBytes: () => number;
  /** Resolves to null when no file exists at `path`. */
  readText: (path: FilePath) => Promise<string | null>;
  writeText: (path: FilePath, text: string) => Promise<void>;
  writeBytes: (path: FilePath, bytes: Uint8Array) => Promise<void>;
  move: (sourcePath: FilePath, targetPath: FilePath) => Promise<void>;
  /** Removes a file, or a directory with its contents. A missing `path` is not an error. */
  remove: (path: FilePath) => Promise<void>;
  /** Streams a GET response to `request.path`. Rejects with a `DownloadError`. */
  download: (request: DownloadRequest) => Promise<void>;
  /** Returns a multipart request body whose field `file` streams the file at `path`. */
  createUploadBody: (path: FilePath) => FormData;
}
