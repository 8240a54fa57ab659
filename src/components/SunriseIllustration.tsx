import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { SIZE } from '@/constants/design';
import { useTheme } from '@/hooks/useTheme';

const RAYS_PATH = 'M84 30v11M57 38l6 9M111 38l-6 9M39 58l10 5M129 58l-10 5';
const COVER_PATH = 'M30 90v39c20-5 36-3 46 3q8 6 16 0c10-6 26-8 46-3V90z';
const PAGES_PATH = 'M84 89c-12-10-30-12-48-8v40c18-4 36-2 48 8c12-10 30-12 48-8V81c-18-4-36-2-48 8zv40';
const TEXT_LINES_PATH =
  'M46 92q15-2 28 5M46 101q15-2 28 5M46 110q9-1 17 1M122 92q-15-2-28 5M122 101q-15-2-28 5M122 110q-15-2-28 5';

/** The sun rising from an open book. */
export function SunriseIllustration({ size = SIZE.illustration }: { size?: number }): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 168 168">
        <Circle cx={84} cy={84} r={84} fill={colors.primaryTint} />
        <Path d={RAYS_PATH} stroke={colors.accentBorder} strokeWidth={3} strokeLinecap="round" />
        <Circle
          cx={84}
          cy={78}
          r={27}
          fill={colors.artworkSun}
          stroke={colors.accentBorder}
          strokeWidth={2}
        />
        <Path
          d={COVER_PATH}
          fill={colors.primary}
          stroke={colors.primary}
          strokeWidth={3}
          strokeLinejoin="round"
        />
        <Path
          d={PAGES_PATH}
          fill={colors.surface}
          stroke={colors.primary}
          strokeWidth={2.5}
          strokeLinejoin="round"
        />
        <Path
          d={TEXT_LINES_PATH}
          fill="none"
          stroke={colors.primary}
          strokeOpacity={0.35}
          strokeWidth={2}
          strokeLinecap="round"
        />
      </Svg>
    </View>
  );
}
