import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { BORDER_WIDTH, RADIUS, SPACING } from '@/constants/design';
import { createStyleHook } from '@/hooks/useTheme';

import { Touchable, type TouchableProps } from './Touchable';

interface CardProps extends ViewProps {
  /** `raised` adds a shadow; `tinted` is the borderless quotation card. */
  variant?: 'outlined' | 'raised' | 'tinted';
}

export function Card({ variant = 'outlined', style, ...props }: CardProps): ReactNode {
  const styles = useStyles();
  return <View {...props} style={[styles.outlined, variant !== 'outlined' && styles[variant], style]} />;
}

/** A card that is one control, so `children` must contain no other control. */
export function PressableCard({ style, ...props }: TouchableProps & { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <Touchable {...props} style={[styles.outlined, style]} />;
}

const useStyles = createStyleHook(({ colors }) => ({
  outlined: {
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    borderWidth: BORDER_WIDTH.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  raised: { boxShadow: `0 ${SPACING.xs}px ${SPACING.lg}px ${colors.shadow}` },
  tinted: { borderColor: colors.primaryTint, backgroundColor: colors.primaryTint },
}));
