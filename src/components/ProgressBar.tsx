import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADIUS, SIZE } from '@/constants/design';
import { createStyleHook } from '@/hooks/useTheme';

import { convertToPercent, getProgressAccessibilityProps } from './progressProps';

interface ProgressBarProps {
  /** A fraction from 0 to 1. */
  progress: number;
  /** The accessible name. Omit it when adjacent text states the value. */
  label?: string;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({ progress, label, style }: ProgressBarProps): ReactNode {
  const styles = useStyles();
  const percent = convertToPercent(progress);
  return (
    <View {...getProgressAccessibilityProps(percent, label)} style={[styles.track, style]}>
      {percent > 0 && <View style={[styles.indicator, { width: `${percent}%` }]} />}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  track: {
    flexDirection: 'row',
    height: SIZE.progressBar,
    borderRadius: RADIUS.full,
    backgroundColor: colors.fill,
    overflow: 'hidden',
  },
  indicator: { minWidth: SIZE.progressBar, borderRadius: RADIUS.full, backgroundColor: colors.primary },
}));
