import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import JSZip from 'jszip';

import { findBook } from '@/domain/books';

export const PACK_DIRECTORY = path.resolve(__dirname, '../server', process.env.PACK_DIRECTORY ?? 'packs');

export const computeSha256 = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** Returns a pack's bytes with its entry in the server's catalog. */
async function describePack(bytes) {
  const archive = await JSZip.loadAsync(bytes);
  const { formatVersion, books, ...metadata } = JSON.parse(
    await archive.file('manifest.json').async('string'),
  );
  const testaments = [...new Set(books.map(({ id }) => findBook(id).testament))];
  return { bytes, entry: { ...metadata, testaments, sizeBytes: bytes.length, sha256: computeSha256(bytes) } };
}

const readPack = (packPath) => describePack(new Uint8Array(readFileSync(packPath)));

/** A made-up edition as the first release's builder wrote it. It is never regenerated. */
export function readFrozenPack() {
  return readPack(path.resolve(__dirname, '../server/tests/fixtures/pack-format-1.zip'));
}

/** Reads a pack that `npm run build:packs` made. Only the KJV is built on every machine. */
export function readBuiltPack(editionId) {
  return readPack(path.join(PACK_DIRECTORY, `${editionId}.zip`));
}

/** `books` maps each book id to its chapters, in the pack format. */
export async function createPack(metadata, books) {
  const archive = new JSZip();
  const addFile = (name, value) =>
    archive.file(name, JSON.stringify(value), { date: new Date(0), createFolders: false });
  addFile('manifest.json', {
    formatVersion: 1,
    version: 1,
    language: 'en',
    direction: 'ltr',
    license: 'Public domain',
    attribution: 'Test text',
    books: Object.entries(books).map(([id, chapters]) => ({ id, chapterCount: chapters.length })),
    ...metadata,
  });
  for (const [id, chapters] of Object.entries(books)) addFile(`books/${id}.json`, { chapters });
  return describePack(await archive.generateAsync({ type: 'uint8array' }));
}

async function readKjvBooks() {
  const archive = await JSZip.loadAsync((await getPack('en-kjv')).bytes);
  const { books } = JSON.parse(await archive.file('manifest.json').async('string'));
  const readBook = async ({ id }) => [
    id,
    JSON.parse(await archive.file(`books/${id}.json`).async('string')).chapters,
  ];
  return Object.fromEntries(await Promise.all(books.map(readBook)));
}

/** Returns the Vulgate's printed chapter and verse for a KJV psalm verse. Only Psalm 51 has numbered titles here. */
function getVulgateNumbers(chapter, verse) {
  if (chapter === 10) return [9, verse + 20];
  if (chapter === 51) return [50, verse + 2];
  if (chapter === 115) return [113, verse + 8];
  if (chapter === 116) return verse < 10 ? [114, verse] : [115, verse - 9];
  if (chapter === 147) return verse < 12 ? [146, verse] : [147, verse - 11];
  return chapter < 10 || chapter > 147 ? [chapter, verse] : [chapter - 1, verse];
}

function renumberPsalms(psalms) {
  const chapters = Array.from({ length: 150 }, (_, index) => ({ chapter: index + 1, verses: [] }));
  chapters[49].verses.push(
    ...[1, 2].map((verse) => ({ verse, text: `Title ${verse}.`, canonicalRefs: ['PSA 51:0'] })),
  );
  for (const { chapter, verses } of psalms) {
    for (const { verse, text } of verses) {
      const [printedChapter, printedVerse] = getVulgateNumbers(chapter, verse);
      const canonicalRefs =
        printedChapter === chapter && printedVerse === verse ? undefined : [`PSA ${chapter}:${verse}`];
      chapters[printedChapter - 1].verses.push({ verse: printedVerse, text, canonicalRefs });
    }
  }
  return chapters;
}

function replaceText(books, createText) {
  const replaceInBook = ([id, chapters]) => [
    id,
    chapters.map(({ chapter, verses }) => ({
      chapter,
      verses: verses.map(({ verse }) => ({ verse, text: createText(`${id} ${chapter}:${verse}`) })),
    })),
  ];
  return Object.fromEntries(Object.entries(books).map(replaceInBook));
}

/** The KJV is the real pack. The others have a real edition's id and structure, over text derived from the KJV. */
const PACK_FACTORIES = {
  'en-kjv': () => readBuiltPack('en-kjv'),
  // The KJV's words with the Vulgate's psalm numbers, and one chapter of Tobit.
  async 'en-dra'() {
    const { GEN, ...books } = await readKjvBooks();
    const TOB = [{ chapter: 1, verses: [{ verse: 1, text: 'Tobias of the tribe and city of Nephtali.' }] }];
    const metadata = { id: 'en-dra', name: 'Douay-Rheims 1899', abbreviation: 'DRA' };
    return createPack(metadata, { GEN, TOB, ...books, PSA: renumberPsalms(books.PSA) });
  },
  // Each verse reads "آية JHN 3:16".
  async 'ar-svd'() {
    const metadata = {
      id: 'ar-svd',
      name: 'الكتاب المقدس، فان دايك',
      abbreviation: 'فان دايك',
      language: 'ar',
      direction: 'rtl',
    };
    return createPack(
      metadata,
      replaceText(await readKjvBooks(), (verseKey) => `آية ${verseKey}`),
    );
  },
  // A New Testament. Each verse reads "Redak JHN 3:16".
  async 'hr-kok'() {
    const books = Object.entries(await readKjvBooks()).filter(([id]) => findBook(id).testament === 'NT');
    const metadata = {
      id: 'hr-kok',
      name: 'Knjiga o Kristu (Novi zavjet)',
      abbreviation: 'KOK',
      language: 'hr',
    };
    return createPack(
      metadata,
      replaceText(Object.fromEntries(books), (verseKey) => `Redak ${verseKey}`),
    );
  },
  // Each verse reads "Verset JHN 3:16".
  async 'fr-lsg1910'() {
    const metadata = { id: 'fr-lsg1910', name: 'Louis Segond 1910', abbreviation: 'LSG', language: 'fr' };
    return createPack(
      metadata,
      replaceText(await readKjvBooks(), (verseKey) => `Verset ${verseKey}`),
    );
  },
};

export const TEST_EDITION_IDS = Object.keys(PACK_FACTORIES);

const packsById = new Map();

export function getPack(editionId) {
  if (!packsById.has(editionId)) packsById.set(editionId, PACK_FACTORIES[editionId]());
  return packsById.get(editionId);
}
