import { randomUUID } from 'node:crypto';

import { test as base, expect } from '@playwright/test';

import { createI18n } from '@/i18n/createI18n';
import { createFormatters } from '@/i18n/formatters';
import { resolveLocale } from '@/i18n/locale';

import { openDemo } from './preview';
import { submitSignIn } from './signIn';

const { t } = createI18n(createFormatters(resolveLocale('en', [], null)));

/** Two browser contexts on one account, both showing Today. */
const test = base.extend({
  devices: async ({ page, browser }, provideFixture) => {
    const secondContext = await browser.newContext();
    const pages = [page, await secondContext.newPage()];
    const email = `${randomUUID()}@example.com`;
    for (const devicePage of pages) {
      await openDemo(devicePage);
      await devicePage.goto('/sign-in');
      await submitSignIn(devicePage, t, email);
      await devicePage.getByText('Everything is backed up').waitFor();
      await clickButton(devicePage, 'Back');
    }
    await provideFixture(pages);
    await secondContext.close();
  },
});

// Each test installs an edition and signs in twice.
test.slow();

function clickButton(page, name) {
  return page.getByRole('button', { name, exact: true }).click();
}

/** React Native for the web derives the app state from the document's visibility. */
function setVisibility(page, visibilityState) {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);
}

function getSavedButton(page) {
  return page.getByRole('button', { name: 'Saved. Remove from Favorites' });
}

async function writeAnswer(page, text) {
  await clickButton(page, 'Answer');
  await page.getByLabel('Your answer').fill(text);
  await clickButton(page, 'Save');
  await page.getByRole('button', { name: 'Edit', exact: true }).waitFor();
}

test('check 11: a favorite appears on the other device after it comes to the foreground', async ({
  devices: [deviceA, deviceB],
}) => {
  await setVisibility(deviceB, 'hidden');
  await Promise.all([deviceA.waitForResponse('**/sync/push'), clickButton(deviceA, 'Save verse')]);
  await expect(getSavedButton(deviceB)).toBeHidden();

  await setVisibility(deviceB, 'visible');

  await expect(getSavedButton(deviceB)).toBeVisible();
});

test('a favorite appears live on a device that is in the foreground', async ({
  devices: [deviceA, deviceB],
}) => {
  await clickButton(deviceA, 'Save verse');

  await expect(getSavedButton(deviceB)).toBeVisible();
});

test('two answers written offline both appear on both devices', async ({ devices }) => {
  for (const [index, page] of devices.entries()) {
    await page.context().setOffline(true);
    await writeAnswer(page, ['From phone', 'From tablet'][index]);
  }

  for (const page of devices) await page.context().setOffline(false);

  for (const page of devices) {
    await page.getByRole('tab', { name: 'Journal' }).click();
    await page.getByRole('button', { name: /From tablet/ }).click();
    await expect(page.getByText('From phone').locator('visible=true')).toBeVisible();
  }
});
