import { screen } from '@testing-library/react-native';

import { toLocalDate } from '@/domain/localDate';

import { addReflection } from '../factories';
import { createEditionServer } from '../fakeEditionServer';
import { launchApp, press, relaunchApp } from '../launchApp';
import { createDevice } from '../testDevice';
import { addStreak, answerToday, saveText } from '../writing';

it('check 1: a fresh install reaches Today with a verse, a question, zero counters and no streak', async () => {
  await launchApp(await createDevice({ editionIds: [], server: await createEditionServer(['en-kjv']) }));

  await press('Continue');

  expect(await screen.findByText('John 13:34 · KJV')).toBeVisible();
  expect(screen.getByText(/^A new commandment I give unto you/)).toBeVisible();
  expect(screen.getByText(/^Of all the ways you have been loved/)).toBeVisible();
  expect(await screen.findByText('0-day streak')).toBeVisible();
  expect(await screen.findByText('0%')).toBeVisible();
  expect(screen.getAllByText('0')).toHaveLength(2);
  expect(await screen.findByRole('progressbar', { name: 'Today’s goal: 0 of 1 chapter' })).toBeVisible();
});

it('check 2: the first reflection is in the Journal under today’s date, with a streak of 1', async () => {
  await launchApp(await createDevice());

  await answerToday('Being listened to');

  expect(await screen.findByText('1-day streak')).toBeVisible();
  await press('Journal', 'tab');
  expect(
    await screen.findByRole('button', { name: /^Wednesday, March 10, 2027, .*Being listened to$/ }),
  ).toBeVisible();
  expect(screen.getByText('1 reflection')).toBeVisible();
});

it('check 3: saving again on the same day leaves one entry and the same streak', async () => {
  const device = await createDevice();
  await addReflection(device, '2027-03-10');
  await launchApp(device);

  await press('Edit');
  await saveText('Second thoughts');

  expect(await screen.findByText('Second thoughts')).toBeVisible();
  expect(screen.getByText('1-day streak')).toBeVisible();
  expect(await device.listRecords('reflection')).toMatchObject([{ answer: 'Second thoughts' }]);
});

it('check 4: a missed day ends the streak and keeps the best one', async () => {
  const device = await createDevice();
  await addStreak(device, '2027-03-08', 3);

  await launchApp(device);

  expect(await screen.findByText('0-day streak')).toBeVisible();
  await press('Progress', 'tab');
  expect(await screen.findByLabelText('Best streak, 3 days')).toBeVisible();
});

it('check 5: the hundredth day is celebrated once, and its milestone is dated today', async () => {
  const device = await createDevice();
  await addStreak(device, '2027-03-09', 99);
  await launchApp(device);

  await answerToday('Day one hundred');

  expect(await screen.findByRole('heading', { name: 'One hundred days in a row' })).toBeVisible();
  const milestones = await device.listRecords('milestone');
  const { achievedAt } = milestones.find(({ milestoneId }) => milestoneId === 'streak_100');
  expect(toLocalDate(achievedAt)).toBe('2027-03-10');
  await press('Continue');
  expect(await screen.findByText('100-day streak')).toBeVisible();

  device.setTime('2027-03-11T09:00');
  await relaunchApp(device);
  await answerToday('Day one hundred and one');
  expect(await screen.findByText('Reflection saved. 101-day streak!')).toBeVisible();
  expect(screen.queryByText('One hundred days in a row')).toBeNull();
});
