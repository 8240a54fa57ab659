import type { ReactNode } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { OPACITY, SIZE } from '@/constants/design';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'disabled' | 'aria-label'> {
  /** The accessible name. It includes the visible text, if there is any. */
  label: string;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, a name, a pressed state and the minimum touch target. */
export function Touchable({
  label,
  isDisabled = false,
  role = 'button',
  style,
  ...props
}: TouchableProps): ReactNode {
  return (
    <Pressable
      {...props}
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [styles.base, isDisabled && styles.disabled, style, pressed && styles.pressed]}
    />
  );
}

const styles = StyleSheet.create({
  base: { minWidth: SIZE.touchTarget, minHeight: SIZE.touchTarget },
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});
