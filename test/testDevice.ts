import { randomUUID } from 'node:crypto';
import { copyFileSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import SQLiteAdapter from '@nozbe/watermelondb/adapters/sqlite';
import { createElement } from 'react';
import { TextInput } from 'react-native';

import { getLanguageDirection } from '@/domain/language';
import { getActiveEdition } from '@/services/activeEdition';
import { installPack } from '@/services/editions/installPack';
import { createServices } from '@/services/Services';
import { getSettings, updateSettings } from '@/services/settings';

import { createFileStorage } from '../dev/fakes/createFileStorage';
import { FakeDeviceAuthentication } from '../dev/fakes/FakeDeviceAuthentication';
import { FakeReminders } from '../dev/fakes/FakeReminders';
import { FakeWidgetStorage } from '../dev/fakes/FakeWidgetStorage';
import { computeSha256, getPack } from './packs';

const databaseDirectory = mkdtempSync(path.join(tmpdir(), 'journal-test-'));
afterAll(() => rmSync(databaseDirectory, { recursive: true }));

const refuseConnection = () => {
  throw new TypeError('Network request failed');
};

/** A phone: its SQLite file and platform state outlast a restart of the app. */
class TestDevice {
  databasePath = path.join(databaseDirectory, `${randomUUID()}.db`);
  time = 0;
  languageTags = ['en-US'];
  /** While true, every database commit fails. */
  hasWriteFault = false;
  isOnline = true;
  /** Answers the app's requests: `{ fetch, createWebSocket }`. The default refuses every connection. */
  server = { fetch: refuseConnection, createWebSocket: refuseConnection };
  apiUrl = 'http://127.0.0.1';
  nextDirection = 'ltr';
  colorScheme = null;
  reloadCount = 0;

  files = createFileStorage(new Map());
  secrets = new Map();
  reminders = new FakeReminders();
  widgetStorage = new FakeWidgetStorage();
  deviceAuthentication = new FakeDeviceAuthentication();
  sharing = {
    copyText: jest.fn(async () => undefined),
    shareText: jest.fn(async () => undefined),
    shareFile: jest.fn(async () => undefined),
    pickFile: jest.fn(async () => null),
  };

  private connectionListeners = new Set();
  private cachedServices;
  private onReload = () => undefined;

  /** A connection of the test's own. A running app is not notified of what it writes. */
  get services() {
    return (this.cachedServices ??= createServices(this.createPlatform(), console.error));
  }

  /** `localTime` is like `2027-03-10T23:58`, in the current time zone. */
  setTime(localTime) {
    this.time = new Date(localTime).getTime();
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.connectionListeners.forEach((listener) => listener(isOnline));
  }

  setReloadHandler(handler) {
    this.onReload = handler;
  }

  async getActiveEdition() {
    return getActiveEdition(this.services, (await getSettings(this.services)).editionId);
  }

  listRecords(type) {
    return this.services.store.records.listLive(type);
  }

  createPlatform() {
    return {
      apiUrl: this.apiUrl,
      appVersion: '1.0.0',
      createDatabaseAdapter: (options) => this.createAdapter(options),
      getLanguageTags: () => this.languageTags,
      getFirstWeekday: () => null,
      computeSha256: async (bytes) => computeSha256(bytes),
      setColorScheme: (scheme) => (this.colorScheme = scheme),
      clock: { now: () => this.time },
      deviceAuthentication: this.deviceAuthentication,
      files: this.files,
      layoutDirection: {
        current: this.nextDirection,
        setForNextLaunch: (direction) => (this.nextDirection = direction),
        reloadApp: async () => {
          this.reloadCount += 1;
          this.onReload();
        },
      },
      network: {
        fetch: async (request) => (this.isOnline ? this.server.fetch(request) : refuseConnection()),
        createWebSocket: (url) => (this.isOnline ? this.server.createWebSocket(url) : refuseConnection()),
        subscribeToConnection: (listener) => {
          this.connectionListeners.add(listener);
          listener(this.isOnline);
          return () => this.connectionListeners.delete(listener);
        },
      },
      reminders: this.reminders,
      secureStorage: {
        get: async (key) => this.secrets.get(key) ?? null,
        set: async (key, value) => void this.secrets.set(key, value),
        remove: async (key) => void this.secrets.delete(key),
      },
      sharing: this.sharing,
      widgetStorage: this.widgetStorage,
      TimePicker: ({ label, time, onChange }) =>
        createElement(TextInput, { 'aria-label': label, value: time, onChangeText: onChange }),
    };
  }

  private createAdapter(options) {
    const adapter = new SQLiteAdapter({ ...options, dbName: this.databasePath, jsi: false });
    const commitBatch = adapter.batch.bind(adapter);
    adapter.batch = (operations, callback) =>
      this.hasWriteFault
        ? callback({ error: new Error('database or disk is full') })
        : commitBatch(operations, callback);
    return adapter;
  }
}

const templatePaths = new Map();

/** Installs each set of editions once per test file. */
async function getTemplatePath(editionIds) {
  const key = editionIds.join();
  if (!templatePaths.has(key)) {
    const device = new TestDevice();
    for (const editionId of editionIds) {
      const { bytes, entry } = await getPack(editionId);
      await installPack(device.services, bytes, entry.sha256);
    }
    templatePaths.set(key, device.databasePath);
  }
  return templatePaths.get(key);
}

/**
 * Returns a device past onboarding, with the first of `editionIds` active; no ids give a fresh install.
 * Other options set the device's properties.
 */
export async function createDevice({
  time = '2027-03-10T09:00',
  editionIds = ['en-kjv'],
  settings = {},
  ...properties
} = {}) {
  const device = Object.assign(new TestDevice(), properties);
  device.setTime(time);
  if (editionIds.length > 0) {
    copyFileSync(await getTemplatePath(editionIds), device.databasePath);
    await updateSettings(device.services, { editionId: editionIds[0], ...settings });
    if (settings.uiLanguage) device.nextDirection = getLanguageDirection(settings.uiLanguage);
  }
  return device;
}
