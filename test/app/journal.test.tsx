import { screen, waitFor } from '@testing-library/react-native';

import { addReflection, addReflections } from '../factories';
import { launchApp, press } from '../launchApp';
import { createDevice } from '../testDevice';
import { addVersion, enterDraft, findField, saveText } from '../writing';

async function launchWithReflections(localDates, path) {
  const device = await createDevice();
  await addReflections(device, localDates);
  await launchApp(device, path);
  return device;
}

describe('list', () => {
  it('groups entries by month, newest first, with counts', async () => {
    await launchWithReflections(['2027-02-27', '2027-03-09', '2027-02-28'], 'journal');

    const texts = await screen.findAllByText(/^(Written on .*|\w+ 2027|\d reflections?)$/);

    expect(texts.map(({ props }) => props.children)).toEqual([
      'March 2027',
      '1 reflection',
      'Written on 2027-03-09',
      'February 2027',
      '2 reflections',
      'Written on 2027-02-28',
      'Written on 2027-02-27',
    ]);
  });

  it('lists the first of a month under that month west of Greenwich', async () => {
    setTimeZone('America/Sao_Paulo');

    await launchWithReflections(['2027-03-01'], 'journal');

    expect(await screen.findByRole('heading', { name: 'March 2027' })).toBeVisible();
  });

  it('lists a date later than today', async () => {
    await launchWithReflections(['2027-03-11'], 'journal');

    expect(await screen.findByText('Written on 2027-03-11')).toBeVisible();
  });

  it('leads from the empty state to today’s question', async () => {
    await launchWithReflections([], 'journal');

    await press('Answer today’s question');

    expect(await findField()).toBeVisible();
  });

  it('opens a reflection from the week strip', async () => {
    await launchWithReflections(['2027-03-08'], 'journal');

    await press('Read the reflection of Monday, March 8');

    expect(await screen.findByText(/^For God so loved the world/)).toBeVisible();
  });
});

describe('reflection', () => {
  it('keeps the date of an edited reflection', async () => {
    const device = await launchWithReflections(['2027-02-01'], 'reflection/2027-02-01');

    await press('Edit reflection');
    await saveText('Reconsidered');

    expect(await screen.findByText('Reconsidered')).toBeVisible();
    expect(await device.listRecords('reflection')).toMatchObject([{ localDate: '2027-02-01' }]);
  });

  it('points to unsaved changes', async () => {
    await launchWithReflections(['2027-02-01'], 'reflection/2027-02-01');
    await press('Edit reflection');
    await enterDraft('Reconsidering');

    await press('Close');

    expect(await screen.findByText('You have changes that are not saved yet.')).toBeVisible();
  });

  it('deletes nothing when the confirmation is cancelled', async () => {
    const device = await launchWithReflections(['2027-03-10'], 'reflection/2027-03-10');

    await press('Delete reflection');
    await press('Cancel');

    expect(await device.listRecords('reflection')).toHaveLength(1);
  });

  it('drops the streak on delete and restores it on undo', async () => {
    await launchWithReflections(['2027-03-10'], 'reflection/2027-03-10');

    await press('Delete reflection');
    await press('Delete');
    expect(await screen.findByText('0-day streak')).toBeVisible();

    await press('Undo');
    expect(await screen.findByText('1-day streak')).toBeVisible();
  });

  it('explains a link to a date without a reflection', async () => {
    await launchWithReflections([], 'reflection/2027-13-45');

    expect(await screen.findByText('No reflection on this day')).toBeVisible();
  });
});

describe('other version', () => {
  async function launchWithConflict(path = 'reflection/2027-03-09') {
    const device = await createDevice();
    const reflection = await addReflection(device, '2027-03-09', { answer: 'From phone' });
    await addVersion(device, reflection, { answer: 'From tablet' });
    await launchApp(device, path);
    return device;
  }

  it('is marked in the list', async () => {
    await launchWithConflict('journal');

    expect(await screen.findByRole('button', { name: /Other version.*From phone$/ })).toBeVisible();
  });

  it('is one press away from Today', async () => {
    const device = await createDevice();
    await addVersion(device, await addReflection(device, '2027-03-10'), { answer: 'From tablet' });
    await launchApp(device);

    await press('Other version');

    expect(await screen.findByText('From tablet')).toBeVisible();
  });

  it('changes places with the answer when kept', async () => {
    const device = await launchWithConflict();

    await press('Keep this one');

    await screen.findByText(/^Kept\./);
    expect(await device.listRecords('reflection')).toMatchObject([{ answer: 'From tablet' }]);
    expect(await device.listRecords('textVersion')).toMatchObject([{ text: 'From phone' }]);
  });

  it('can be discarded, with undo', async () => {
    await launchWithConflict();

    await press('Discard this version');
    await waitFor(() => expect(screen.queryByText('From tablet')).toBeNull());

    await press('Undo');
    expect(await screen.findByText('From tablet')).toBeVisible();
  });
});

describe('calendar', () => {
  it('opens a reflection of an earlier month', async () => {
    await launchWithReflections(['2027-02-14'], 'journal');
    await press('Calendar');

    await press('Previous month');
    await press('Read the reflection of Sunday, February 14');

    expect(await screen.findByText('Sunday, February 14, 2027')).toBeVisible();
  });

  it('stops a step of a year at the first reflection', async () => {
    await launchWithReflections(['2025-11-02'], 'journal/calendar');

    await press('Previous year');
    await press('Previous year');

    expect(await screen.findByText('Written on 2025-11-02')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  });
});
