import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View } from 'react-native';

import { CONTENT_COLUMN, MAX_FONT_SCALE, scaleSize, SPACING } from '@/constants/design';
import type { ChapterOutline } from '@/domain/outline';
import type { AdjacentChapters } from '@/domain/readerTarget';
import { useFormatters } from '@/hooks/useFormatters';
import { useLayoutDirection } from '@/hooks/useLayoutDirection';
import { createStyleHook } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { useBottomInset } from '../Screen';
import { Touchable } from '../Touchable';
import { useCompactReference } from './useCompactReference';

const PROGRESS_HEIGHT = scaleSize(3);
/** The share of the bar's width that the read button leaves to each link. */
const LINK_WIDTH_SHARE = 0.32;
/** What a link's chevron and margins take of its width. */
const LINK_RESERVED_WIDTH = scaleSize(40);

interface ChapterBarProps extends AdjacentChapters {
  /** Removes the bar while the verse sheet is over it, so that its controls take no focus. */
  isCovered: boolean;
  progress: Animated.Value;
  onOpenChapter: (chapter: ChapterOutline) => void;
  /** The control between the two links. */
  children: ReactNode;
}

interface ChapterLinkProps {
  type: keyof AdjacentChapters;
  chapter: ChapterOutline;
  onPress: (chapter: ChapterOutline) => void;
}

function ChapterLink({ type, chapter, onPress }: ChapterLinkProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const reference = useFormatters().formatReference(chapter);
  return (
    <Touchable
      label={t(`reader.${type}Chapter`, { reference })}
      onPress={() => onPress(chapter)}
      style={[styles.control, type === 'next' && styles.reversed]}
    >
      <Icon name={type === 'next' ? 'chevron-right' : 'chevron-left'} color="primary" />
      <AppText
        variant="label"
        weight="semibold"
        color="primary"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}
        style={styles.label}
      >
        {useCompactReference(chapter, (columnWidth) => columnWidth * LINK_WIDTH_SHARE - LINK_RESERVED_WIDTH)}
      </AppText>
    </Touchable>
  );
}

const ScrollProgress = memo(function ScrollProgress({
  progress,
}: Pick<ChapterBarProps, 'progress'>): ReactNode {
  const styles = useStyles();
  const transformOrigin = useLayoutDirection() === 'rtl' ? 'right' : 'left';
  return (
    <View style={styles.track}>
      <Animated.View
        testID="scroll-progress"
        style={[styles.indicator, { transformOrigin, transform: [{ scaleX: progress }] }]}
      />
    </View>
  );
});

export function ChapterBar({
  previous,
  next,
  isCovered,
  progress,
  onOpenChapter,
  children,
}: ChapterBarProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.bar, isCovered && styles.covered, { paddingBottom: useBottomInset() }]}>
      <ScrollProgress progress={progress} />
      <View style={styles.controls}>
        <View style={styles.side}>
          {previous && <ChapterLink type="previous" chapter={previous} onPress={onOpenChapter} />}
        </View>
        {children}
        <View style={styles.side}>
          {next && <ChapterLink type="next" chapter={next} onPress={onOpenChapter} />}
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  bar: { backgroundColor: colors.surface },
  track: { height: PROGRESS_HEIGHT, backgroundColor: colors.border },
  indicator: { flex: 1, backgroundColor: colors.primary },
  controls: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
  covered: { display: 'none' },
  side: { flex: 1 },
  control: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xxs },
  reversed: { flexDirection: 'row-reverse' },
  label: { flexShrink: 1 },
}));
