import type JSZip from 'jszip';
import * as v from 'valibot';

import { findBook } from '@/domain/books';
import type { Chapter, Verse } from '@/domain/scripture';

import { classifyErrors, DownloadError } from './DownloadError';
import { EDITION_METADATA } from './editionMetadata';

const FORMAT_VERSION = 1;
const VERSE_KEY_PATTERN = /^[0-9A-Z]{3} \d+:\d+$/;

const FORMAT_SCHEMA = v.object({ formatVersion: v.number() });

const BOOK_SCHEMA = v.object({
  id: v.pipe(
    v.string(),
    v.check((id) => findBook(id) !== undefined),
  ),
  chapterCount: v.pipe(v.number(), v.minValue(1)),
});

const MANIFEST_SCHEMA = v.object({
  ...EDITION_METADATA,
  books: v.pipe(
    v.array(BOOK_SCHEMA),
    v.nonEmpty(),
    v.check((books) => new Set(books.map(({ id }) => id)).size === books.length),
  ),
});

async function readJson(archive: JSZip, path: string): Promise<unknown> {
  const file = archive.file(path);
  if (!file) throw new Error(`The pack has no file ${path}`);
  return JSON.parse(await file.async('string'));
}

export function readManifest(archive: JSZip): Promise<v.InferOutput<typeof MANIFEST_SCHEMA>> {
  return classifyErrors('corrupt', async () => {
    const manifest = await readJson(archive, 'manifest.json');
    // Checked first, because another format can have other fields.
    const { formatVersion } = v.parse(FORMAT_SCHEMA, manifest);
    if (formatVersion !== FORMAT_VERSION) {
      throw new DownloadError('unsupportedFormat', `The pack has formatVersion=${formatVersion}`);
    }
    return v.parse(MANIFEST_SCHEMA, manifest);
  });
}

// Books are checked without a schema, which would copy each of an edition's 31,000 verses.
function isValidVerse({ verse, text, canonicalRefs }: Verse): boolean {
  if (!Number.isInteger(verse) || typeof text !== 'string') return false;
  if (canonicalRefs === undefined) return true;
  return canonicalRefs.length > 0 && canonicalRefs.every((verseKey) => VERSE_KEY_PATTERN.test(verseKey));
}

function isValidChapter({ chapter, title, verses }: Chapter, index: number, chapters: Chapter[]): boolean {
  return (
    Number.isInteger(chapter) &&
    chapter > (chapters[index - 1]?.chapter ?? 0) &&
    (title === undefined || typeof title === 'string') &&
    verses.length > 0 &&
    verses.every(isValidVerse)
  );
}

export function readBook(archive: JSZip, book: v.InferOutput<typeof BOOK_SCHEMA>): Promise<Chapter[]> {
  return classifyErrors('corrupt', async () => {
    const content = (await readJson(archive, `books/${book.id}.json`)) as { chapters: Chapter[] };
    const chapters = content.chapters.map((chapter) => ({ ...chapter, bookId: book.id }));
    if (chapters.length !== book.chapterCount || !chapters.every(isValidChapter)) {
      throw new Error(`Book ${book.id} does not have ${book.chapterCount} valid chapters`);
    }
    return chapters;
  });
}
