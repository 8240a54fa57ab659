import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE, SIZE } from '@/constants/design';
import { getBookAbbreviation } from '@/domain/books';
import type { ChapterRef } from '@/domain/scripture';
import { useFormatters } from '@/hooks/useFormatters';

/** An average for the semibold `label` variant. */
const CHARACTER_WIDTH = 8.2;

/** Abbreviates the book when the reference would not fit and lose its number. */
export function useCompactReference(
  chapter: ChapterRef,
  getMaxWidth: (columnWidth: number) => number,
): string {
  const { language, formatReference } = useFormatters();
  const { width, fontScale } = useWindowDimensions();
  const reference = formatReference(chapter);
  const textWidth = reference.length * CHARACTER_WIDTH * Math.min(fontScale, MAX_FONT_SCALE.header);
  const isTooWide = textWidth > getMaxWidth(Math.min(width, SIZE.contentMaxWidth));
  return isTooWide ? `${getBookAbbreviation(chapter.bookId, language)} ${chapter.chapter}` : reference;
}
