import { act, screen } from '@testing-library/react-native';
import React from 'react';
import { Dimensions, StyleSheet } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getProseFont } from '@/components/textStyles';
import { THEME_COLORS } from '@/constants/colors';
import { SIZE } from '@/constants/design';
import { parseVerseKey } from '@/domain/scripture';
import { saveReadingPosition } from '@/services/readingPositions';

import { launchApp, press, relaunchApp, setAppState } from '../launchApp';
import {
  findChapter,
  findVerse,
  layOutChapter,
  openPassagePicker,
  scrollToVerse,
  switchEdition,
  waitForEarlierWrites,
  waitForPositions,
} from '../readerDriver';
import { createDevice } from '../testDevice';

const savePosition = (device, verseKey) =>
  saveReadingPosition(device.services, 'en-kjv', parseVerseKey(verseKey));

function swipe(translationX) {
  return act(async () =>
    fireGestureHandler(getByGestureTestId('chapter-swipe'), [
      { state: State.BEGAN },
      { state: State.ACTIVE, translationX },
      { state: State.END, translationX, velocityX: 0 },
    ]),
  );
}

describe('turning chapters', () => {
  it.each([
    ['read/GEN/50', 'Next chapter, Exodus 1', 'Exodus 1'],
    ['read/MAT/1', 'Previous chapter, Malachi 4', 'Malachi 4'],
    ['read/PSA/117', 'Continue to Psalm 118', 'Psalm 118'],
  ])('goes from %s by "%s"', async (path, control, expected) => {
    await launchApp(await createDevice(), path);

    await press(control);

    expect(await findChapter(expected)).toBeOnTheScreen();
  });

  it('offers no chapter after the last one', async () => {
    await launchApp(await createDevice(), 'read/REV/22');
    await screen.findByText('End of Revelation 22');

    expect(screen.queryByLabelText(/^(Next chapter|Continue to)/)).toBeNull();
  });

  it.each([
    ['en', -120, 'JHN 4:1'],
    ['en', 120, 'JHN 2:1'],
    ['ar', 120, 'JHN 4:1'],
  ])('in language %s, a swipe of %d points opens %s', async (uiLanguage, distance, expected) => {
    const device = await createDevice({ settings: { uiLanguage } });
    await launchApp(device, 'read/JHN/3');
    await findVerse(1);

    await swipe(distance);

    await waitForPositions(device, [expected]);
  });

  it('stays in the chapter after a short swipe', async () => {
    await launchApp(await createDevice(), 'read/PSA/117');
    await findVerse(1);

    await swipe(-30);
    await waitForEarlierWrites();

    expect(await findChapter('Psalm 117')).toBeOnTheScreen();
  });

  it('opens the chapter chosen in the picker', async () => {
    const device = await createDevice();
    await launchApp(device, 'read/PSA/117');

    await openPassagePicker();
    await press('Ruth');
    await press('Chapter 2');

    expect(await findChapter('Ruth 2')).toBeOnTheScreen();
    await waitForPositions(device, ['RUT 2:1']);
  });
});

