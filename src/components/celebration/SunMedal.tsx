import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Line } from 'react-native-svg';

import { scaleSize } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

import { ProseText } from '../ProseText';

const MEDAL_SIZE = scaleSize(232);
const RAY_COUNT = 24;
const TURN_DURATION_MS = 4000;
const TURN_DEGREES = 60;
const NUMBER_SCALE = 1.25;

/** A sun that springs into view with `text` on it, while its rays turn. */
export function SunMedal({ text }: { text: string }): ReactNode {
  const { colors } = useTheme();
  const scale = useSharedValue(0);
  const rotation = useSharedValue(0);

  useEffect(() => {
    scale.set(withSpring(1, { duration: 900, dampingRatio: 0.55 }));
    rotation.set(withTiming(TURN_DEGREES, { duration: TURN_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [rotation, scale]);

  const medalStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const raysStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotation.get()}deg` }] }));

  return (
    <Animated.View aria-hidden style={[styles.medal, medalStyle]}>
      <Animated.View style={raysStyle}>
        <Svg width={MEDAL_SIZE} height={MEDAL_SIZE} viewBox="-100 -100 200 200">
          <Circle r={70} fill={colors.artworkSun} fillOpacity={0.18} />
          <Circle r={60} fill={colors.artworkSun} />
          {Array.from({ length: RAY_COUNT }, (_, index) => (
            <Line
              key={index}
              y1={79}
              y2={index % 2 === 0 ? 97 : 87}
              stroke={colors.artworkSun}
              strokeWidth={3}
              strokeLinecap="round"
              transform={`rotate(${(index * 360) / RAY_COUNT})`}
            />
          ))}
        </Svg>
      </Animated.View>
      <View style={[StyleSheet.absoluteFill, styles.center]}>
        <ProseText
          variant="display"
          scale={NUMBER_SCALE}
          direction="ltr"
          color="artworkSkyTop"
          allowFontScaling={false}
        >
          {text}
        </ProseText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  medal: { width: MEDAL_SIZE, height: MEDAL_SIZE },
  center: { alignItems: 'center', justifyContent: 'center' },
});
