import { defineLocalValue } from '@/database/documents';
import type { CatalogEdition } from '@/domain/editions';

import { runWithTimeout } from '../api/runWithTimeout';
import type { Services } from '../Services';
import { classifyErrors, DownloadError } from './DownloadError';
import { isCatalogEdition } from './editionMetadata';

/** Null until the first response. */
export const CACHED_CATALOG = defineLocalValue<CatalogEdition[] | null>('editionCatalog', null);

/** Fetches and caches the catalog. It omits entries that this app cannot use, such as a newer language's. */
export async function fetchCatalog({ api, store }: Services, signal: AbortSignal): Promise<CatalogEdition[]> {
  const { data, response } = await classifyErrors('server', () =>
    runWithTimeout((signal) => api.GET('/editions', { signal }), signal),
  );
  if (!Array.isArray(data)) {
    throw new DownloadError('server', `GET /editions returned no list, with status ${response.status}`);
  }
  const catalog = data.filter(isCatalogEdition);
  // Without its cache the catalog is still usable, and an install reports a full disk itself.
  await store.putDocument(CACHED_CATALOG, catalog).catch(console.warn);
  return catalog;
}
