/** Returns `items` with the one at `index` moved one position. A move beyond either end changes nothing. */
export function moveItem<Item>(items: readonly Item[], index: number, offset: -1 | 1): Item[] {
  const movedItems = [...items];
  movedItems.splice(Math.max(index + offset, 0), 0, ...movedItems.splice(index, 1));
  return movedItems;
}
