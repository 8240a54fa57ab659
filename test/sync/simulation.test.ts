import { millisecondsInDay, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';

import { RETENTION_DAYS } from '@/constants/limits';
import { createKeyedId } from '@/domain/records';
import { ApiError } from '@/services/api/sendRequest';
import { signOut } from '@/services/auth/signOut';
import { keepVersion } from '@/services/journal/textRecords';
import { purgeExpiredRecords } from '@/services/purge';
import { updateSettings } from '@/services/settings';
import { countUnsyncedRecords } from '@/services/sync/pendingRecords';
import { runSync } from '@/services/sync/runSync';

import { addHighlight, addReflection, deleteRecord, saveRecord } from '../factories';
import { FakeSyncServer } from './FakeSyncServer';
import {
  createSignedInDevice,
  createSystemBackup,
  interceptNextRequest,
  listAllRecords,
  loseNextResponse,
  signIn,
  syncInOrder,
} from './syncDevices';

const RUN_COUNT = Number(process.env.SIMULATION_RUNS ?? 40);
const RETENTION_MS = RETENTION_DAYS * millisecondsInDay;
const TEXT_TYPES = ['reflection', 'note', 'textVersion'];
/** Few targets make conflicts frequent. The last is never deleted, so each of its texts must stay live. */
const TARGETS = [
  { type: 'note', id: createKeyedId('note', 'shared'), canDelete: true },
  {
    type: 'reflection',
    id: createKeyedId('reflection', '2027-03-09'),
    localDate: '2027-03-09',
    canDelete: true,
  },
  {
    type: 'reflection',
    id: createKeyedId('reflection', '2027-03-10'),
    localDate: '2027-03-10',
    canDelete: false,
  },
];

const getText = (record) => record.answer ?? record.text;

class Simulation {
  server = new FakeSyncServer();
  devices = [];
  /** The target of each committed text that no reader has replaced or deleted while looking at it. */
  requiredTexts = new Map();
  /** When each text was first listed in a device's Recently deleted. */
  deletionTimes = new Map();
  /** The function that restores each device's last system backup. */
  backupRestorers = new Map();
  textCount = 0;

  advanceTime(duration) {
    for (const clockOwner of [this.server, ...this.devices]) clockOwner.time += duration;
  }

  async releaseVisibleText(device, { type, id }) {
    const visible = await device.services.store.records.findLive(type, id);
    if (visible) this.requiredTexts.delete(getText(visible));
  }

  async editRecord(device, target) {
    const text = `Text ${++this.textCount}`;
    await this.releaseVisibleText(device, target);
    if (target.type === 'reflection') await addReflection(device, target.localDate, { answer: text });
    else
      await saveRecord(device, 'note', target.id, {
        bookId: 'JHN',
        chapter: 3,
        verse: 16,
        text,
        createdAt: 0,
      });
    this.requiredTexts.set(text, target);
  }

  async removeRecord(device, record) {
    await this.releaseVisibleText(device, record);
    await deleteRecord(device, record);
  }

  async syncDevice(device) {
    try {
      await runSync(device.services);
    } catch (error) {
      if (!(error instanceof ApiError) || error.code !== 'unreachable') throw error;
    } finally {
      device.server.fetch = this.server.fetch;
    }
    await this.recordDeletionTimes(device);
  }

  async recordDeletionTimes(device) {
    for (const record of await listAllRecords(device, TEXT_TYPES)) {
      if (record.deletedAt !== null && !this.deletionTimes.has(getText(record)))
        this.deletionTimes.set(getText(record), this.server.time);
    }
  }

  /** `concurrentWork` runs after the device has read its rows and before the server receives them. */
  syncWithConcurrentWork(device, concurrentWork) {
    interceptNextRequest(device, '/sync/push', async (_request, forward) => {
      await concurrentWork();
      return forward();
    });
    return this.syncDevice(device);
  }

  listLostTexts(records) {
    const isKept = ([text, target]) => {
      const copies = records.filter((record) => getText(record) === text);
      if (!target.canDelete) return copies.some(({ deletedAt }) => deletedAt === null);
      return copies.length > 0 || this.server.time - this.deletionTimes.get(text) >= RETENTION_MS;
    };
    return [...this.requiredTexts].filter((entry) => !isKept(entry)).map(([text]) => text);
  }
}

const ACTIONS = {
  edit: (simulation, device, target) => simulation.editRecord(device, target),
  delete: (simulation, device, target) => target.canDelete && simulation.removeRecord(device, target),
  restore: (_simulation, device, { type, id }) =>
    device.services.store.transact((transaction) => transaction.restoreRecord(type, id)),
  async discardVersion(simulation, device) {
    const [version] = await device.listRecords('textVersion');
    if (version) await simulation.removeRecord(device, version);
  },
  async keepVersion(_simulation, device) {
    const [version] = await device.listRecords('textVersion');
    if (version) await keepVersion(device.services, version);
  },
  highlight: (_simulation, device, target) =>
    addHighlight(device, 'JHN 3:16', target.canDelete ? 'blue' : 'pink'),
  changeGoal: (_simulation, device, target) =>
    updateSettings(device.services, { dailyGoal: TARGETS.indexOf(target) + 1 }),
  sync: (simulation, device) => simulation.syncDevice(device),
  toggleConnection: (_simulation, device) => device.setOnline(!device.isOnline),
  losePushResponse(simulation, device) {
    loseNextResponse(device, '/sync/push');
    return simulation.syncDevice(device);
  },
  editDuringPush: (simulation, device, target) =>
    simulation.syncWithConcurrentWork(device, () => simulation.editRecord(device, target)),
  raceAnotherDevice(simulation, device) {
    const other = simulation.devices.at(simulation.devices.indexOf(device) - 1);
    return simulation.syncWithConcurrentWork(device, () => simulation.syncDevice(other));
  },
  async signInAgain(simulation, device) {
    if (!device.isOnline) return;
    await signOut(device.services, 'keep');
    await signIn(device, simulation.server);
  },
  async backUpSystem(simulation, device) {
    simulation.backupRestorers.set(device, await createSystemBackup(device));
  },
  /** Syncs first, because a restore erases whatever exists only on the device. */
  async restoreSystem(simulation, device) {
    if (!device.isOnline) return;
    await simulation.syncDevice(device);
    await simulation.backupRestorers.get(device)?.();
  },
  async purgeAfterTwentyDays(simulation, device) {
    simulation.advanceTime(20 * millisecondsInDay);
    simulation.server.purgeDeletedRecords();
    await purgeExpiredRecords(device.services);
  },
};

const stepArbitrary = fc.record({
  action: fc.constantFrom(...Object.keys(ACTIONS), ...Array(4).fill('edit'), ...Array(3).fill('sync')),
  deviceIndex: fc.nat(2),
  targetIndex: fc.nat(TARGETS.length - 1),
  elapsedMinutes: fc.nat(1),
});
const skewArbitrary = fc.constantFrom(
  0,
  -5 * millisecondsInMinute,
  365 * millisecondsInDay,
  -365 * millisecondsInDay,
);

async function runSimulation(clockSkews, steps) {
  const simulation = new Simulation();
  const { devices, server } = simulation;
  for (const skew of clockSkews) {
    const device = await createSignedInDevice(server, { editionIds: [], databasePath: ':memory:' });
    device.time += skew;
    devices.push(device);
  }
  for (const { action, deviceIndex, targetIndex, elapsedMinutes } of steps) {
    simulation.advanceTime(elapsedMinutes * millisecondsInMinute);
    await ACTIONS[action](simulation, devices[deviceIndex], TARGETS[targetIndex]);
  }
  devices.forEach((device) => device.setOnline(true));
  await syncInOrder(...devices, ...devices);
  return simulation;
}

/** Each device purges on its own schedule, so only the timestamps of a deleted record must agree. */
function omitDeletedContent(record) {
  const { id, updatedAt, deletedAt } = record;
  return deletedAt === null ? record : { id, updatedAt, deletedAt };
}

it(
  'converges and loses no text on three devices',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(skewArbitrary, { minLength: 3, maxLength: 3 }),
        fc.array(stepArbitrary, { maxLength: 120, size: 'max' }),
        async (clockSkews, steps) => {
          const simulation = await runSimulation(clockSkews, steps);

          const recordLists = await Promise.all(simulation.devices.map((device) => listAllRecords(device)));
          for (const [index, records] of recordLists.entries()) {
            expect(await countUnsyncedRecords(simulation.devices[index].services)).toBe(0);
            expect(records.map(omitDeletedContent)).toEqual(recordLists[0].map(omitDeletedContent));
            expect(simulation.listLostTexts(records)).toEqual([]);
          }
        },
      ),
      { numRuns: RUN_COUNT },
    ),
  RUN_COUNT * 10_000,
);
