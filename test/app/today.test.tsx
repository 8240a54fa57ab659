import { screen } from '@testing-library/react-native';

import { LiveRecordCache } from '@/database/LiveRecordCache';
import { ScriptureRepository } from '@/database/ScriptureRepository';
import { parseVerseKey } from '@/domain/scripture';
import { saveReadingPosition } from '@/services/readingPositions';

import { addChapterRead, addReflection, addReflections } from '../factories';
import { launchApp, press, setAppState } from '../launchApp';
import { createDevice } from '../testDevice';
import { addStreak, answerToday, findField } from '../writing';

const TODAYS_VERSE = parseVerseKey('JHN 13:34');

afterEach(() => {
  for (const method of [LiveRecordCache.prototype.listValues, ScriptureRepository.prototype.listChapters]) {
    if (jest.isMockFunction(method)) method.mockRestore();
  }
});

describe('verse', () => {
  it('shows the edition’s own numbers', async () => {
    await launchApp(await createDevice({ time: '2027-03-09T09:00', editionIds: ['en-dra'] }));

    expect(await screen.findByText('Psalm 15:11 · DRA')).toBeVisible();
  });

  it('shows the verse and question that were answered', async () => {
    const device = await createDevice();
    await addReflection(device, '2027-03-10');

    await launchApp(device);

    expect(await screen.findByText('John 3:16 · KJV')).toBeVisible();
    expect(screen.getByText('What do you hear in this?')).toBeVisible();
  });

  it('explains an answered verse that no installed edition has', async () => {
    const device = await createDevice({ editionIds: ['hr-kok'] });
    await addReflection(device, '2027-03-10', parseVerseKey('GEN 1:1'));

    await launchApp(device);

    expect(await screen.findByText('This verse is not in your downloaded editions.')).toBeVisible();
    expect(screen.getByText('Genesis 1:1')).toBeVisible();
  });

  it('does not wait for the counters', async () => {
    const device = await createDevice();
    jest.spyOn(LiveRecordCache.prototype, 'listValues').mockReturnValue(new Promise(() => undefined));

    await launchApp(device);

    expect(await screen.findByText('John 13:34 · KJV')).toBeVisible();
    expect(screen.queryByText('0-day streak')).toBeNull();
  });

  it('recovers from a failed read', async () => {
    const device = await createDevice();
    const listChapters = jest.spyOn(ScriptureRepository.prototype, 'listChapters');
    listChapters.mockRejectedValue(new Error('disk I/O error'));
    const consoleWarn = jest.spyOn(console, 'warn').mockImplementation(() => undefined);
    await launchApp(device);
    await screen.findByText('This could not be opened');
    listChapters.mockRestore();

    await press('Try again');

    expect(await screen.findByText('John 13:34 · KJV')).toBeVisible();
    consoleWarn.mockRestore();
  });

  it('saves the verse', async () => {
    const device = await createDevice();
    await launchApp(device);

    await press('Save verse');

    expect(await screen.findByRole('button', { name: 'Saved. Remove from Favorites' })).toBeVisible();
    expect(await device.listRecords('favorite')).toMatchObject([TODAYS_VERSE]);
  });

  it('opens the verse in its chapter', async () => {
    await launchApp(await createDevice());

    await press('Read in context');

    expect(await screen.findByRole('button', { name: /^John 13, choose/ })).toBeVisible();
  });
});

