import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, RadialGradient, Rect, Stop } from 'react-native-svg';

import { scaleSize, SIZE } from '@/constants/design';
import { useMirrorStyle } from '@/hooks/useLayoutDirection';
import { useTheme } from '@/hooks/useTheme';

const SUN_RADIUS = scaleSize(25);
const GLOW_RADIUS = scaleSize(100);
const SUN_ELEVATION = scaleSize(76);
const SUN_X = '83.5%';
const FAR_HILL_PATH = 'M0 18C50 2 110 4 170 20S270 40 310 32S370 22 390 20V104H0z';
const NEAR_HILL_PATH = 'M0 60C60 38 130 40 200 54S330 74 390 46V104H0z';

function SkyGradient({ topColor, bottomColor }: { topColor: string; bottomColor: string }): ReactNode {
  const gradientId = useId();
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 1 1"
      preserveAspectRatio="none"
      style={StyleSheet.absoluteFill}
    >
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={topColor} />
          <Stop offset={1} stopColor={bottomColor} />
        </LinearGradient>
      </Defs>
      <Rect width={1} height={1} fill={`url(#${gradientId})`} />
    </Svg>
  );
}

function Sun({ color }: { color: string }): ReactNode {
  const gradientId = useId();
  return (
    <Svg width="100%" height={GLOW_RADIUS + SUN_ELEVATION} style={styles.bottomLayer}>
      <Defs>
        <RadialGradient id={gradientId}>
          <Stop offset={0} stopColor={color} stopOpacity={0.65} />
          <Stop offset={0.3} stopColor={color} stopOpacity={0.34} />
          <Stop offset={0.55} stopColor={color} stopOpacity={0.14} />
          <Stop offset={0.8} stopColor={color} stopOpacity={0.04} />
          <Stop offset={1} stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Circle cx={SUN_X} cy={GLOW_RADIUS} r={GLOW_RADIUS} fill={`url(#${gradientId})`} />
      <Circle cx={SUN_X} cy={GLOW_RADIUS} r={SUN_RADIUS} fill={color} />
    </Svg>
  );
}

/**
 * Fills its parent as a backdrop. The sun and the lightest part of the sky stay within
 * `SIZE.artworkHorizon` of the bottom at any height, so text above that band keeps its contrast.
 */
export function SunriseArtwork(): ReactNode {
  const { colors } = useTheme();
  const mirrorStyle = useMirrorStyle();
  return (
    <View
      aria-hidden
      style={[
        StyleSheet.absoluteFill,
        styles.artwork,
        { backgroundColor: colors.artworkSkyMiddle },
        mirrorStyle,
      ]}
    >
      <View style={styles.sky}>
        <SkyGradient topColor={colors.artworkSkyTop} bottomColor={colors.artworkSkyMiddle} />
      </View>
      <View style={styles.horizon}>
        <SkyGradient topColor={colors.artworkSkyMiddle} bottomColor={colors.artworkSkyBottom} />
      </View>
      <Sun color={colors.artworkSun} />
      <Svg
        width="100%"
        height={SIZE.artworkHorizon}
        viewBox="0 0 390 104"
        preserveAspectRatio="none"
        style={styles.bottomLayer}
      >
        <Path d={FAR_HILL_PATH} fill={colors.artworkHillFar} />
        <Path d={NEAR_HILL_PATH} fill={colors.artworkHillNear} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { overflow: 'hidden', pointerEvents: 'none' },
  sky: { flex: 1 },
  horizon: { height: SIZE.artworkHorizon },
  bottomLayer: { position: 'absolute', bottom: 0 },
});
