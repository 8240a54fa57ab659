import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { deleteAccount, signOut } from '@/services/auth/signOut';
import { getSettings, updateSettings } from '@/services/settings';

import { addNote, addReflection } from '../factories';
import { launchApp, press, user } from '../launchApp';
import { createErrorResponse, FakeSyncServer } from '../sync/FakeSyncServer';
import {
  createConnectedDevice,
  createSignedInDevice,
  EMAIL,
  getAccountLink,
  interceptNextRequest,
  syncInOrder,
} from '../sync/syncDevices';

const OTHER_EMAIL = 'other@example.com';

let server;
beforeEach(() => {
  server = new FakeSyncServer();
});

async function submitEmail(email = EMAIL) {
  fireEvent.changeText(await screen.findByLabelText('Email address'), email);
  await press('Send code');
}

async function enterCode(email = EMAIL, format = (code) => code) {
  const field = await screen.findByLabelText('Six-digit code');
  fireEvent.changeText(field, format(await server.readCode(email)));
}

const findSyncedStatus = () => screen.findByText('Everything is backed up');

describe('sign-in', () => {
  let device;
  beforeEach(async () => {
    device = await createConnectedDevice(server);
  });

  it("opens from Settings and backs up the device's records", async () => {
    await addNote(device);
    await launchApp(device, 'settings');

    await press(/^Sign in,/);
    await submitEmail(' Reader@Example.com ');
    await enterCode();

    await waitFor(() => expect(server.listRecords(EMAIL, 'note')).toHaveLength(1));
    expect(await screen.findByRole('button', { name: 'Sync now' })).toBeOnTheScreen();
  });

  it('accepts a code in Arabic-Indic digits', async () => {
    await launchApp(device, 'sign-in');
    await submitEmail();

    await enterCode(EMAIL, (code) => code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]));

    expect(await findSyncedStatus()).toBeOnTheScreen();
  });

  it('asks for the mail in the interface language', async () => {
    await updateSettings(device.services, { uiLanguage: 'hr' });
    await launchApp(device, 'sign-in');
    const field = await screen.findByDisplayValue('');

    await user.type(field, EMAIL, { submitEditing: true });

    await screen.findByText(EMAIL);
    expect(server.listRequestBodies('POST /auth/code')).toEqual([{ email: EMAIL, language: 'hr' }]);
  });

  it.each(['reader', 'reader@example.test'])('explains that %s is not a usable address', async (email) => {
    await launchApp(device, 'sign-in');

    await submitEmail(email);

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a full email address/);
  });

  it('takes the right code after a wrong one', async () => {
    await launchApp(device, 'sign-in');
    await submitEmail();
    await enterCode(EMAIL, () => '000000');
    expect(await screen.findByRole('alert')).toHaveTextContent(/wrong or has expired/);

    await enterCode();

    expect(await findSyncedStatus()).toBeOnTheScreen();
  });

  it.each([
    [
      'a rate limit',
      () => createErrorResponse(429, 'rate_limited', { 'Retry-After': '541' }),
      /in 10 minutes/,
    ],
    ['an outage', () => createErrorResponse(503, 'unavailable'), /cannot be reached/],
  ])('explains %s and keeps the address', async (_title, createResponse, expected) => {
    interceptNextRequest(device, '/auth/code', async () => createResponse());
    await launchApp(device, 'sign-in');

    await submitEmail();

    expect(await screen.findByRole('alert')).toHaveTextContent(expected);
    expect(screen.getByLabelText('Email address')).toHaveDisplayValue(EMAIL);
  });

  it('says that it needs a connection', async () => {
    device.isOnline = false;

    await launchApp(device, 'sign-in');

    expect(await screen.findByText(/You are offline/)).toBeOnTheScreen();
  });

  it('sends a new code after the countdown', async () => {
    await launchApp(device, 'sign-in');
    await submitEmail();
    await screen.findByText(/new code in 30 seconds/);

    device.time += 30_000;
    await press('Send a new code');

    expect(await screen.findByText(/new code in 30 seconds/)).toBeOnTheScreen();
    expect(server.listRequestBodies('POST /auth/code')).toHaveLength(2);
  });
});

