import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { SIZE, SPACING } from '@/constants/design';

import { AppText } from './AppText';
import { Button, type ButtonProps } from './Button';
import { EmptyIllustration } from './EmptyIllustration';
import type { IconName } from './Icon';

interface EmptyStateProps {
  title: string;
  message?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** A badge on the sunrise. */
  icon?: IconName;
  /** Replaces the sunrise. */
  illustration?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Centers itself in the free space. Put it in a ScrollScreen or a list so that large text can scroll. */
export function EmptyState({
  title,
  message,
  action,
  secondaryAction,
  icon,
  illustration,
  style,
}: EmptyStateProps): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const isShort = height / fontScale < SIZE.shortBreakpoint;
  return (
    <View style={[styles.container, isShort && styles.short, style]}>
      {illustration ?? <EmptyIllustration icon={icon} isSmall={isShort} />}
      <View style={styles.column}>
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
        {message !== undefined && (
          <AppText variant="bodySmall" color="textMuted" align="center">
            {message}
          </AppText>
        )}
      </View>
      {(action ?? secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button style={styles.button} {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xxl,
  },
  short: { gap: SPACING.lg, paddingVertical: SPACING.md },
  column: { width: '100%', maxWidth: SIZE.messageMaxWidth, gap: SPACING.sm },
  actions: { minWidth: SIZE.illustration, maxWidth: '100%', gap: SPACING.sm },
  button: { paddingHorizontal: SPACING.lg + SPACING.xs },
});
