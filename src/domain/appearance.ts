export const THEME_PREFERENCES = ['system', 'light', 'dark', 'sepia'] as const;

/** How this device displays the app. It is not synced. */
export interface Appearance {
  theme: (typeof THEME_PREFERENCES)[number];
  /** Multiplies the Reader's text size. */
  textScale: number;
  typeface: 'serif' | 'sans';
}

export const DEFAULT_APPEARANCE: Appearance = { theme: 'system', textScale: 1, typeface: 'serif' };
