import { I18nManager, Platform, type TextStyle } from 'react-native';

import { scaleSize } from '@/constants/design';
import {
  ARABIC_METRICS,
  FONT_FAMILY,
  OVERLINE_LETTER_SPACING,
  PROSE_VARIANTS,
  TEXT_VARIANTS,
  type FontWeight,
  type ProseVariant,
  type TextVariant,
} from '@/constants/fonts';
import type { Direction } from '@/domain/language';
import { useFormatters } from '@/hooks/useFormatters';

export type TextAlignment = 'start' | 'center' | 'end';

export interface ProseOptions {
  /** The direction of the text, which is independent of the layout direction. */
  direction: Direction;
  variant?: ProseVariant;
  /** The reader's text size as a multiplier. */
  scale?: number;
  typeface?: 'serif' | 'sans';
  isItalic?: boolean;
}

const FIRST_LETTER_PATTERN = /\p{L}/u;
const RTL_LETTER_PATTERN = /[\u0590-\u08FF\uFB1D-\uFDFF\uFE70-\uFEFC]/;

/** Returns the direction of the first letter in `text`, or `fallback` when it has no letter. */
export function detectTextDirection(text: string, fallback: Direction): Direction {
  const firstLetter = FIRST_LETTER_PATTERN.exec(text)?.[0];
  if (firstLetter === undefined) return fallback;
  return RTL_LETTER_PATTERN.test(firstLetter) ? 'rtl' : 'ltr';
}

/**
 * Aligns a Text relative to `direction`. Under a native right-to-left layout, iOS and Android both swap
 * the `left` and `right` values of a Text, so the value is swapped here to cancel that.
 */
export function getTextAlignmentStyle(direction: Direction, alignment: TextAlignment = 'start'): TextStyle {
  if (alignment === 'center') return { writingDirection: direction, textAlign: 'center' };
  const isPhysicalRight = (direction === 'rtl') === (alignment === 'start');
  const isRightValue = I18nManager.isRTL ? !isPhysicalRight : isPhysicalRight;
  return { writingDirection: direction, textAlign: isRightValue ? 'right' : 'left' };
}

/** Aligns a TextInput to the start of `direction`. Unlike Text, no platform swaps its `textAlign`. */
export function getInputAlignmentStyle(direction: Direction): TextStyle {
  return { writingDirection: direction, textAlign: direction === 'rtl' ? 'right' : 'left' };
}

/** Returns the font of an interface text variant in the script of the current language. */
export function useInterfaceFont(variant: TextVariant, weight?: FontWeight): TextStyle {
  // `useTranslation` copies the i18n instance for each component that calls it, and every text calls this.
  const isArabic = useFormatters().language === 'ar';
  const metrics = TEXT_VARIANTS[variant];
  const fontSize = scaleSize(metrics.fontSize);
  const fontWeight = weight ?? metrics.weight;

  // Letter spacing breaks the joins between Arabic letters.
  if (isArabic) {
    const lineHeight = Math.round(fontSize * ARABIC_METRICS.interfaceLineHeight);
    return { fontFamily: FONT_FAMILY.arabicSans[fontWeight], fontSize, lineHeight };
  }
  return {
    fontFamily: FONT_FAMILY.sans[fontWeight],
    fontSize,
    lineHeight: scaleSize(metrics.lineHeight),
    ...(variant === 'overline' && { letterSpacing: OVERLINE_LETTER_SPACING, textTransform: 'uppercase' }),
  };
}

export function getProseFont(options: ProseOptions): TextStyle {
  const { direction, variant = 'body', scale = 1, typeface = 'serif', isItalic = false } = options;
  const metrics = PROSE_VARIANTS[variant];
  const isSerif = typeface === 'serif';

  if (direction === 'rtl') {
    const fontSize = scaleSize(metrics.fontSize * scale * (isSerif ? ARABIC_METRICS.serifScale : 1));
    const { regular } = isSerif ? FONT_FAMILY.arabicSerif : FONT_FAMILY.arabicSans;
    return { fontFamily: regular, fontSize, lineHeight: fontSize * ARABIC_METRICS.proseLineHeight };
  }
  const family = isSerif ? FONT_FAMILY.serif : FONT_FAMILY.sans;
  const uprightFamily = variant === 'display' ? family.semibold : family.regular;
  return {
    fontFamily: isItalic ? FONT_FAMILY.serif.italic : uprightFamily,
    // iOS picks a family's member by style, whatever name it is given. Android would look for another file.
    ...(isItalic && Platform.OS === 'ios' && { fontStyle: 'italic' }),
    fontSize: scaleSize(metrics.fontSize * scale),
    lineHeight: scaleSize(metrics.lineHeight * scale),
  };
}

/** The style of ProseText for a TextInput, without a color. */
export function getProseInputStyle(options: ProseOptions): TextStyle {
  return { ...getProseFont(options), ...getInputAlignmentStyle(options.direction) };
}
