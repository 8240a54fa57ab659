import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { RowStore } from '@/database/RowStore';
import { CHAPTER_SEARCH_TABLE } from '@/database/schema';
import { parseSearchQuery } from '@/domain/searchQuery';
import { installPack } from '@/services/editions/installPack';
import { findMatches } from '@/services/search/findMatches';
import { addRecentSearch, RECENT_SEARCHES } from '@/services/search/recentSearches';
import { updateSettings } from '@/services/settings';

import { launchApp, press, relaunchApp } from '../launchApp';
import { createPack } from '../packs';
import { searchOn, typeSearch } from '../searchDriver';
import { createDevice } from '../testDevice';

async function listResultReferences() {
  const cards = await screen.findAllByRole('button', { name: /^[^,]+ \d+:\d+, / });
  return cards.map((card) => card.props.accessibilityLabel.split(',')[0]);
}

/** `textsByVerseKey` has one verse per book. */
async function createDeviceWithVerses(metadata, textsByVerseKey) {
  const books = Object.entries(textsByVerseKey).map(([verseKey, text]) => {
    const [bookId, chapter, verse] = verseKey.split(/[ :]/);
    return [bookId, [{ chapter: Number(chapter), verses: [{ verse: Number(verse), text }] }]];
  });
  const { bytes, entry } = await createPack(metadata, Object.fromEntries(books));
  const device = await createDevice({ editionIds: [] });
  await installPack(device.services, bytes, entry.sha256);
  await updateSettings(device.services, { editionId: metadata.id });
  return device;
}

const createPortugueseDevice = () =>
  createDeviceWithVerses(
    { id: 'pt-blivre', name: 'Bíblia Livre', abbreviation: 'BLIVRE', language: 'pt' },
    {
      'GEN 15:21': 'E os amorreus, e os cananeus.',
      'PSA 23:1': 'O SENHOR é meu pastor, nada me faltará.',
      'PRO 3:5': 'Confia no SENHOR com todo o teu coração.',
      '1JN 4:8': 'Porque Deus é amor.',
    },
  );

it.each([
  ['coraçao', ['Proverbs 3:5']],
  ['senhor pastor', ['Psalm 23:1']],
  ['amor', ['1 John 4:8', 'Genesis 15:21']],
])('finds and ranks "%s" in Portuguese', async (text, expected) => {
  await searchOn(await createPortugueseDevice(), text);

  expect(await listResultReferences()).toEqual(expected);
});

it('marks the vocalized text of an unvocalized search', async () => {
  const metadata = {
    id: 'ar-svd',
    name: 'فان دايك',
    abbreviation: 'فان دايك',
    language: 'ar',
    direction: 'rtl',
  };
  const device = await createDeviceWithVerses(metadata, { 'ROM 15:33': 'إِلَهُ ٱلسَّلَامِ مَعَكُمْ أَجْمَعِينَ.' });

  await searchOn(device, 'اله السلام');

  expect(
    await screen.findByText('إِلَهُ ٱلسَّلَامِ'.normalize('NFC'), { normalizer: (text) => text.normalize('NFC') }),
  ).toHaveStyle({ textDecorationLine: 'underline' });
});

it('counts the matches beyond the first page', async () => {
  await searchOn(await createDevice(), 'lord');

  expect(await screen.findByText(/^6,\d{3} verses$/)).toBeOnTheScreen();
});

it('lists the results after the first screenful once each, in order', async () => {
  await searchOn(await createDevice(), 'god');

  const expected = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10].map((verse) => `Genesis 1:${verse}`);
  await waitFor(async () => expect((await listResultReferences()).slice(0, 10)).toEqual(expected));
});

it('does not read the search text again for the next keystroke', async () => {
  await searchOn(await createPortugueseDevice(), 'amor');
  await screen.findByText('2 verses');
  const fetchRows = jest.spyOn(RowStore.prototype, 'fetch');

  await typeSearch('amorr');

  await screen.findByText('1 verse');
  expect(fetchRows.mock.calls.map(([table]) => table)).not.toContain(CHAPTER_SEARCH_TABLE);
  fetchRows.mockRestore();
});

