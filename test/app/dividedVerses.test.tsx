import { fireEvent, screen } from '@testing-library/react-native';

import { parseVerseKey } from '@/domain/scripture';
import { installPack } from '@/services/editions/installPack';
import { listRecentPositions } from '@/services/readerChapters';
import { saveReadingPosition } from '@/services/readingPositions';
import { updateSettings } from '@/services/settings';

import { addFavorite, addNote } from '../factories';
import { launchApp, press } from '../launchApp';
import { createPack } from '../packs';
import {
  findChapter,
  layOutChapter,
  scrollToVerse,
  selectVerse,
  switchEdition,
  waitForPositions,
  waitForRecords,
} from '../readerDriver';
import { createDevice } from '../testDevice';

/** `verses` holds each verse's text, followed by its canonical references where they differ. */
function createChapter(chapter, verses) {
  return {
    chapter,
    verses: verses.map(([text, canonicalRefs], index) => ({ verse: index + 1, text, canonicalRefs })),
  };
}

/** The kinds of division that the Douay-Rheims has, in short chapters. */
const BOOKS = {
  // Today needs one of the daily verses.
  PSA: [createChapter(23, [['The Lord is my shepherd.'], ['He leads me beside still waters.']])],
  ISA: [
    createChapter(1, [['Owls shall answer.']]),
    createChapter(2, [['Her time is near. The Lord will have mercy.', ['ISA 1:1', 'ISA 2:1']]]),
  ],
  GAL: [
    createChapter(1, [['We are children of the free: Christ has made us free.', ['GAL 1:1', 'GAL 2:1']]]),
    createChapter(2, [
      ['Stand fast.'],
      ['God is not mocked.'],
      ['What a man sows he reaps. He that sows in the spirit.', ['GAL 2:2', 'GAL 2:3']],
      ['Let us not fail. While we have time,', ['GAL 2:4', 'GAL 2:5']],
      ['let us work good.'],
    ]),
  ],
  REV: [
    createChapter(1, [['The dragon was angry.'], ['He stood upon the sand.', ['REV 2:1']]]),
    createChapter(2, [['I saw a beast.']]),
  ],
};

async function createDeviceWithDividedVerses() {
  const device = await createDevice();
  const { bytes, entry } = await createPack({ id: 'en-dra', name: 'Divided', abbreviation: 'DRA' }, BOOKS);
  await installPack(device.services, bytes, entry.sha256);
  await updateSettings(device.services, { editionId: 'en-dra' });
  return device;
}

describe('the reading position', () => {
  it.each([
    ['ISA', 'Isaiah 2'],
    ['GAL', 'Galatians 2'],
    ['REV', 'Revelation 2'],
  ])('stays in %s 2, whose first verse is divided with the chapter before', async (bookId, heading) => {
    await launchApp(await createDeviceWithDividedVerses(), `book/${bookId}`);
    await press('Chapter 1');
    await press(/^Next chapter/);
    await findChapter(heading);
    await press('Back');
    await press('Back');

    await press(`Continue reading, ${heading}:1`);

    expect(await findChapter(heading)).toBeOnTheScreen();
  });

  it('is listed under its own verse, although the verse before holds its first clause', async () => {
    const device = await createDeviceWithDividedVerses();
    await saveReadingPosition(device.services, 'en-dra', parseVerseKey('GAL 2:5'));

    const [position] = await listRecentPositions(device.services, await device.getActiveEdition());

    expect(position.reference).toEqual(parseVerseKey('GAL 2:5'));
  });

  it('is on the verse at the top, although it begins with the end of the verse before', async () => {
    const device = await createDeviceWithDividedVerses();
    await launchApp(device, 'read/GAL/2');
    await layOutChapter();

    scrollToVerse(3);

    await waitForPositions(device, ['GAL 2:3']);
  });
});

it('keeps the chapter on screen when the edition changes after it was opened from the grid', async () => {
  await launchApp(await createDeviceWithDividedVerses(), 'book/ISA');
  await press('Chapter 2');

  await switchEdition(/^King James/);

  expect(await screen.findByRole('button', { name: /^1 The word that Isaiah/ })).toBeOnTheScreen();
});

it('anchors a note to the selected verse, although it begins with the end of the verse before', async () => {
  const device = await createDeviceWithDividedVerses();
  await launchApp(device, 'read/GAL/2');
  await selectVerse(3);
  await press('Note');

  fireEvent.changeText(await screen.findByLabelText('Your note'), 'Sow well');
  await press('Save');

  await waitForRecords(device, 'note', [{ bookId: 'GAL', chapter: 2, verse: 3 }]);
});

it('highlights only the selected verse, although it begins with the end of the verse before', async () => {
  await launchApp(await createDeviceWithDividedVerses(), 'read/GAL/2');
  await selectVerse(3);

  await press('Highlight in green');

  await screen.findByLabelText(/^3 .*Highlighted in green/);
  expect(screen.getAllByLabelText(/Highlighted in green/)).toHaveLength(1);
});

it.each([
  [116, 'Psalm 114–115'],
  [10, 'Psalm 9'],
])('cites a note on KJV Psalm %d as DRA %s', async (chapter, reference) => {
  const device = await createDevice({ editionIds: ['en-dra'] });
  await addNote(device, { bookId: 'PSA', chapter, verse: null });

  await launchApp(device, 'library?segment=notes');

  expect(await screen.findByText(reference)).toBeOnTheScreen();
});

describe('a psalm title that only another edition numbers', () => {
  it('is cited by the psalm number of the active edition as the reading position', async () => {
    const device = await createDevice({ editionIds: ['en-kjv', 'en-dra'] });
    await saveReadingPosition(device.services, 'en-dra', parseVerseKey('PSA 51:0'));

    await launchApp(device);

    expect(await screen.findByRole('button', { name: 'Continue reading, Psalm 51' })).toBeOnTheScreen();
  });

  it.each([
    ['en-kjv', /^To the chief Musician, A Psalm of David, when Nathan/],
    ['fr-lsg1910', 'Verset PSA 51:1'],
  ])('is quoted from %s when it is saved', async (editionId, text) => {
    const device = await createDevice({ editionIds: [editionId] });
    await addFavorite(device, 'PSA 51:0');

    await launchApp(device, 'library');

    expect(await screen.findByText(text)).toBeOnTheScreen();
  });
});

describe('a saved verse that is divided between two chapters', () => {
  it('is quoted without the other verse that shares its first part', async () => {
    const device = await createDeviceWithDividedVerses();
    await addFavorite(device, 'GAL 2:1');

    await launchApp(device, 'library');

    expect(await screen.findByText('Stand fast.')).toBeOnTheScreen();
    expect(screen.getByText(/^Galatians 2:1/)).toBeOnTheScreen();
  });

  it('is quoted whole when its parts hold no other verse', async () => {
    const device = await createDeviceWithDividedVerses();
    await addFavorite(device, 'REV 2:1');

    await launchApp(device, 'library');

    expect(await screen.findByText('He stood upon the sand. I saw a beast.')).toBeOnTheScreen();
  });
});
