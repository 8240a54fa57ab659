import { expect, test } from '@playwright/test';

test('resumes a broken download from the real server', async ({ page }) => {
  const responses = [];
  let requestCount = 0;
  await page.route('**/editions/*/pack', (route) => (++requestCount <= 3 ? route.continue() : route.abort()));
  await page.goto('/');
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('alert')).toContainText('could not be reached');
  await page.unrouteAll();
  page.on('response', (response) => response.url().endsWith('/pack') && responses.push(response));

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  expect(responses[0].status()).toBe(206);
  expect(responses[0].request().headers().range).not.toMatch(/^bytes=0-/);
});
