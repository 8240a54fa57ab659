import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/design';
import { findBook, getBookName, SECTIONS } from '@/domain/books';
import { useFormatters } from '@/hooks/useFormatters';
import { useActiveEdition } from '@/hooks/usePreferences';
import { createStyleHook } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { SectionLabel } from '../SectionLabel';
import { Touchable } from '../Touchable';

interface BookChoicesProps {
  currentBookId: string | undefined;
  onSelect: (bookId: string) => void;
}

/** The active edition's books, by section. */
export function BookChoices({ currentBookId, onSelect }: BookChoicesProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { language } = useFormatters();
  const bookIds = [...useActiveEdition().outline.books.keys()];
  return SECTIONS.map((section) => {
    const sectionBookIds = bookIds.filter((bookId) => findBook(bookId)?.section === section);
    if (sectionBookIds.length === 0) return null;
    return (
      <View key={section} style={styles.section}>
        <SectionLabel>{t(`app.sections.${section}`)}</SectionLabel>
        <View style={styles.books}>
          {sectionBookIds.map((bookId) => (
            <Touchable
              key={bookId}
              label={getBookName(bookId, language)}
              onPress={() => onSelect(bookId)}
              style={[styles.book, bookId === currentBookId && styles.current]}
            >
              <AppText variant="label" color={bookId === currentBookId ? 'onPrimary' : 'text'} align="center">
                {getBookName(bookId, language)}
              </AppText>
            </Touchable>
          ))}
        </View>
      </View>
    );
  });
}

const useStyles = createStyleHook(({ colors }) => ({
  section: { gap: SPACING.sm, paddingTop: SPACING.xs },
  books: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  book: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.button,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  current: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
