import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { DAILY_ENTRIES } from '@/domain/dailyEntry';
import { listLocalDates } from '@/domain/localDate';
import { findOpeningVerse, findReaderTarget } from '@/domain/readerTarget';
import { toChapterKey, toVerseKey } from '@/domain/scripture';
import { THEMES } from '@/domain/themes';
import { getDailyVerse } from '@/services/dailyVerse';
import { installPack } from '@/services/editions/installPack';
import { resolvePassages } from '@/services/passages';

import { PACK_DIRECTORY, readBuiltPack } from '../packs';
import { createDevice } from '../testDevice';

const CATALOG_PATH = path.resolve(__dirname, '../../server/journal_api/editions/catalog.json');
const catalog = JSON.parse(readFileSync(CATALOG_PATH, 'utf8'));
const NEW_TESTAMENT_ID = 'hr-kok';
const FULL_EDITION_IDS = catalog.map(({ id }) => id).filter((id) => id !== NEW_TESTAMENT_ID);
const THEME_REFS = THEMES.flatMap(({ refs }) => refs);

/** An edition that is not built is skipped by name, unless REQUIRE_ALL_EDITIONS=1 makes that a failure. */
function describeEdition(editionId, defineTests) {
  const isBuilt = existsSync(path.join(PACK_DIRECTORY, `${editionId}.zip`));
  const describeSuite = isBuilt || process.env.REQUIRE_ALL_EDITIONS === '1' ? describe : describe.skip;
  describeSuite(editionId, () => {
    let services, edition;
    beforeAll(async () => {
      const { bytes, entry } = await readBuiltPack(editionId);
      ({ services } = await createDevice({ editionIds: [] }));
      await installPack(services, bytes, entry.sha256, { expectedId: editionId });
      [edition] = await services.store.scripture.listEditions();
    }, 120_000);

    defineTests({
      listDailyVerses(dayCount) {
        const dates = listLocalDates('2027-01-01', dayCount);
        return Promise.all(dates.map((date) => getDailyVerse(services, edition, date)));
      },
      async listMissingVerseKeys(refs) {
        const passages = await resolvePassages(services, edition, refs);
        return refs.filter((_, index) => !passages[index]?.text).map(toVerseKey);
      },
      getOutline: () => services.store.scripture.getOutline(edition),
      hasBook: async (bookId) => (await services.store.scripture.getOutline(edition)).books.has(bookId),
    });
  });
}

for (const editionId of FULL_EDITION_IDS) {
  describeEdition(editionId, ({ listDailyVerses, listMissingVerseKeys, getOutline }) => {
    it("shows each of the 365 days its own entry's verse", async () => {
      const dailyVerses = await listDailyVerses(365);

      expect(dailyVerses.map(({ entry, passage }) => passage.text && toVerseKey(entry))).toEqual(
        DAILY_ENTRIES.map(toVerseKey),
      );
    });

    it('resumes each chapter in that chapter', async () => {
      const outline = await getOutline();

      const resumedKeys = outline.chapters.map((chapter) => {
        const target = findReaderTarget(outline, findOpeningVerse(outline, chapter), false);
        return target.status === 'found' && toChapterKey(target.chapter);
      });

      expect(resumedKeys).toEqual(outline.chapters.map(toChapterKey));
    });

    it('has every verse of every theme', async () => {
      expect(await listMissingVerseKeys(THEME_REFS)).toEqual([]);
    });
  });
}

describeEdition(NEW_TESTAMENT_ID, ({ listDailyVerses, listMissingVerseKeys, hasBook }) => {
  // Two years hold both kinds of year end: 2028 is a leap year.
  const DAY_COUNT = 365 + 366;

  it('is blank on no day', async () => {
    const dailyVerses = await listDailyVerses(DAY_COUNT);

    expect(dailyVerses.filter(({ passage }) => !passage.text.trim())).toEqual([]);
  });

  it('never shows the same verse two days running', async () => {
    const dailyVerses = await listDailyVerses(DAY_COUNT);

    const repeats = dailyVerses.filter(
      ({ passage }, index) => passage.text === dailyVerses[index - 1]?.passage.text,
    );
    expect(repeats.map(({ localDate }) => localDate)).toEqual([]);
  });

  it('has every theme verse of the books that it has', async () => {
    const isBookPresent = await Promise.all(THEME_REFS.map(({ bookId }) => hasBook(bookId)));

    expect(await listMissingVerseKeys(THEME_REFS.filter((_, index) => isBookPresent[index]))).toEqual([]);
  });
});
