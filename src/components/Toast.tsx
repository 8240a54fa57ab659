import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BORDER_WIDTH, DURATION, MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/design';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { useSideInsetStyle } from '@/hooks/useSideInsetStyle';
import { createStyleHook } from '@/hooks/useTheme';
import type { ToastOptions } from '@/hooks/useToast';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const TOAST_TONES = {
  default: { icon: 'check-circle', text: 'onToast', accent: 'toastAccent' },
  accent: { icon: 'award', text: 'text', accent: 'accent' },
  error: { icon: 'alert-circle', text: 'onError', accent: 'onError' },
} as const;

/** Rendered by ToastProvider, above the tab bar, the home bar and the keyboard. A press dismisses it. */
export function Toast({
  message,
  icon,
  tone = 'default',
  action,
  onDismiss,
}: ToastOptions & { onDismiss: () => void }): ReactNode {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + useKeyboardHeight() + SIZE.tabBar + SPACING.md;
  const sideInsetStyle = useSideInsetStyle();
  const { icon: defaultIcon, text, accent } = TOAST_TONES[tone];
  return (
    <View style={[styles.container, sideInsetStyle, { bottom }]}>
      <Animated.View entering={FadeInDown.duration(DURATION.medium)} style={[styles.toast, styles[tone]]}>
        <Pressable accessible={false} tabIndex={-1} onPress={onDismiss} style={styles.content}>
          <Icon name={icon ?? defaultIcon} color={accent} />
          <AppText
            role="alert"
            variant="label"
            color={text}
            maxFontSizeMultiplier={MAX_FONT_SCALE.header}
            style={styles.message}
          >
            {message}
          </AppText>
        </Pressable>
        {action && (
          <Touchable
            label={action.label}
            onPress={() => {
              // Dismissing first keeps a toast that the action itself shows.
              onDismiss();
              action.onPress();
            }}
            style={styles.action}
          >
            <AppText
              variant="label"
              weight="semibold"
              color={accent}
              align="center"
              maxFontSizeMultiplier={MAX_FONT_SCALE.header}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: {
    position: 'absolute',
    width: '100%',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    width: '100%',
    maxWidth: SIZE.contentMaxWidth - 2 * SPACING.lg,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.card,
    boxShadow: `0 ${SPACING.xs}px ${SPACING.lg}px ${colors.shadow}`,
  },
  default: { backgroundColor: colors.toast },
  accent: {
    backgroundColor: colors.accentTint,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.accentBorder,
  },
  error: { backgroundColor: colors.error },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.button,
    paddingVertical: SPACING.md,
  },
  message: { flex: 1 },
  action: { justifyContent: 'center', maxWidth: '40%' },
}));
