import { expect, test } from '@playwright/test';

import { openDemo } from './preview';

test('a backup moves a year of records to a new install', async ({ page }) => {
  const reflectionCount = page.getByRole('group', { name: /^Reflections, / });
  await openDemo(page, { demo: 'year' });
  await page.goto('/settings/backup');
  const expectedLabel = await reflectionCount.getAttribute('aria-label');
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Create backup' }).click();
  const backupPath = await (await download).path();

  await openDemo(page);
  await page.goto('/settings/backup');
  await expect(reflectionCount).toHaveAttribute('aria-label', 'Reflections, 0');
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: 'Choose a file' }).click();
  await (await chooser).setFiles(backupPath);
  await page.getByRole('button', { name: 'Restore', exact: true }).click();

  await expect(page.getByRole('button', { name: 'Create backup' })).toBeVisible();
  await expect(reflectionCount).toHaveAttribute('aria-label', expectedLabel);
});
