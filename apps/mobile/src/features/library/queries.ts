import type { Schemas } from '@dotori/api-types';
import { useInfiniteQuery, type InfiniteData, type QueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi, useIsOnline, useMediaCache } from '../../api';
import {
  EMPTY_FILTER,
  filterItems,
  isEmptyFilter,
  toQueryParameters,
  type LibraryFilter,
  type LibraryItem,
} from './libraryFilter';

const GENERATION_POLL_INTERVAL_MS = 5000;

function getLibraryKey(filter: LibraryFilter) {
  return ['library', 'pages', filter];
}

function listItems(data: InfiniteData<Schemas['LibraryPage']>): LibraryItem[] {
  return data.pages.flatMap((page) => page.items);
}

/** Only the unfiltered list is kept on the phone. */
export function useLibrary(filter = EMPTY_FILTER) {
  const api = useApi();
  return useInfiniteQuery({
    queryKey: getLibraryKey(filter),
    queryFn: ({ pageParam, signal }) =>
      api.get('/library', { query: { ...toQueryParameters(filter), cursor: pageParam ?? undefined }, signal }),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: listItems,
    refetchInterval: ({ state }) =>
      state.data && listItems(state.data).some((item) => item.status === 'generating') && GENERATION_POLL_INTERVAL_MS,
    ...(!isEmptyFilter(filter) && { gcTime: 0, meta: { isPersisted: false } }),
  });
}

/** Answers a filter from the items on the phone until the server does, so filters work at once, and offline. */
export function useFilteredLibrary(filter: LibraryFilter) {
  const allItems = useLibrary().data;
  const query = useLibrary(filter);
  const localMatches = allItems && filterItems(allItems, filter);
  // With no local match, older books may still match, so "nothing found" waits for the server.
  const isAwaitingServer = localMatches?.length === 0 && query.isFetching;
  return {
    query,
    items: query.data ?? (isAwaitingServer ? undefined : localMatches),
    isLibraryEmpty: allItems?.length === 0,
  };
}

function listCoverKeys(items: LibraryItem[]): string[] {
  return items.flatMap(({ coverKey }) => coverKey ?? []);
}

/** The covers of the list that is kept on the phone. */
export function listStoredCoverKeys(queryClient: QueryClient): string[] {
  const data = queryClient.getQueryData<InfiniteData<Schemas['LibraryPage']>>(getLibraryKey(EMPTY_FILTER));
  return data ? listCoverKeys(listItems(data)) : [];
}

/** Downloads covers before they are scrolled to, so that the Library has them offline. */
export function useCoverPrefetch(items: LibraryItem[] | undefined) {
  const mediaCache = useMediaCache();
  const isOnline = useIsOnline();
  useEffect(() => {
    if (!isOnline || !items) return;
    // A cover that fails here is requested again when it is shown.
    void Promise.allSettled(listCoverKeys(items).map(mediaCache.load));
  }, [isOnline, items, mediaCache]);
}
