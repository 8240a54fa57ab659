import { screen } from '@testing-library/react-native';
import React from 'react';
import { Dimensions, StyleSheet } from 'react-native';

import { SIZE } from '@/constants/design';
import { parseVerseKey } from '@/domain/scripture';
import { saveReadingPosition } from '@/services/readingPositions';

import { launchApp, press, relaunchApp, setAppState } from '../launchApp';
import {
  findChapter,
  layOutChapter,
  openPassagePicker,
  scrollToVerse,
  waitForEarlierWrites,
  waitForPositions,
} from '../readerDriver';
import { createDevice } from '../testDevice';

const savePosition = (device, verseKey) =>
  saveReadingPosition(device.services, 'en-kjv', parseVerseKey(verseKey));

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