describe('date', () => {
  it('changes at midnight while the app is open', async () => {
    const device = await createDevice({ time: '2027-03-10T23:59:59.900' });
    await launchApp(device);
    await screen.findByText('John 13:34 · KJV');

    device.setTime('2027-03-11T00:00');

    expect(await screen.findByText('Proverbs 20:5 · KJV')).toBeVisible();
  });

  it('starts a new verse and a new goal on foreground', async () => {
    const device = await createDevice({ time: '2027-03-10T23:00' });
    await addChapterRead(device, 'GEN', 1);
    await launchApp(device);
    await screen.findByText('Goal met');

    await setAppState('background');
    device.setTime('2027-03-11T07:00');
    await setAppState('active');

    expect(await screen.findByText('Proverbs 20:5 · KJV')).toBeVisible();
    expect(await screen.findByRole('progressbar', { name: 'Today’s goal: 0 of 1 chapter' })).toBeVisible();
  });

  it('shows the first entry on the last day of a leap year', async () => {
    await launchApp(await createDevice({ time: '2028-12-31T09:00' }));

    expect(await screen.findByText('Luke 2:19 · KJV')).toBeVisible();
  });

  it('counts a streak across a change to summer time', async () => {
    setTimeZone('Europe/Zagreb');
    const device = await createDevice({ time: '2027-03-29T00:30' });
    await addStreak(device, '2027-03-29', 3);

    await launchApp(device);

    expect(await screen.findByText('3-day streak')).toBeVisible();
  });

  it('edits today’s entry and ignores a later one after westward travel', async () => {
    const device = await createDevice();
    await addReflections(device, ['2027-03-10', '2027-03-11']);
    await launchApp(device);

    expect(await screen.findByText('1-day streak')).toBeVisible();
    await press('Edit');
    expect(await findField()).toHaveDisplayValue('Written on 2027-03-10');
  });
});

describe('milestones', () => {
  it.each([
    [7, 'Milestone: seven days in a row'],
    [30, 'Milestone: thirty days in a row'],
  ])('announces day %i', async (dayCount, message) => {
    const device = await createDevice();
    await addStreak(device, '2027-03-09', dayCount - 1);
    await launchApp(device);

    await answerToday('Another day');

    expect(await screen.findByText(message)).toBeVisible();
  });
});

describe('reading', () => {
  it('counts each chapter once', async () => {
    const device = await createDevice({ settings: { dailyGoal: 3 } });
    for (const chapter of [1, 2, 2]) await addChapterRead(device, 'GEN', chapter);

    await launchApp(device);

    expect(await screen.findByText('0.2%')).toBeVisible();
    expect(await screen.findByRole('progressbar', { name: 'Today’s goal: 2 of 3 chapters' })).toBeVisible();
  });

  it('continues at the last position, under the edition’s own numbers', async () => {
    const device = await createDevice({ editionIds: ['en-dra'] });
    await saveReadingPosition(device.services, 'en-kjv', parseVerseKey('PSA 23:4'));
    await launchApp(device);

    await press('Continue reading, Psalm 22:4');

    expect(await screen.findByRole('button', { name: /^Psalm 22, choose/ })).toBeVisible();
  });

  it('offers the edition’s first chapter when there is no position', async () => {
    await launchApp(await createDevice({ editionIds: ['hr-kok'] }));

    expect(await screen.findByRole('button', { name: 'Start reading, Matthew 1' })).toBeVisible();
  });
});

describe('looking back', () => {
  it('shows an earlier year’s answer on the same verse only after today’s is saved', async () => {
    const device = await createDevice();
    await addReflection(device, '2026-03-10', { ...TODAYS_VERSE, answer: 'Last year' });
    await launchApp(device);
    await screen.findByText('0-day streak');
    expect(screen.queryByText('Last year')).toBeNull();

    await answerToday('This year');

    expect(await screen.findByText('Last year')).toBeVisible();
  });

  it('leaves out an earlier answer on another verse', async () => {
    const device = await createDevice();
    await addReflection(device, '2025-03-10', { ...TODAYS_VERSE, answer: 'Same verse' });
    await addReflection(device, '2026-03-10', { ...TODAYS_VERSE, verse: 35, answer: 'Next verse' });
    await addReflection(device, '2027-03-10', TODAYS_VERSE);

    await launchApp(device);

    expect(await screen.findByText('Same verse')).toBeVisible();
    expect(screen.queryByText('Next verse')).toBeNull();
  });
});
