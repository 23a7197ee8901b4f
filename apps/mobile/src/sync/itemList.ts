import type { PermanentFailure } from './failure';
import type { SyncOperation } from './operation';
import type { SyncItem } from './syncItem';

function haveSameTarget(operation: SyncOperation, first: SyncItem, second: SyncItem): boolean {
  return (
    operation.getMergeKey !== undefined &&
    first.kind === second.kind &&
    first.record.id === second.record.id &&
    operation.getMergeKey(first.payload) === operation.getMergeKey(second.payload)
  );
}

/** A refused text deserves another attempt once it changes; a conflict or a deleted record still needs the user. */
function mergeItems(operation: SyncOperation, previous: SyncItem, next: SyncItem): SyncItem {
  const payload = operation.merge?.(previous.payload, next.payload) ?? next.payload;
  return previous.status === 'rejected' ? { ...next, payload } : { ...previous, id: next.id, payload };
}

/** Adds `item` at the end, and absorbs the previous item for the same target unless the server may have applied it. */
export function appendItem(items: SyncItem[], operation: SyncOperation, item: SyncItem): SyncItem[] {
  const previous = items.findLast((candidate) => haveSameTarget(operation, candidate, item));
  if (previous === undefined || previous.isAttempted) return [...items, item];
  return [...items.filter((candidate) => candidate !== previous), mergeItems(operation, previous, item)];
}

/** Marks an item as refused. Later items for the same target were based on it, so they are combined with it. */
export function failItem(
  items: SyncItem[],
  operation: SyncOperation,
  { itemId, newId, failure }: { itemId: string; newId: string; failure: PermanentFailure },
): SyncItem[] {
  const index = items.findIndex(({ id }) => id === itemId);
  const item = items[index];
  if (item === undefined) return items;
  const failedItem = { ...item, ...failure, id: newId, isAttempted: false };
  const successors = items.slice(index + 1).filter((candidate) => haveSameTarget(operation, item, candidate));
  const mergedItem = successors.reduce<SyncItem>((merged, next) => mergeItems(operation, merged, next), failedItem);
  return (
    items
      .filter((candidate) => !successors.includes(candidate))
      // A new id, because the merged content differs from every stored file.
      .map((candidate) => (candidate === item ? { ...mergedItem, id: newId } : candidate))
  );
}
