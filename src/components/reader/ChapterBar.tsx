import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { CONTENT_COLUMN, MAX_FONT_SCALE, RADIUS, scaleSize, SPACING } from '@/constants/design';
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
/** The share of the bar's width that a link's text can take. */
const LINK_WIDTH_SHARE = 0.25;

interface ChapterBarProps extends AdjacentChapters {
  isRead: boolean;
  /** Removes the bar while the verse sheet is over it, so that its controls take no focus. */
  isCovered: boolean;
  progress: SharedValue<number>;
  onToggleRead: () => void;
  onOpenChapter: (chapter: ChapterOutline) => void;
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
        {useCompactReference(chapter, (columnWidth) => columnWidth * LINK_WIDTH_SHARE)}
      </AppText>
    </Touchable>
  );
}

export function ChapterBar({
  previous,
  next,
  isRead,
  isCovered,
  progress,
  onToggleRead,
  onOpenChapter,
}: ChapterBarProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const transformOrigin = useLayoutDirection() === 'rtl' ? 'right' : 'left';
  const progressStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: progress.get() }] }));
  const readColor = isRead ? 'primary' : 'textMuted';
  return (
    <View style={[styles.bar, isCovered && styles.covered, { paddingBottom: useBottomInset() }]}>
      <View style={styles.track}>
        <Animated.View style={[styles.indicator, { transformOrigin }, progressStyle]} />
      </View>
      <View style={styles.controls}>
        <View style={styles.side}>
          {previous && <ChapterLink type="previous" chapter={previous} onPress={onOpenChapter} />}
        </View>
        <Touchable
          label={t(isRead ? 'reader.markUnread' : 'reader.markRead')}
          onPress={onToggleRead}
          style={styles.readTarget}
        >
          <View style={[styles.control, styles.readChip, isRead && styles.read]}>
            <Icon name="check-circle" size="sm" color={readColor} />
            <AppText
              variant="caption"
              weight={isRead ? 'semibold' : 'regular'}
              color={readColor}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}
              style={styles.label}
            >
              {t(isRead ? 'reader.read' : 'reader.markRead')}
            </AppText>
          </View>
        </Touchable>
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
  readTarget: { justifyContent: 'center', maxWidth: '36%' },
  readChip: { gap: SPACING.xs + SPACING.xxs, padding: SPACING.sm, borderRadius: RADIUS.button },
  read: { paddingHorizontal: SPACING.md, backgroundColor: colors.primaryTint },
}));
