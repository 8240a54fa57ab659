import { type ReactNode, useEffect } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

const PIECE_COUNT = 40;
const FALL_DURATION_MS = 3200;
const PIECE_INTERVAL_MS = 55;
/** Multiples of the golden ratio's fraction spread evenly over 0 to 1 without a visible pattern. */
const GOLDEN_FRACTION = 0.618034;

function ConfettiPiece({ index, color }: { index: number; color: string }): ReactNode {
  const { height } = useWindowDimensions();
  const progress = useSharedValue(0);
  const position = (index * GOLDEN_FRACTION) % 1;
  const swayWidth = SPACING.xl;

  useEffect(() => {
    const fall = withTiming(1, { duration: FALL_DURATION_MS, easing: Easing.in(Easing.sin) });
    progress.set(withDelay(index * PIECE_INTERVAL_MS, fall));
  }, [index, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, 0.02, 0.7, 1], [0, 1, 1, 0]),
    transform: [
      { translateY: progress.get() * height },
      { translateX: Math.sin(progress.get() * 2 * Math.PI + index) * swayWidth },
      { rotate: `${index + progress.get() * 4 * Math.PI}rad` },
    ],
  }));

  return (
    <Animated.View
      style={[styles.piece, { start: `${position * 100}%`, backgroundColor: color }, animatedStyle]}
    />
  );
}

/** Falls once over its parent. Under reduced motion Reanimated skips to the end, where nothing is visible. */
export function Confetti(): ReactNode {
  const { colors } = useTheme();
  const palette = [colors.artworkSun, colors.onArtwork, colors.accentBorder, colors.swatch.green];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.container]}>
      {Array.from({ length: PIECE_COUNT }, (_, index) => (
        <ConfettiPiece key={index} index={index} color={palette[index % palette.length]!} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden', pointerEvents: 'none' },
  piece: { position: 'absolute', top: 0, width: SPACING.sm, height: SPACING.md, borderRadius: SPACING.xxs },
});
