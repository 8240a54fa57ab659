import { type ReactNode, useEffect } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { DURATION } from '@/constants/design';

const FLASH_HOLD_MS = 2000;

/** Fills its parent with `style`, then fades out. */
export function VerseFlash({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const opacity = useSharedValue(1);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    // Reduced motion would otherwise skip the delay, and the mark with it.
    opacity.set(withDelay(FLASH_HOLD_MS, withTiming(0, { duration: DURATION.long }), ReduceMotion.Never));
  }, [opacity]);
  return <Animated.View testID="verse-flash" style={[styles.flash, style, fadeStyle]} />;
}

const styles = StyleSheet.create({ flash: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
