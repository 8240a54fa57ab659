import { expect, test } from '@playwright/test';

import { openDemo } from './preview';

const getButton = (page, name) => page.getByRole('button', { name, exact: true });
const getVerse = (page, number) => page.getByRole('button', { name: new RegExp(`^${number} \\D{12}`) });
const getScrollView = (page) => page.getByTestId('chapter-scroll').filter({ visible: true });

/** The distance from the top of the Reader's viewport to the top of a verse. */
async function measureVerseTop(page, number) {
  const [verse, viewport] = await Promise.all([
    getVerse(page, number).boundingBox(),
    getScrollView(page).boundingBox(),
  ]);
  return verse.y - viewport.y;
}

function expectVerseAtTop(page, number) {
  return expect.poll(async () => Math.abs(await measureVerseTop(page, number))).toBeLessThan(3);
}

async function wheelToVerse(page, number) {
  await getScrollView(page).hover();
  await page.mouse.wheel(0, await measureVerseTop(page, number));
  await expectVerseAtTop(page, number);
}

/** The preview's database reaches IndexedDB up to 500 ms after a commit, and a reload before that can lose it. */
function readStoredPositions(page) {
  return page.evaluate(async () => {
    const awaitRequest = (request) =>
      new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const database = await awaitRequest(indexedDB.open('daily-bible-journal'));
    const store = database.transaction('LokiIncrementalData').objectStore('LokiIncrementalData');
    const chunk = await awaitRequest(store.get('reading_positions.chunk.0'));
    database.close();
    return chunk?.value ?? '';
  });
}

test('reads, annotates, reloads and resumes', async ({ page }) => {
  await openDemo(page);
  await page.getByRole('tab', { name: 'Bible' }).click();
  await getButton(page, /^Psalms, /).click();
  await getButton(page, 'Chapter 119').click();

  await getVerse(page, 2).click({ delay: 900 });
  await getButton(page, 'Highlight in green').click();
  await getVerse(page, 2).click({ delay: 900 });
  await getButton(page, 'Note').click();
  await page.getByRole('textbox', { name: 'Your note' }).fill('With the whole heart');
  await getButton(page, 'Save').click();
  await wheelToVerse(page, 93);
  await expect.poll(() => readStoredPositions(page)).toContain('"verse":93');

  await page.goto('/today');
  await getButton(page, /^Continue reading, Psalm 119:93/).click();

  await expectVerseAtTop(page, 93);
  await expect(getVerse(page, 2)).toHaveAccessibleName(/Highlighted in green, Has a note$/);
});

test('scrolls a linked last verse to the top without marking the chapter or saving the position', async ({
  page,
}) => {
  await openDemo(page);

  await page.goto('/read/GEN/1/31');

  await expectVerseAtTop(page, 31);
  await expect(getButton(page, 'Mark as read')).toBeVisible();
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Start reading/)).toBeVisible();
});

test('marks a chapter that the wheel scrolls to its end', async ({ page }) => {
  await openDemo(page);
  await page.goto('/read/PSA/23');

  await wheelToVerse(page, 6);

  await expect(getButton(page, 'Read. Mark as unread')).toBeVisible({ timeout: 10_000 });
});

test('keeps the top verse when the text size changes', async ({ page }) => {
  await openDemo(page);
  await page.goto('/read/JHN/3/16');
  await expectVerseAtTop(page, 16);

  await getButton(page, 'Appearance').click();
  await getButton(page, 'Larger text').click();
  await page.getByText('110%').waitFor();
  await getButton(page, 'Close').click();

  await expectVerseAtTop(page, 16);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /^Start reading/)).toBeVisible();
});

test('scrolls the selected verse clear of the sheet', async ({ page }) => {
  await openDemo(page);
  await page.goto('/read/PSA/23');

  await getVerse(page, 4).click({ delay: 900, position: { x: 100, y: 20 } });

  const sheetTitle = page.getByRole('heading', { name: 'Psalm 23:4' });
  await expect(async () => {
    const [verse, title] = await Promise.all([getVerse(page, 4).boundingBox(), sheetTitle.boundingBox()]);
    expect(verse.y + verse.height).toBeLessThan(title.y);
  }).toPass();
});

test('turns to the next chapter on a swipe', async ({ page }) => {
  await openDemo(page);
  await page.goto('/read/GEN/50');
  await getVerse(page, 1).waitFor();

  await page.mouse.move(320, 400);
  await page.mouse.down();
  await page.mouse.move(80, 400, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByRole('heading', { name: 'Exodus 1', exact: true })).toBeVisible();
});
