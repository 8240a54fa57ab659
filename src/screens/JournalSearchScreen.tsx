import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { FilterChip } from '@/components/FilterChip';
import { FilterChipRow } from '@/components/FilterChipRow';
import { PagedCardList } from '@/components/PagedCardList';
import { MatchedRecordCard } from '@/components/search/MatchedRecordCard';
import { ResultSummary } from '@/components/search/ResultSummary';
import { SearchIntroduction } from '@/components/search/SearchIntroduction';
import { SearchLayout } from '@/components/search/SearchLayout';
import { useJournalSearch } from '@/hooks/useJournalSearch';
import { useSearchInput } from '@/hooks/useSearchInput';
import { SCREENFUL_RESULT_COUNT } from '@/hooks/useSearchResults';

const TYPE_FILTERS = ['all', 'reflection', 'note'] as const;

export function JournalSearchScreen(): ReactNode {
  const { t } = useTranslation();
  const input = useSearchInput();
  const [typeFilter, setTypeFilter] = useState<(typeof TYPE_FILTERS)[number]>('all');
  const results = useJournalSearch(input.searchText, typeFilter);
  return (
    <SearchLayout
      label={t('search.journal.label')}
      input={input}
      filters={
        <FilterChipRow label={t('search.journal.typeFilter')}>
          {TYPE_FILTERS.map((type) => (
            <FilterChip
              key={type}
              role="radio"
              label={t(`search.journal.types.${type}`)}
              isSelected={type === typeFilter}
              onPress={() => setTypeFilter(type)}
            />
          ))}
        </FilterChipRow>
      }
    >
      <PagedCardList
        list={results}
        leadingCount={SCREENFUL_RESULT_COUNT}
        scrollResetKey={results.searchKey}
        getKey={({ item }) => item.id}
        getItemType={({ item }) => item.type}
        renderItem={(match) => <MatchedRecordCard match={match} />}
        header={
          results.totalCount > 0 ? (
            <ResultSummary countLabel={t('search.journal.entryCount', { count: results.totalCount })} />
          ) : undefined
        }
        emptyState={
          results.isVisible ? (
            <EmptyState
              icon="search"
              title={t('search.noResultsTitle')}
              message={t('search.noResultsMessage')}
            />
          ) : (
            <SearchIntroduction input={input}>
              <EmptyState
                icon="search"
                title={t('search.journal.introTitle')}
                message={t('search.journal.introMessage')}
              />
            </SearchIntroduction>
          )
        }
      />
    </SearchLayout>
  );
}
