import { keepPreviousData } from '@tanstack/react-query';

import type { Passage } from '@/domain/scripture';
import { findMatchRanges } from '@/domain/searchQuery';
import type { TextRange } from '@/domain/searchText';
import {
  filterByScope,
  findReferenceJump,
  loadMatchedPassages,
  loadScriptureIndex,
  type ReferenceJump,
  type SearchScope,
} from '@/services/search/scriptureSearch';

import { useFormatters } from './useFormatters';
import { useActiveEdition } from './usePreferences';
import { SEARCH_INDEX_RETENTION_MS, type SearchResults, useSearchResults } from './useSearchResults';
import { useStoreQuery } from './useStoreQuery';

export interface MatchedPassage {
  passage: Passage;
  ranges: TextRange[];
  /** The search that found it. */
  searchText: string;
}

/** Starts loading the active edition's index at once, while the reader types the first letters. */
export function useScriptureSearch(text: string, scope: SearchScope): SearchResults<MatchedPassage> {
  const active = useActiveEdition();
  const { edition } = active;
  const index = useStoreQuery(
    ['scriptureIndex', edition.sha256],
    [],
    (services) => loadScriptureIndex(services, active),
    {
      gcTime: SEARCH_INDEX_RETENTION_MS,
    },
  );
  return useSearchResults({
    text,
    index,
    queryKey: ['scriptureSearch', edition.sha256, scope],
    filterIndex: (verses) => filterByScope(verses, scope),
    loadItems: async (services, matches, query) => {
      const passages = await loadMatchedPassages(services, edition, matches);
      return passages.map((passage) => ({
        passage,
        ranges: findMatchRanges(passage.text, query),
        searchText: text,
      }));
    },
  });
}

export function useReferenceJump(text: string): ReferenceJump | null {
  const { edition } = useActiveEdition();
  const { language } = useFormatters();
  const { data } = useStoreQuery(
    ['referenceJump', edition.sha256, language, text],
    [],
    (services) => findReferenceJump(services, edition, text, language),
    { placeholderData: keepPreviousData, gcTime: 0 },
  );
  return data ?? null;
}
