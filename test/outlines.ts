import JSZip from 'jszip';

import { createChapterOutline, findChapterOutline, Outline } from '@/domain/outline';
import { getCanonicalRange } from '@/domain/readChapters';

import { getPack } from './packs';

/** Returns the outline of a test edition, without a database. */
export async function loadOutline(editionId) {
  const archive = await JSZip.loadAsync((await getPack(editionId)).bytes);
  const readJson = async (name) => JSON.parse(await archive.file(name).async('string'));
  const readBook = async ({ id }) =>
    (await readJson(`books/${id}.json`)).chapters.map((chapter) =>
      createChapterOutline({ bookId: id, ...chapter }),
    );
  const { books } = await readJson('manifest.json');
  return new Outline((await Promise.all(books.map(readBook))).flat());
}

/** Returns the outline of an edition with canonical numbers. `chapterCounts` is like `{ GEN: 50 }`. */
export function createOutline(chapterCounts) {
  const verses = [{ verse: 1, text: 'Text' }];
  return new Outline(
    Object.entries(chapterCounts).flatMap(([bookId, length]) =>
      Array.from({ length }, (_, index) => createChapterOutline({ bookId, chapter: index + 1, verses })),
    ),
  );
}

/** Returns the fields of a ChapterRead that say what was read. `printed` has the edition's own numbers. */
export function createRead(editionId, outline, { bookId, chapter }) {
  return {
    editionId,
    bookId,
    chapter,
    ...getCanonicalRange(findChapterOutline(outline, { bookId, chapter })),
  };
}
