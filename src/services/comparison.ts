import { findBook } from '@/domain/books';
import { getPrintedBookId } from '@/domain/outline';
import { type InstalledEdition, parseVerseKey, type Passage, type VerseRef } from '@/domain/scripture';

import { resolvePassages } from './passages';
import type { Services } from './Services';

/** More than the longest chapter has. */
const MAX_VERSE_COUNT = 200;
const VERSE_KEY_PATTERN = /^[A-Z0-9]{3} [1-9]\d{0,2}:\d{1,3}$/;

export interface ComparedVerse {
  ref: VerseRef;
  /** One item per edition. `passage` is null where the edition lacks the verse. */
  renderings: { edition: InstalledEdition; passage: Passage | null }[];
}

/** Returns the valid references in a comma-separated list of verse keys, or none when the list is too long. */
export function parseVerseKeyList(verseKeys: unknown): VerseRef[] {
  const keys = typeof verseKeys === 'string' ? verseKeys.split(',', MAX_VERSE_COUNT + 1) : [];
  if (keys.length > MAX_VERSE_COUNT) return [];
  return [...new Set(keys)]
    .filter((key) => VERSE_KEY_PATTERN.test(key))
    .map(parseVerseKey)
    .filter(({ bookId }) => findBook(getPrintedBookId(bookId)));
}

/** Omits the verses that none of `editions` has. */
export async function compareVerses(
  services: Services,
  editions: readonly InstalledEdition[],
  refs: readonly VerseRef[],
): Promise<ComparedVerse[]> {
  const passagesByEdition = await Promise.all(
    editions.map((edition) => resolvePassages(services, edition, refs)),
  );
  return refs
    .map((ref, refIndex) => ({
      ref,
      renderings: editions.map((edition, index) => ({
        edition,
        passage: passagesByEdition[index]![refIndex]!,
      })),
    }))
    .filter(({ renderings }) => renderings.some(({ passage }) => passage));
}
