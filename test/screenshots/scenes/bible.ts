import type { Scene } from '../scene';

const findButton = (page, name) => page.getByRole('button', { name }).locator('visible=true').first();

function shiftClock(page, dayCount) {
  return page.evaluate((offset) => {
    const getNow = Date.now;
    Date.now = () => getNow() + offset;
  }, dayCount * 86_400_000);
}

async function startPlan(page, t) {
  await findButton(page, t('bible.plans.start')).click();
  await findButton(page, t('bible.plans.stop')).waitFor();
}

/** The demo's reading of the last ten days then counts toward the plan. */
async function startPlanTenDaysAgo(page, t) {
  await shiftClock(page, -10);
  await startPlan(page, t);
  await shiftClock(page, 10);
}

async function openTab(page, t, ...nameKeys) {
  for (const nameKey of nameKeys) await page.getByRole('tab', { name: t(nameKey), exact: true }).click();
}

function createNewTestamentScene(name, ...tabNameKeys): Scene {
  return {
    name,
    path: '/settings/editions',
    demo: 'empty',
    extraEditionIds: ['hr-kok'],
    async prepare(page, t) {
      await page.getByRole('radio', { name: /^Knjiga o Kristu/ }).click();
      await openTab(page, t, ...tabNameKeys);
    },
  };
}

export const SCENES: Scene[] = [
  { name: 'books', path: '/bible', hasReadStates: true },
  { name: 'book', path: '/book/PSA', hasReadStates: true },
  { name: 'book-finished', path: '/book/RUT' },
  { name: 'book-missing', path: '/book/TOB' },
  { name: 'book-unknown', path: '/book/XYZ' },
  { name: 'themes', path: '/bible?segment=themes', hasReadStates: true },
  { name: 'theme', path: '/theme/hope', hasReadStates: true },
  { name: 'theme-unknown', path: '/theme/xyz' },
  { name: 'plans', path: '/bible?segment=plans', hasReadStates: true },
  { name: 'plan-preview', path: '/plan/bible_year', hasReadStates: true },
  { name: 'plan-unknown', path: '/plan/xyz' },
  { name: 'progress', path: '/progress', hasReadStates: true },
  {
    name: 'progress-sections',
    path: '/progress',
    getSubject: (page, t) => findButton(page, t('bible.progress.byBook')),
  },
  {
    name: 'progress-chart',
    path: '/progress',
    getSubject: (page, t) => page.getByText(t('bible.progress.chart.title')),
  },
  {
    name: 'progress-milestones',
    path: '/progress',
    getSubject: (page) => page.getByRole('listitem').nth(2),
  },
  {
    name: 'book-next-chapter',
    path: '/book/PSA',
    getSubject: (page, t) => findButton(page, t('bible.book.chapter', { chapter: 120 })),
  },
  { name: 'plan-behind', path: '/plan/psalms_proverbs_60', prepare: startPlanTenDaysAgo },
  { name: 'progress-empty', path: '/progress', demo: 'empty' },
  { name: 'plan-started', path: '/plan/gospels_30', demo: 'empty', prepare: startPlan },
  {
    name: 'plan-ticked',
    path: '/plan/gospels_30',
    demo: 'empty',
    async prepare(page, t) {
      await startPlan(page, t);
      await page.getByRole('button').last().click();
      await findButton(page, t('reader.markRead')).click();
      await findButton(page, t('common.back')).click();
    },
  },
  {
    name: 'plans-started',
    path: '/plan/gospels_30',
    demo: 'empty',
    async prepare(page, t) {
      await startPlan(page, t);
      await findButton(page, t('common.back')).click();
      await openTab(page, t, 'app.tabs.bible', 'bible.segments.plans');
    },
  },
  {
    name: 'plan-on-today',
    path: '/plan/gospels_30',
    demo: 'empty',
    async prepare(page, t) {
      await startPlan(page, t);
      await findButton(page, t('common.back')).click();
      await openTab(page, t, 'app.tabs.today');
    },
    getSubject: (page, t) => findButton(page, t('bible.plans.names.gospels_30')),
  },
  createNewTestamentScene('books-new-testament', 'app.tabs.bible'),
  createNewTestamentScene('plans-new-testament', 'app.tabs.bible', 'bible.segments.plans'),
  createNewTestamentScene('progress-new-testament', 'app.tabs.progress'),
];
