import { screen } from '@testing-library/react-native';

import { RecordRepository } from '@/database/RecordRepository';
import { listLocalDates } from '@/domain/localDate';
import { recordAllMilestones, recordStreakMilestones } from '@/services/milestones';
import { updateSettings } from '@/services/settings';

import { addChapterRead, addReflections } from '../factories';
import { launchApp, press } from '../launchApp';
import { createDevice } from '../testDevice';

const findBar = (name) => screen.findByRole('progressbar', { name });
const findChartDay = (date) => screen.findByRole('img', { name: new RegExp(`^${date}:`) });

async function listLabels(role) {
  return (await screen.findAllByRole(role)).map(({ props }) => props['aria-label']);
}

describe('percentages', () => {
  it.each([
    ['the Bible', '0.1% of the Bible read'],
    ['its testament', 'New Testament, 1 of 260 chapters'],
    ['its section', 'Gospels, 1 of 89 chapters'],
  ])('count a read chapter toward %s', async (_scope, name) => {
    const device = await createDevice();
    await addChapterRead(device, 'JHN', 3);

    await launchApp(device, 'progress');

    expect(await findBar(name)).toBeOnTheScreen();
  });

  it('do not count Tobit toward the KJV', async () => {
    const device = await createDevice({ editionIds: ['en-kjv', 'en-dra'] });
    await addChapterRead(device, 'TOB', 1, { editionId: 'en-dra' });

    await launchApp(device, 'progress');

    expect(await findBar('0% of the Bible read')).toBeOnTheScreen();
  });

  it('name a testament that the edition lacks', async () => {
    await launchApp(await createDevice({ editionIds: ['hr-kok'] }), 'progress');

    expect(await findBar('Old Testament, Not in this edition')).toBeOnTheScreen();
  });
});

describe('the chart', () => {
  it('has 30 distinct dates across the end of summer time', async () => {
    setTimeZone('Europe/Zagreb');
    await launchApp(await createDevice({ time: '2027-11-02T00:30' }), 'progress');

    const dates = (await listLabels('img')).map((label) => label.split(':')[0]);

    expect(new Set(dates).size).toBe(30);
    expect(dates.slice(-4)).toEqual(['Oct 30', 'Oct 31', 'Nov 1', 'Nov 2']);
  });

  it('leaves yesterday filled when the goal rises from 1 to 3', async () => {
    const device = await createDevice({ time: '2027-03-09T09:00', settings: { dailyGoal: 1 } });
    await addChapterRead(device, 'GEN', 1);
    device.setTime('2027-03-10T09:00');
    await updateSettings(device.services, { dailyGoal: 3 });
    await addChapterRead(device, 'GEN', 2);

    await launchApp(device, 'progress');

    expect((await listLabels('img')).slice(-2)).toEqual([
      'Mar 9: 1 chapter, goal of 1 met',
      'Mar 10: 1 chapter toward a goal of 3',
    ]);
  });

  it('counts a chapter that is read twice in a day once', async () => {
    const device = await createDevice({ settings: { dailyGoal: 2 } });
    await addChapterRead(device, 'GEN', 1);
    await addChapterRead(device, 'GEN', 1);

    await launchApp(device, 'progress');

    expect(await findChartDay('Mar 10')).toHaveAccessibleName('Mar 10: 1 chapter toward a goal of 2');
  });

  it('sums the days on which the goal was met within its 30 dates', async () => {
    const device = await createDevice();
    for (const localDate of ['2027-02-08', '2027-02-09', '2027-03-10']) {
      await addChapterRead(device, 'GEN', 1, { localDate });
    }

    await launchApp(device, 'progress');

    expect(await screen.findByText('Goal met on 2 days')).toBeOnTheScreen();
  });

  it('says what it will show before any reading', async () => {
    await launchApp(await createDevice(), 'progress');

    expect(await screen.findByText('The chapters you read will show here.')).toBeOnTheScreen();
  });
});

describe('streaks and milestones', () => {
  it('shows the current and the best streak', async () => {
    const device = await createDevice();
    await addReflections(device, [...listLocalDates('2027-03-01', 3), '2027-03-10']);

    await launchApp(device, 'progress');

    expect(await listLabels('group')).toEqual(['Current streak, 1 day', 'Best streak, 3 days']);
  });

  it('shows each milestone with its date or its distance', async () => {
    const device = await createDevice();
    await addReflections(device, listLocalDates('2027-03-03', 8));
    await addChapterRead(device, 'GEN', 1);
    await recordStreakMilestones(device.services);

    await launchApp(device, 'progress');

    expect(await listLabels('listitem')).toEqual([
      '7-day streak, Reached on Mar 10, 2027',
      '30-day streak, 22 to go',
      '100-day streak, 92 to go',
      '100 chapters, 99 to go',
      'Whole Bible, 1,188 to go',
    ]);
  });

  it('dates a milestone of merged reflections by the day that completed an ended run', async () => {
    const device = await createDevice();
    await addReflections(device, listLocalDates('2027-01-01', 34));
    await recordAllMilestones(device.services);

    await launchApp(device, 'progress');

    expect((await listLabels('listitem')).slice(0, 3)).toEqual([
      '7-day streak, Reached on Jan 7, 2027',
      '30-day streak, Reached on Jan 30, 2027',
      '100-day streak, 100 to go',
    ]);
  });

  it('records no milestone that a date after today would complete', async () => {
    const device = await createDevice();
    await addReflections(device, listLocalDates('2027-03-05', 7));

    await recordAllMilestones(device.services);

    expect(await device.listRecords('milestone')).toEqual([]);
  });

  it('keeps a milestone after its streak has ended', async () => {
    const device = await createDevice();
    await addReflections(device, listLocalDates('2027-03-04', 7));
    await recordAllMilestones(device.services);
    device.setTime('2027-04-01T09:00');

    await launchApp(device, 'progress');

    expect(await listLabels('listitem')).toContain('7-day streak, Reached on Mar 10, 2027');
  });
});

it('leads to the progress of each book', async () => {
  await launchApp(await createDevice(), 'progress');

  await press('See each book');

  expect(await screen.findByRole('button', { name: 'Genesis, 0 of 50 chapters' })).toBeOnTheScreen();
});

it('loads again after a failed read', async () => {
  const device = await createDevice();
  const { listLive } = RecordRepository.prototype;
  const listLiveSpy = jest.spyOn(RecordRepository.prototype, 'listLive').mockImplementation(function (
    type,
    ...clauses
  ) {
    return type === 'milestone'
      ? Promise.reject(new Error('disk I/O error'))
      : listLive.call(this, type, ...clauses);
  });
  await launchApp(device, 'progress');
  await screen.findByText('This could not be opened');
  listLiveSpy.mockRestore();

  await press('Try again');

  expect(await findBar('0% of the Bible read')).toBeOnTheScreen();
});
