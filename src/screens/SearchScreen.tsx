import { type ReactNode, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { PagedCardList } from '@/components/PagedCardList';
import { MatchedPassageCard } from '@/components/search/MatchedPassageCard';
import { RecentSearches } from '@/components/search/RecentSearches';
import { ReferenceJumpCard } from '@/components/search/ReferenceJumpCard';
import { ResultSummary } from '@/components/search/ResultSummary';
import { ScopeFilter } from '@/components/search/ScopeFilter';
import { SearchIntroduction } from '@/components/search/SearchIntroduction';
import { SearchLayout } from '@/components/search/SearchLayout';
import { type Anchor, toVerseKey } from '@/domain/scripture';
import { useFormatters } from '@/hooks/useFormatters';
import { useOpenAnchor } from '@/hooks/useOpenAnchor';
import { useActiveEdition } from '@/hooks/usePreferences';
import { type MatchedPassage, useReferenceJump, useScriptureSearch } from '@/hooks/useScriptureSearch';
import { useSearchInput } from '@/hooks/useSearchInput';
import { SCREENFUL_RESULT_COUNT } from '@/hooks/useSearchResults';
import { useWrite } from '@/hooks/useWrite';
import { addRecentSearch } from '@/services/search/recentSearches';
import { findReferenceJump, type SearchScope } from '@/services/search/scriptureSearch';

export function SearchScreen(): ReactNode {
  const { t } = useTranslation();
  const { edition } = useActiveEdition();
  const { language } = useFormatters();
  const runWrite = useWrite();
  const openAnchor = useOpenAnchor();
  const input = useSearchInput();
  const [scope, setScope] = useState<SearchScope>({});
  const results = useScriptureSearch(input.searchText, scope);
  const jump = useReferenceJump(input.searchText);

  // After a change of edition the previous results stay until the new index loads, so each names its edition.
  const openResult = useCallback(
    (printed: Anchor & { editionId: string }, searchText: string) => {
      void runWrite((services) => addRecentSearch(services, searchText));
      openAnchor(printed);
    },
    [runWrite, openAnchor],
  );

  // `jump` can still be that of the previous keystroke, so the submitted text is read again.
  function submitSearch(): void {
    if (input.isTooLong || input.text.trim() === '') return;
    void runWrite(async (services) => {
      const target = await findReferenceJump(services, edition, input.text, language);
      if (target && target.missingVerse === undefined) openAnchor(target);
      await addRecentSearch(services, input.text);
    });
  }

  const isFiltered = scope.testament !== undefined || scope.bookId !== undefined;
  const clearScope = { label: t('search.scripture.searchAllBooks'), onPress: () => setScope({}) };
  return (
    <SearchLayout
      label={t('search.scripture.label')}
      input={input}
      onSubmit={submitSearch}
      filters={<ScopeFilter scope={scope} onChange={setScope} />}
    >
      <PagedCardList<MatchedPassage>
        list={results}
        leadingCount={SCREENFUL_RESULT_COUNT}
        scrollResetKey={results.searchKey}
        getKey={({ passage }) => toVerseKey(passage)}
        renderItem={(match) => <MatchedPassageCard match={match} onOpen={openResult} />}
        header={
          !results.isVisible ? undefined : (
            <>
              {jump && <ReferenceJumpCard jump={jump} onPress={() => openResult(jump, input.text)} />}
              {results.totalCount > 0 && (
                <ResultSummary
                  countLabel={t('search.scripture.verseCount', { count: results.totalCount })}
                  sourceName={edition.abbreviation}
                />
              )}
            </>
          )
        }
        emptyState={
          !results.isVisible ? (
            <SearchIntroduction input={input}>
              <RecentSearches onSelect={input.setText} />
            </SearchIntroduction>
          ) : (
            !jump && (
              <EmptyState
                icon="search"
                title={t('search.noResultsTitle')}
                message={t('search.noResultsMessage')}
                action={isFiltered ? { ...clearScope, variant: 'secondary' } : undefined}
              />
            )
          )
        }
      />
    </SearchLayout>
  );
}
