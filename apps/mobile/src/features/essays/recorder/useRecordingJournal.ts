import { useMediaCache } from '../../../api';
import { getFileExtension, useDevice, type FilePath } from '../../../device';
import { definePreference, usePreference } from '../../../session';
import { useSyncQueue } from '../../../sync';
import { getEssayRecord } from '../essay';
import { clipCreation } from '../operations';

/** A smaller file holds a header and at most a few milliseconds of sound. */
const MIN_RECORDING_BYTES = 1024;

export interface JournalEntry {
  essayId: string;
  clipId: string;
  question: string | null;
  path: FilePath;
}

const journalPreference = definePreference<JournalEntry | null>('activeRecording', null, 'account');

/** Remembers the open recording from before its start until the queue holds it, so that a kill cannot lose it. */
export function useRecordingJournal() {
  const { fileSystem } = useDevice();
  const mediaCache = useMediaCache();
  const queue = useSyncQueue();
  const [entry, setEntry] = usePreference(journalPreference);

  /** Hands a recording to the queue. It may be repeated after an interruption at any step. */
  async function saveRecording({ path, ...clip }: JournalEntry, durationSeconds = 0): Promise<'saved' | 'empty'> {
    const mediaKey = `${clip.clipId}.${getFileExtension(path)}`;
    const sizeBytes = fileSystem.getInfo(path)?.sizeBytes ?? 0;
    if (sizeBytes >= MIN_RECORDING_BYTES) await mediaCache.add(mediaKey, path);
    if (!mediaCache.has(mediaKey)) {
      await fileSystem.remove(path);
      await setEntry(null);
      return 'empty';
    }
    const content = { type: 'audio', mediaKey, durationSeconds } as const;
    const isStored = await queue.enqueue(clipCreation, getEssayRecord(clip.essayId), { ...clip, content });
    if (isStored) await setEntry(null);
    return 'saved';
  }

  return { entry, openEntry: setEntry, saveRecording };
}
