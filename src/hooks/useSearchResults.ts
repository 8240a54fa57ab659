import { type QueryKey, useInfiniteQuery, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { parseSearchQuery, type SearchQuery } from '@/domain/searchQuery';
import { findMatches } from '@/services/search/findMatches';
import type { Services } from '@/services/Services';

import { useServices } from './useServices';
import type { PagedList } from './useStoreQuery';

/** A little over two screens: each item can need another chapter from the database. */
const RESULT_PAGE_SIZE = 12;
/** The results that fill a phone's screen. */
export const SCREENFUL_RESULT_COUNT = 6;
const NO_ITEMS: never[] = [];

/** How long an index of several megabytes stays in memory after its screen closes. */
export const SEARCH_INDEX_RETENTION_MS = 60_000;

interface SearchOptions<Entry, Item> {
  text: string;
  index: UseQueryResult<Entry[]>;
  /** Must hold every input of `filterIndex` and `loadItems`. */
  queryKey: QueryKey;
  filterIndex: (entries: Entry[]) => Entry[];
  loadItems: (services: Services, matches: Entry[], query: SearchQuery) => Promise<Item[]>;
}

export interface SearchResults<Item> extends PagedList<Item> {
  /** False without a search, and during the first scan, which is too short for a loading state. */
  isVisible: boolean;
  totalCount: number;
  /** Changes when `items` are the results of another search. */
  searchKey: string | undefined;
}

/** Matches `text` against an index in memory and loads the matches by page. The previous results stay meanwhile. */
export function useSearchResults<Entry extends { paddedText: string }, Item>({
  text,
  index,
  queryKey,
  filterIndex,
  loadItems,
}: SearchOptions<Entry, Item>): SearchResults<Item> {
  const services = useServices();
  const searchKey = JSON.stringify([...queryKey, text]);
  const { data, isError, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey: [searchKey, index.dataUpdatedAt],
    queryFn: async ({ pageParam, signal }) => {
      const query = parseSearchQuery(text);
      const matches = pageParam?.matches ?? (await findMatches(filterIndex(index.data ?? []), query, signal));
      const start = pageParam?.end ?? 0;
      const end = start + RESULT_PAGE_SIZE;
      return { searchKey, matches, end, items: await loadItems(services, matches.slice(start, end), query) };
    },
    initialPageParam: null as { matches: Entry[]; end: number } | null,
    getNextPageParam: ({ matches, end }) => (end < matches.length ? { matches, end } : null),
    enabled: text !== '' && index.data !== undefined,
    // An empty search has no pages, so the results from before the field was cleared do not return.
    initialData: text === '' ? { pages: [], pageParams: [] } : undefined,
    placeholderData: (previous) => (previous?.pages.length ? previous : undefined),
    structuralSharing: false,
    staleTime: Infinity,
    gcTime: 0,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const isVisible = text !== '' && (items !== undefined || isError || !index.isSuccess);
  return {
    items: isVisible ? items : NO_ITEMS,
    isVisible,
    totalCount: data?.pages[0]?.matches.length ?? 0,
    searchKey: data?.pages[0]?.searchKey,
    isError: isVisible && (isError || index.isError),
    loadMore: () => void (hasNextPage && fetchNextPage({ cancelRefetch: false })),
    retry: () => void (index.isError ? index.refetch() : refetch()),
  };
}
