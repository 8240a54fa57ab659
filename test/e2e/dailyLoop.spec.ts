import { expect, test } from '@playwright/test';

const ANSWER = 'The need to have next month already solved.';

test('goes from a fresh install to a reflection in the Journal', async ({ page }) => {
  await page.clock.setFixedTime(new Date(2027, 2, 10, 9));
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue' }).click();

  await expect(page.getByText(/^A new commandment I give unto you/)).toBeVisible({ timeout: 90_000 });
  await expect(page.getByText('0-day streak')).toBeVisible();

  await page.getByRole('button', { name: 'Answer', exact: true }).click();
  await page.getByRole('textbox', { name: 'Your answer' }).pressSequentially(ANSWER);
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText('1-day streak', { exact: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Journal' }).click();
  await expect(page.getByRole('heading', { name: 'March 2027' })).toBeVisible();
  await page.getByRole('button', { name: /^Wednesday, March 10, 2027, John 13:34/ }).click();
  await expect(page.getByRole('heading', { name: 'Reflection', exact: true })).toBeVisible();
  await expect(page.getByText(ANSWER).filter({ visible: true })).toHaveCount(1);
});
