import {
  type QueryKey,
  useInfiniteQuery,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMemo } from 'react';

import type { DocumentKey } from '@/database/documents';
import type { DataSource } from '@/database/Store';
import type { Page } from '@/domain/page';
import type { Services } from '@/services/Services';

import { useServices } from './useServices';

type StoreQueryOptions<Data> = Pick<UseQueryOptions<Data>, 'enabled' | 'placeholderData' | 'gcTime'>;

/** The options of a query that stays current until a commit to one of `sources`. */
export function createStoreQuery<Data>(
  queryKey: QueryKey,
  sources: readonly DataSource[],
  queryFn: () => Promise<Data>,
): UseQueryOptions<Data> {
  return { queryKey, queryFn, meta: { sources }, staleTime: Infinity };
}

/**
 * Reads the device database, and reads again after each commit to one of `sources`. Unchanged parts of the
 * result keep their identity. `queryKey` must hold every input of `load`.
 */
export function useStoreQuery<Data>(
  queryKey: QueryKey,
  sources: readonly DataSource[],
  load: (services: Services) => Promise<Data>,
  options?: StoreQueryOptions<Data>,
): UseQueryResult<Data> {
  const services = useServices();
  return useQuery({ ...createStoreQuery(queryKey, sources, () => load(services)), ...options });
}

export function useDocument<Value>(key: DocumentKey<Value>): UseQueryResult<Value> {
  return useStoreQuery([key.table, key.id], [key.table], ({ store }) => store.getDocument(key));
}

export interface PagedList<Item> {
  /** Undefined until the first page is loaded. */
  items: Item[] | undefined;
  isError: boolean;
  loadMore: () => void;
  retry: () => void;
}

/** Like `useStoreQuery`, one page at a time. The first page's cursor is null. */
export function usePagedStoreQuery<Item, Cursor>(
  queryKey: QueryKey,
  sources: readonly DataSource[],
  loadPage: (services: Services, cursor: Cursor | null) => Promise<Page<Item, Cursor>>,
  { enabled = true } = {},
): PagedList<Item> {
  const services = useServices();
  const { data, isError, hasNextPage, fetchNextPage, refetch } = useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => loadPage(services, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.nextCursor,
    meta: { sources },
    staleTime: Infinity,
    enabled,
  });
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data]);
  const loadMore = (): void => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  };
  return { items, isError, loadMore, retry: () => void refetch() };
}
