import { parseVerseKey } from '@/domain/scripture';
import { installPack } from '@/services/editions/installPack';
import { resolvePassages } from '@/services/passages';

import { readFrozenPack } from '../packs';
import { createDevice } from '../testDevice';

let device;
let edition;
beforeEach(async () => {
  device = await createDevice({ editionIds: [] });
  const { bytes, entry } = await readFrozenPack();
  await installPack(device.services, bytes, entry.sha256);
  ({ edition } = await device.getActiveEdition());
});

it('installs the metadata of a format-1 pack', () => {
  expect(edition).toMatchObject({
    id: 'en-dra',
    version: 1,
    name: 'Test Edition',
    abbreviation: 'TST',
    language: 'en',
    direction: 'ltr',
    license: 'Public domain',
    attribution: 'Test Edition. Public domain.',
  });
});

it('installs the chapter title of a format-1 pack', async () => {
  const { scripture } = device.services.store;

  const [chapter] = await scripture.listChapters(edition, [{ bookId: 'PSA', chapter: 22 }]);

  expect(chapter.title).toBe('A made-up title.');
});

it.each([
  ['PSA 23:1', 'A renumbered verse.'],
  ['PSA 23:2', 'The first half, and the second half.'],
  ['JHN 3:16', 'A made-up verse about a naïve café.'],
  ['JHN 3:18', 'Two verses merged.'],
])('finds %s in a format-1 pack', async (verseKey, text) => {
  const [passage] = await resolvePassages(device.services, edition, [parseVerseKey(verseKey)]);

  expect(passage.text).toBe(text);
});
