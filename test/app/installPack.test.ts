import JSZip from 'jszip';

import { installPack } from '@/services/editions/installPack';

import { computeSha256, createPack } from '../packs';
import { createDevice } from '../testDevice';

const METADATA = { id: 'en-bbe', name: 'Basic English', abbreviation: 'BBE' };
const VERSE = { verse: 1, text: 'In the beginning.' };
const CHAPTER = { chapter: 1, verses: [VERSE] };

const createBytes = async (metadata, johnChapters = [CHAPTER]) =>
  (await createPack({ ...METADATA, ...metadata }, { GEN: [CHAPTER], JHN: johnChapters })).bytes;

async function editArchive(edit) {
  const archive = await JSZip.loadAsync(await createBytes());
  await edit(archive);
  return archive.generateAsync({ type: 'uint8array' });
}

const replaceBooks = (books) =>
  editArchive(async (archive) => {
    const manifest = JSON.parse(await archive.file('manifest.json').async('string'));
    archive.file('manifest.json', JSON.stringify({ ...manifest, books }));
  });
const replaceVerse = (fields) => createBytes({}, [{ chapter: 1, verses: [{ ...VERSE, ...fields }] }]);

it.each([
  ['is not a zip', async () => new TextEncoder().encode('<html></html>')],
  ['is truncated', async () => (await createBytes()).slice(0, -30)],
  ['has no manifest', () => editArchive((archive) => archive.remove('manifest.json'))],
  ['has a path as its id', () => createBytes({ id: '../en-bbe' })],
  ['has an unknown language', () => createBytes({ language: 'xx' })],
  ['lists no books', () => replaceBooks([])],
  ['lists an unknown book', () => replaceBooks([{ id: 'XYZ', chapterCount: 1 }])],
  ['lists a book twice', () => replaceBooks(Array(2).fill({ id: 'GEN', chapterCount: 1 }))],
  ['has fewer chapters than it lists', () => replaceBooks([{ id: 'GEN', chapterCount: 50 }])],
  ['lacks a listed book', () => editArchive((archive) => archive.remove('books/JHN.json'))],
  ['has a book that is not JSON', () => editArchive((archive) => archive.file('books/JHN.json', '{"chap'))],
  ['has a chapter twice', () => createBytes({}, [CHAPTER, CHAPTER])],
  ['has a chapter without verses', () => createBytes({}, [{ chapter: 1, verses: [] }])],
  ['has a verse without text', () => replaceVerse({ text: null })],
  ['has a verse number that is not an integer', () => replaceVerse({ verse: '1' })],
  ['has a malformed canonical reference', () => replaceVerse({ canonicalRefs: ['John one'] })],
])('refuses as corrupt, and does not publish, a pack that %s', async (_case, createFaultyBytes) => {
  const device = await createDevice({ editionIds: [] });
  const bytes = await createFaultyBytes();

  const install = installPack(device.services, bytes, computeSha256(bytes));

  await expect(install).rejects.toMatchObject({ failure: 'corrupt' });
  expect(await device.services.store.scripture.listEditions()).toEqual([]);
});

it('lets a timer run between two books', async () => {
  const device = await createDevice({ editionIds: [] });
  const bytes = await createBytes();
  const events = [];

  await installPack(device.services, bytes, computeSha256(bytes), {
    onProgress(progress) {
      events.push(progress);
      if (progress < 1) setTimeout(() => events.push('timer'), 0);
    },
  });

  expect(events).toEqual([0.5, 'timer', 1]);
});