describe("a device with another account's unsynced note", () => {
  let device;
  beforeEach(async () => {
    device = await createSignedInDevice(server);
    await syncInOrder(device);
    await addNote(device);
    server.revokeAllTokens();
    await syncInOrder(device);
    await launchApp(device, 'sign-in');
    await submitEmail(OTHER_EMAIL);
    await enterCode(OTHER_EMAIL);
    await screen.findByRole('heading', { name: /another account’s journal/ });
  });

  it('pushes nothing and stays signed out on cancel', async () => {
    await press('Cancel');

    await screen.findByLabelText('Email address');
    expect(server.accountsByEmail.get(OTHER_EMAIL).listRecords()).toEqual([]);
    expect(await getAccountLink(device)).toMatchObject({ email: EMAIL, status: 'expired' });
  });

  it('pushes the note on merge', async () => {
    await press('Add it to this account');

    await findSyncedStatus();
    expect(server.listRecords(OTHER_EMAIL, 'note')).toHaveLength(1);
  });

  it('erases the note on removal, after a warning', async () => {
    await press('Remove it from this device');
    await screen.findByText(/^1 change is not backed up/);

    await press('Remove');

    await findSyncedStatus();
    expect(server.listRecords(OTHER_EMAIL, 'note')).toEqual([]);
    expect(await device.listRecords('note')).toEqual([]);
  });
});

describe('the warning before a removal', () => {
  const ONLY_COPY_WARNING = /this may be the only copy of the whole journal/;
  let device;
  beforeEach(async () => {
    device = await createSignedInDevice(server);
    await addNote(device);
    await syncInOrder(device);
  });

  async function openRemovalFromAccount() {
    await launchApp(device, 'settings/account');
    await press(/^Sign out,/);
    await press('Remove from this device');
    await screen.findByRole('button', { name: 'Remove', disabled: false });
  }

  it('names the only copy after another device deleted the account', async () => {
    await deleteAccount((await createSignedInDevice(server)).services);
    await syncInOrder(device);
    await launchApp(device, 'sign-in');
    await submitEmail(OTHER_EMAIL);
    await enterCode(OTHER_EMAIL);

    await press('Remove it from this device');

    expect(await screen.findByText(ONLY_COPY_WARNING)).toBeOnTheScreen();
  });

  it('names the only copy while offline', async () => {
    device.isOnline = false;

    await openRemovalFromAccount();

    expect(screen.getByText(ONLY_COPY_WARNING)).toBeOnTheScreen();
  });

  it('is absent when the server holds everything', async () => {
    await openRemovalFromAccount();

    expect(screen.queryByRole('alert')).toBeNull();
  });
});

