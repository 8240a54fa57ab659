import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Scene } from '../scene';

const BACKUP_PATH = '/settings/backup';
const FROZEN_BACKUP = readFileSync(path.resolve(__dirname, '../../fixtures/backup-version-1.json'));

async function chooseFile(page, t, buffer) {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: t('device.backup.choose') }).click();
  await (await chooser).setFiles({ name: 'backup.json', mimeType: 'application/json', buffer });
}

async function downloadBackup(page, t) {
  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: t('device.backup.create') }).click();
  return readFileSync(await (await download).path());
}

/** Returns a backup with new records, a newer and an older edit, and a delete. */
function editBackup(buffer) {
  const backup = JSON.parse(buffer);
  const [edited, deleted] = backup.records.filter(({ type }) => type === 'reflection');
  Object.assign(edited, { answer: 'Edited', updatedAt: edited.updatedAt + 1 });
  Object.assign(deleted, { deletedAt: deleted.updatedAt + 1, updatedAt: deleted.updatedAt + 1 });
  const ids = backup.records.map(({ id }) => id);
  backup.records.push(...JSON.parse(FROZEN_BACKUP).records.filter(({ id }) => !ids.includes(id)));
  return Buffer.from(JSON.stringify(backup));
}

const getSwitch = (page, title) => page.getByRole('switch', { name: title });

const getReminderSwitch = (page, t) => getSwitch(page, t('device.reminder.title'));
const enableReminder = (page, t) => getReminderSwitch(page, t).click();

export const SCENES: Scene[] = [
  { name: 'about', path: '/settings/about' },
  { name: 'backup', path: BACKUP_PATH, hasReadStates: true },
  {
    name: 'about-licenses',
    path: '/settings/about',
    prepare: (page, t) => page.getByRole('button', { name: t('device.about.fonts') }).click(),
  },
  {
    name: 'backup-invalid',
    path: BACKUP_PATH,
    prepare: (page, t) => chooseFile(page, t, FROZEN_BACKUP.subarray(0, 500)),
    getSubject: (page) => page.getByRole('alert'),
  },
  {
    name: 'restore-preview',
    path: BACKUP_PATH,
    prepare: async (page, t) => chooseFile(page, t, editBackup(await downloadBackup(page, t))),
  },
  {
    name: 'restore-new-phone',
    path: BACKUP_PATH,
    demo: 'empty',
    prepare: (page, t) =>
      chooseFile(
        page,
        t,
        Buffer.from(String(FROZEN_BACKUP).replace('"en"', '"fr"').replaceAll('en-kjv', 'fr-lsg1910')),
      ),
  },
  {
    name: 'restore-up-to-date',
    path: BACKUP_PATH,
    prepare: async (page, t) => chooseFile(page, t, await downloadBackup(page, t)),
  },
  {
    name: 'restore-deleted-since',
    path: BACKUP_PATH,
    demo: 'empty',
    async prepare(page, t) {
      const backup = JSON.parse(FROZEN_BACKUP);
      const records = backup.records
        .filter(({ type }) => type === 'note' || type === 'favorite')
        .map((record) => ({ ...record, updatedAt: record.updatedAt + 1, deletedAt: record.updatedAt + 1 }));
      await chooseFile(page, t, Buffer.from(JSON.stringify({ ...backup, records })));
      await page.getByRole('button', { name: t('device.restore.confirm'), exact: true }).click();
      await page.getByRole('alert').click();
      await chooseFile(page, t, FROZEN_BACKUP);
      await getSwitch(page, t('device.restore.undelete', { count: 2 })).click();
    },
    getSubject: (page) => page.getByRole('switch').last(),
  },
  {
    name: 'reminder-on',
    path: '/settings',
    demo: 'empty',
    prepare: enableReminder,
    getSubject: getReminderSwitch,
  },
  {
    name: 'reminder-denied',
    path: '/settings',
    demo: 'empty',
    async prepare(page, t) {
      await page.evaluate(() => localStorage.setItem('reminderPermission', 'denied'));
      await page.reload();
      await enableReminder(page, t);
    },
    getSubject: (page, t) => page.getByText(t('device.reminder.permissionMissing')),
  },
  {
    name: 'app-locked',
    path: '/settings',
    demo: 'empty',
    async prepare(page, t) {
      page.once('dialog', (dialog) => dialog.accept());
      await getSwitch(page, t('device.lock.title')).click();
      await page.getByRole('switch', { name: t('device.lock.title'), checked: true }).waitFor();
      await page.evaluate(() => {
        Object.defineProperty(document, 'visibilityState', { value: 'hidden' });
        document.dispatchEvent(new Event('visibilitychange'));
      });
    },
  },
  {
    name: 'launch-failed',
    path: '/today',
    demo: 'empty',
    async prepare(page, t) {
      await page.evaluate(() => localStorage.setItem('readFault', 'launch'));
      await page.reload();
      await page.getByText(t('app.recovery.title')).waitFor();
    },
  },
  {
    name: 'widget',
    path: '/today',
    async prepare(page) {
      await page.waitForFunction(() => localStorage.getItem('widgetSnapshot'));
      await page.goto('/preview');
    },
    getSubject: (page) => page.getByTitle('Widget, dark'),
  },
];
