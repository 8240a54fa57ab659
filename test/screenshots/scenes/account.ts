import { randomInt } from 'node:crypto';

import { submitEmail, submitSignIn } from '../../e2e/signIn';
import type { Scene } from '../scene';

const createEmail = () => `reader${randomInt(100_000)}@example.com`;

function clickButton(page, name) {
  return page.getByRole('button', { name }).last().click();
}

function failRequests(page, path, status, headers = {}) {
  const corsHeaders = { 'Access-Control-Allow-Origin': '*', 'Access-Control-Expose-Headers': '*' };
  return page.route(`**${path}`, (route) =>
    route.fulfill({ status, headers: { ...corsHeaders, ...headers }, json: {} }),
  );
}

async function signInUntil(page, t, expectedKey) {
  await submitSignIn(page, t, createEmail());
  await page.getByText(t(expectedKey)).first().waitFor({ timeout: 60_000 });
}

const signIn = (page, t) => signInUntil(page, t, 'account.status.synced');

async function signInDuringOutage(page, t) {
  await failRequests(page, '/sync/push', 503);
  await signInUntil(page, t, 'account.status.failed');
}

function createScene(name, prepare, demo = 'empty') {
  return { name, path: '/sign-in', demo, prepare };
}

function createAlertScene(name, prepare) {
  return { ...createScene(name, prepare), getSubject: (page) => page.getByRole('alert') };
}

export const SCENES: Scene[] = [
  { name: 'sign-in', path: '/sign-in', demo: 'empty' },
  { name: 'account-signed-out', path: '/settings/account', demo: 'empty' },
  createAlertScene('sign-in-invalid-email', (page, t) => submitEmail(page, t, 'reader@example')),
  {
    ...createScene('sign-in-offline', (page) => page.context().setOffline(true)),
    getSubject: (page) => page.getByRole('button').last(),
  },
  createAlertScene('sign-in-rate-limit', async (page, t) => {
    await failRequests(page, '/auth/code', 429, { 'Retry-After': '1500' });
    await submitEmail(page, t, createEmail());
    await page.getByRole('alert').waitFor();
  }),
  createScene('sign-in-code', async (page, t) => {
    await submitEmail(page, t, createEmail());
    await page.getByLabel(t('account.code.label')).waitFor();
  }),
  createAlertScene('sign-in-wrong-code', async (page, t) => {
    await failRequests(page, '/auth/session', 400);
    await signInUntil(page, t, 'account.errors.invalidCode');
  }),
  createScene('sign-in-other-account', async (page, t) => {
    await signIn(page, t);
    await clickButton(page, t('account.signOut.title'));
    await clickButton(page, t('account.signOut.keep'));
    await page.getByRole('alert').click();
    await clickButton(page, t('account.signIn'));
    await signInUntil(page, t, 'account.otherOwner.title');
  }),
  createScene('account', signIn),
  createScene('account-failed', signInDuringOutage, 'streak99'),
  createScene('account-offline', async (page, t) => {
    await signIn(page, t);
    await page.context().setOffline(true);
  }),
  createScene(
    'account-refused',
    async (page, t) => {
      await page.route('**/sync/push', (route) => {
        const body = route.request().postDataJSON();
        const reflection = body.records.find(({ type }) => type === 'reflection');
        if (reflection) reflection.localDate = '2027-02-30';
        return route.continue({ postData: body });
      });
      await signInUntil(page, t, 'account.status.refused');
    },
    'streak99',
  ),
  createScene('account-expired', async (page, t) => {
    await failRequests(page, '/sync/push', 401);
    await signInUntil(page, t, 'account.signInAgain');
  }),
  createScene('account-sign-out', async (page, t) => {
    await signIn(page, t);
    await clickButton(page, t('account.signOut.title'));
  }),
  createScene('account-remove', async (page, t) => {
    await signInDuringOutage(page, t);
    await clickButton(page, t('account.signOut.title'));
    await clickButton(page, t('account.signOut.remove'));
  }),
  createScene('account-delete', async (page, t) => {
    await signIn(page, t);
    await clickButton(page, t('account.delete.title'));
  }),
];
