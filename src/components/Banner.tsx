import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TONES } from '@/constants/colors';
import { RADIUS, SIZE, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

const BANNER_TONES = {
  info: { ...TONES.primary, icon: 'info' },
  offline: { ...TONES.accent, icon: 'wifi-off' },
  error: { ...TONES.error, icon: 'alert-circle' },
} as const;

interface BannerProps {
  message: string;
  tone?: keyof typeof BANNER_TONES;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

export function Banner({ message, tone = 'info', icon, action, style }: BannerProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground, icon: defaultIcon } = BANNER_TONES[tone];
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <View style={styles.content}>
        <Icon name={icon ?? defaultIcon} color={foreground} />
        <AppText
          role={tone === 'error' ? 'alert' : undefined}
          aria-live="polite"
          variant="bodySmall"
          style={styles.message}
        >
          {message}
        </AppText>
      </View>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <AppText variant="label" weight="semibold" color={foreground}>
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  content: {
    flexGrow: 1,
    flexBasis: '65%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: SIZE.touchTarget,
    paddingVertical: SPACING.md,
  },
  message: { flex: 1 },
  action: { justifyContent: 'center', maxWidth: '100%' },
});
