import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/design';
import { useFormatters } from '@/hooks/useFormatters';
import { useDocument } from '@/hooks/useStoreQuery';
import { useWrite } from '@/hooks/useWrite';
import { clearRecentSearches, RECENT_SEARCHES } from '@/services/search/recentSearches';

import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

const EXAMPLE_REFERENCE = { bookId: 'JHN', chapter: 3, verse: 16 };
const NO_BREAK_SPACE = '\u00a0';

/** Explains what can be typed until there are searches to repeat. */
export const RecentSearches = memo(function RecentSearches({
  onSelect,
}: {
  onSelect: (search: string) => void;
}): ReactNode {
  const { t } = useTranslation();
  const { formatReference } = useFormatters();
  const runWrite = useWrite();
  const { data: searches, isPending } = useDocument(RECENT_SEARCHES);
  if (isPending) return null;
  if (!searches?.length) {
    return (
      <EmptyState
        icon="search"
        title={t('search.scripture.introTitle')}
        message={t('search.scripture.introMessage', {
          reference: formatReference(EXAMPLE_REFERENCE).replaceAll(' ', NO_BREAK_SPACE),
        })}
      />
    );
  }
  return (
    <>
      <RowGroup title={t('search.scripture.recentTitle')}>
        {searches.map((search) => (
          <Row key={search} icon="clock" tone="neutral" title={search} onPress={() => onSelect(search)} />
        ))}
      </RowGroup>
      <Button
        variant="text"
        label={t('search.scripture.clearRecent')}
        onPress={() => void runWrite(clearRecentSearches)}
        style={styles.clear}
      />
    </>
  );
});

const styles = StyleSheet.create({
  clear: { alignSelf: 'center', marginTop: SPACING.sm },
});