it("opens a result by the edition's printed numbers", async () => {
  await searchOn(await createDevice({ editionIds: ['en-dra'] }), 'shepherd want');

  await press(/^Psalm 22:1/);

  expect(await screen.findByRole('button', { name: /^1 .*my shepherd/ })).toBeOnTheScreen();
});

it('does not bring back earlier results after the field was cleared', async () => {
  await searchOn(await createDevice(), 'shepherd want');
  await listResultReferences();
  await typeSearch('');
  await screen.findByText('Find a word or a passage');

  await typeSearch('melchizedek');

  expect(await listResultReferences()).toEqual(['Genesis 14:18', 'Psalm 110:4']);
});

it('opens the same verse from a result of the previous edition while the new index loads', async () => {
  await searchOn(await createDevice({ editionIds: ['en-kjv', 'en-dra'] }), 'shepherd want');
  await press(/^Psalm 23:1/);
  const { fetchByIds } = RowStore.prototype;
  const fetchSpy = jest.spyOn(RowStore.prototype, 'fetchByIds').mockImplementation(function (table, ids) {
    return table === CHAPTER_SEARCH_TABLE ? new Promise(() => undefined) : fetchByIds.call(this, table, ids);
  });
  await press('Change edition, KJV');
  await press(/^Douay/, 'radio');
  await screen.findByRole('button', { name: 'Psalm 22, choose a passage' });
  await press('Back');

  await press(/^Psalm 23:1/);

  expect(await screen.findByRole('button', { name: 'Psalm 22, choose a passage' })).toBeOnTheScreen();
  fetchSpy.mockRestore();
});

it('filters by testament', async () => {
  await searchOn(await createPortugueseDevice(), 'amor');

  await press('Old Testament', 'radio');

  await screen.findByText('1 verse');
  expect(await listResultReferences()).toEqual(['Genesis 15:21']);
});

it('filters by book', async () => {
  await searchOn(await createPortugueseDevice(), 'senhor');
  await press('Book', 'radio');

  await press('Proverbs', 'radio');

  await screen.findByText('1 verse');
  expect(await listResultReferences()).toEqual(['Proverbs 3:5']);
});

it('offers all books when the filter leaves nothing', async () => {
  await searchOn(await createPortugueseDevice(), 'pastor');
  await press('New Testament', 'radio');

  await press('Search all books');

  expect(await listResultReferences()).toEqual(['Psalm 23:1']);
});

it('finds nothing for a wildcard character', async () => {
  await searchOn(await createPortugueseDevice(), '%');

  expect(await screen.findByText('Nothing found')).toBeOnTheScreen();
});

it('refuses a search over 200 characters', async () => {
  await searchOn(await createPortugueseDevice(), 'a'.repeat(201));

  expect(await screen.findByRole('alert')).toHaveTextContent(/200 characters/);
});

it('repeats a recent search after a restart', async () => {
  const device = await createPortugueseDevice();
  await searchOn(device, 'pastor');
  fireEvent(screen.getByRole('searchbox'), 'submitEditing');
  await waitFor(async () => expect(await device.services.store.getDocument(RECENT_SEARCHES)).toHaveLength(1));
  await relaunchApp(device, 'search');

  await press('pastor');

  expect(await listResultReferences()).toEqual(['Psalm 23:1']);
});

it('clears the recent searches', async () => {
  const device = await createPortugueseDevice();
  await addRecentSearch(device.services, 'pastor');
  await launchApp(device, 'search');

  await press('Clear recent searches');

  expect(await screen.findByText('Find a word or a passage')).toBeOnTheScreen();
});

it('lists a repeated search once, first', async () => {
  const { services } = await createPortugueseDevice();

  for (const search of ['hope', 'peace', ' Hope ']) await addRecentSearch(services, search);

  expect(await services.store.getDocument(RECENT_SEARCHES)).toEqual(['Hope', 'peace']);
});

it('stops an aborted scan', async () => {
  const controller = new AbortController();
  controller.abort();

  expect(await findMatches([{ paddedText: ' hope ' }], parseSearchQuery('hope'), controller.signal)).toEqual(
    [],
  );
});
