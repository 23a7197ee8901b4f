import type { Schemas } from '@dotori/api-types';

export type LibraryItem = Schemas['LibraryItem'];

export const typeFilters = ['all', 'stories', 'essays'] as const;
export const statusFilters = ['all', 'draft', 'generating', 'failed', 'finished'] as const;

export interface LibraryFilter {
  type: (typeof typeFilters)[number];
  status: (typeof statusFilters)[number];
  search: string;
}

export const EMPTY_FILTER: LibraryFilter = { type: 'all', status: 'all', search: '' };

const typesByFilter: Record<LibraryFilter['type'], LibraryItem['type'][] | undefined> = {
  all: undefined,
  stories: ['story'],
  essays: ['essay', 'essay_collection'],
};

const statusesByFilter: Record<LibraryFilter['status'], LibraryItem['status'][] | undefined> = {
  all: undefined,
  draft: ['draft', 'recording', 'ready'],
  generating: ['generating'],
  failed: ['failed'],
  finished: ['finished'],
};

export function isEmptyFilter({ type, status, search }: LibraryFilter): boolean {
  return type === 'all' && status === 'all' && search === '';
}

export function toQueryParameters({ type, status, search }: LibraryFilter) {
  return {
    type: typesByFilter[type]?.join(','),
    status: statusesByFilter[status]?.join(','),
    search: search || undefined,
  };
}

function foldText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** Filters the items that are on the phone, for when the server's answer is pending or out of reach. */
export function filterItems(items: LibraryItem[], { type, status, search }: LibraryFilter): LibraryItem[] {
  return items.filter(
    (item) =>
      (typesByFilter[type]?.includes(item.type) ?? true) &&
      (statusesByFilter[status]?.includes(item.status) ?? true) &&
      foldText(item.title).includes(foldText(search)),
  );
}
