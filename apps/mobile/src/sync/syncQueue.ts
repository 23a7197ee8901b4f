import { createStore, type StoreApi } from 'zustand';

import { ApiError } from '../api';
import type { Device, Unsubscribe } from '../device';
import { describePermanentFailure, isTransientFailure } from './failure';
import { appendItem, failItem } from './itemList';
import type { SyncContent, SyncContext, SyncOperation } from './operation';
import { createRecordScheduler } from './recordScheduler';
import type { SyncItem, SyncRecord } from './syncItem';
import type { SyncStorage } from './syncStorage';

export interface SyncState {
  items: SyncItem[];
  /** True while the latest change is only in memory, because the phone could not store it. */
  hasStorageError: boolean;
}

export interface SyncQueue {
  state: StoreApi<SyncState>;
  /** Starts sending. The returned function stops it. */
  start: () => Unsubscribe;
  /** Resolves to true once the item is stored. An item that could not be stored is still sent. */
  enqueue: <Payload>(operation: SyncOperation<Payload>, record: SyncRecord, payload: Payload) => Promise<boolean>;
  /** Sends the record's items now. Rejects while one is pending or an edit of it is unresolved. */
  flush: (recordId: string) => Promise<void>;
  /** Makes a refused item pending again, optionally with a changed payload. */
  retry: (itemId: string, payload?: unknown) => void;
  discard: (isDiscarded: (item: SyncItem) => boolean) => Promise<void>;
  getContent: (item: SyncItem) => SyncContent | null;
  isDisposable: (item: SyncItem) => boolean;
  /** Lists the media keys of the recordings in the matching items, by default in all. */
  listAudioKeys: (isIncluded?: (item: SyncItem) => boolean) => string[];
}

interface SyncQueueOptions {
  device: Pick<Device, 'appLifecycle' | 'crypto' | 'networkMonitor'>;
  operations: readonly SyncOperation[];
  context: SyncContext;
  storage: SyncStorage;
}

const FRESH_STATE = { status: 'pending', isAttempted: false, errorCode: null, remoteText: null } as const;

/** Sends each record's items in order. Records are independent, and a refused item is set aside for the user. */
export async function openSyncQueue({ device, operations, context, storage }: SyncQueueOptions): Promise<SyncQueue> {
  const { appLifecycle, crypto, networkMonitor } = device;
  const operationsByKind = new Map(operations.map((operation) => [operation.kind, operation]));
  const storedItems = await storage.load();
  const state = createStore<SyncState>(() => ({ items: storedItems, hasStorageError: false }));
  const scheduler = createRecordScheduler(sendRecordItems);
  let isStarted = false;
  let isStopped = false;

  const getRecordItems = (recordId: string) => state.getState().items.filter(({ record }) => record.id === recordId);
  const getContent = (item: SyncItem) => operationsByKind.get(item.kind)?.getContent?.(item.payload) ?? null;
  const isDisposable = (item: SyncItem) => operationsByKind.get(item.kind)?.isDisposable ?? false;

  async function updateItems(update: (items: SyncItem[]) => SyncItem[]): Promise<boolean> {
    // After sign-out, a late response must not write the erased queue back.
    if (isStopped) return false;
    const items = update(state.getState().items);
    state.setState({ items });
    const isStored = await storage.save(items).then(
      () => true,
      () => false,
    );
    if (isStored === state.getState().hasStorageError) state.setState({ hasStorageError: !isStored });
    return isStored;
  }

  function patchItem(itemId: string, patch: Partial<SyncItem>) {
    return updateItems((items) => items.map((item) => (item.id === itemId ? { ...item, ...patch } : item)));
  }

  async function discard(isDiscarded: (item: SyncItem) => boolean) {
    await updateItems((items) => items.filter((item) => !isDiscarded(item)));
  }

  async function sendItem(item: SyncItem, operation: SyncOperation): Promise<ApiError | null> {
    if (!item.isAttempted) await patchItem(item.id, { isAttempted: true });
    try {
      await operation.send(item.payload, context);
    } catch (error) {
      if (isTransientFailure(error)) return error;
      if (!operation.isDisposable) {
        const failure = describePermanentFailure(error);
        await updateItems((items) =>
          failItem(items, operation, { itemId: item.id, newId: crypto.createUuid(), failure }),
        );
        return null;
      }
    }
    await discard(({ id }) => id === item.id);
    return null;
  }

  async function sendRecordItems(recordId: string): Promise<ApiError | null> {
    while (!isStopped) {
      const item = getRecordItems(recordId).find(
        ({ status, kind }) => status === 'pending' && operationsByKind.has(kind),
      );
      const operation = item && operationsByKind.get(item.kind);
      if (!item || !operation) break;
      const error = networkMonitor.isOnline() ? await sendItem(item, operation) : new ApiError('offline');
      if (error && !isStopped) return error;
    }
    return null;
  }

  function sendAllRecords() {
    const recordIds = new Set(state.getState().items.map(({ record }) => record.id));
    recordIds.forEach((recordId) => void scheduler.runNow(recordId));
  }

  return {
    state,
    start() {
      isStarted = true;
      isStopped = false;
      const subscriptions = [networkMonitor.subscribe(sendAllRecords), appLifecycle.subscribe(sendAllRecords)];
      sendAllRecords();
      return () => {
        isStopped = true;
        subscriptions.forEach((unsubscribe) => unsubscribe());
        scheduler.cancelTimers();
      };
    },
    enqueue(operation, record, payload) {
      if (!operationsByKind.has(operation.kind)) {
        throw new Error(`Operation ${operation.kind} is missing from the operations of SyncProvider.`);
      }
      const item: SyncItem = { id: crypto.createUuid(), kind: operation.kind, record, payload, ...FRESH_STATE };
      const write = updateItems((items) => appendItem(items, operation, item));
      if (isStarted && !isStopped) scheduler.runLater(record.id, operation.debounceMs ?? 0);
      return write;
    },
    async flush(recordId) {
      const error = await scheduler.runNow(recordId);
      const unsentItems = getRecordItems(recordId).filter((item) => !isDisposable(item));
      if (error && unsentItems.some(({ status }) => status === 'pending')) throw error;
      // Only edits define `merge`. Any other refused item has been set aside and does not hold a command back.
      const unresolvedEdit = unsentItems.find(({ kind }) => operationsByKind.get(kind)?.merge !== undefined);
      if (unresolvedEdit) throw new ApiError(unresolvedEdit.errorCode ?? 'unexpected');
    },
    retry(itemId, payload) {
      const item = state.getState().items.find(({ id }) => id === itemId);
      if (!item) return;
      void patchItem(itemId, { ...FRESH_STATE, id: crypto.createUuid(), payload: payload ?? item.payload });
      void scheduler.runNow(item.record.id);
    },
    discard,
    getContent,
    isDisposable,
    listAudioKeys(isIncluded = () => true) {
      const contents = state.getState().items.filter(isIncluded).map(getContent);
      return contents.flatMap((content) => (content?.type === 'audio' ? [content.mediaKey] : []));
    },
  };
}
