import { PAGE_SIZE } from '@/constants/limits';
import { listLocalDates } from '@/domain/localDate';
import { installPack } from '@/services/editions/installPack';
import { listActivityDays } from '@/services/activity';
import { setHighlights } from '@/services/annotations';
import { listSavedVerses } from '@/services/library';
import { updateSettings } from '@/services/settings';

import { addChapterRead, addNote, addReflections, deleteRecord } from '../factories';
import { createPack } from '../packs';
import { createDevice } from '../testDevice';

async function listAllPages(loadPage) {
  const pages = [];
  let cursor = null;
  do {
    const page = await loadPage(cursor);
    pages.push(page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

const psalmVerses = Array.from({ length: 70 }, (_, index) => ({
  bookId: 'PSA',
  chapter: 119,
  verse: index + 1,
}));
const listHighlights = async (device, cursor) =>
  listSavedVerses(device.services, await device.getActiveEdition(), { type: 'highlight' }, cursor);

it('lists each record once when many share a timestamp', async () => {
  const device = await createDevice();
  await setHighlights(device.services, psalmVerses, 'green');

  const pages = await listAllPages((cursor) => listHighlights(device, cursor));

  expect(pages.map((page) => page.length)).toEqual([PAGE_SIZE, PAGE_SIZE, 10]);
  expect(new Set(pages.flat().map(({ item }) => item.verse)).size).toBe(70);
});

it('skips no record after a delete on an earlier page', async () => {
  const device = await createDevice();
  await setHighlights(device.services, psalmVerses, 'green');
  const { items, nextCursor } = await listHighlights(device, null);
  const expectedPage = await listHighlights(device, nextCursor);

  await deleteRecord(device, items.at(-1).item);

  expect(await listHighlights(device, nextCursor)).toEqual(expectedPage);
});

it('shows canonical verses that the edition merges as one item', async () => {
  const device = await createDevice();
  const verses = [{ verse: 1, text: 'Merged.', canonicalRefs: ['PSA 119:1', 'PSA 119:2'] }];
  const { bytes, entry } = await createPack(
    { id: 'en-bbe', name: 'Basic English', abbreviation: 'BBE' },
    { PSA: [{ chapter: 119, verses }] },
  );
  await installPack(device.services, bytes, entry.sha256);
  await updateSettings(device.services, { editionId: 'en-bbe' });
  await setHighlights(device.services, psalmVerses.slice(0, 2), 'green');

  const { items } = await listHighlights(device, null);

  expect(items.map(({ records }) => records.length)).toEqual([2]);
});

it('never splits a day of activity between pages', async () => {
  const device = await createDevice();
  const dates = listLocalDates('2027-02-01', 35);
  await addReflections(device, dates);
  for (let chapter = 1; chapter <= 40; chapter += 1)
    await addChapterRead(device, 'GEN', chapter, { localDate: dates[25] });
  const active = await device.getActiveEdition();

  const days = (await listAllPages((cursor) => listActivityDays(device.services, active, cursor))).flat();

  expect(days.map(({ localDate }) => localDate)).toEqual([...dates].reverse());
  expect(days.flatMap(({ entries }) => entries)).toHaveLength(75);
});

it('dates a note by the local day on which it was written', async () => {
  setTimeZone('America/Sao_Paulo');
  const device = await createDevice({ time: '2027-03-10T23:30' });
  await addNote(device);

  const { items } = await listActivityDays(device.services, await device.getActiveEdition(), '2027-03-11');

  expect(items.map(({ localDate }) => localDate)).toEqual(['2027-03-10']);
});