describe('the reading position', () => {
  it('is saved when a scroll stops', async () => {
    const device = await createDevice();
    await launchApp(device, 'read/JHN/3');
    await layOutChapter();

    scrollToVerse(9);
    scrollToVerse(16);

    await waitForPositions(device, ['JHN 3:16']);
  });

  it.each([
    [119, 93, 700],
    [23, 4, 1300],
  ])('survives two relaunches at Psalm %d:%d in a viewport of %d', async (chapter, verse, viewportHeight) => {
    const device = await createDevice();
    await launchApp(device, `read/PSA/${chapter}`);
    await layOutChapter({ viewportHeight });
    scrollToVerse(verse);
    await setAppState('background');
    await waitForPositions(device, [`PSA ${chapter}:${verse}`]);

    for (let launchCount = 0; launchCount < 2; launchCount += 1) {
      await relaunchApp(device);
      await press(/^Continue reading/);
      expect(await layOutChapter({ viewportHeight })).toBe(verse);
      await setAppState('background');
    }
  });

  it('is written on background without waiting for the debounce', async () => {
    const device = await createDevice();
    await launchApp(device, 'read/PSA/23');
    await layOutChapter();
    const scheduleTimer = jest.spyOn(global, 'setTimeout').mockImplementation(() => 0);
    scrollToVerse(3);
    scheduleTimer.mockRestore();

    await setAppState('background');

    await waitForPositions(device, ['PSA 23:3']);
  });

  it('is not moved by the scroll to a linked verse', async () => {
    const device = await createDevice();
    await savePosition(device, 'EXO 12:7');
    await launchApp(device, 'read/JHN/3/16');

    expect(await layOutChapter()).toBe(16);
    await setAppState('background');
    await waitForEarlierWrites();

    await waitForPositions(device, ['EXO 12:7']);
  });

  it('can be at the top in the first frame, before the deferred rows render', async () => {
    const useDeferredValue = jest
      .spyOn(React, 'useDeferredValue')
      .mockImplementation((_, initial) => initial);
    await launchApp(await createDevice(), 'read/PSA/23/6');
    const { minHeight } = StyleSheet.flatten((await screen.findByTestId('chapter-footer')).props.style);
    const endCard = screen.queryByText('End of Psalm 23');
    screen.unmount();
    useDeferredValue.mockRestore();

    expect(endCard).toBeNull();
    expect(minHeight + SIZE.header + SIZE.touchTarget).toBe(Dimensions.get('window').height);
  });

  it('keeps the verse at the top when the text grows', async () => {
    await launchApp(await createDevice(), 'read/JHN/3');
    await layOutChapter();
    scrollToVerse(16);

    expect(await layOutChapter({ rowHeight: 160 })).toBe(16);
  });

  it('is not moved by a cancelled picker', async () => {
    const device = await createDevice();
    await savePosition(device, 'PSA 23:4');
    await launchApp(device, 'read/PSA/23/4');

    await openPassagePicker();
    await press('Ruth');
    await press('Close');
    await setAppState('background');
    await waitForEarlierWrites();

    expect(await findChapter('Psalm 23')).toBeOnTheScreen();
    await waitForPositions(device, ['PSA 23:4']);
  });

  it('is one tap away after a detour to another book', async () => {
    const device = await createDevice();
    await launchApp(device, 'read/EXO/12');
    await layOutChapter();
    scrollToVerse(7);
    await openPassagePicker();
    await press('John');
    await press('Chapter 3');
    await findChapter('John 3');
    await layOutChapter();
    scrollToVerse(16);
    await waitForPositions(device, ['JHN 3:16', 'EXO 12:7']);

    await openPassagePicker();
    await press('Exodus 12:7');

    await findChapter('Exodus 12');
    expect(await layOutChapter()).toBe(7);
  });

  it('is stored in canonical numbers', async () => {
    const device = await createDevice({ editionIds: ['en-dra'] });
    await launchApp(device, 'read/PSA/50?editionId=en-dra');
    await layOutChapter();

    scrollToVerse(12);

    await waitForPositions(device, ['PSA 51:10']);
  });
});

describe('editions', () => {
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
});

describe('links', () => {
  it('marks the verse when asked to', async () => {
    await launchApp(await createDevice(), 'read/JHN/3/16?shouldFlash=true');

    expect(await findVerse(16)).toContainElement(screen.getByTestId('verse-flash'));
  });

  it.each([
    ['read/JHN/99', 'John 21'],
    ['read/JHN/-4', 'John 1'],
    ['read/JHN/3/999', 'John 3'],
  ])('opens the passage nearest to %s and says so', async (path, expected) => {
    await launchApp(await createDevice(), path);

    expect(await findChapter(expected)).toBeOnTheScreen();
    expect(await screen.findByRole('alert')).toHaveTextContent(/nearest/);
  });

  it('opens the first chapter when the numbers are not numbers', async () => {
    await launchApp(await createDevice(), 'read/jhn/abc/def');

    expect(await findChapter('John 1')).toBeOnTheScreen();
  });

  it('offers the picker for an unknown book', async () => {
    await launchApp(await createDevice(), 'read/XYZ/1');
    await screen.findByText('That passage could not be found');

    await press('Choose a passage');
    await press('Jude');
    await press('Chapter 1');

    expect(await findChapter('Jude 1')).toBeOnTheScreen();
  });

  it('opens a book that the edition lacks once another edition is chosen', async () => {
    await launchApp(await createDevice({ editionIds: ['hr-kok', 'en-kjv'] }), 'read/GEN/2');
    await screen.findByText('Genesis is not in this edition');

    await press('Choose another edition');
    await press(/^King James/, 'radio');

    expect(await findChapter('Genesis 2')).toBeOnTheScreen();
  });
});

describe('appearance', () => {
  it('keeps the text size and typeface after a restart', async () => {
    const device = await createDevice();
    await launchApp(device, 'read/PSA/117');
    await press('Appearance');
    await press('Larger text');
    await screen.findByText('110%');
    await press('Sans serif', 'radio');
    await screen.findByRole('radio', { name: 'Sans serif', checked: true });

    await relaunchApp(device, 'read/PSA/117');

    expect(await screen.findByText(/all ye nations/)).toHaveStyle(
      getProseFont({ direction: 'ltr', variant: 'reader', scale: 1.1, typeface: 'sans' }),
    );
  });

  it('applies the sepia theme to the text', async () => {
    await launchApp(await createDevice(), 'read/PSA/117');

    await press('Appearance');
    await press('Sepia', 'radio');
    await screen.findByRole('radio', { name: 'Sepia', checked: true });
    await press('Close');

    expect(screen.getByText(/all ye nations/)).toHaveStyle({ color: THEME_COLORS.sepia.text });
  });
});
