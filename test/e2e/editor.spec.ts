import { expect, test } from '@playwright/test';

import { openDemo } from './preview';

const LINE_COUNT = 16;
const CARET_MARGIN = 24;
/** What a keyboard leaves of the screen. */
const SHRUNK_VIEWPORT = { width: 390, height: 420 };

test.use({ viewport: { width: 390, height: 844 } });

/** Returns how far the caret's line ends above the editor's footer. */
async function measureClearance(page, lineNumber) {
  const { y, height } = await page.getByLabel('Your note').boundingBox();
  const footer = await page.getByRole('button', { name: 'Discard draft' }).boundingBox();
  return footer.y - (y + (height * lineNumber) / LINE_COUNT);
}

for (const lineNumber of [12, LINE_COUNT]) {
  test(`scrolls a caret in line ${lineNumber} to just above the keyboard`, async ({ page }) => {
    await openDemo(page);
    await page.goto('/note/JHN/3');
    const field = page.getByLabel('Your note');
    await field.fill(Array.from({ length: LINE_COUNT }, (_, index) => `Line ${index + 1}`).join('\n'));
    for (let line = LINE_COUNT; line > lineNumber; line -= 1) await field.press('ArrowUp');
    await page.getByText('Draft kept on this phone').waitFor();

    await page.setViewportSize(SHRUNK_VIEWPORT);

    await expect.poll(() => measureClearance(page, lineNumber)).toBeCloseTo(CARET_MARGIN, -1);
  });
}
