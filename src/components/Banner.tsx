import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View, type StyleProp, type ViewStyle } from 'react-native';

import { TONES } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { useInterfaceFont } from './textStyles';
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
  const firstLineHeight = useInterfaceFont('bodySmall').lineHeight! * useWindowDimensions().fontScale;
  return (
    <View style={[styles.banner, { backgroundColor: colors[background] }, style]}>
      <View style={styles.content}>
        <View style={[styles.icon, { height: firstLineHeight }]}>
          <Icon name={icon ?? defaultIcon} color={foreground} />
        </View>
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
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.button,
  },
  content: {
    flexGrow: 1,
    flexBasis: '65%',
    flexDirection: 'row',
    gap: SPACING.md,
  },
  icon: { justifyContent: 'center' },
  message: { flex: 1 },
  // The touch target extends into the padding and the gap, so that it adds no height of its own.
  action: {
    justifyContent: 'center',
    maxWidth: '100%',
    marginVertical: -SPACING.md,
    paddingVertical: SPACING.md,
  },
});
