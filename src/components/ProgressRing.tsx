import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AnimatedCircularProgress, CircularProgress } from 'react-native-circular-progress';
import { useReducedMotion } from 'react-native-reanimated';

import { DURATION, RING_SIZE } from '@/constants/design';
import { useMirrorStyle } from '@/hooks/useLayoutDirection';
import { useTheme } from '@/hooks/useTheme';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { convertToPercent, getProgressAccessibilityProps } from './progressProps';

const TEXT_VARIANT_BY_SIZE = { sm: 'caption', md: 'label', lg: 'heading' } as const;

interface ProgressRingProps {
  /** A fraction from 0 to 1. */
  progress: number;
  size?: keyof typeof RING_SIZE;
  /** Short text in the center, such as "1/2". */
  text?: string;
  /** Shown in the center in place of `text`. */
  icon?: IconName;
  /** The accessible name. Omit it when adjacent text states the value. */
  label?: string;
}

export function ProgressRing({ progress, size = 'md', text, icon, label }: ProgressRingProps): ReactNode {
  const { colors } = useTheme();
  const mirrorStyle = useMirrorStyle();
  const isMotionReduced = useReducedMotion();
  const percent = convertToPercent(progress);
  const { diameter, strokeWidth } = RING_SIZE[size];
  const ringProps = {
    size: diameter,
    width: strokeWidth,
    fill: percent,
    rotation: 0,
    lineCap: 'round',
    tintColor: colors.primary,
    backgroundColor: colors.fill,
    style: mirrorStyle,
  } as const;
  return (
    <View {...getProgressAccessibilityProps(percent, label)} style={{ width: diameter, height: diameter }}>
      {isMotionReduced ? (
        <CircularProgress {...ringProps} />
      ) : (
        <AnimatedCircularProgress {...ringProps} duration={DURATION.long} />
      )}
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        {icon ? (
          <Icon name={icon} color="primary" />
        ) : (
          <AppText variant={TEXT_VARIANT_BY_SIZE[size]} weight="semibold" allowFontScaling={false}>
            {text}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  center: { alignItems: 'center', justifyContent: 'center' },
});
