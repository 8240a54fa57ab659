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

import type { FontName } from '@/constants/fonts';

/** In a web bundle an asset is its URL. */
const FONT_URLS: Record<FontName | 'Feather', unknown> = {
  'Amiri-Regular': Amiri_400Regular,
  Feather: require('@react-native-vector-icons/feather/fonts/Feather.ttf'),
  'Literata-Regular': Literata_400Regular,
  'Literata-Italic': Literata_400Regular_Italic,
  'Literata-SemiBold': Literata_600SemiBold,
  'NotoSansArabic-Regular': NotoSansArabic_400Regular,
  'NotoSansArabic-Medium': NotoSansArabic_500Medium,
  'NotoSansArabic-SemiBold': NotoSansArabic_600SemiBold,
  'Poppins-Regular': Poppins_400Regular,
  'Poppins-Medium': Poppins_500Medium,
  'Poppins-SemiBold': Poppins_600SemiBold,
};

const FIRST_SCREEN_FONT_PATTERNS = {
  ltr: /^(Feather|Poppins|Literata-Regular)/,
  rtl: /^(Feather|NotoSansArabic|Amiri)/,
};

/** Declares the fonts that a phone build embeds. The browser fetches those not loaded here on first use. */
export function registerFonts(direction: 'ltr' | 'rtl'): void {
  for (const [name, url] of Object.entries(FONT_URLS)) {
    const font = new FontFace(name, `url("${url}")`);
    document.fonts.add(font);
    if (FIRST_SCREEN_FONT_PATTERNS[direction].test(name)) void font.load();
  }
}
