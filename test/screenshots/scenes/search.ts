import type { Scene } from '../scene';

const SEARCHES = {
  en: { words: 'peace god', reference: 'jn 3:16', writing: 'phone' },
  ar: { words: 'اله السلام', reference: 'يوحنا ٣:١٦', writing: 'الهدوء' },
  de: { words: 'gross herr', reference: 'Joh 3,16', writing: 'stunde' },
};

async function typeSearch(page, searchName) {
  const language = await page.evaluate(() => navigator.language);
  await page.getByRole('searchbox').fill(SEARCHES[language][searchName]);
}

const typeText = (text) => (page) => page.getByRole('searchbox').fill(text);

/** Searches while the database is slow (`loading`) or fails (`error`). */
function createFaultScene(name, path, fault): Scene {
  return {
    name: `${name}-${fault}`,
    path,
    demo: 'empty',
    async prepare(page) {
      await page.evaluate((value) => localStorage.setItem('readFault', value), fault);
      await page.reload();
      await typeSearch(page, 'words');
    },
  };
}

const LIBRARY_SEGMENTS = ['favorites', 'highlights', 'notes', 'activity'];

export const SCENES: Scene[] = [
  ...LIBRARY_SEGMENTS.map((segment): Scene => ({
    name: `library-${segment}-empty`,
    path: `/library?segment=${segment}`,
    demo: 'empty',
  })),
  ...LIBRARY_SEGMENTS.map((segment) => ({
    name: `library-${segment}`,
    path: `/library?segment=${segment}`,
    hasReadStates: true,
  })),
  {
    name: 'library-highlights-filtered-empty',
    path: '/library?segment=highlights',
    demo: 'empty',
    prepare: (page, t) => page.getByRole('radio', { name: t('app.colors.yellow') }).click(),
  },
  { name: 'search-introduction', path: '/search' },
  { name: 'journal-search-introduction', path: '/journal/search' },
  { name: 'journal-search-results', path: '/journal/search', prepare: (page) => typeSearch(page, 'writing') },
  {
    name: 'journal-search-no-results',
    path: '/journal/search',
    demo: 'empty',
    prepare: typeText('xylophone'),
  },
  ...['loading', 'error'].flatMap((fault) => [
    createFaultScene('search', '/search', fault),
    createFaultScene('journal-search', '/journal/search', fault),
  ]),
  { name: 'search-results', path: '/search', demo: 'empty', prepare: (page) => typeSearch(page, 'words') },
  {
    name: 'search-reference',
    path: '/search',
    demo: 'empty',
    prepare: (page) => typeSearch(page, 'reference'),
  },
  { name: 'search-verse-missing', path: '/search', demo: 'empty', prepare: typeText('John 3:99') },
  { name: 'search-no-results', path: '/search', demo: 'empty', prepare: typeText('xylophone') },
  { name: 'search-too-long', path: '/search', demo: 'empty', prepare: typeText('word '.repeat(50)) },
  {
    name: 'search-book-filter',
    path: '/search',
    demo: 'empty',
    prepare: (page, t) =>
      page.getByRole('radio', { name: t('search.scripture.chooseBook'), exact: true }).click(),
  },
  {
    name: 'search-recent',
    path: '/search',
    demo: 'empty',
    async prepare(page) {
      for (const searchName of ['writing', 'words']) {
        await typeSearch(page, searchName);
        await page.getByRole('searchbox').press('Enter');
      }
      await page.getByRole('searchbox').clear();
    },
  },
];
