import { Platform } from 'react-native';

import fontFiles from './fontFiles.json';

/** The PostScript name of a font that expo-font's config plugin embeds, so that a launch loads none. */
export type FontName = keyof typeof fontFiles;

/** Android knows an embedded font by its file name, and iOS by its PostScript name. */
export function getFontFamily(name: FontName): string {
  return Platform.OS === 'android' ? fontFiles[name].replace(/^.*\/|\.ttf$/g, '') : name;
}

export type FontWeight = 'regular' | 'medium' | 'semibold';

export const FONT_FAMILY = {
  sans: {
    regular: getFontFamily('Poppins-Regular'),
    medium: getFontFamily('Poppins-Medium'),
    semibold: getFontFamily('Poppins-SemiBold'),
  },
  arabicSans: {
    regular: getFontFamily('NotoSansArabic-Regular'),
    medium: getFontFamily('NotoSansArabic-Medium'),
    semibold: getFontFamily('NotoSansArabic-SemiBold'),
  },
  serif: {
    regular: getFontFamily('Literata-Regular'),
    italic: getFontFamily('Literata-Italic'),
    semibold: getFontFamily('Literata-SemiBold'),
  },
  arabicSerif: { regular: getFontFamily('Amiri-Regular') },
};

export const TEXT_VARIANTS = {
  title: { fontSize: 20, lineHeight: 28, weight: 'semibold' },
  heading: { fontSize: 18, lineHeight: 26, weight: 'semibold' },
  question: { fontSize: 18, lineHeight: 27, weight: 'medium' },
  subheading: { fontSize: 16, lineHeight: 24, weight: 'semibold' },
  body: { fontSize: 16, lineHeight: 24, weight: 'regular' },
  label: { fontSize: 14, lineHeight: 21, weight: 'medium' },
  bodySmall: { fontSize: 14, lineHeight: 21, weight: 'regular' },
  caption: { fontSize: 12, lineHeight: 18, weight: 'regular' },
  overline: { fontSize: 12, lineHeight: 18, weight: 'semibold' },
  compactTab: { fontSize: 11, lineHeight: 18, weight: 'regular' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: FontWeight }>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const PROSE_VARIANTS = {
  display: { fontSize: 44, lineHeight: 56 },
  hero: { fontSize: 24, lineHeight: 36 },
  heroMedium: { fontSize: 21, lineHeight: 32 },
  heroSmall: { fontSize: 18, lineHeight: 28 },
  reader: { fontSize: 19, lineHeight: 31 },
  editor: { fontSize: 18, lineHeight: 29 },
  body: { fontSize: 16, lineHeight: 25 },
  preview: { fontSize: 15, lineHeight: 23 },
} as const;

export type ProseVariant = keyof typeof PROSE_VARIANTS;

export const OVERLINE_LETTER_SPACING = 0.5;

/** Arabic needs taller lines for its diacritics, and Amiri has a small body at a given font size. */
export const ARABIC_METRICS = { interfaceLineHeight: 1.65, serifScale: 1.2, proseLineHeight: 2 } as const;
