import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { BORDER_WIDTH, MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/design';
import { type ChapterRef, toChapterKey } from '@/domain/scripture';
import { useFormatters } from '@/hooks/useFormatters';
import { createStyleHook } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

// Five and eight columns. Yoga adds widths as 32-bit floats, so exact fractions overflow the row and wrap
// its last cell at some screen densities.
const PHONE_COLUMN_WIDTH = '19.99%';
const TABLET_COLUMN_WIDTH = '12.49%';

interface ChapterGridProps {
  /** One book's printed chapters, such as `outline.books.get(bookId)`. */
  chapters: readonly ChapterRef[];
  /** The `toChapterKey` of each chapter to fill. */
  readChapterKeys?: ReadonlySet<string>;
  /** The printed number of the chapter to outline. */
  currentChapter?: number;
  onSelect: (chapter: number) => void;
}

/** Does not scroll by itself. */
export function ChapterGrid({
  chapters,
  readChapterKeys,
  currentChapter,
  onSelect,
}: ChapterGridProps): ReactNode {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const isTablet = useWindowDimensions().width >= SIZE.contentMaxWidth;
  const widthStyle = { width: isTablet ? TABLET_COLUMN_WIDTH : PHONE_COLUMN_WIDTH } as const;
  return (
    <View style={styles.grid}>
      {chapters.map((ref) => {
        const { chapter } = ref;
        const isRead = readChapterKeys?.has(toChapterKey(ref)) ?? false;
        const isCurrent = chapter === currentChapter;
        const isFilled = isRead && !isCurrent;
        const color = isFilled ? 'onPrimary' : isCurrent ? 'primary' : 'text';
        return (
          <Touchable
            key={chapter}
            label={t(isRead ? 'bible.book.readChapter' : 'bible.book.chapter', { chapter })}
            onPress={() => onSelect(chapter)}
            style={[styles.target, widthStyle]}
          >
            <View style={[styles.cell, isFilled && styles.filled, isCurrent && styles.current]}>
              <AppText variant="subheading" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}>
                {formatNumber(chapter)}
              </AppText>
              {/* The outline of the current chapter replaces the fill that marks it as read. */}
              {isRead && isCurrent && (
                <View style={styles.check}>
                  <Icon name="check" size="xs" color={color} />
                </View>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.xs },
  target: { aspectRatio: 1, padding: SPACING.xs },
  cell: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  filled: { borderColor: colors.primary, backgroundColor: colors.primary },
  current: {
    borderWidth: BORDER_WIDTH.thick,
    borderColor: colors.primary,
    backgroundColor: colors.primaryTint,
  },
  check: { position: 'absolute', top: '7%', end: '10%' },
}));
