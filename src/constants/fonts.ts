import { Amiri_400Regular } from '@expo-google-fonts/amiri/400Regular';
import { Literata_400Regular } from '@expo-google-fonts/literata/400Regular';
import { Literata_400Regular_Italic } from '@expo-google-fonts/literata/400Regular_Italic';
import { Literata_600SemiBold } from '@expo-google-fonts/literata/600SemiBold';
import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_500Medium } from '@expo-google-fonts/noto-sans-arabic/500Medium';
import { NotoSansArabic_600SemiBold } from '@expo-google-fonts/noto-sans-arabic/600SemiBold';
import { Poppins_400Regular } from '@expo-google-fonts/poppins/400Regular';
import { Poppins_500Medium } from '@expo-google-fonts/poppins/500Medium';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';

/** The argument of `useFonts`. Each weight is imported by subpath so that the bundle holds no other. */
export const FONT_SOURCES = {
  Amiri_400Regular,
  Literata_400Regular,
  Literata_400Regular_Italic,
  Literata_600SemiBold,
  NotoSansArabic_400Regular,
  NotoSansArabic_500Medium,
  NotoSansArabic_600SemiBold,
  Poppins_400Regular,
  Poppins_500Medium,
  Poppins_600SemiBold,
};

export type FontWeight = 'regular' | 'medium' | 'semibold';

export const FONT_FAMILY = {
  sans: { regular: 'Poppins_400Regular', medium: 'Poppins_500Medium', semibold: 'Poppins_600SemiBold' },
  arabicSans: {
    regular: 'NotoSansArabic_400Regular',
    medium: 'NotoSansArabic_500Medium',
    semibold: 'NotoSansArabic_600SemiBold',
  },
  serif: {
    regular: 'Literata_400Regular',
    italic: 'Literata_400Regular_Italic',
    semibold: 'Literata_600SemiBold',
  },
  arabicSerif: { regular: 'Amiri_400Regular' },
} as const satisfies Record<string, Record<string, keyof typeof FONT_SOURCES>>;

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
