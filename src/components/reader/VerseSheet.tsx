import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';

import { RADIUS, scaleSize, SPACING } from '@/constants/design';
import type { AnnotatedChapter, AnnotatedVerse } from '@/domain/annotatedChapter';
import { HIGHLIGHT_COLORS } from '@/domain/records';
import { useInlineLabelScaleLimit } from '@/hooks/useLargeText';
import { createStyleHook, useTheme } from '@/hooks/useTheme';
import { useVerseActions } from '@/hooks/useVerseActions';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { IconTile } from '../IconTile';
import { SheetPanel } from '../SheetPanel';
import { Touchable } from '../Touchable';

const MIN_ACTION_WIDTH = scaleSize(52);

interface VerseSheetProps {
  chapter: AnnotatedChapter;
  /** At least one, in reading order. */
  verses: readonly AnnotatedVerse[];
  onOpenNotes: () => void;
  onHeightChange: (height: number) => void;
  onClose: () => void;
}

interface ActionButtonProps {
  icon: IconName;
  label: string;
  accessibilityLabel?: string;
  isActive?: boolean;
  onPress: () => void;
}

function ActionButton({ icon, label, accessibilityLabel, isActive, onPress }: ActionButtonProps): ReactNode {
  const styles = useStyles();
  const maxFontScale = useInlineLabelScaleLimit();
  return (
    <Touchable label={accessibilityLabel ?? label} onPress={onPress} style={styles.action}>
      <IconTile icon={icon} size="lg" tone={isActive ? 'solid' : 'primary'} />
      <AppText variant="caption" align="center" maxFontSizeMultiplier={maxFontScale}>
        {label}
      </AppText>
    </Touchable>
  );
}

/** Has no backdrop, so that the text still scrolls and taps extend the selection. Each action closes it. */
export function VerseSheet({
  chapter,
  verses,
  onOpenNotes,
  onHeightChange,
  onClose,
}: VerseSheetProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const actions = useVerseActions(chapter, verses);
  const isSaved = verses.every((verse) => verse.isSaved);
  const closeAndRun = (action: () => void) => (): void => {
    onClose();
    action();
  };

  // The sheet is not modal, so a screen reader's focus stays on the verse.
  const announcement = t('reader.verses.selectionAnnouncement', { reference: actions.reference });
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
  }, [announcement]);

  return (
    <View style={styles.overlay}>
      <SheetPanel
        title={actions.reference}
        onClose={onClose}
        onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
        style={styles.panel}
      >
        <View style={styles.swatches}>
          {HIGHLIGHT_COLORS.map((color) => (
            <Touchable
              key={color}
              label={t(`reader.verses.highlight.${color}`)}
              onPress={closeAndRun(() => actions.setHighlight(color))}
              style={[styles.swatch, { backgroundColor: colors.swatch[color] }]}
            >
              {verses.every((verse) => verse.color === color) && <Icon name="check" color="onSwatch" />}
            </Touchable>
          ))}
          {verses.some(({ color }) => color) && (
            <Touchable
              label={t('reader.verses.removeHighlight')}
              onPress={closeAndRun(() => actions.setHighlight(null))}
              style={[styles.swatch, styles.removal]}
            >
              <Icon name="slash" color="textMuted" />
            </Touchable>
          )}
        </View>
        <View style={styles.actions}>
          <ActionButton
            icon="edit-3"
            label={t('reader.verses.note')}
            isActive={verses.some(({ notes }) => notes.length > 0)}
            onPress={closeAndRun(onOpenNotes)}
          />
          <ActionButton
            icon="bookmark"
            label={t(isSaved ? 'reader.verses.saved' : 'reader.verses.save')}
            accessibilityLabel={isSaved ? t('reader.verses.unsave') : undefined}
            isActive={isSaved}
            onPress={closeAndRun(() => actions.setSaved(!isSaved))}
          />
          <ActionButton icon="copy" label={t('reader.verses.copy')} onPress={closeAndRun(actions.copyText)} />
          <ActionButton
            icon="share"
            label={t('reader.verses.share')}
            onPress={closeAndRun(actions.shareText)}
          />
          <ActionButton
            icon="columns"
            label={t('reader.compare.title')}
            onPress={closeAndRun(actions.openComparison)}
          />
        </View>
      </SheetPanel>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  overlay: { ...StyleSheet.absoluteFill, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  panel: { maxHeight: '60%' },
  swatches: { flexDirection: 'row', gap: SPACING.sm },
  swatch: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.button },
  removal: { backgroundColor: colors.fill },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.xxs, rowGap: SPACING.md },
  action: { flexGrow: 1, minWidth: MIN_ACTION_WIDTH, alignItems: 'center', gap: SPACING.xs },
}));
