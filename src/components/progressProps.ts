import type { ViewProps } from 'react-native';

/** Converts a fraction to a percentage from 0 to 100. NaN, the result of 0 / 0, becomes 0. */
export function convertToPercent(progress: number): number {
  return Number.isNaN(progress) ? 0 : Math.min(100, Math.max(0, progress * 100));
}

/** Without `label` the indicator is decorative, for use beside text that states the same value. */
export function getProgressAccessibilityProps(percent: number, label: string | undefined): ViewProps {
  if (label === undefined) return {};
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(percent),
  };
}
