import { Dimensions } from 'react-native';

const BASE_SCREEN_WIDTH = 390;
const SCALE_FACTOR = 0.25;
const MAX_SCALE = 1.15;

// The shorter side is constant under rotation, so the tokens can be computed once.
const { width, height } = Dimensions.get('window');
const widthRatio = Math.min(width, height) / BASE_SCREEN_WIDTH;
const screenScale = Math.min(MAX_SCALE, Math.max(1, 1 + (widthRatio - 1) * SCALE_FACTOR));

/** Converts a length designed for a 390-point screen. The result is never less than `length`. */
export function scaleSize(length: number): number {
  return Math.round(length * screenScale);
}

export const SPACING = {
  xxs: scaleSize(2),
  xs: scaleSize(4),
  sm: scaleSize(8),
  md: scaleSize(12),
  lg: scaleSize(16),
  xl: scaleSize(24),
  xxl: scaleSize(32),
} as const;

export const RADIUS = { pill: 8, button: 12, tile: 12, card: 16, sheet: 24, full: 999 } as const;

export const BORDER_WIDTH = { thin: 1, thick: 2, marker: 4 } as const;

export const ICON_SIZE = {
  xs: scaleSize(14),
  sm: scaleSize(16),
  md: scaleSize(20),
  lg: scaleSize(22),
  xl: scaleSize(32),
} as const;

export const SIZE = {
  touchTarget: 44,
  button: scaleSize(48),
  chip: scaleSize(36),
  tile: scaleSize(40),
  tileLarge: scaleSize(48),
  row: scaleSize(60),
  header: scaleSize(60),
  tabBar: scaleSize(62),
  tabIndicatorWidth: scaleSize(56),
  tabIndicatorHeight: scaleSize(32),
  switchWidth: scaleSize(48),
  switchThumb: scaleSize(22),
  progressBar: scaleSize(6),
  swipeAction: scaleSize(96),
  illustration: scaleSize(168),
  illustrationSmall: scaleSize(96),
  /** Height of the hills and the sun at the bottom of SunriseArtwork. Only filled buttons may overlap it. */
  artworkHorizon: scaleSize(104),
  messageMaxWidth: scaleSize(320),
  contentMaxWidth: 680,
  /** Window widths below this value use the compact form of a control. */
  compactBreakpoint: 360,
  /** Window widths below this value, at the default text size, omit decorative tiles beside text. */
  decorationBreakpoint: 190,
  /** Window heights below this value, at the default text size, use the small illustration. */
  shortBreakpoint: 700,
} as const;

export const RING_SIZE = {
  sm: { diameter: scaleSize(48), strokeWidth: scaleSize(5) },
  md: { diameter: scaleSize(60), strokeWidth: scaleSize(6) },
  lg: { diameter: scaleSize(92), strokeWidth: scaleSize(9) },
} as const;

export const OPACITY = { pressed: 0.65, disabled: 0.45, skeleton: 0.5 } as const;

/** Milliseconds. */
export const DURATION = { short: 150, medium: 250, long: 700, toast: 4000, toastWithAction: 8000 } as const;

/** Limits on the system text size for labels inside a container that cannot grow. */
export const MAX_FONT_SCALE = { fixed: 1.2, header: 1.4 } as const;

/** Centers a block and limits its width on a tablet. */
export const CONTENT_COLUMN = { width: '100%', maxWidth: SIZE.contentMaxWidth, alignSelf: 'center' } as const;
