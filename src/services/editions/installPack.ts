import JSZip from 'jszip';

import { type ChapterOutline, createChapterOutline } from '@/domain/outline';
import type { Chapter, InstalledEdition } from '@/domain/scripture';

import type { Services } from '../Services';

type Manifest = Omit<InstalledEdition, 'sizeBytes' | 'sha256'> & { books: { id: string }[] };

async function readJson<Value>(archive: JSZip, path: string): Promise<Value> {
  const file = archive.file(path);
  if (!file) throw new Error(`The pack has no file ${path}`);
  return JSON.parse(await file.async('string')) as Value;
}

/** Installs a pack. The edition, or its new version, becomes visible only when all of it is stored. */
export async function installPack({ store }: Services, bytes: Uint8Array, sha256: string): Promise<void> {
  const archive = await JSZip.loadAsync(bytes);
  const { books, id, name, abbreviation, language, direction, license, attribution, version } =
    await readJson<Manifest>(archive, 'manifest.json');
  const edition = {
    id,
    name,
    abbreviation,
    language,
    direction,
    license,
    attribution,
    version,
    sha256,
    sizeBytes: bytes.length,
  };
  const outlines: ChapterOutline[] = [];
  for (const book of books) {
    const content = await readJson<{ chapters: Omit<Chapter, 'bookId'>[] }>(archive, `books/${book.id}.json`);
    const chapters = content.chapters.map((chapter) => ({ ...chapter, bookId: book.id }));
    await store.scripture.stageChapters(edition, chapters);
    outlines.push(...chapters.map(createChapterOutline));
  }
  await store.scripture.publishEdition(edition, outlines);
}
