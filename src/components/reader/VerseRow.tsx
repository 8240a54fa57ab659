import { memo, type ReactNode } from 'react';
import { Pressable, Text, type TextStyle } from 'react-native';

import { BORDER_WIDTH, OPACITY, SIZE, SPACING } from '@/constants/design';
import type { HighlightColor } from '@/domain/records';
import { createStyleHook, useTheme } from '@/hooks/useTheme';

import { Icon } from '../Icon';
import { VerseFlash } from './VerseFlash';

/** Keeps the start of a scroll from showing the pressed state. */
const PRESS_DELAY_MS = 80;
const NUMBER_GAP = '\u00A0\u00A0\u00A0';
const MARK_GAP = '\u00A0';

/** What all rows of a chapter share. It is computed once, so that a row calls no formatting hook. */
export interface VersePresentation {
  textStyle: TextStyle;
  numberStyle: TextStyle;
  /** The BCP 47 tag that a screen reader pronounces the text in. */
  language: string;
  labels: Record<HighlightColor | 'saved' | 'note' | 'selected' | 'openActions', string>;
}

interface VerseRowProps {
  index: number;
  number: number;
  text: string;
  color: HighlightColor | null;
  isSaved: boolean;
  hasNote: boolean;
  isSelected: boolean;
  isFlashed: boolean;
  presentation: VersePresentation;
  onPress: (index: number) => void;
  onLongPress: (index: number) => void;
  onHeightChange: (index: number, height: number) => void;
}

export const VerseRow = memo(function VerseRow(props: VerseRowProps): ReactNode {
  const { index, number, text, color, isSaved, hasNote, isSelected, presentation, onLongPress } = props;
  const { labels } = presentation;
  const styles = useStyles();
  const { colors } = useTheme();
  const states = [
    color && labels[color],
    isSaved && labels.saved,
    hasNote && labels.note,
    isSelected && labels.selected,
  ];
  return (
    <Pressable
      role="button"
      aria-label={[`${number} ${text}`, ...states].filter(Boolean).join(', ')}
      accessibilityLanguage={presentation.language}
      accessibilityActions={[{ name: 'longpress', label: labels.openActions }]}
      onAccessibilityAction={() => onLongPress(index)}
      unstable_pressDelay={PRESS_DELAY_MS}
      onPress={() => props.onPress(index)}
      onLongPress={() => onLongPress(index)}
      onLayout={({ nativeEvent }) => props.onHeightChange(index, nativeEvent.layout.height)}
      style={({ pressed }) => [
        styles.row,
        isSelected && styles.selected,
        color && { backgroundColor: colors.highlight[color] },
        pressed && styles.pressed,
      ]}
    >
      {props.isFlashed && <VerseFlash style={styles.marked} />}
      <Text style={presentation.textStyle}>
        <Text style={presentation.numberStyle}>{`${number}${NUMBER_GAP}`}</Text>
        {text}
        {isSaved && MARK_GAP}
        {isSaved && <Icon name="bookmark" size="sm" color="primary" />}
        {hasNote && MARK_GAP}
        {hasNote && <Icon name="edit-3" size="sm" color="primary" />}
      </Text>
    </Pressable>
  );
});

const useStyles = createStyleHook(({ colors }) => {
  const marked = {
    borderStartWidth: BORDER_WIDTH.marker,
    borderStartColor: colors.primary,
    backgroundColor: colors.primaryTint,
  };
  const paddingHorizontal = SPACING.lg + SPACING.xs;
  return {
    row: { minHeight: SIZE.touchTarget, paddingHorizontal, paddingVertical: SPACING.sm },
    selected: { ...marked, paddingStart: paddingHorizontal - BORDER_WIDTH.marker },
    pressed: { opacity: OPACITY.pressed },
    marked,
  };
});
