import { addLocalDays, toLocalDate } from '@/domain/localDate';

import type { Scene } from '../scene';

const TODAY = toLocalDate(Date.now());
const YESTERDAY = addLocalDays(TODAY, -1);
const ANSWER =
  'The need to have next month already solved. I rehearse it on every walk home. Tonight I will write it down once and leave it.';

const press = (page, name) => page.getByRole('button', { name, exact: true }).last().click();
const getOtherVersionLabel = (page, t) =>
  page.getByText(t('journal.versions.title')).filter({ visible: true });
const write = (page, text = ANSWER) => page.getByRole('textbox').fill(text);

async function answer(page, t) {
  await write(page);
  await press(page, t('common.save'));
}

async function deleteReflection(page, t) {
  await press(page, t('journal.reflection.delete'));
  await press(page, t('common.delete'));
}

/** The preview's database saves on a timer, which a page load would not wait for. */
async function openAfterFlush(page, path) {
  await page.waitForTimeout(2000);
  await page.goto(path);
}

async function openWithOtherVersion(page, t, path) {
  await answer(page, t);
  await openAfterFlush(page, `/reflection/${TODAY}`);
  await deleteReflection(page, t);
  await press(page, t('journal.today.answer'));
  await write(page, 'A conversation that I keep putting off.');
  await press(page, t('common.save'));
  await openAfterFlush(page, '/settings/recently-deleted');
  await page.getByText(t('journal.deleted.restore'), { exact: true }).click();
  await openAfterFlush(page, path);
  await getOtherVersionLabel(page, t).waitFor();
}

export const SCENES: Scene[] = [
  { name: 'today', path: '/today', hasReadStates: true },
  {
    name: 'today-counters',
    path: '/today',
    getSubject: (page, t) => page.getByText(t('journal.today.continueReading')),
  },
  { name: 'journal', path: '/journal', hasReadStates: true },
  { name: 'journal-calendar', path: '/journal/calendar', hasReadStates: true },
  { name: 'reflection', path: `/reflection/${YESTERDAY}`, hasReadStates: true },
  { name: 'reflection-missing', path: '/reflection/1999-01-01' },
  { name: 'reflect-empty', path: `/reflect/${TODAY}`, hasReadStates: true },
  { name: 'note-chapter', path: '/note/PSA/23' },
  { name: 'note-missing', path: '/note/PSA/999' },
  { name: 'note-verse', path: '/note/JHN/3?verse=16', hasReadStates: true },
  { name: 'recently-deleted-empty', path: '/settings/recently-deleted', hasReadStates: true },
  {
    name: 'today-answered',
    path: `/reflect/${TODAY}`,
    prepare: answer,
    getSubject: (page, t) => page.getByRole('button', { name: t('common.edit') }),
  },
  {
    name: 'reflection-delete',
    path: `/reflection/${YESTERDAY}`,
    prepare: (page, t) => press(page, t('journal.reflection.delete')),
  },
  { name: 'reflection-deleted', path: `/reflection/${YESTERDAY}`, prepare: deleteReflection },
  {
    name: 'recently-deleted',
    path: `/reflection/${YESTERDAY}`,
    async prepare(page, t) {
      await deleteReflection(page, t);
      await openAfterFlush(page, '/settings/recently-deleted');
      await page.getByText(t('journal.deleted.restore'), { exact: true }).waitFor();
    },
  },
  { name: 'today-empty', path: '/today', demo: 'empty' },
  { name: 'journal-empty', path: '/journal', demo: 'empty' },
  {
    name: 'journal-calendar-empty',
    path: '/journal/calendar',
    demo: 'empty',
    getSubject: (page, t) => page.getByText(t('journal.calendar.empty')),
  },
  {
    name: 'reflect',
    path: `/reflect/${TODAY}`,
    demo: 'empty',
    prepare: (page) => write(page),
    getSubject: (page) => page.getByRole('textbox'),
  },
  {
    name: 'reflect-too-long',
    path: `/reflect/${TODAY}`,
    demo: 'empty',
    prepare: (page) => write(page, `${ANSWER} `.repeat(40)),
  },
  {
    name: 'today-drafts',
    path: '/note/JHN/3?verse=16',
    demo: 'empty',
    async prepare(page, t) {
      await write(page);
      await press(page, t('common.close'));
      await press(page, t('journal.today.answer'));
      await write(page);
      await press(page, t('common.close'));
    },
    getSubject: (page, t) => page.getByText(t('journal.today.unfinished.note')),
  },
  {
    name: 'reflection-other-version',
    path: `/reflect/${TODAY}`,
    demo: 'empty',
    prepare: (page, t) => openWithOtherVersion(page, t, `/reflection/${TODAY}`),
    getSubject: getOtherVersionLabel,
  },
  {
    name: 'today-other-version',
    path: `/reflect/${TODAY}`,
    demo: 'empty',
    prepare: (page, t) => openWithOtherVersion(page, t, '/today'),
    getSubject: getOtherVersionLabel,
  },
  {
    name: 'celebration',
    path: `/reflect/${TODAY}`,
    demo: 'streak99',
    async prepare(page, t) {
      await answer(page, t);
      await page.getByText(t('journal.celebration.title')).waitFor();
      await page.waitForTimeout(1200);
    },
  },
];
