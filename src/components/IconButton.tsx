import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorRole } from '@/constants/colors';

import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Use `onHeader` in a Header and `onArtwork` over SunriseArtwork. */
  color?: ColorRole;
}

export const IconButton = memo(function IconButton({
  icon,
  color = 'textMuted',
  style,
  ...props
}: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} style={[styles.button, style]}>
      <Icon name={icon} size="lg" color={color} />
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
