import { expect, test } from '@playwright/test';

import { openDemo } from './preview';

const MIN_TOUCH_TARGET = 44;
const VIEWPORT = { width: 320, height: 640 };

test.use({ viewport: VIEWPORT });

for (const path of ['/journal', '/journal/calendar']) {
  test(`the days of ${path} are full touch targets on a small phone`, async ({ page }) => {
    await page.clock.setFixedTime(new Date(2027, 2, 13, 9));
    await openDemo(page);
    await page.goto(path);

    const lastDay = await page.getByRole('button', { name: /Saturday, March 13/ }).boundingBox();
    const firstDay = await page.getByRole('img', { name: 'Sunday, March 7' }).boundingBox();

    expect(firstDay.width).toBeGreaterThanOrEqual(MIN_TOUCH_TARGET);
    expect(firstDay.x).toBeGreaterThanOrEqual(0);
    expect(lastDay.x + lastDay.width).toBeLessThanOrEqual(VIEWPORT.width);
  });
}

test('Today shows its whole Answer button without scrolling on a small phone', async ({ page }) => {
  await page.clock.setFixedTime(new Date(2027, 0, 10, 9));
  await openDemo(page, { language: 'de', editions: 'en-kjv' });

  await expect(page.getByRole('button', { name: 'Antworten' })).toBeInViewport({ ratio: 1 });
});
