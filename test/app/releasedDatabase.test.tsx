import { readFileSync } from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';
import Sqlite from 'better-sqlite3';

import { LAST_READY_EDITION_ID } from '@/services/activeEdition';
import { IS_APP_LOCK_ENABLED } from '@/services/appLock';
import { loadSession } from '@/services/auth/session';
import { CACHED_CATALOG } from '@/services/editions/catalog';
import { DOWNLOAD_STATES } from '@/services/editions/EditionDownloader';
import { RECENT_SEARCHES } from '@/services/search/recentSearches';
import { APPEARANCE } from '@/services/settings';

import { FROZEN_BACKUP, listAllStored, SPECIAL_TEXT } from '../backups';
import { launchApp } from '../launchApp';
import { searchOn } from '../searchDriver';
import { getAccountLink } from '../sync/syncDevices';
import { createDevice } from '../testDevice';
import { findField } from '../writing';

/** Holds the frozen backup's records and a purged note, all synced, and a later change of edition that is not. */
const FROZEN_DATABASE = readFileSync(path.join(__dirname, '../fixtures/database-version-1.sql'), 'utf8');
const DEVICE_ID = 'c49beb82-603d-4286-a942-00ea20f0ede0';

let device;
beforeEach(async () => {
  device = await createDevice({ editionIds: [], time: '2026-03-10T10:00', isOnline: false });
  new Sqlite(device.databasePath).exec(FROZEN_DATABASE).close();
  device.secrets.set('sessionToken', 'stored-token').set('deviceId', DEVICE_ID);
});

describe('a version-1 database', () => {
  it('keeps every record', async () => {
    const expectedRecords = JSON.parse(FROZEN_BACKUP).records.map((record) =>
      record.type === 'settings' ? { ...record, editionId: 'en-dra', updatedAt: 1773133200000 } : record,
    );
    const purgedNote = {
      type: 'purged',
      recordType: 'note',
      id: '911ec2b3-f09f-40f9-8864-8d7beafc02fc',
      updatedAt: 1767603600001,
      deletedAt: 1767603600001,
    };

    const records = (await listAllStored(device)).map(({ record }) => record);

    expect(new Set(records)).toEqual(new Set([...expectedRecords, purgedNote]));
  });

  it('keeps the unsynced change queued', async () => {
    const unsynced = (await listAllStored(device)).filter(({ needsPush }) => needsPush);

    expect(unsynced).toMatchObject([{ record: { type: 'settings' }, baseSequence: 10 }]);
  });

  it('stays signed in', async () => {
    expect(await loadSession(device.services)).toEqual({ token: 'stored-token', deviceId: DEVICE_ID });
    expect(await getAccountLink(device)).toMatchObject({ email: 'reader@example.com', cursor: 12 });
  });

  it.each([
    ['appearance', APPEARANCE, { theme: 'sepia', textScale: 1.2, typeface: 'sans' }],
    ['app lock', IS_APP_LOCK_ENABLED, true],
    ['recent searches', RECENT_SEARCHES, ['café']],
    ['last ready edition', LAST_READY_EDITION_ID, 'en-dra'],
    ['download states', DOWNLOAD_STATES, { 'en-bbe': { status: 'failed', failure: 'offline' } }],
    ['cached catalog', CACHED_CATALOG, [expect.objectContaining({ id: 'en-dra', testaments: ['OT', 'NT'] })]],
  ])('keeps the %s', async (_name, key, expected) => {
    expect(await device.services.store.getDocument(key)).toEqual(expected);
  });

  it.each([
    ['reflect/2026-03-09', 'An unsaved edit'],
    ['note/PSA/23?verse=1', 'An unsaved note'],
  ])('opens %s with its draft', async (link, text) => {
    await launchApp(device, link);

    expect(await findField()).toHaveDisplayValue(text);
  });

  it('shows a reflection with its verse and its other version', async () => {
    await launchApp(device, 'reflection/2026-03-09');

    expect(await screen.findByText(SPECIAL_TEXT, { normalizer: (text) => text })).toBeOnTheScreen();
    expect(screen.getByText('A made-up verse about a naïve café.')).toBeOnTheScreen();
    expect(await screen.findByText('From tablet')).toBeOnTheScreen();
  });

  it('lists a deleted reflection for the rest of its retention period', async () => {
    await launchApp(device, 'settings/recently-deleted');

    expect(await screen.findByText('Deleted, and still restorable')).toBeOnTheScreen();
    expect(screen.getByText('30 days left')).toBeOnTheScreen();
  });

  it('reads the installed edition offline', async () => {
    await launchApp(device, 'read/PSA/23');

    const verses = await screen.findAllByRole('button', { name: /^\d / });

    expect(verses.map(({ props }) => props.accessibilityLabel)).toEqual([
      '1 A renumbered verse.',
      '2 The first half,',
      '3 and the second half.',
    ]);
    expect(screen.getByText('A made-up title.')).toBeOnTheScreen();
  });

  it.each([
    ['search', 'naïve', /^John 3:16, /],
    ['journal/search', 'schön', /Und es ward Licht/],
  ])('finds its text in %s', async (link, text, name) => {
    await searchOn(device, text, link);

    expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
  });
});
