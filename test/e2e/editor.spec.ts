import { expect, test } from '@playwright/test';

import { openDemo } from './preview';

const LINE_COUNT = 16;
/** What a keyboard leaves of the screen. */
const SHRUNK_VIEWPORT = { width: 390, height: 420 };

test.use({ viewport: { width: 390, height: 844 } });

/** Writes a long note, moves the caret with `caretKey` and takes the keyboard's space away. */
async function shrinkEditor(page, caretKey) {
  await openDemo(page);
  await page.goto('/note/JHN/3');
  const field = page.getByLabel('Your note');
  await field.fill(Array.from({ length: LINE_COUNT }, (_, index) => `Line ${index}`).join('\n'));
  await field.press(caretKey);
  await page.getByText('Draft kept on this phone').waitFor();
  const initialBox = await field.boundingBox();
  await page.setViewportSize(SHRUNK_VIEWPORT);
  return { field, initialBox };
}

test('scrolls to a caret that the keyboard would cover', async ({ page }) => {
  const { field } = await shrinkEditor(page, 'Control+End');

  await expect(async () => {
    const { y, height } = await field.boundingBox();
    const footer = await page.getByRole('button', { name: 'Discard draft' }).boundingBox();
    expect(y + height).toBeLessThanOrEqual(footer.y);
  }).toPass();
});

test('does not scroll when the caret stays above the keyboard', async ({ page }) => {
  const { field, initialBox } = await shrinkEditor(page, 'Control+Home');

  // The measurement takes two frames.
  await page.waitForTimeout(500);

  expect((await field.boundingBox()).y).toBe(initialBox.y);
});
