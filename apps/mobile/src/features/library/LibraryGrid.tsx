import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { isConnectionError } from '../../api';
import { ErrorNotice, LoadingState, QueryState } from '../../components';
import { layout, spacing } from '../../theme';
import { BookTile, BookTileSkeleton } from './BookTile';
import type { LibraryItem } from './libraryFilter';
import type { useLibrary } from './queries';
import { TileRow } from './TileRow';
import { useColumnCount } from './useColumnCount';

const MIN_TILE_WIDTH = 140;
const WIDE_COLUMN_COUNT = 3;

interface LibraryGridProps {
  query: ReturnType<typeof useLibrary>;
  items: LibraryItem[] | undefined;
  header: ReactElement;
  emptyState: ReactElement;
  onOpenMenu: (item: LibraryItem) => void;
}

export function LibraryGrid({ query, items, header, emptyState, onOpenMenu }: LibraryGridProps) {
  const { error, isFetching, refetch, hasNextPage, isFetchingNextPage, isFetchNextPageError, fetchNextPage } = query;
  const columnCount = useColumnCount(MIN_TILE_WIDTH, WIDE_COLUMN_COUNT);
  const [isRefreshing, setIsRefreshing] = useState(false);
  const listRef = useRef<FlatList<LibraryItem[]>>(null);
  useScrollToTop(listRef);

  const rows = Array.from({ length: Math.ceil((items?.length ?? 0) / columnCount) }, (_, rowIndex) =>
    (items ?? []).slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
  const skeletonRow = <TileRow columnCount={columnCount} renderTile={() => <BookTileSkeleton />} />;
  // The banner already reports a connection failure.
  const shownError = items && !isConnectionError(error) ? error : null;

  return (
    <FlatList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.map((item) => item.id).join()}
      renderItem={({ item: row }) => (
        <View style={styles.row}>
          <TileRow
            columnCount={columnCount}
            renderTile={(index) => row[index] && <BookTile item={row[index]} onOpenMenu={onOpenMenu} />}
          />
        </View>
      )}
      ListHeaderComponent={
        <>
          {header}
          {!isFetchNextPageError && <ErrorNotice error={shownError} onRetry={() => void refetch()} />}
        </>
      }
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={
        <QueryState
          query={{ data: items, error, isFetching, refetch }}
          skeleton={
            <>
              {skeletonRow}
              {skeletonRow}
            </>
          }
        >
          {() => emptyState}
        </QueryState>
      }
      ListFooterComponent={
        <>
          {isFetchingNextPage && <LoadingState>{skeletonRow}</LoadingState>}
          {isFetchNextPageError && <ErrorNotice error={error} onRetry={() => void fetchNextPage()} />}
        </>
      }
      onEndReached={() => {
        if (hasNextPage && !isFetchingNextPage && !isFetchNextPageError) void fetchNextPage();
      }}
      refreshing={isRefreshing}
      onRefresh={() => {
        setIsRefreshing(true);
        void refetch().finally(() => setIsRefreshing(false));
      }}
      initialNumToRender={4}
      windowSize={7}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingBottom: spacing.sm, paddingHorizontal: layout.gutter },
  header: { gap: spacing.md, paddingBottom: spacing.lg, paddingTop: spacing.xs },
  row: { paddingBottom: spacing.xl },
});
