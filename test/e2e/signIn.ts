import { readFileSync } from 'node:fs';

import { expect } from '@playwright/test';

import { findLastCode } from '../sync/signInLog';
import { API_LOG_PATH } from './environment';

/** `t` translates a key of the interface. */
export async function submitEmail(page, t, email) {
  await page.getByLabel(t('account.email.label')).fill(email);
  await page.getByRole('button', { name: t('account.email.send') }).click();
}

/** Signs in from the sign-in screen, with the code that the development server prints. */
export async function submitSignIn(page, t, email) {
  await submitEmail(page, t, email);
  const codeField = page.getByLabel(t('account.code.label'));
  // The server prints the code before it answers the request.
  await expect(codeField).toBeVisible();
  await codeField.fill(findLastCode(readFileSync(API_LOG_PATH, 'utf8'), email));
}
