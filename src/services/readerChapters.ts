import type { FieldOf, PartialRecord } from '@/database/RecordRepository';
import { annotateChapter, type AnnotatedChapter } from '@/domain/annotatedChapter';
import type { ChapterOutline } from '@/domain/outline';
import { findOpeningVerse, findReaderTarget, findTargetVerse } from '@/domain/readerTarget';
import type { Note } from '@/domain/records';
import {
  type Anchor,
  type Chapter,
  type ChapterRef,
  findOwningVerse,
  getPrimaryRef,
  type InstalledEdition,
  toChapterKey,
  toVerseRef,
  type VerseRef,
} from '@/domain/scripture';

import type { ActiveEdition } from './activeEdition';
import { listReadingPositions } from './readingPositions';
import type { Services } from './Services';

const RECENT_POSITION_COUNT = 4;

async function getChapter(
  { store }: Services,
  edition: InstalledEdition,
  printed: ChapterRef,
): Promise<Chapter> {
  const [chapter] = await store.scripture.listChapters(edition, [printed]);
  if (!chapter) throw new Error(`Edition ${edition.id} has no stored chapter ${toChapterKey(printed)}`);
  return chapter;
}

const VERSE_FIELDS = ['bookId', 'chapter', 'verse'] as const;
const NOTE_FIELDS = [...VERSE_FIELDS, 'text', 'createdAt', 'updatedAt'] as const;

/** Selects only `fields`, because a chapter gains records every year. */
async function listChapterRecords<
  Type extends 'highlight' | 'favorite' | 'note',
  Field extends FieldOf<Type>,
>(
  { store }: Services,
  type: Type,
  fields: readonly Field[],
  { spans }: ChapterOutline,
): Promise<PartialRecord<Type, Field>[]> {
  const recordsBySpan = await Promise.all(
    spans.map(({ bookId, chapter }) =>
      store.records.listLiveFields(type, fields, { filter: { bookId, chapter } }),
    ),
  );
  return recordsBySpan.flat();
}

export async function getAnnotatedChapter(
  services: Services,
  edition: InstalledEdition,
  outline: ChapterOutline,
): Promise<AnnotatedChapter> {
  const [chapter, highlights, favorites, partialNotes] = await Promise.all([
    getChapter(services, edition, outline),
    listChapterRecords(services, 'highlight', [...VERSE_FIELDS, 'color'], outline),
    listChapterRecords(services, 'favorite', VERSE_FIELDS, outline),
    listChapterRecords(services, 'note', NOTE_FIELDS, outline),
  ]);
  const notes = partialNotes
    .map((note): Note => ({ ...note, type: 'note', deletedAt: null }))
    .sort((first, second) => second.createdAt - first.createdAt);
  return annotateChapter(chapter, { highlights, favorites, notes });
}

/** Converts an edition's printed numbers. Returns them unchanged when the edition or the book is not installed. */
export async function convertToCanonical(
  services: Services,
  editionId: string,
  printed: Anchor,
): Promise<Anchor> {
  const edition = (await services.store.scripture.listEditions()).find(({ id }) => id === editionId);
  if (!edition) return printed;
  const outline = await services.store.scripture.getOutline(edition);
  const target = findReaderTarget(outline, printed, true);
  if (target.status !== 'found') return printed;
  if (printed.verse === null) return findOpeningVerse(outline, target.chapter);
  const chapter = await getChapter(services, edition, target.chapter);
  return getPrimaryRef(chapter, chapter.verses[findTargetVerse(chapter, target).index]!);
}

export interface RecentPosition {
  ref: VerseRef;
  /** The printed numbers. */
  reference: Anchor;
}

/** Omits the positions in books that the edition lacks. */
export async function listRecentPositions(
  services: Services,
  { edition, outline }: ActiveEdition,
): Promise<RecentPosition[]> {
  const refs = (await listReadingPositions(services, RECENT_POSITION_COUNT)).map(toVerseRef);
  const positions = refs.flatMap((ref) => {
    const target = findReaderTarget(outline, ref, false);
    return target.status === 'found' ? [{ ref, printed: target.chapter }] : [];
  });
  const chapters = await services.store.scripture.listChapters(
    edition,
    positions.map(({ printed }) => printed),
  );
  return positions.map(({ ref, printed }) => {
    const chapter = chapters.find((item) => toChapterKey(item) === toChapterKey(printed));
    const verse = chapter && findOwningVerse(chapter, ref);
    return {
      ref,
      reference: { bookId: printed.bookId, chapter: printed.chapter, verse: verse?.verse ?? null },
    };
  });
}
