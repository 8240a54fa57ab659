import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_FONT_SCALE, RADIUS, RING_SIZE, SPACING } from '@/constants/design';
import { createStyleHook } from '@/hooks/useTheme';

import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { SunriseIllustration } from '../SunriseIllustration';

const BADGE_SIZE = RING_SIZE.lg.diameter;

interface IntroductionProps {
  title: string;
  message?: string;
  /** Replaces the sunrise. */
  icon?: IconName;
  /** Shown on its own line below `message`. */
  email?: string;
}

/** The top of an account screen. It is short, so that a field stays visible above the keyboard. */
export function Introduction({ title, message, icon, email }: IntroductionProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <View style={styles.badge}>
        {icon ? <Icon name={icon} size="xl" color="primary" /> : <SunriseIllustration size={BADGE_SIZE} />}
      </View>
      <AppText role="heading" variant="title" align="center">
        {title}
      </AppText>
      <View>
        {message !== undefined && (
          <AppText variant="bodySmall" color="textMuted" align="center">
            {message}
          </AppText>
        )}
        {email !== undefined && (
          <AppText
            variant="label"
            weight="semibold"
            align="center"
            maxFontSizeMultiplier={MAX_FONT_SCALE.header}
          >
            {email}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  container: { gap: SPACING.sm, paddingVertical: SPACING.md },
  badge: {
    width: BADGE_SIZE,
    height: BADGE_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primaryTint,
  },
}));
