import type { ReactNode } from 'react';

import { RADIUS, SPACING } from '@/constants/design';
import { FONT_FAMILY, TEXT_VARIANTS } from '@/constants/fonts';
import type { TimePickerProps } from '@/platform/PlatformServices';

export function BrowserTimePicker({
  label,
  time,
  isDark,
  accentColor,
  onChange,
}: TimePickerProps): ReactNode {
  return (
    <input
      type="time"
      aria-label={label}
      value={time}
      onChange={({ target }) => target.value && onChange(target.value)}
      style={{
        padding: SPACING.sm,
        border: 'none',
        borderRadius: RADIUS.button,
        background: 'none',
        color: accentColor,
        colorScheme: isDark ? 'dark' : 'light',
        fontFamily: FONT_FAMILY.sans.medium,
        fontSize: TEXT_VARIANTS.label.fontSize,
      }}
    />
  );
}
