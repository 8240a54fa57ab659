import { screen } from '@testing-library/react-native';

import { addHighlight } from '../factories';
import { launchApp, press } from '../launchApp';
import { findChapter, findVerse, layOutChapter, scrollToVerse, switchEdition } from '../readerDriver';
import { createDevice } from '../testDevice';

it('opens KJV Psalm 119:105 at DRA 118:105', async () => {
  await launchApp(await createDevice({ editionIds: ['en-dra'] }), 'read/PSA/119/105');

  await findChapter('Psalm 118');
  expect(await layOutChapter()).toBe(105);
});

it('keeps the same words on screen when the edition changes', async () => {
  await launchApp(await createDevice({ editionIds: ['en-kjv', 'en-dra'] }), 'read/PSA/51');
  await layOutChapter();
  scrollToVerse(10);

  await switchEdition(/^Douay-Rheims/);

  await findChapter('Psalm 50');
  expect(await layOutChapter()).toBe(12);
});

it("converts a link in another edition's printed numbers", async () => {
  const device = await createDevice({ editionIds: ['en-kjv', 'en-dra'] });
  await launchApp(device, 'read/PSA/50/12?editionId=en-dra');

  await findChapter('Psalm 51');
  expect(await layOutChapter()).toBe(10);
});

it.each([
  ['en', 'ar-svd', /JHN 3:16/, { writingDirection: 'rtl', textAlign: 'right' }],
  ['ar', 'en-kjv', /For God so loved/, { writingDirection: 'ltr', textAlign: 'left' }],
])('in language %s, sets %s in its own direction', async (uiLanguage, editionId, text, style) => {
  await launchApp(await createDevice({ editionIds: [editionId], settings: { uiLanguage } }), 'read/JHN/3');
  await findVerse(16);

  expect(screen.getByText(text)).toHaveStyle(style);
});

it('keeps the highlights of a later chapter through several changes of edition', async () => {
  const device = await createDevice({ editionIds: ['en-kjv', 'en-dra'] });
  await addHighlight(device, 'PSA 25:1', 'blue');
  await launchApp(device, 'read/PSA/23');
  await findChapter('Psalm 23');
  for (const [name, reference] of [
    [/^Douay-Rheims/, 'Psalm 22'],
    [/^King James/, 'Psalm 23'],
    [/^Douay-Rheims/, 'Psalm 22'],
  ]) {
    await switchEdition(name);
    await screen.findByText(`End of ${reference}`);
  }

  await press('Next chapter, Psalm 23');
  await press('Next chapter, Psalm 24');

  expect(await screen.findByLabelText(/^1 .*Highlighted in blue$/)).toBeOnTheScreen();
});
