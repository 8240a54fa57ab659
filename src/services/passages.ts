import { findPrintedChapter, findPrintedChapters, getCanonicalChapter, type Outline } from '@/domain/outline';
import {
  type Anchor,
  type Chapter,
  findPrintedVerses,
  getCanonicalRefs,
  type InstalledEdition,
  type Passage,
  toChapterKey,
  type Verse,
  type VerseRef,
} from '@/domain/scripture';

import type { Services } from './Services';

/** A printed verse that holds some or all of a canonical verse. */
interface VersePart {
  chapter: Chapter;
  verse: Verse;
}

function isPsalmTitle({ bookId, verse }: VerseRef): boolean {
  return bookId === 'PSA' && verse === 0;
}

/** An edition that does not number a psalm's title prints it as the chapter's `title` or inside verse 1. */
function findQuotedVerses(chapter: Chapter, ref: VerseRef): Verse[] {
  const verses = findPrintedVerses(chapter, ref);
  if (verses.length > 0 || !isPsalmTitle(ref)) return verses;
  return chapter.title
    ? [{ verse: 0, text: chapter.title }]
    : findPrintedVerses(chapter, { ...ref, verse: 1 });
}

/**
 * A verse that is divided between two chapters is cited in the one with its canonical number. The part in the
 * other chapter is left out when it also holds another verse, which the citation would not cover.
 */
function createPassage(edition: InstalledEdition, ref: VerseRef, parts: VersePart[]): Passage | null {
  const first = parts.find(({ chapter }) => chapter.chapter === ref.chapter) ?? parts[0];
  if (!first) return null;
  const isCited = ({ chapter }: VersePart): boolean => chapter === first.chapter;
  const quotedParts = parts.filter(
    (part) => isCited(part) || getCanonicalRefs(part.chapter, part.verse).length === 1,
  );
  return {
    bookId: first.chapter.bookId,
    chapter: first.chapter.chapter,
    verse: first.verse.verse,
    lastVerse: parts.filter(isCited).at(-1)!.verse.verse,
    text: quotedParts.map(({ verse }) => verse.text).join(' '),
    edition,
  };
}

/** Returns each canonical verse's passage in `edition`, or null where the edition lacks it. */
export async function resolvePassages(
  { store }: Services,
  edition: InstalledEdition,
  refs: readonly VerseRef[],
): Promise<(Passage | null)[]> {
  const outline = await store.scripture.getOutline(edition);
  const candidatesByRef = refs.map((ref) =>
    findPrintedChapters(outline, isPsalmTitle(ref) ? { ...ref, verse: 1 } : ref),
  );
  const chapters = await store.scripture.listChapters(edition, candidatesByRef.flat());
  const chaptersByKey = new Map(chapters.map((chapter) => [toChapterKey(chapter), chapter]));

  return refs.map((ref, index) => {
    const parts = candidatesByRef[index]!.flatMap((candidate) => {
      const chapter = chaptersByKey.get(toChapterKey(candidate));
      return chapter ? findQuotedVerses(chapter, ref).map((verse) => ({ chapter, verse })) : [];
    });
    return createPassage(edition, ref, parts);
  });
}

/** An anchored item with what a screen shows for it. */
export interface Located<Item> {
  item: Item;
  /** Null for a chapter, and for a verse that no installed edition has. */
  passage: Passage | null;
  /** The printed numbers, or the canonical ones when no installed edition has the anchor. */
  reference: Anchor & { lastVerse?: number; lastChapter?: number };
}

/** Cites both printed chapters where the edition divides the canonical one, since they share their notes. */
function findChapterReference(outline: Outline, anchor: Anchor): Located<unknown>['reference'] | undefined {
  const printed = findPrintedChapter(outline, anchor);
  if (!printed) return undefined;
  const [first, second] = findPrintedChapters(outline, anchor).filter(
    (chapter) => getCanonicalChapter(chapter).chapter === anchor.chapter,
  );
  const numbers =
    first && second ? { chapter: first.chapter, lastChapter: second.chapter } : { chapter: printed.chapter };
  return { bookId: printed.bookId, ...numbers, verse: null };
}

async function locateInEdition<Item extends Anchor>(
  services: Services,
  edition: InstalledEdition,
  items: readonly Item[],
): Promise<Located<Item>[]> {
  const outline = await services.store.scripture.getOutline(edition);
  const verseItems = items.filter((item): item is Item & VerseRef => item.verse !== null);
  const passages = await resolvePassages(services, edition, verseItems);
  const locatedVerses = verseItems.flatMap((item, index) => {
    const passage = passages[index];
    return passage ? [{ item, passage, reference: passage }] : [];
  });
  const locatedChapters = items.flatMap((item) => {
    const reference = item.verse === null ? findChapterReference(outline, item) : undefined;
    return reference ? [{ item, passage: null, reference }] : [];
  });
  return [...locatedVerses, ...locatedChapters];
}

/** Finds each item in the first of `editions` that has it. The result has the order of `items`. */
export async function locateAnchors<Item extends Anchor>(
  services: Services,
  editions: readonly InstalledEdition[],
  items: readonly Item[],
): Promise<Located<Item>[]> {
  const locatedByItem = new Map<Item, Located<Item>>();
  for (const edition of editions) {
    const remainingItems = items.filter((item) => !locatedByItem.has(item));
    if (remainingItems.length === 0) break;
    for (const located of await locateInEdition(services, edition, remainingItems)) {
      locatedByItem.set(located.item, located);
    }
  }
  return items.map((item) => locatedByItem.get(item) ?? { item, passage: null, reference: item });
}
