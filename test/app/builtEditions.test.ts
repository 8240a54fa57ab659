import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { annotateChapter, listCanonicalRefs } from '@/domain/annotatedChapter';
import { DAILY_ENTRIES } from '@/domain/dailyEntry';
import { listLocalDates } from '@/domain/localDate';
import { findOpeningVerse, findReaderTarget, findTargetVerse } from '@/domain/readerTarget';
import { getCanonicalRefs, getOwnRefs, getPrimaryRef, toChapterKey, toVerseKey } from '@/domain/scripture';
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

const NO_ANNOTATIONS = { highlights: [], favorites: [], notes: [] };

/** Properties of every printed verse. The parts of a split verse count as one, since they share a primary reference. */
function describeAnchors(readEdition) {
  describe('every printed verse', () => {
    let outline, chaptersByKey, printedVerses;
    beforeAll(async () => {
      let chapters;
      ({ outline, chapters } = await readEdition());
      chaptersByKey = new Map(chapters.map((chapter) => [toChapterKey(chapter), chapter]));
      printedVerses = chapters.flatMap((chapter) =>
        chapter.verses.map((verse, index) => ({ chapter, verse, index })),
      );
    });

    const getPrimaryKey = ({ chapter, verse }) => toVerseKey(getPrimaryRef(chapter, verse));
    const getPrintedKey = ({ chapter, verse }) => toVerseKey({ ...chapter, verse: verse.verse });
    const listViolations = (isValid) => printedVerses.filter((item) => !isValid(item)).map(getPrintedKey);

    function openRef(ref) {
      const target = findReaderTarget(outline, ref, false);
      const chapter = chaptersByKey.get(toChapterKey(target.chapter));
      return { chapter, verse: chapter.verses[findTargetVerse(chapter, target).index] };
    }

    /** Annotates only the verse and its neighbors, because a whole chapter for each verse is quadratic. */
    function annotateVerse({ chapter, index }, annotations) {
      const firstIndex = Math.max(0, index - 1);
      const excerpt = { ...chapter, verses: chapter.verses.slice(firstIndex, index + 2) };
      return annotateChapter(excerpt, { ...NO_ANNOTATIONS, ...annotations }).verses[index - firstIndex];
    }

    it('is reopened by a note, highlight or position that is made on it', () => {
      const isReopened = (item) =>
        getOwnRefs(item.chapter, item.verse).every(
          (ref) => getPrimaryKey(openRef(ref)) === getPrimaryKey(item),
        );

      expect(listViolations(isReopened)).toEqual([]);
    });

    it('shows a note on any canonical verse that it holds', () => {
      const showsNotes = (item) => {
        const notes = getCanonicalRefs(item.chapter, item.verse);
        return annotateVerse(item, { notes }).notes.length === notes.length;
      };

      expect(listViolations(showsNotes)).toEqual([]);
    });

    it('shows a highlight that is made on it', () => {
      const showsHighlight = (item) => {
        const highlights = listCanonicalRefs(item.chapter, [item.verse]).map((ref) => ({
          ...ref,
          color: 'blue',
        }));
        return annotateVerse(item, { highlights }).color === 'blue';
      };

      expect(listViolations(showsHighlight)).toEqual([]);
    });

    it('holds only canonical verses whose highlights some printed verse shows', () => {
      const ownKeys = new Set(
        printedVerses.flatMap(({ chapter, verse }) => getOwnRefs(chapter, verse).map(toVerseKey)),
      );
      const hasOwners = ({ chapter, verse }) =>
        getCanonicalRefs(chapter, verse).every((ref) => ownKeys.has(toVerseKey(ref)));

      expect(listViolations(hasOwners)).toEqual([]);
    });
  });
}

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

    describeAnchors(async () => {
      const outline = await services.store.scripture.getOutline(edition);
      return { outline, chapters: await services.store.scripture.listChapters(edition, outline.chapters) };
    });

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