describe('a signed-in device', () => {
  let device;
  beforeEach(async () => {
    device = await createSignedInDevice(server);
    await addReflection(device, '2027-03-10', { answer: 'From phone' });
    await syncInOrder(device);
  });

  async function openAccount() {
    await launchApp(device, 'settings/account');
    await findSyncedStatus();
  }

  it('shows the waiting changes and the last sync while offline', async () => {
    await addNote(device);
    device.isOnline = false;

    await launchApp(device, 'settings/account');

    expect(await screen.findByText('1 change waiting')).toBeOnTheScreen();
    expect(screen.getByText(/^Last synced Mar 10, 9:00/)).toBeOnTheScreen();
  });

  it('shows a failure, and recovers with Sync now', async () => {
    device.server.fetch = async () => createErrorResponse(503, 'unavailable');
    await launchApp(device, 'settings/account');
    await screen.findByText('Sync did not finish');
    device.server.fetch = server.fetch;

    await press('Sync now');

    expect(await findSyncedStatus()).toBeOnTheScreen();
  });

  it('opens a refused note from the Account screen', async () => {
    await addNote(device, { text: 'a'.repeat(5001) });
    await launchApp(device, 'settings/account');
    await screen.findByText('Some entries are not backed up');

    await press(/^Note, a+…$/);

    expect(await screen.findByLabelText('Your note')).toHaveDisplayValue('a'.repeat(5001));
  });

  it('gives notice of a 401 and keeps the journal', async () => {
    await launchApp(device, 'journal');
    await waitFor(() => expect(server.listSockets()).toHaveLength(1));

    await act(async () => server.revokeAllTokens());

    expect(await screen.findByText(/^You were signed out/)).toBeOnTheScreen();
    expect(await screen.findByText('From phone')).toBeOnTheScreen();
  });

  it('keeps the journal on sign-out and revokes the token', async () => {
    await openAccount();

    await press(/^Sign out,/);
    await press('Keep on this device');

    await waitFor(() => expect(server.listRequestBodies('DELETE /auth/session')).toHaveLength(1));
    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(await device.listRecords('reflection')).toHaveLength(1);
  });

  it('leaves a usable, empty app after a removal', async () => {
    await openAccount();
    await press(/^Sign out,/);
    await press('Remove from this device');

    await press('Remove');

    await screen.findByRole('button', { name: 'Sign in' });
    await press('Back');
    expect(await screen.findByRole('button', { name: 'Answer' })).toBeOnTheScreen();
    expect(server.listRecords(EMAIL, 'reflection')).toHaveLength(1);
  });

  it('deletes the account after a confirmation', async () => {
    await openAccount();
    await press(/^Delete account,/);

    await press('Delete my account');

    expect(await screen.findByText('Your account was deleted')).toBeOnTheScreen();
    expect(server.accountsByEmail.has(EMAIL)).toBe(false);
  });

  it('stays signed in when the account cannot be deleted', async () => {
    await openAccount();
    interceptNextRequest(device, '/account', async () => createErrorResponse(503, 'unavailable'));
    await press(/^Delete account,/);

    await press('Delete my account');

    expect(await screen.findByRole('alert')).toHaveTextContent(/cannot be reached/);
    expect((await getAccountLink(device)).status).toBe('signedIn');
  });

  it('sends no request once signed out', async () => {
    await signOut(device.services, 'keep');
    await waitFor(() => expect(server.listRequestBodies('DELETE /auth/session')).toHaveLength(1));
    server.requests = [];
    await launchApp(device);

    await press('Save verse');

    await screen.findByText('Verse saved');
    expect(server.requests).toEqual([]);
  });

  describe('during typing', () => {
    let tablet;
    beforeEach(async () => {
      tablet = await createSignedInDevice(server, { time: '2027-03-10T10:00' });
      await syncInOrder(tablet);
      await launchApp(device, 'reflect/2027-03-10');
      fireEvent.changeText(await screen.findByLabelText('Your answer'), 'Still typing');
      await screen.findByText('Draft kept on this phone');
    });

    async function deliverFromTablet() {
      await act(() => syncInOrder(tablet));
      const { cursor } = await getAccountLink(tablet);
      await waitFor(async () => expect((await getAccountLink(device)).cursor).toBe(cursor));
    }

    it('keeps the typed text, and the pulled text as the other version', async () => {
      await addReflection(tablet, '2027-03-10', { answer: 'From tablet' });
      await deliverFromTablet();
      expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Still typing');

      await press('Save');

      await waitFor(() =>
        expect(server.listRecords(EMAIL, 'textVersion')).toMatchObject([{ text: 'From tablet' }]),
      );
      expect(server.listRecords(EMAIL, 'reflection')).toMatchObject([{ answer: 'Still typing' }]);
    });

    it('neither reloads nor loses its edition for pulled settings', async () => {
      await updateSettings(tablet.services, { uiLanguage: 'ar', editionId: 'ar-svd' });

      await deliverFromTablet();

      await waitFor(async () => expect((await getSettings(device.services)).uiLanguage).toBe('ar'));
      expect(device).toMatchObject({ reloadCount: 0, nextDirection: 'ltr' });
      expect(screen.getByLabelText('Your answer')).toHaveDisplayValue('Still typing');
    });
  });
});
