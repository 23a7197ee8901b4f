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

  /** Page 0 needs no entry, so saving it clears the book's position. */
  function savePosition(position: ListeningPosition): Promise<void> {
    const otherPositions = positions.filter(({ bookId }) => bookId !== position.bookId);
    return setPositions(
      position.pageIndex === 0 ? otherPositions : [position, ...otherPositions].slice(0, MAX_POSITION_COUNT),
    );
  }

  return { positions, savePosition };
}
