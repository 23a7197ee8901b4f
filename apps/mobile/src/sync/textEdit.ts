import { hashKey, type QueryClient, type QueryKey } from '@tanstack/react-query';

import { ApiError, hasErrorCode, storeRecord, type ApiClient } from '../api';
import { TextConflictError } from './failure';
import type { SyncContext, SyncOperation } from './operation';
import type { SyncItem } from './syncItem';
import type { SyncQueue } from './syncQueue';

const DEBOUNCE_MS = 700;

export interface TextField {
  text: string;
  revision: number;
}

export interface TextEditPayload<Target = unknown> {
  target: Target;
  text: string;
  /** The text that the user saw before this edit. */
  baseText: string;
}

export interface TextEditOperation<Target> extends SyncOperation<TextEditPayload<Target>> {
  getCachedField(queryClient: QueryClient, target: Target): TextField | undefined;
}

interface TextEditDefinition<Target, Record> {
  kind: string;
  getQueryKey: (target: Target) => QueryKey;
  fetchRecord: (api: ApiClient, target: Target) => Promise<Record>;
  /** Returns undefined when the record no longer has the field. */
  selectField: (record: Record, target: Target) => TextField | undefined;
  /** `record` is the version that `baseRevision` came from. */
  save: (api: ApiClient, target: Target, text: string, baseRevision: number, record: Record) => Promise<Record>;
}

/** Compares as the server stores: NFC, trimmed, with LF line ends. */
export function areTextsEquivalent(first: string, second: string): boolean {
  const normalize = (text: string) => text.normalize('NFC').replace(/\r\n?/g, '\n').trim();
  return first === second || normalize(first) === normalize(second);
}

/**
 * Defines the saving of one text field. A revision can cover several fields and also rises with this phone's own
 * edits, so a stale revision alone is no conflict: it is one only when the server's text differs from `baseText`.
 */
export function defineTextEdit<Target, Record>(
  definition: TextEditDefinition<Target, Record>,
): TextEditOperation<Target> {
  const { kind, getQueryKey, fetchRecord, selectField, save } = definition;

  async function sendEdit({ target, text, baseText }: TextEditPayload<Target>, { api, queryClient }: SyncContext) {
    const queryKey = getQueryKey(target);

    async function saveIfUnchanged(record: Record | undefined): Promise<boolean> {
      const field = record && selectField(record, target);
      if (!record || !field || !areTextsEquivalent(field.text, baseText)) return false;
      await storeRecord(queryClient, queryKey, await save(api, target, text, field.revision, record));
      return true;
    }

    try {
      if (await saveIfUnchanged(queryClient.getQueryData<Record>(queryKey))) return;
    } catch (error) {
      if (!hasErrorCode(error, 'edit_conflict')) throw error;
    }

    const latestRecord = await fetchRecord(api, target);
    if (await saveIfUnchanged(latestRecord)) return;
    await storeRecord(queryClient, queryKey, latestRecord);
    const field = selectField(latestRecord, target);
    if (!field) throw new ApiError('not_found');
    if (!areTextsEquivalent(field.text, text)) throw new TextConflictError(field.text);
  }

  return {
    kind,
    debounceMs: DEBOUNCE_MS,
    send: sendEdit,
    getMergeKey: ({ target }) => hashKey([target]),
    merge: (previous, next) => ({ ...next, baseText: previous.baseText }),
    getContent: ({ text }) => ({ type: 'text', text }),
    getCachedField(queryClient, target) {
      const record = queryClient.getQueryData<Record>(getQueryKey(target));
      return record && selectField(record, target);
    },
  };
}

/** Resolves a conflict in favor of this phone. The edit now builds on the server's text that the user was shown. */
export function keepLocalText(queue: SyncQueue, item: SyncItem): void {
  queue.retry(item.id, { ...(item.payload as TextEditPayload), baseText: item.remoteText });
}
