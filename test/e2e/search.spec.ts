import { expect, test } from '@playwright/test';

import { openDemo } from './preview';

async function openSearch(page) {
  await openDemo(page);
  await page.goto('/search');
  return page.getByRole('searchbox');
}

/** Playwright's touchscreen only taps. */
async function swipeLeft(page, locator) {
  const { x, y, width } = await locator.boundingBox();
  const session = await page.context().newCDPSession(page);
  const dispatchTouch = (type, offset?) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offset ? [{ x: x + offset, y: y + 20 }] : [],
    });
  await dispatchTouch('touchStart', width - 20);
  for (let offset = width - 40; offset > 20; offset -= 30) await dispatchTouch('touchMove', offset);
  await dispatchTouch('touchEnd');
}

test.use({ hasTouch: true });

test('opens a found verse in the Reader', async ({ page }) => {
  const searchBox = await openSearch(page);
  await searchBox.pressSequentially('shepherd want');

  await page.getByRole('button', { name: /^Psalm 23:1,/ }).click();

  await expect(page).toHaveURL(/read\/PSA\/23\/1/);
});

test('opens a typed reference on Enter', async ({ page }) => {
  const searchBox = await openSearch(page);
  await searchBox.fill('1 cor 13');

  await searchBox.press('Enter');

  await expect(page).toHaveURL(/read\/1CO\/13/);
});

test('loads further results as the list scrolls', async ({ page }) => {
  const searchBox = await openSearch(page);
  await searchBox.fill('shepherd');
  await page
    .getByRole('button', { name: /^Genesis/ })
    .first()
    .hover();

  await expect(async () => {
    await page.mouse.wheel(0, 600);
    await expect(page.getByRole('button', { name: /^John 10:11,/ })).toBeAttached({ timeout: 300 });
  }).toPass();
});

test('deletes a favorite with a swipe, and restores it', async ({ page }) => {
  await openDemo(page, { demo: 'year' });
  await page.getByRole('tab', { name: 'Library' }).click();
  const firstCard = page.getByRole('button', { name: /\d+:\d+, \w+ \d+, \d{4}, / }).first();
  const card = page.getByRole('button', { name: await firstCard.getAttribute('aria-label') });

  await swipeLeft(page, card);

  await expect(card).toBeHidden();
  await page.getByRole('button', { name: 'Undo' }).click();
  await expect(card).toBeInViewport({ ratio: 0.9 });
});
