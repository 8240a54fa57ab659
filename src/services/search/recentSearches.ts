import { defineLocalValue } from '@/database/documents';

import type { Services } from '../Services';

const MAX_RECENT_SEARCH_COUNT = 8;

/** Scripture searches, newest first. */
export const RECENT_SEARCHES = defineLocalValue<string[]>('recentSearches', []);

export function addRecentSearch({ store }: Services, input: string): Promise<void> {
  const search = input.trim();
  return store.transact(async (transaction) => {
    const searches = await store.getDocument(RECENT_SEARCHES);
    const others = searches.filter((other) => other.toLowerCase() !== search.toLowerCase());
    transaction.putDocument(RECENT_SEARCHES, [search, ...others].slice(0, MAX_RECENT_SEARCH_COUNT));
  });
}

export function clearRecentSearches({ store }: Services): Promise<void> {
  return store.transact((transaction) => transaction.deleteDocument(RECENT_SEARCHES));
}
