import { createExcerpt, type MarkedText } from '@/domain/searchQuery';
import { getRecordText, type TextRecord } from '@/domain/text';
import { type Located, locateAnchors } from '@/services/passages';
import { loadJournalIndex } from '@/services/search/journalSearch';

import { getEditionsKey, useActiveEdition } from './usePreferences';
import { SEARCH_INDEX_RETENTION_MS, type SearchResults, useSearchResults } from './useSearchResults';
import { useStoreQuery } from './useStoreQuery';

export interface MatchedRecord extends Located<TextRecord> {
  excerpt: MarkedText;
}

export function useJournalSearch(
  text: string,
  type: TextRecord['type'] | 'all',
): SearchResults<MatchedRecord> {
  const active = useActiveEdition();
  const index = useStoreQuery(['journalIndex'], ['reflection', 'note'], loadJournalIndex, {
    gcTime: SEARCH_INDEX_RETENTION_MS,
  });
  return useSearchResults({
    text,
    index,
    queryKey: ['journalSearch', getEditionsKey(active), type],
    filterIndex: (entries) => entries.filter(({ record }) => type === 'all' || record.type === type),
    loadItems: async (services, matches, query) => {
      const records = matches.map(({ record }) => record);
      const locatedRecords = await locateAnchors(services, active.installedEditions, records);
      return locatedRecords.map((located) => ({
        ...located,
        excerpt: createExcerpt(getRecordText(located.item), query),
      }));
    },
  });
}
