import { useState } from 'react';

import { listPageSlots, type Story } from '../story';

/** The open page's index. It moves to a completed AI change, and stays within the book when an undo removes pages. */
export function useCurrentPage(story: Story, initialIndex: number): [number, (index: number) => void] {
  const { activeChange, undoableChange } = story;
  const [index, setIndex] = useState(initialIndex);
  const [seenChangeIds, setSeenChangeIds] = useState([undoableChange?.id]);

  if (undoableChange && !activeChange && !seenChangeIds.includes(undoableChange.id)) {
    setSeenChangeIds([...seenChangeIds, undoableChange.id]);
    setIndex(undoableChange.pageIndex);
  }
  return [Math.min(index, listPageSlots(story).length - 1), setIndex];
}
