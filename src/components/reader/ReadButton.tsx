import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MAX_FONT_SCALE, RADIUS, SPACING } from '@/constants/design';
import type { ReadMarking } from '@/hooks/useReadMarking';
import { createStyleHook } from '@/hooks/useTheme';
import { useToday } from '@/hooks/useToday';

import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

interface ReadButtonProps {
  marking: ReadMarking;
  /** For a chapter last read on another day, which can be marked either read again or unread. */
  onOpenOptions: () => void;
}

export function ReadButton({ marking, onOpenOptions }: ReadButtonProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const isReadToday = marking.lastReadDate === useToday();
  const isRead = marking.lastReadDate !== undefined;
  const color = isRead ? 'primary' : 'textMuted';

  function getAction(): { text: string; label: string; onPress: () => void } {
    if (isReadToday)
      return { text: t('reader.read'), label: t('reader.markUnread'), onPress: marking.markUnread };
    if (isRead)
      return { text: t('reader.reread.status'), label: t('reader.reread.open'), onPress: onOpenOptions };
    return { text: t('reader.markRead'), label: t('reader.markRead'), onPress: marking.markRead };
  }
  const { text, label, onPress } = getAction();

  return (
    <Touchable label={label} onPress={onPress} style={[styles.button, !isReadToday && styles.wrapping]}>
      <View style={[styles.chip, isReadToday && styles.readToday]}>
        <Icon name="check-circle" size="sm" color={color} />
        <AppText
          variant="caption"
          weight={isReadToday ? 'semibold' : 'regular'}
          color={color}
          align="center"
          maxFontSizeMultiplier={MAX_FONT_SCALE.fixed}
          style={styles.text}
        >
          {text}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: { justifyContent: 'center' },
  wrapping: { maxWidth: '36%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs + SPACING.xxs,
    // Two lines of text fit in the touch target, so the bar keeps its height in every language.
    padding: SPACING.xs,
    borderRadius: RADIUS.button,
  },
  readToday: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.primaryTint,
  },
  text: { flexShrink: 1 },
}));
