import { screen } from '@testing-library/react-native';

import { startPlan } from '@/services/readingPlans';

import { addChapterRead } from '../factories';
import { launchApp, press } from '../launchApp';
import { createDevice } from '../testDevice';

/** Day 1 of the Gospels in the KJV is Matthew 1–5. */
const FIRST_DAY_CHAPTER_COUNT = 5;
const GOSPEL_CHAPTER_COUNTS = { MAT: 28, MRK: 16, LUK: 24, JHN: 21 };

const findButton = (name) => screen.findByRole('button', { name });

async function createDeviceWithPlan(options?) {
  const device = await createDevice(options);
  await startPlan(device.services, 'gospels_30');
  return device;
}

async function readChapters(device, chapterCounts) {
  for (const [bookId, chapterCount] of Object.entries(chapterCounts)) {
    for (let chapter = 1; chapter <= chapterCount; chapter += 1)
      await addChapterRead(device, bookId, chapter);
  }
}

describe('a plan', () => {
  it('starts today from the list of plans', async () => {
    const device = await createDevice();
    await launchApp(device, 'bible?segment=plans');
    await press(/^The Gospels/);

    await press('Start plan');

    await screen.findByText('Day 1 of 30');
    expect(await device.listRecords('readingPlan')).toMatchObject([
      { planId: 'gospels_30', startDate: '2027-03-10' },
    ]);
  });

  it('reports a start that could not be saved', async () => {
    const device = await createDevice();
    await launchApp(device, 'plan/gospels_30');
    await findButton('Start plan');
    device.hasWriteFault = true;

    await press('Start plan');

    expect(await screen.findByText(/could not be saved/)).toBeOnTheScreen();
  });

  it('ticks a chapter that is read from it', async () => {
    await launchApp(await createDeviceWithPlan(), 'plan/gospels_30');
    await press('Read Matthew 1');

    await press('Mark as read');
    await press('Back');

    expect(await findButton('Matthew 1, read')).toBeOnTheScreen();
  });

  it('does not tick a chapter that was read before the start', async () => {
    const device = await createDevice();
    await addChapterRead(device, 'MAT', 1);
    device.setTime('2027-03-10T10:00');
    await startPlan(device.services, 'gospels_30');

    await launchApp(device, 'plan/gospels_30');

    expect(await screen.findByText('0 of 89 chapters')).toBeOnTheScreen();
  });

  it('ticks a chapter that was read in another edition', async () => {
    const device = await createDevice({ editionIds: ['en-kjv', 'en-dra'] });
    await startPlan(device.services, 'psalms_proverbs_60');
    await addChapterRead(device, 'PSA', 10, { editionId: 'en-dra' });

    await launchApp(device, 'plan/psalms_proverbs_60');

    expect(await findButton(/, read$/)).toHaveAccessibleName('Psalm 11, read');
  });

  it('ticks a chapter dated the day before the start, after westward travel', async () => {
    const device = await createDeviceWithPlan({ time: '2027-03-10T01:00' });
    device.setTime('2027-03-10T03:00');
    setTimeZone('America/Los_Angeles');
    await addChapterRead(device, 'MAT', 1);
    setTimeZone('UTC');

    await launchApp(device, 'plan/gospels_30');

    expect(await screen.findByText('1 of 89 chapters')).toBeOnTheScreen();
  });

  it('shows the finished days on request', async () => {
    const device = await createDeviceWithPlan();
    await readChapters(device, { MAT: FIRST_DAY_CHAPTER_COUNT });
    await launchApp(device, 'plan/gospels_30');
    await screen.findByRole('heading', { name: 'Day 2' });
    expect(screen.queryByRole('heading', { name: 'Day 1' })).toBeNull();

    await press('Show earlier days');

    expect(await screen.findByRole('heading', { name: 'Day 1' })).toBeOnTheScreen();
  });

  it('moves the first unfinished day to today for a reader who is behind', async () => {
    const device = await createDeviceWithPlan();
    await readChapters(device, { MAT: FIRST_DAY_CHAPTER_COUNT });
    device.setTime('2027-03-20T09:00');
    await launchApp(device, 'plan/gospels_30');

    await press('Move the schedule');

    await screen.findByText('Ends Apr 17, 2027');
    expect(screen.getByText('Day 2 of 30')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Move the schedule' })).toBeNull();
  });

  it('is deleted when it is stopped', async () => {
    const device = await createDeviceWithPlan();
    await launchApp(device, 'plan/gospels_30');

    await press('Stop plan');

    await findButton('Start plan');
    expect(await device.listRecords('readingPlan')).toEqual([]);
  });

  it('keeps its progress when the stop is undone', async () => {
    const device = await createDeviceWithPlan();
    await addChapterRead(device, 'MAT', 1);
    device.setTime('2027-03-10T10:00');
    await launchApp(device, 'plan/gospels_30');
    await press('Stop plan');
    await findButton('Start plan');

    await press('Undo');

    expect(await screen.findByText('1 of 89 chapters')).toBeOnTheScreen();
  });

  it('starts again from nothing once it is finished', async () => {
    const device = await createDeviceWithPlan();
    await readChapters(device, GOSPEL_CHAPTER_COUNTS);
    device.setTime('2027-04-10T09:00');
    await launchApp(device, 'plan/gospels_30');
    await screen.findByText('You finished this plan');

    await press('Start again');

    await screen.findByText('0 of 89 chapters');
    expect(await device.listRecords('readingPlan')).toMatchObject([{ startDate: '2027-04-10' }]);
  });

  it('leads to the editions when it needs a missing testament', async () => {
    await launchApp(await createDevice({ editionIds: ['hr-kok'] }), 'bible?segment=plans');
    await press(/^The Bible in a year.*needs the Old Testament/);

    await press('Choose an edition');

    expect(await screen.findByRole('heading', { name: 'Bible editions' })).toBeOnTheScreen();
  });

  it('mounts only the first days of a year', async () => {
    await launchApp(await createDevice(), 'plan/bible_year');

    await screen.findByText('Day 1');
    expect(screen.queryByText('Day 365')).toBeNull();
  });
});

describe('the row on Today', () => {
  it('shows the day’s reading and opens the plan', async () => {
    await launchApp(await createDeviceWithPlan());

    await press('The Gospels, Matthew 1–5');

    expect(await screen.findByText('Day 1 of 30')).toBeOnTheScreen();
  });

  it('says when the day’s reading is done', async () => {
    const device = await createDeviceWithPlan();
    await readChapters(device, { MAT: FIRST_DAY_CHAPTER_COUNT });

    await launchApp(device);

    expect(await findButton('The Gospels, Today’s reading is done')).toBeOnTheScreen();
  });

  it('shows the most recently started of two plans', async () => {
    const device = await createDeviceWithPlan();
    device.setTime('2027-03-10T10:00');
    await startPlan(device.services, 'bible_year');

    await launchApp(device);

    expect(await findButton(/^The (Bible in a year|Gospels),/)).toHaveAccessibleName(/^The Bible in a year/);
  });

  it('passes over a finished plan', async () => {
    const device = await createDevice();
    await startPlan(device.services, 'bible_year');
    device.setTime('2027-03-10T10:00');
    await startPlan(device.services, 'gospels_30');
    await readChapters(device, GOSPEL_CHAPTER_COUNTS);

    await launchApp(device);

    expect(await findButton(/^The Bible in a year, Genesis 1/)).toBeOnTheScreen();
  });

  it('passes over a plan that the edition cannot serve', async () => {
    const device = await createDeviceWithPlan({ editionIds: ['hr-kok'] });
    device.setTime('2027-03-10T10:00');
    await startPlan(device.services, 'bible_year');

    await launchApp(device);

    expect(await findButton(/^The Gospels/)).toBeOnTheScreen();
  });
});
