import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import type { ColorRole } from '@/constants/colors';
import { MAX_FONT_SCALE, RADIUS, SIZE, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'text' | 'destructive' | 'onHeader' | 'onArtwork';

const VARIANTS: Record<ButtonVariant, { background?: ColorRole; foreground: ColorRole; isCompact: boolean }> =
  {
    primary: { background: 'primary', foreground: 'onPrimary', isCompact: false },
    secondary: { background: 'primaryTint', foreground: 'primary', isCompact: false },
    destructive: { background: 'errorTint', foreground: 'error', isCompact: false },
    text: { foreground: 'primary', isCompact: true },
    onHeader: { background: 'onHeader', foreground: 'header', isCompact: true },
    onArtwork: { background: 'artworkChip', foreground: 'onArtwork', isCompact: true },
  };

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  variant?: ButtonVariant;
  icon?: IconName;
  iconPosition?: 'start' | 'end';
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
  /** Uses the smaller label. The default depends on the variant. */
  isCompact?: boolean;
}

/** `label` is the visible text; `accessibilityLabel` replaces it as the accessible name. */
export function Button({
  label,
  accessibilityLabel,
  variant = 'primary',
  icon,
  iconPosition = 'start',
  isBusy = false,
  isCompact = VARIANTS[variant].isCompact,
  isDisabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      style={[
        styles.button,
        isCompact ? styles.compact : styles.regular,
        variant === 'onHeader' && styles.onHeader,
        iconPosition === 'end' && styles.reversed,
        background && { backgroundColor: colors[background] },
        isBusy && styles.busy,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {!isBusy && icon && <Icon name={icon} size={isCompact ? 'sm' : 'md'} color={foreground} />}
      <AppText
        variant={isCompact ? 'label' : 'subheading'}
        weight={variant === 'onArtwork' ? 'medium' : 'semibold'}
        color={foreground}
        align="center"
        maxFontSizeMultiplier={variant === 'onHeader' ? MAX_FONT_SCALE.header : undefined}
        style={styles.label}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    maxWidth: '100%',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.button,
  },
  regular: { minHeight: SIZE.button, paddingHorizontal: SPACING.lg },
  compact: { paddingHorizontal: SPACING.md },
  onHeader: { paddingHorizontal: SPACING.lg + SPACING.xs, marginEnd: SPACING.sm },
  reversed: { flexDirection: 'row-reverse' },
  busy: { opacity: 1 },
  label: { flexShrink: 1 },
});
