import type { Scene } from '../scene';

const PACK_ROUTE = '**/editions/*/pack';
const CATALOG_ROUTE = /:\d+\/editions$/;
const DELIVERED_CHUNK_COUNT = 2;

const getChosenEdition = (page) => page.getByRole('radio', { checked: true });
const pressButton = (page, name) => page.getByRole('button', { name }).first().click();

/** Lets the first chunks of a pack through, then leaves each request unanswered. */
function stallDownloads(page) {
  let chunkCount = 0;
  return page.route(PACK_ROUTE, (route) => (++chunkCount <= DELIVERED_CHUNK_COUNT ? route.continue() : null));
}

async function chooseUninstalledEdition(page) {
  await page.getByRole('radiogroup').nth(1).getByRole('radio').first().click();
}

async function openReaderWithPendingEdition(page, t) {
  await page.route(PACK_ROUTE, (route) => route.abort());
  await chooseUninstalledEdition(page);
  // The preview saves its database twice a second.
  await page.waitForTimeout(1500);
  await page.goto('/read/JHN/3');
  await page.getByText(t('editions.prompt.title')).waitFor();
}

const onboarding = { path: '/', demo: 'fresh' } as const;
const settings = {
  path: '/settings',
  demo: 'empty',
  extraEditionIds: ['en-dra', 'hr-kok'],
} satisfies Partial<Scene>;
const picker = { path: '/settings/editions', demo: 'empty' } as const;

export const SCENES: Scene[] = [
  { ...onboarding, name: 'onboarding' },
  {
    ...onboarding,
    name: 'onboarding-choices',
    getSubject: (page, t) => page.getByRole('button', { name: t('editions.goal.title') }),
  },
  {
    ...onboarding,
    name: 'onboarding-language',
    prepare: (page, t) => pressButton(page, t('editions.language.title')),
  },
  {
    ...onboarding,
    name: 'onboarding-edition',
    prepare: (page, t) => pressButton(page, t('editions.edition')),
  },
  {
    ...onboarding,
    name: 'onboarding-goal',
    prepare: (page, t) => pressButton(page, t('editions.goal.title')),
  },
  {
    ...onboarding,
    name: 'onboarding-downloading',
    async prepare(page, t) {
      await stallDownloads(page);
      await pressButton(page, t('editions.onboarding.continue'));
      await page.getByRole('progressbar').waitFor();
    },
    getSubject: (page) => page.getByRole('progressbar'),
  },
  {
    ...onboarding,
    name: 'onboarding-failed',
    async prepare(page, t) {
      await page.route(PACK_ROUTE, (route) => route.abort());
      await pressButton(page, t('editions.onboarding.continue'));
      await page.getByRole('alert').waitFor();
    },
  },
  { ...onboarding, name: 'onboarding-offline', prepare: (page) => page.context().setOffline(true) },
  { ...settings, name: 'settings' },
  {
    ...settings,
    name: 'settings-appearance',
    getSubject: (page, t) => page.getByRole('radiogroup', { name: t('reader.appearance.theme') }),
  },
  {
    ...settings,
    name: 'settings-end',
    getSubject: (page, t) => page.getByRole('button', { name: t('editions.settings.about') }).last(),
  },
  {
    ...settings,
    name: 'settings-delete-edition',
    prepare: (page, t) => pressButton(page, t('editions.actions.delete', { name: 'Douay-Rheims 1899' })),
  },
  { ...picker, name: 'language', path: '/settings/language' },
  { ...picker, name: 'editions' },
  {
    ...picker,
    name: 'editions-downloading',
    async prepare(page) {
      await stallDownloads(page);
      await chooseUninstalledEdition(page);
    },
    getSubject: getChosenEdition,
  },
  {
    ...picker,
    name: 'editions-offline',
    async prepare(page) {
      await page.getByRole('radiogroup').nth(1).waitFor();
      await page.context().setOffline(true);
      await chooseUninstalledEdition(page);
    },
    getSubject: getChosenEdition,
  },
  { ...picker, name: 'editions-licenses', prepare: (page, t) => pressButton(page, t('editions.licenses')) },
  {
    ...picker,
    name: 'editions-unreachable',
    async prepare(page) {
      await page.route(CATALOG_ROUTE, (route) => route.abort());
      await page.reload();
      await page.getByRole('alert').waitFor();
    },
  },
  { ...picker, name: 'reader-download-prompt', prepare: openReaderWithPendingEdition },
];
