import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, SIZE } from '@/constants/design';

import { useIsCompactWidth } from './useIsCompactWidth';

/** False when large text on a small phone needs the width of a decorative tile or ring. */
export function useHasRoomForDecoration(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= SIZE.decorationBreakpoint;
}

/** The `maxFontSizeMultiplier` of labels that must share one line. */
export function useInlineLabelScaleLimit(): number {
  return useIsCompactWidth() ? MAX_FONT_SCALE.fixed : MAX_FONT_SCALE.header;
}
