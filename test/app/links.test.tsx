import { act, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { getToday } from '@/services/Services';

import { createEditionServer } from '../fakeEditionServer';
import { launchApp, press } from '../launchApp';
import { createDevice } from '../testDevice';
import { enterText, findField, listDrafts, waitForEditorToClose } from '../writing';

/** Delivers a link to the running app, as a tap on the widget does. */
function openLink(path) {
  const [, listener] = jest.mocked(Linking.addEventListener).mock.lastCall;
  return act(async () => listener({ url: `dailybiblejournal://${path}` }));
}

async function createNewDevice() {
  return createDevice({ editionIds: [], server: await createEditionServer(['en-kjv']) });
}

describe('the widget’s link', () => {
  it('opens Today from another screen', async () => {
    await launchApp(await createDevice(), 'settings/about');

    await openLink('today');

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  });

  it('keeps the text of the editor that it closes', async () => {
    const device = await createDevice();
    await launchApp(device, `reflect/${getToday(device.services)}`);
    await enterText('Half a thought');

    await openLink('today');

    await waitForEditorToClose();
    await waitFor(async () => expect(await listDrafts(device)).toMatchObject([{ text: 'Half a thought' }]));
  });

  it('leaves onboarding open', async () => {
    await launchApp(await createNewDevice());
    await screen.findByRole('button', { name: 'Continue' });

    await openLink('today');

    expect(screen.getByRole('button', { name: 'Continue' })).toBeOnTheScreen();
  });

  it('leads through onboarding to Today when it launches a new install', async () => {
    await launchApp(await createNewDevice(), 'today');

    await press('Continue');

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeSelected();
  });
});

it('does not carry an editor’s text to the passage of another link', async () => {
  await launchApp(await createDevice(), 'note/JHN/3');
  await enterText('About John');

  await openLink('note/GEN/1');

  await waitFor(async () => expect(await findField()).toHaveDisplayValue(''));
});

describe.each(['unknown', 'book/%E0%A4%A', 'library?segment=%'])('the unreadable link %s', (path) => {
  it('launches the app', async () => {
    await launchApp(await createDevice(), path);

    expect(await screen.findByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });

  it('leaves the running app usable', async () => {
    await launchApp(await createDevice());
    await screen.findByRole('tab', { name: 'Today' });

    await openLink(path);

    expect(screen.getByRole('tab', { name: 'Today' })).toBeOnTheScreen();
  });
});

it('leaves out Today’s lower cards below the screen that a link opened', async () => {
  await launchApp(await createDevice(), 'read/PSA/23');
  const options = { includeHiddenElements: true };

  await screen.findByText('Read in context', options);
  await screen.findByText('End of Psalm 23');

  expect(screen.queryByText(/^chapters read$/i, options)).toBeNull();
});

it('fills in Today on the way back from the screen that a link opened', async () => {
  await launchApp(await createDevice(), 'settings/about');

  await press('Back');

  expect(await screen.findByRole('button', { name: 'Start reading, Genesis 1' })).toBeOnTheScreen();
});
