import type { Scene } from '../scene';

const getVerse = (page, number) => page.getByRole('button', { name: new RegExp(`^${number} `) });
const pressButton = (page, name) => page.getByRole('button', { name, exact: true }).click();
const openPicker = (page, t) =>
  page.getByRole('button', { name: t('reader.picker.open', { reference: '' }).trim() }).click();

async function annotateVerses(page, t) {
  await getVerse(page, 1).click();
  await pressButton(page, t('reader.verses.highlight.yellow'));
  await getVerse(page, 4).click();
}

async function writeNote(page, t, text) {
  await page.getByRole('textbox').fill(text);
  await pressButton(page, t('common.save'));
}

async function addVerseNote(page, t, number, text) {
  await getVerse(page, number).click();
  await pressButton(page, t('reader.verses.note'));
  await writeNote(page, t, text);
}

export const SCENES: Scene[] = [
  { name: 'reader', path: '/read/JHN/3', hasReadStates: true },
  { name: 'reader-flash', path: '/read/PSA/119/105?shouldFlash=true' },
  { name: 'reader-long-name', path: '/read/1TH/5/16' },
  { name: 'reader-nearest', path: '/read/JHN/99' },
  { name: 'reader-not-found', path: '/read/XYZ/1' },
  { name: 'reader-missing-book', path: '/read/TOB/1' },
  { name: 'compare-empty', path: '/compare' },
  { name: 'compare-one-edition', path: '/compare?verseKeys=JHN 3:16,JHN 3:17', hasReadStates: true },
  {
    name: 'reader-reread',
    path: '/read/GEN/1',
    prepare: (page, t) => pressButton(page, t('reader.reread.open')),
  },
  {
    name: 'reader-picker',
    path: '/read/EXO/12',
    prepare: openPicker,
  },
  {
    name: 'reader-picker-chapters',
    path: '/read/EXO/12',
    demo: 'empty',
    async prepare(page, t) {
      await openPicker(page, t);
      await page.getByRole('dialog').getByRole('tab').last().click();
    },
  },
  { name: 'reader-verse-sheet', path: '/read/PSA/23', demo: 'empty', prepare: annotateVerses },
  {
    name: 'reader-verse-sheet-annotated',
    path: '/read/PSA/23',
    demo: 'empty',
    async prepare(page, t) {
      await annotateVerses(page, t);
      await pressButton(page, t('reader.verses.highlight.blue'));
      await getVerse(page, 4).click();
      await pressButton(page, t('reader.verses.save'));
      await page.getByRole('alert').waitFor();
      await page.getByRole('alert').waitFor({ state: 'hidden' });
      await getVerse(page, 4).click();
    },
  },
  {
    name: 'reader-appearance',
    path: '/read/PSA/23',
    demo: 'empty',
    prepare: (page, t) => pressButton(page, t('reader.appearance.title')),
  },
  {
    name: 'reader-end',
    path: '/read/PSA/23',
    demo: 'empty',
    prepare: (page) => getVerse(page, 6).evaluate((row) => row.scrollIntoView()),
    getSubject: (page, t) => page.getByText(t('reader.end.writeNote')),
  },
  {
    name: 'reader-chapter-note',
    path: '/read/PSA/23',
    demo: 'empty',
    async prepare(page, t) {
      await pressButton(page, t('reader.notes.chapterNote'));
      await writeNote(page, t, 'The whole psalm is a walk home.');
      await addVerseNote(page, t, 2, 'Rest comes before the journey.');
    },
  },
  {
    name: 'reader-note-chooser',
    path: '/read/PSA/23',
    demo: 'empty',
    async prepare(page, t) {
      await addVerseNote(page, t, 1, 'Enough for today.');
      await addVerseNote(page, t, 2, 'Rest comes before the journey, and it is given, not earned.');
      await getVerse(page, 1).click();
      await getVerse(page, 2).click();
      await pressButton(page, t('reader.verses.note'));
    },
  },
  {
    name: 'compare',
    path: '/compare?verseKeys=PSA 23:1,PSA 23:2',
    demo: 'empty',
    extraEditionIds: ['en-dra', 'ar-svd', 'hr-kok'],
  },
];
