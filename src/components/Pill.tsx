import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { TONES, type Tone } from '@/constants/colors';
import { RADIUS, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';

interface PillProps {
  label: string;
  icon?: IconName;
  tone?: Tone;
  style?: StyleProp<ViewStyle>;
}

export function Pill({ label, icon, tone = 'primary', style }: PillProps): ReactNode {
  const { colors } = useTheme();
  const { background, foreground } = TONES[tone];
  // The outer row keeps the pill at its content width without overriding the parent's alignItems.
  return (
    <View style={[styles.container, style]}>
      <View style={[styles.pill, { backgroundColor: colors[background] }]}>
        {icon && <Icon name={icon} size="xs" color={foreground} />}
        <AppText variant="caption" weight="semibold" color={foreground} style={styles.label}>
          {label}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  pill: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xxs,
    borderRadius: RADIUS.pill,
  },
  label: { flexShrink: 1 },
});
