import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BORDER_WIDTH, RADIUS, SIZE, SPACING } from '@/constants/design';
import { createStyleHook } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { SunriseIllustration } from './SunriseIllustration';

interface EmptyIllustrationProps {
  /** Names what is missing, on a badge. */
  icon?: IconName;
  isSmall: boolean;
}

export function EmptyIllustration({ icon, isSmall }: EmptyIllustrationProps): ReactNode {
  const styles = useStyles();
  const badgeSize = isSmall ? SIZE.chip : SIZE.tileLarge;
  return (
    <View>
      <SunriseIllustration size={isSmall ? SIZE.illustrationSmall : SIZE.illustration} />
      {icon && (
        <View style={[styles.badge, { width: badgeSize, height: badgeSize }]}>
          <Icon name={icon} size={isSmall ? 'sm' : 'md'} color="accent" />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  badge: {
    position: 'absolute',
    bottom: -SPACING.xs,
    end: -SPACING.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: BORDER_WIDTH.thick,
    borderColor: colors.accentBorder,
    backgroundColor: colors.accentTint,
  },
}));
