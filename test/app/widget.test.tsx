import { screen, waitFor } from '@testing-library/react-native';

import { addReflection } from '../factories';
import { cacheCatalog } from '../fakeEditionServer';
import { launchApp, press, setAppState } from '../launchApp';
import { createDevice } from '../testDevice';

const waitForSnapshot = (device, expected) =>
  waitFor(() => expect(device.widgetStorage.snapshot).toMatchObject(expected));

it('follows the reading progress', async () => {
  const device = await createDevice();
  await launchApp(device, 'read/GEN/1');
  await waitForSnapshot(device, { percentageLabel: '0% read' });

  await press('Mark as read');

  await waitForSnapshot(device, { percentageLabel: '0.1% read' });
});

it('moves on when the date changes', async () => {
  const device = await createDevice();
  await addReflection(device, '2027-03-09');
  await launchApp(device);
  await waitForSnapshot(device, { streakLabel: '1-day streak' });
  await setAppState('background');
  device.setTime('2027-03-11T07:00');

  await setAppState('active');

  await waitForSnapshot(device, { streakLabel: '0-day streak' });
  expect(device.widgetStorage.snapshot.verses[0].localDate).toBe('2027-03-10');
});

describe('after a change of language', () => {
  async function changeToFrench() {
    const device = await createDevice({
      editionIds: ['en-kjv', 'fr-lsg1910'],
      settings: { reminderTime: '07:15' },
    });
    device.reminders.permission = 'granted';
    await cacheCatalog(device);
    await launchApp(device, 'settings/language');
    await waitForSnapshot(device, { percentageLabel: '0% read' });
    device.reminders.scheduled = null;
    await press(/^Français/, 'radio');
    return device;
  }

  it('shows that language’s edition and book names', async () => {
    const device = await changeToFrench();

    const verse = {
      text: expect.stringMatching(/^Verset PSA/),
      reference: expect.stringMatching(/^Psaume /),
    };
    await waitForSnapshot(device, { verses: expect.arrayContaining([expect.objectContaining(verse)]) });
  });

  it('schedules the reminder again', async () => {
    const device = await changeToFrench();

    await waitFor(() => expect(device.reminders.scheduled?.time).toBe('07:15'));
  });
});

it('writes nothing before an edition is installed', async () => {
  const device = await createDevice({ editionIds: [] });
  await launchApp(device);
  await screen.findByRole('button', { name: 'Continue' });

  await setAppState('background');

  expect(device.widgetStorage.snapshot).toBeNull();
});
