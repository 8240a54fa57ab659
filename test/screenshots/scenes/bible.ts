import type { Scene } from '../scene';

const MILLISECONDS_PER_DAY = 86_400_000;

const pressButton = (page, name) =>
  page.getByRole('button', { name }).locator('visible=true').first().click();

async function startPlan(page, t) {
  await pressButton(page, t('bible.plans.start'));
  await page.getByRole('button', { name: t('bible.plans.stop') }).waitFor();
}

export const SCENES: Scene[] = [
  { name: 'books', path: '/bible', hasReadStates: true },
  { name: 'book', path: '/book/PSA' },
  { name: 'book-finished', path: '/book/RUT' },
  { name: 'book-missing', path: '/book/TOB' },
  { name: 'book-unknown', path: '/book/XYZ' },
  { name: 'themes', path: '/bible?segment=themes' },
  { name: 'theme', path: '/theme/hope' },
  { name: 'plans', path: '/bible?segment=plans' },
  { name: 'plan-preview', path: '/plan/bible_year' },
  { name: 'progress', path: '/progress', hasReadStates: true },
  {
    name: 'progress-sections',
    path: '/progress',
    prepare: (page, t) => page.getByText(t('app.sections.revelation')).scrollIntoViewIfNeeded(),
  },
  { name: 'progress-empty', path: '/progress', demo: 'empty' },
  { name: 'plan-started', path: '/plan/gospels_30', demo: 'empty', prepare: startPlan },
  {
    name: 'plans-started',
    path: '/plan/gospels_30',
    demo: 'empty',
    async prepare(page, t) {
      await startPlan(page, t);
      await pressButton(page, t('common.back'));
      await page.getByRole('tab', { name: t('app.tabs.bible') }).click();
      await page.getByRole('tab', { name: t('bible.segments.plans') }).click();
    },
  },
  {
    name: 'plan-behind',
    path: '/plan/psalms_proverbs_60',
    demo: 'empty',
    async prepare(page, t) {
      await startPlan(page, t);
      await page.evaluate((offset) => {
        const getNow = Date.now;
        Date.now = () => getNow() + offset;
        document.dispatchEvent(new Event('visibilitychange'));
      }, 3 * MILLISECONDS_PER_DAY);
      await page.getByRole('button', { name: t('bible.plans.reschedule') }).waitFor();
    },
  },
];
