import { useQuery } from '@tanstack/react-query';

import type { CatalogEdition } from '@/domain/editions';
import { CACHED_CATALOG, fetchCatalog } from '@/services/editions/catalog';

import { useIsOnline } from './useIsOnline';
import { useServices } from './useServices';
import { useDocument } from './useStoreQuery';

const CATALOG_STALE_TIME_MS = 60_000;

export interface Catalog {
  /** The latest catalog that this device has received. Undefined when there is none yet. */
  editions: CatalogEdition[] | undefined;
  /** Why the catalog cannot be refreshed. */
  failure: 'offline' | 'server' | null;
  refresh: () => void;
}

/** Reads the cache without a request. */
export function useCachedEdition(editionId: string): CatalogEdition | undefined {
  return useDocument(CACHED_CATALOG).data?.find(({ id }) => id === editionId);
}

/** Shows the cached catalog at once and refreshes it while online. */
export function useCatalog(): Catalog {
  const services = useServices();
  const isOnline = useIsOnline();
  const cache = useDocument(CACHED_CATALOG);
  const { data, isError, isFetching, refetch } = useQuery({
    queryKey: ['catalog'],
    queryFn: ({ signal }) => fetchCatalog(services, signal),
    staleTime: CATALOG_STALE_TIME_MS,
    enabled: isOnline,
  });
  const serverFailure = isError && !isFetching ? 'server' : null;
  return {
    editions: cache.data ?? data,
    failure: isOnline ? serverFailure : 'offline',
    refresh: () => void refetch(),
  };
}
