import { useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { StyleSheet, View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import type { ColorRole } from '@/constants/colors';
import { DURATION, OPACITY, RADIUS, SIZE, SPACING } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

import { Card } from './Card';
import { SkeletonGroup } from './SkeletonGroup';

interface SkeletonProps {
  width?: DimensionValue;
  height?: number;
  radius?: number;
  color?: ColorRole;
}

/** A pulsing placeholder block. Reanimated skips the pulse when the system reduces motion. */
export function Skeleton({
  width = '100%',
  height = SPACING.lg,
  radius = RADIUS.pill,
  color = 'border',
}: SkeletonProps): ReactNode {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  // A covered screen postpones its queries, so its skeletons can stay for as long as the app is open.
  useFocusEffect(
    useCallback(() => {
      opacity.set(withRepeat(withTiming(OPACITY.skeleton, { duration: DURATION.long }), -1, true));
      return () => opacity.set(1);
    }, [opacity]),
  );

  return (
    <Animated.View
      style={[{ width, height, borderRadius: radius, backgroundColor: colors[color] }, pulseStyle]}
    />
  );
}

/** Placeholder cards, announced as one loading indicator. */
export function SkeletonList({
  rowCount = 5,
  style,
}: {
  rowCount?: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  return (
    <SkeletonGroup style={[styles.list, style]}>
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} style={styles.card}>
          <Skeleton width={SIZE.tile} height={SIZE.tile} radius={RADIUS.tile} />
          <View style={styles.lines}>
            <Skeleton width="45%" />
            <Skeleton height={SPACING.md} />
            <Skeleton width="70%" height={SPACING.md} />
          </View>
        </Card>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md },
  card: { flexDirection: 'row', gap: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
