import type { InstalledEdition, Passage, VerseRef } from '@/domain/scripture';
import { type ScriptureTheme, THEMES } from '@/domain/themes';

import { resolvePassages } from './passages';
import type { Services } from './Services';

export interface ThemeVerse {
  ref: VerseRef;
  passage: Passage;
}

/** Omits the verses that `edition` lacks. */
export async function listThemeVerses(
  services: Services,
  edition: InstalledEdition,
  { refs }: ScriptureTheme,
): Promise<ThemeVerse[]> {
  const passages = await resolvePassages(services, edition, refs);
  return refs.flatMap((ref, index) => (passages[index] ? [{ ref, passage: passages[index] }] : []));
}

/** Returns the counts in the order of `THEMES`. An outline does not show gaps inside a chapter, so this reads the text. */
export async function countThemeVerses(services: Services, edition: InstalledEdition): Promise<number[]> {
  const passages = await resolvePassages(
    services,
    edition,
    THEMES.flatMap(({ refs }) => refs),
  );
  return THEMES.map(({ refs }) => passages.splice(0, refs.length).filter(Boolean).length);
}
