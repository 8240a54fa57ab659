import { screen } from '@testing-library/react-native';

import { parseVerseKey } from '@/domain/scripture';
import { startPlan } from '@/services/readingPlans';
import { saveReadingPosition } from '@/services/readingPositions';

import { launchApp, press } from '../launchApp';
import { waitForEarlierWrites, waitForPositions } from '../readerDriver';
import { createDevice } from '../testDevice';

async function createDeviceWithPositions(verseKeys) {
  const device = await createDevice();
  for (const verseKey of verseKeys)
    await saveReadingPosition(device.services, 'en-kjv', parseVerseKey(verseKey));
  return device;
}

it('continues at a chapter that was opened from the grid and never scrolled', async () => {
  await launchApp(await createDevice({ editionIds: ['en-dra'] }), 'book/PSA');

  await press('Chapter 116');
  await press('Back');
  await press('Back');

  expect(await screen.findByRole('button', { name: 'Continue reading, Psalm 116:1' })).toBeOnTheScreen();
});

it('saves the position of a chapter that is opened from a plan', async () => {
  const device = await createDevice();
  await startPlan(device.services, 'gospels_30');
  await launchApp(device, 'plan/gospels_30');

  await press('Read Matthew 1');

  await waitForPositions(device, ['MAT 1:1']);
});

it('keeps the stored verse when the grid opens the chapter that holds it', async () => {
  const device = await createDeviceWithPositions(['RUT 2:12', 'JHN 3:16']);
  await launchApp(device, 'book/RUT');

  await press('Chapter 2');

  await waitForPositions(device, ['RUT 2:12', 'JHN 3:16']);
});

it('replaces the stored verse when the grid opens another chapter of its book', async () => {
  const device = await createDeviceWithPositions(['RUT 2:12']);
  await launchApp(device, 'book/RUT');

  await press('Chapter 3');

  await waitForPositions(device, ['RUT 3:1']);
});

it('does not move the position for Read in context', async () => {
  const device = await createDeviceWithPositions(['RUT 2:12']);
  await launchApp(device);

  await press('Read in context');
  await waitForEarlierWrites();

  await waitForPositions(device, ['RUT 2:12']);
});
