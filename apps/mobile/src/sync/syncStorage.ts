import type { Device, FilePath } from '../device';
import type { AccountStorage } from '../session';
import type { SyncItem } from './syncItem';

type ItemContent = Pick<SyncItem, 'payload' | 'remoteText'>;
type JournalEntry = Omit<SyncItem, keyof ItemContent>;

export interface SyncStorage {
  load: () => Promise<SyncItem[]>;
  /** Resolves once `items`, or a later list, is stored. */
  save: (items: SyncItem[]) => Promise<void>;
}

/**
 * The journal, which holds order and status, is in the preference store, whose writes are atomic. Each item's content
 * is a file of its own, because a text can exceed that store's size limit. A file is written before the journal names
 * it and removed afterwards, so a kill at any point leaves a complete queue.
 */
export function createSyncStorage(
  { fileSystem, preferenceStore }: Pick<Device, 'fileSystem' | 'preferenceStore'>,
  { directory, syncJournalKey }: AccountStorage,
): SyncStorage {
  const contentDirectory: FilePath = `${directory}/sync`;
  const getContentPath = (id: string): FilePath => `${contentDirectory}/${id}.json`;
  let latestItems: SyncItem[] = [];
  let storedItems: SyncItem[] | null = null;
  let previousWrite = Promise.resolve();

  async function writeLatestItems() {
    const items = latestItems;
    if (items === storedItems) return;
    const obsoletePaths = new Set(fileSystem.listFiles(contentDirectory).map(({ path }) => path));
    const journal: JournalEntry[] = [];
    for (const { payload, remoteText, ...entry } of items) {
      const path = getContentPath(entry.id);
      const isStored = obsoletePaths.delete(path);
      if (!isStored) await fileSystem.writeText(path, JSON.stringify({ payload, remoteText } satisfies ItemContent));
      journal.push(entry);
    }
    if (journal.length === 0) await preferenceStore.removeItem(syncJournalKey);
    else await preferenceStore.setItem(syncJournalKey, JSON.stringify(journal));
    storedItems = items;
    await Promise.all([...obsoletePaths].map((path) => fileSystem.remove(path)));
  }

  async function readItem(entry: JournalEntry): Promise<SyncItem[]> {
    const content = await fileSystem.readText(getContentPath(entry.id));
    try {
      return [{ ...entry, ...(JSON.parse(content ?? '') as ItemContent) }];
    } catch {
      // A power loss can leave a file missing or truncated. Rejecting would block every later launch.
      return [];
    }
  }

  return {
    async load() {
      const journal = JSON.parse((await preferenceStore.getItem(syncJournalKey)) ?? '[]') as JournalEntry[];
      return (await Promise.all(journal.map(readItem))).flat();
    },
    save(items) {
      latestItems = items;
      previousWrite = previousWrite.then(writeLatestItems, writeLatestItems);
      return previousWrite;
    },
  };
}
