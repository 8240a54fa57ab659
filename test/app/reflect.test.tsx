import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { Store } from '@/database/Store';
import { updateSettings } from '@/services/settings';

import { addReflection } from '../factories';
import { launchApp, press, relaunchApp, setAppState } from '../launchApp';
import { createDevice } from '../testDevice';
import { enterDraft, enterText, findField, listDrafts, saveText, waitForEditorToClose } from '../writing';

async function openReflect(options?) {
  const device = await createDevice(options);
  await launchApp(device);
  await press('Answer');
  await findField();
  return device;
}

describe('drafts', () => {
  it('brings the text back after a kill', async () => {
    const device = await openReflect();
    await enterDraft('Half a thought');

    await relaunchApp(device);
    await press('Continue writing');

    expect(await findField()).toHaveDisplayValue('Half a thought');
  });

  it('does not count a draft as an entry', async () => {
    const device = await openReflect();
    await enterDraft('Half a thought');

    await relaunchApp(device);

    expect(await screen.findByText('0-day streak')).toBeVisible();
    await press('Journal', 'tab');
    expect(await screen.findByText('Your reflections will gather here.')).toBeVisible();
  });

  it('keeps the text when the editor is closed at once', async () => {
    await openReflect();
    await enterText('Half a thought');

    await press('Close');
    await press('Continue writing');

    expect(await findField()).toHaveDisplayValue('Half a thought');
  });

  it('removes the draft when the text is erased', async () => {
    const device = await openReflect();
    await enterDraft('Half a thought');

    await enterText('');

    await waitFor(async () => expect(await listDrafts(device)).toEqual([]));
  });

  it('does not write a draft for a change that arrives during the save', async () => {
    const device = await openReflect();
    await enterDraft('Finished');
    const field = await findField();

    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    fireEvent.changeText(field, 'Finished ');

    await screen.findByText('Reflection saved. 1-day streak!');
    expect(await listDrafts(device)).toEqual([]);
  });

  it('discards a draft after a confirmation', async () => {
    const device = await openReflect();
    await enterDraft('Half a thought');

    await press('Discard draft');
    await press('Erase draft');

    expect(await screen.findByRole('button', { name: 'Answer' })).toBeVisible();
    expect(await listDrafts(device)).toEqual([]);
  });

  it('saves the draft of an earlier date under that date and verse', async () => {
    const device = await openReflect();
    await enterDraft('Half a thought');
    device.setTime('2027-03-13T09:00');
    await relaunchApp(device);

    await press('Unfinished reflection, Wednesday, March 10');
    await saveText('A whole thought');

    expect(await device.listRecords('reflection')).toMatchObject([
      { localDate: '2027-03-10', bookId: 'JHN', chapter: 13, verse: 34, answer: 'A whole thought' },
    ]);
  });

  it('keeps the verse of a draft after a change to an edition that offers another', async () => {
    const device = await openReflect({ time: '2027-03-11T09:00', editionIds: ['en-kjv', 'hr-kok'] });
    await enterDraft('Half a thought');
    await updateSettings(device.services, { editionId: 'hr-kok' });

    await relaunchApp(device);

    expect(await screen.findByText('Proverbs 20:5 · KJV')).toBeVisible();
    await press('Continue writing');
    await findField();
    expect(screen.getByText('Proverbs 20:5 · KJV')).toBeVisible();
  });
});

describe('length', () => {
  it('explains that blank text cannot be saved', async () => {
    await openReflect();

    await enterText(' \n ');

    expect(await screen.findByText('Write a few words to save')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  it('keeps 5,001 characters and explains that they cannot be saved', async () => {
    await openReflect();

    await enterText('a'.repeat(5001));

    expect(await screen.findByText('Shorten by 1 character to save')).toBeVisible();
    expect(screen.getByText('5,001 / 5,000')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    expect(await findField()).toHaveDisplayValue('a'.repeat(5001));
  });

  it('saves 5,000 emoji whole, without the surrounding whitespace', async () => {
    const device = await openReflect();

    await saveText(` ${'🙏'.repeat(5000)}\n`);

    expect(await device.listRecords('reflection')).toMatchObject([{ answer: '🙏'.repeat(5000) }]);
  });
});

describe('write failure', () => {
  it('keeps the editor open with its text and an error', async () => {
    const device = await openReflect();
    await enterDraft('Precious words');
    device.hasWriteFault = true;

    await press('Save');

    expect(await screen.findByText('That could not be saved. Please try again.')).toBeVisible();
    expect(await findField()).toHaveDisplayValue('Precious words');
  });

  it('saves on a second attempt', async () => {
    const device = await openReflect();
    device.hasWriteFault = true;
    await enterText('Precious words');
    await press('Save');
    await screen.findByText('That could not be saved. Please try again.');
    device.hasWriteFault = false;

    await press('Save');

    await waitForEditorToClose();
    expect(await device.listRecords('reflection')).toMatchObject([{ answer: 'Precious words' }]);
  });

  it('writes the draft again on background', async () => {
    const device = await openReflect();
    device.hasWriteFault = true;
    await enterText('Precious words');
    await screen.findByText('The draft could not be kept');
    device.hasWriteFault = false;

    await setAppState('background');

    await waitFor(async () => expect(await listDrafts(device)).toMatchObject([{ text: 'Precious words' }]));
  });

  it('asks before leaving text that has no draft', async () => {
    const device = await openReflect();
    device.hasWriteFault = true;
    await enterText('Precious words');
    await screen.findByText('The draft could not be kept');

    await press('Close');

    expect(await screen.findByText('Leave without your words?')).toBeVisible();
    await press('Leave anyway');
    await waitForEditorToClose();
  });
});

it('dates a reflection by the moment that the editor opened', async () => {
  const device = await openReflect({ time: '2027-03-10T23:58' });
  device.setTime('2027-03-11T00:02');
  await setAppState('active');

  await saveText('Just before midnight');

  expect(await screen.findByText('Proverbs 20:5 · KJV')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Answer' })).toBeVisible();
  expect(await device.listRecords('reflection')).toMatchObject([
    { localDate: '2027-03-10', bookId: 'JHN', chapter: 13, verse: 34 },
  ]);
});

it('leaves the field as typed when other text arrives, and keeps that text on save', async () => {
  const subscribe = jest.spyOn(Store.prototype, 'subscribe');
  const device = await openReflect();
  const runningApp = { services: { store: subscribe.mock.contexts[0] } };
  subscribe.mockRestore();
  await enterDraft('From phone');

  await act(() => addReflection(runningApp, '2027-03-10', { answer: 'From tablet' }));
  expect(await findField()).toHaveDisplayValue('From phone');
  await press('Save');

  await waitForEditorToClose();
  expect(await device.listRecords('reflection')).toMatchObject([{ answer: 'From phone' }]);
  expect(await device.listRecords('textVersion')).toMatchObject([{ text: 'From tablet' }]);
});

it('takes the direction of the field from its text', async () => {
  await openReflect();

  await enterDraft('سلام');

  expect(await findField()).toHaveStyle({ writingDirection: 'rtl', textAlign: 'right' });
});

it.each(['2027-03-09', '2027-03-11', 'nonsense'])('does not start a reflection for %s', async (localDate) => {
  await launchApp(await createDevice(), `reflect/${localDate}`);

  expect(await screen.findByText('No reflection on this day')).toBeVisible();
});
