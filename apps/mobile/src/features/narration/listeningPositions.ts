import { definePreference, usePreference } from '../../session';

const MAX_POSITION_COUNT = 30;

interface ListeningPosition {
  bookId: string;
  pageIndex: number;
}

const positionsPreference = definePreference<ListeningPosition[]>('listeningPositions', [], 'account');

/** The pages at which unfinished books were left, the latest first. */
export function useListeningPositions() {
  const [positions, setPositions] = usePreference(positionsPreference);

  const omitBooks = (bookIds: string[]) => positions.filter(({ bookId }) => !bookIds.includes(bookId));
  const clearPositions = (bookIds: string[]) => setPositions(omitBooks(bookIds));

  /** A book at its first page needs no entry. */
  function savePosition(position: ListeningPosition): Promise<void> {
    if (position.pageIndex === 0) return clearPositions([position.bookId]);
    return setPositions([position, ...omitBooks([position.bookId])].slice(0, MAX_POSITION_COUNT));
  }

  return { positions, savePosition, clearPositions };
}
