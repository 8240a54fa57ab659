import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { PAGE_SIZE } from '@/constants/limits';
import { listLocalDates } from '@/domain/localDate';
import { installPack } from '@/services/editions/installPack';
import { listActivityDays } from '@/services/activity';
import { setHighlights } from '@/services/annotations';
import { listSavedVerses } from '@/services/library';
import { updateSettings } from '@/services/settings';

import {
  addChapterRead,
  addFavorite,
  addHighlight,
  addNote,
  addReflection,
  addReflections,
  deleteRecord,
} from '../factories';
import { launchApp, press } from '../launchApp';
import { createPack } from '../packs';
import { createDevice } from '../testDevice';

async function deleteItem(name) {
  const item = await screen.findByRole('button', { name });
  fireEvent(item, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
}

const waitForRemoval = (name) => waitFor(() => expect(screen.queryByRole('button', { name })).toBeNull());

describe('Library', () => {
  it.each([
    ['favorites', 'No favorites yet'],
    ['highlights', 'No highlights yet'],
    ['notes', 'No notes yet'],
    ['activity', 'No activity yet'],
    ['unknown', 'No favorites yet'],
  ])('shows the empty state of segment %s', async (segment, title) => {
    await launchApp(await createDevice(), `library?segment=${segment}`);

    expect(await screen.findByText(title)).toBeOnTheScreen();
  });

  it("shows a favorite under the active edition's numbers", async () => {
    const device = await createDevice({ editionIds: ['en-dra'] });
    await addFavorite(device, 'PSA 23:1');

    await launchApp(device, 'library');

    expect(await screen.findByRole('button', { name: /^Psalm 22:1, .*my shepherd/ })).toBeOnTheScreen();
  });

  it('shows a verse that the active edition lacks from another edition', async () => {
    const device = await createDevice({ editionIds: ['hr-kok', 'en-kjv'] });
    await addFavorite(device, 'GEN 1:1');

    await launchApp(device, 'library');

    expect(
      await screen.findByRole('button', { name: /^Genesis 1:1, King James.*In the beginning/ }),
    ).toBeOnTheScreen();
  });

  it('explains a verse that no downloaded edition has', async () => {
    const device = await createDevice({ editionIds: ['hr-kok'] });
    await addFavorite(device, 'GEN 1:1');

    await launchApp(device, 'library');

    expect(
      await screen.findByRole('button', { name: /^Genesis 1:1, .*not in your downloaded editions/ }),
    ).toBeOnTheScreen();
  });

  it('restores a deleted favorite on undo', async () => {
    const device = await createDevice();
    await addFavorite(device, 'JHN 3:16');
    await launchApp(device, 'library');
    await deleteItem(/^John 3:16/);
    await screen.findByText('No favorites yet');

    await press('Undo');

    expect(await screen.findByRole('button', { name: /^John 3:16/ })).toBeOnTheScreen();
  });

  it('keeps an item whose delete fails', async () => {
    const device = await createDevice();
    await addNote(device);
    await launchApp(device, 'library?segment=notes');
    await screen.findByText('A note');
    device.hasWriteFault = true;

    await deleteItem(/^John 3:16/);

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
    expect(screen.getByText('A note')).toBeOnTheScreen();
  });

  it('filters highlights by color', async () => {
    const device = await createDevice();
    await addHighlight(device, 'JHN 3:16', 'yellow');
    await addHighlight(device, 'PSA 23:1', 'blue');
    await launchApp(device, 'library');
    await press('Highlights', 'tab');

    await press('Blue', 'radio');

    expect(await screen.findByRole('button', { name: /^Psalm 23:1, Blue/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^John 3:16/ })).toBeNull();
  });

  it('shows a chapter note without a verse', async () => {
    const device = await createDevice();
    await addNote(device, { verse: null });

    await launchApp(device, 'library?segment=notes');

    expect(await screen.findByRole('button', { name: /^John 3, .*A note/ })).toBeOnTheScreen();
    expect(screen.queryByText(/not in your downloaded editions/)).toBeNull();
  });

  it("opens a favorite at its verse in the active edition's Reader", async () => {
    const device = await createDevice({ editionIds: ['en-dra'] });
    await addFavorite(device, 'PSA 23:1');
    await launchApp(device, 'library');

    await press(/^Psalm 22:1/);

    expect(await screen.findByRole('button', { name: /^1 .*my shepherd/ })).toBeOnTheScreen();
  });

  it('shows a note as it was edited', async () => {
    const device = await createDevice();
    await addNote(device);
    await launchApp(device, 'library?segment=notes');
    await press('Edit the note on John 3:16');
    fireEvent.changeText(await screen.findByLabelText('Your note'), 'A second thought');

    await press('Save');

    expect(await screen.findByRole('button', { name: /^John 3:16, .*A second thought/ })).toBeOnTheScreen();
  });

  it('lists activity by day, newest first', async () => {
    const device = await createDevice();
    await addNote(device);
    await addChapterRead(device, 'GEN', 1, { localDate: '2027-03-09' });
    await addReflection(device, '2026-12-31');

    await launchApp(device, 'library?segment=activity');

    await screen.findByRole('button', { name: 'Genesis 1, Chapter read' });
    const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
    expect(headings).toEqual(['Library', 'Today', 'Yesterday', 'Thursday, December 31, 2026']);
  });

  it("lists a chapter read in another edition under the active edition's number", async () => {
    const device = await createDevice({ editionIds: ['en-kjv', 'en-dra'] });
    await addChapterRead(device, 'PSA', 22, { editionId: 'en-dra' });

    await launchApp(device, 'library?segment=activity');

    expect(await screen.findByRole('button', { name: 'Psalm 23, Chapter read' })).toBeOnTheScreen();
  });

  it('keeps a reflection when its delete is cancelled', async () => {
    const device = await createDevice();
    await addReflection(device, '2027-03-10');
    await launchApp(device, 'library?segment=activity');
    await deleteItem(/^John 3:16, Reflection/);

    await press('Cancel');

    expect(await device.listRecords('reflection')).toHaveLength(1);
  });

  it('deletes a reflection once that is confirmed', async () => {
    const device = await createDevice();
    await addReflection(device, '2027-03-10');
    await launchApp(device, 'library?segment=activity');
    await deleteItem(/^John 3:16, Reflection/);

    await press(/^Delete/);

    await waitForRemoval(/^John 3:16, Reflection/);
    expect(await device.listRecords('reflection')).toEqual([]);
  });
});

describe('Library pages', () => {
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
});
