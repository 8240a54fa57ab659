import { screen } from '@testing-library/react-native';

import { findBook } from '@/domain/books';
import { toVerseKey } from '@/domain/scripture';
import { THEMES } from '@/domain/themes';
import { installPack } from '@/services/editions/installPack';
import { updateSettings } from '@/services/settings';

import { addFavorite } from '../factories';
import { launchApp, press } from '../launchApp';
import { createPack } from '../packs';
import { createDevice } from '../testDevice';

const HOPE = THEMES.find(({ id }) => id === 'hope');

/** Its edition has Psalm 31 without verse 24, and Psalm 33:18. Both belong to Hope; Matthew 11:28 is a daily verse. */
async function createDeviceWithVerseGap() {
  const device = await createDevice();
  const createChapter = (chapter, numbers) => ({
    chapter,
    verses: numbers.map((verse) => ({ verse, text: 'Text' })),
  });
  const { bytes, entry } = await createPack(
    { id: 'en-bbe', name: 'Partial edition', abbreviation: 'BBE' },
    { PSA: [createChapter(31, [23, 25]), createChapter(33, [18])], MAT: [createChapter(11, [28])] },
  );
  await installPack(device.services, bytes, entry.sha256);
  await updateSettings(device.services, { editionId: 'en-bbe' });
  return device;
}

it('lists every theme with its verse count', async () => {
  await launchApp(await createDevice(), 'bible');

  await press('Themes', 'tab');

  await screen.findByRole('button', { name: /^Hope,/ });
  for (const { names, refs } of THEMES) {
    expect(screen.getByRole('button', { name: `${names.en}, ${refs.length} verses` })).toBeOnTheScreen();
  }
});

it('counts only the New Testament’s verses under the Croatian edition', async () => {
  const expectedCount = HOPE.refs.filter(({ bookId }) => findBook(bookId).testament === 'NT').length;

  await launchApp(await createDevice({ editionIds: ['hr-kok', 'en-kjv'] }), 'bible?segment=themes');

  expect(await screen.findByRole('button', { name: `Hope, ${expectedCount} verses` })).toBeOnTheScreen();
});

it('does not count a verse that is absent inside a chapter', async () => {
  await launchApp(await createDeviceWithVerseGap(), 'bible?segment=themes');

  expect(await screen.findByRole('button', { name: 'Hope, 1 verse' })).toBeOnTheScreen();
});

it('explains a theme of which the edition has no verse', async () => {
  await launchApp(await createDeviceWithVerseGap(), 'theme/gratitude');

  expect(await screen.findByText('Your edition has none of these verses')).toBeOnTheScreen();
});

it('saves a verse, shown under its printed number, by its canonical reference', async () => {
  const device = await createDevice({ editionIds: ['en-dra'] });
  await launchApp(device, 'bible?segment=themes');
  await press(/^Hope,/);

  await press('Save Psalm 30:24');

  await screen.findByRole('button', { name: /^Saved: Psalm 30:24/ });
  expect((await device.listRecords('favorite')).map(toVerseKey)).toEqual(['PSA 31:24']);
});

it('removes a saved verse', async () => {
  const device = await createDevice();
  await addFavorite(device, 'PSA 31:24');
  await launchApp(device, 'theme/hope');

  await press(/^Saved: Psalm 31:24/);

  await screen.findByRole('button', { name: 'Save Psalm 31:24' });
  expect(await device.listRecords('favorite')).toEqual([]);
});

it('opens a verse in its chapter', async () => {
  await launchApp(await createDevice({ editionIds: ['en-dra'] }), 'theme/hope');

  await press('Read in context: Psalm 30:24');

  expect(await screen.findByRole('button', { name: /^24 Be of good courage/ })).toBeOnTheScreen();
});
