import { BookTile, BookTileSkeleton } from './BookTile';
import type { LibraryItem } from './libraryFilter';
import { TileRow } from './TileRow';
import { useColumnCount } from './useColumnCount';

const MIN_TILE_WIDTH = 104;
const WIDE_COLUMN_COUNT = 4;

/** The first books of `items`: as many as fit one row. */
export function BookShelf({ items }: { items: LibraryItem[] }) {
  const renderTile = (index: number) => items[index] && <BookTile item={items[index]} />;
  return <TileRow columnCount={useColumnCount(MIN_TILE_WIDTH, WIDE_COLUMN_COUNT)} renderTile={renderTile} />;
}

export function BookShelfSkeleton() {
  return (
    <TileRow columnCount={useColumnCount(MIN_TILE_WIDTH, WIDE_COLUMN_COUNT)} renderTile={() => <BookTileSkeleton />} />
  );
}
