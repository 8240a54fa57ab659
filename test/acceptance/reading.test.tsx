import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { cacheCatalog } from '../fakeEditionServer';
import { launchApp, press, relaunchApp } from '../launchApp';
import {
  findChapter,
  layOutChapter,
  scrollToEnd,
  scrollToVerse,
  selectVerse,
  switchEdition,
  waitForPositions,
} from '../readerDriver';
import { createDevice } from '../testDevice';

async function openChapterFromBooks(bookName, chapter) {
  await press('Bible', 'tab');
  await press(new RegExp(`^${bookName}, `));
  await press(`Chapter ${chapter}`);
}

it('check 6: scrolling Genesis 1 to the end fills its cell, raises the percentage and meets the goal', async () => {
  await launchApp(await createDevice());
  await screen.findByText('0%');
  await openChapterFromBooks('Genesis', 1);
  await layOutChapter();

  scrollToEnd();
  await screen.findByText('Chapter read');

  await press('Back');
  expect(await screen.findByRole('button', { name: 'Chapter 1, read' })).toBeOnTheScreen();
  await press('Back');
  await press('Today', 'tab');
  expect(await screen.findByText('0.1%')).toBeOnTheScreen();
  expect(await screen.findByText('Goal met')).toBeOnTheScreen();
});

it('check 7: Continue reading opens Psalm 23 at verse 4 after the app is killed', async () => {
  const device = await createDevice();
  await launchApp(device, 'read/PSA/23');
  await layOutChapter();
  scrollToVerse(4);
  await waitForPositions(device, ['PSA 23:4']);

  await relaunchApp(device);
  await press(/^Continue reading/);

  expect(await findChapter('Psalm 23')).toBeOnTheScreen();
  expect(await layOutChapter()).toBe(4);
});

it('check 8: offline, John 3 shows, and an edition that is not downloaded shows the prompt', async () => {
  const device = await createDevice({ isOnline: false });
  await cacheCatalog(device);
  await launchApp(device, 'read/JHN/3');
  expect(await screen.findByText(/For God so loved the world/)).toBeOnTheScreen();

  await switchEdition(/^Louis Segond/);
  await press('Back');

  expect(
    await screen.findByRole('heading', { name: 'Download this edition to read offline' }),
  ).toBeOnTheScreen();
  expect(screen.queryByText(/For God so loved the world/)).toBeNull();
});

it('check 9: a highlight and a note appear in the Library, and undo restores the deleted note', async () => {
  await launchApp(await createDevice(), 'read/PSA/23');
  await selectVerse(1);
  await press('Highlight in yellow');
  await selectVerse(1);
  await press('Note');
  fireEvent.changeText(await screen.findByLabelText('Your note'), 'I lack nothing');
  await press('Save');
  await screen.findByLabelText(/^1 .*Has a note$/);
  await press('Back');

  await press('Library', 'tab');
  await press('Highlights', 'tab');
  expect(await screen.findByRole('button', { name: /^Psalm 23:1, Yellow/ })).toBeOnTheScreen();
  await press('Notes', 'tab');
  const note = await screen.findByRole('button', { name: /^Psalm 23:1, .*I lack nothing/ });

  fireEvent(note, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await screen.findByText('Note deleted');
  await waitFor(() => expect(screen.queryByText('I lack nothing')).toBeNull());
  await press('Undo');

  expect(await screen.findByText('I lack nothing')).toBeOnTheScreen();
});
