import { memo, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import { findBook, getBookName, type Testament } from '@/domain/books';
import { useFormatters } from '@/hooks/useFormatters';
import { useActiveEdition } from '@/hooks/usePreferences';
import type { SearchScope } from '@/services/search/scriptureSearch';

import { FilterChip } from '../FilterChip';
import { FilterChipRow } from '../FilterChipRow';
import { SectionLabel } from '../SectionLabel';
import { Sheet } from '../Sheet';

interface ScopeFilterProps {
  scope: SearchScope;
  onChange: (scope: SearchScope) => void;
}

/** Memoized, so that a keystroke does not build the chips of every book again. */
export const ScopeFilter = memo(function ScopeFilter({ scope, onChange }: ScopeFilterProps): ReactNode {
  const { t } = useTranslation();
  const { language } = useFormatters();
  const bookIds = [...useActiveEdition().outline.books.keys()];
  const testaments = [...new Set(bookIds.flatMap((id) => findBook(id)?.testament ?? []))];
  const [isChoosingBook, setIsChoosingBook] = useState(false);

  function chooseBook(bookId: string): void {
    setIsChoosingBook(false);
    onChange({ bookId });
  }

  function renderBooks(testament: Testament): ReactNode {
    const name = t(`app.testaments.${testament}`);
    return (
      <View key={testament} style={styles.testament}>
        <SectionLabel>{name}</SectionLabel>
        <View role="radiogroup" aria-label={name} style={styles.books}>
          {bookIds
            .filter((id) => findBook(id)?.testament === testament)
            .map((id) => (
              <FilterChip
                key={id}
                role="radio"
                label={getBookName(id, language)}
                isSelected={id === scope.bookId}
                onPress={() => chooseBook(id)}
                style={styles.book}
              />
            ))}
        </View>
      </View>
    );
  }

  return (
    <>
      <FilterChipRow label={t('search.scripture.scopeFilter')}>
        <FilterChip
          role="radio"
          label={t('search.scripture.allBooks')}
          isSelected={!scope.testament && !scope.bookId}
          onPress={() => onChange({})}
        />
        <FilterChip
          role="radio"
          label={scope.bookId ? getBookName(scope.bookId, language) : t('search.scripture.chooseBook')}
          isSelected={scope.bookId !== undefined}
          hasChevron
          onPress={() => setIsChoosingBook(true)}
        />
        {testaments.length > 1 &&
          testaments.map((testament) => (
            <FilterChip
              key={testament}
              role="radio"
              label={t(`app.testaments.${testament}`)}
              isSelected={testament === scope.testament}
              onPress={() => onChange({ testament })}
            />
          ))}
      </FilterChipRow>
      <Sheet
        isVisible={isChoosingBook}
        title={t('search.scripture.chooseBookTitle')}
        onClose={() => setIsChoosingBook(false)}
      >
        {testaments.map(renderBooks)}
      </Sheet>
    </>
  );
});

const styles = StyleSheet.create({
  testament: { gap: SPACING.xs },
  books: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  book: { flexGrow: 1 },
});
