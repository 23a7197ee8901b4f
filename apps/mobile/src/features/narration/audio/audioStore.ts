import type { ApiClient } from '../../../api';
import { evictOldestFiles, getFileName, type Device, type FileInfo, type FilePath } from '../../../device';
import type { Language } from '../../../locales';
import type { NarratedBook, Passage } from '../book';

const MAX_CACHE_BYTES = 100 * 1024 * 1024;
const DIGEST_LENGTH = 24;

export interface AudioRequest extends Passage {
  book: Pick<NarratedBook, 'kind' | 'id'>;
  /** Absent for the server's default voice. */
  voiceId?: string;
}

/** The phone's copies of server narration: a bounded cache, and downloads, which are never evicted. */
export interface AudioStore {
  /** Resolves to the file for `request`, and fetches it into the cache if it is missing. */
  load: (request: AudioRequest, signal?: AbortSignal) => Promise<FilePath>;
  /** Resolves to a stored file of the same text, in the requested voice if possible. Makes no request. */
  findInAnyVoice: (request: AudioRequest) => Promise<FilePath | undefined>;
  download: (request: AudioRequest) => Promise<void>;
  isDownloaded: (request: AudioRequest) => Promise<boolean>;
  /** Deletes a book's downloads in `language`, except those for `keptRequests`. */
  removeDownloads: (bookId: string, language: Language, keptRequests?: readonly AudioRequest[]) => Promise<void>;
  removeBook: (bookId: string) => Promise<void>;
}

interface AudioStoreOptions {
  api: ApiClient;
  device: Pick<Device, 'fileSystem' | 'crypto'>;
  directory: FilePath;
  maxCacheBytes?: number;
}

/** Files are named `<book>.<language>.<text digest>.<voice digest>.wav`, so edited text never finds stale audio. */
export function createAudioStore({
  api,
  device,
  directory,
  maxCacheBytes = MAX_CACHE_BYTES,
}: AudioStoreOptions): AudioStore {
  const { fileSystem, crypto } = device;
  const cacheDirectory: FilePath = `${directory}/cache`;
  const downloadDirectory: FilePath = `${directory}/downloads`;
  const pendingFetches = new Map<string, Promise<FilePath>>();

  const getDigest = async (text: string) => (await crypto.hashText(text)).slice(0, DIGEST_LENGTH);
  const getTextPrefix = async ({ book, language, text }: AudioRequest) =>
    `${book.id}.${language}.${await getDigest(text)}.`;
  const getName = async (request: AudioRequest) =>
    `${await getTextPrefix(request)}${await getDigest(request.voiceId ?? '')}.wav`;

  function listFiles(prefix: string, directories = [downloadDirectory, cacheDirectory]): FileInfo[] {
    return directories
      .flatMap((path) => fileSystem.listFiles(path))
      .filter(({ path }) => getFileName(path).startsWith(prefix));
  }

  function findFile(name: string): FilePath | undefined {
    return (fileSystem.getInfo(`${downloadDirectory}/${name}`) ?? fileSystem.getInfo(`${cacheDirectory}/${name}`))
      ?.path;
  }

  async function fetchFile(
    { book, text, language, voiceId }: AudioRequest,
    name: string,
    signal?: AbortSignal,
  ): Promise<FilePath> {
    const owner = { bundled: {}, story: { storyId: book.id }, essay: { essayId: book.id } }[book.kind];
    const bytes = await api.postForBytes('/tts', { body: { text, language, voice: voiceId, ...owner }, signal });
    const path: FilePath = `${cacheDirectory}/${name}`;
    await evictOldestFiles(fileSystem, fileSystem.listFiles(cacheDirectory), maxCacheBytes - bytes.length);
    await fileSystem.writeBytes(path, bytes);
    return path;
  }

  async function load(request: AudioRequest, signal?: AbortSignal): Promise<FilePath> {
    const name = await getName(request);
    const storedPath = findFile(name);
    if (storedPath !== undefined) return storedPath;
    const pendingFetch =
      pendingFetches.get(name) ?? fetchFile(request, name, signal).finally(() => pendingFetches.delete(name));
    pendingFetches.set(name, pendingFetch);
    return pendingFetch;
  }

  return {
    load,
    findInAnyVoice: async (request) =>
      findFile(await getName(request)) ?? listFiles(await getTextPrefix(request))[0]?.path,
    async download(request) {
      const path = await load(request);
      const downloadPath: FilePath = `${downloadDirectory}/${getFileName(path)}`;
      if (path !== downloadPath) await fileSystem.move(path, downloadPath);
    },
    isDownloaded: async (request) => fileSystem.getInfo(`${downloadDirectory}/${await getName(request)}`) !== null,
    async removeDownloads(bookId, language, keptRequests = []) {
      const keptNames = await Promise.all(keptRequests.map(getName));
      for (const { path } of listFiles(`${bookId}.${language}.`, [downloadDirectory])) {
        if (!keptNames.includes(getFileName(path))) await fileSystem.remove(path);
      }
    },
    async removeBook(bookId) {
      await Promise.all(listFiles(`${bookId}.`).map(({ path }) => fileSystem.remove(path)));
    },
  };
}
