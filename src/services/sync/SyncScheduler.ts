import debounce from 'lodash.debounce';

import { RECORD_TABLES } from '@/database/recordTables';
import type { Unsubscribe } from '@/platform/PlatformServices';

import { ApiError } from '../api/sendRequest';
import type { Services } from '../Services';
import { LiveSignal } from './LiveSignal';
import { countWaitingRecords } from './pendingRecords';
import { RetryTimer } from './RetryTimer';
import { runSync } from './runSync';

export const CHANGE_DEBOUNCE_MS = 1_000;
const MAX_CHANGE_DELAY_MS = 10_000;

/** `device` is a failure of the database or of secure storage. */
export type SyncFailure = 'server' | 'accountFull' | 'device';

export interface SyncActivity {
  isSyncing: boolean;
  /** Why the last run failed. */
  failure: SyncFailure | null;
}

export const IDLE_ACTIVITY: SyncActivity = { isSyncing: false, failure: null };

function classifyFailure(error: unknown): SyncFailure {
  if (!(error instanceof ApiError)) return 'device';
  return error.code === 'account_full' ? 'accountFull' : 'server';
}

/** Decides when one signed-in session syncs, and runs one sync at a time. */
export class SyncScheduler {
  private activity = IDLE_ACTIVITY;
  private isRunRequested = false;
  private isStopped = false;
  private isOnline = false;
  private liveSignal: LiveSignal | null = null;
  private readonly unsubscribes: Unsubscribe[];
  private readonly retryTimer = new RetryTimer(() => this.syncNow());
  private readonly handleChange = debounce(() => void this.pushWaitingRecords(), CHANGE_DEBOUNCE_MS, {
    maxWait: MAX_CHANGE_DELAY_MS,
  });

  /** Starts at once. */
  constructor(
    private readonly services: Services,
    private isForeground: boolean,
    private readonly onActivity: (activity: SyncActivity) => void,
  ) {
    this.unsubscribes = [
      services.store.subscribe((source) => {
        if (source in RECORD_TABLES) this.handleChange();
      }),
      services.platform.network.subscribeToConnection((isOnline) => this.setOnline(isOnline)),
    ];
  }

  stop(): void {
    this.isStopped = true;
    this.unsubscribes.forEach((unsubscribe) => unsubscribe());
    this.handleChange.cancel();
    this.retryTimer.cancel();
    this.liveSignal?.close();
  }

  setForeground(isForeground: boolean): void {
    if (isForeground === this.isForeground) return;
    this.isForeground = isForeground;
    this.reconnectLiveSignal();
    if (isForeground) this.syncNow();
    // The system suspends the app within seconds.
    else this.handleChange.flush();
  }

  /** During a run, it schedules one more. */
  syncNow(): void {
    if (this.isStopped || !this.isOnline) return;
    this.retryTimer.cancel();
    if (this.activity.isSyncing) this.isRunRequested = true;
    else void this.run();
  }

  private setOnline(isOnline: boolean): void {
    if (isOnline === this.isOnline) return;
    this.isOnline = isOnline;
    this.retryTimer.reset();
    this.reconnectLiveSignal();
    this.syncNow();
  }

  private reconnectLiveSignal(): void {
    this.liveSignal?.close();
    const shouldConnect = this.isOnline && this.isForeground;
    this.liveSignal = shouldConnect ? new LiveSignal(this.services, () => this.syncNow()) : null;
  }

  /** Sync's own writes also end here, and leave nothing waiting. A change does not cut a backoff short. */
  private async pushWaitingRecords(): Promise<void> {
    // When the count fails, the run reports the database error.
    const hasWaitingRecords = await countWaitingRecords(this.services).then(Boolean, () => true);
    if (hasWaitingRecords && !this.retryTimer.isPending) this.syncNow();
  }

  private async run(): Promise<void> {
    this.isRunRequested = false;
    this.setActivity({ ...this.activity, isSyncing: true });
    const failure = await runSync(this.services).then(() => null, classifyFailure);
    if (this.isStopped) return;
    this.setActivity({ isSyncing: false, failure });
    if (failure) return this.retryTimer.schedule();
    this.retryTimer.reset();
    if (this.isRunRequested) this.syncNow();
  }

  private setActivity(activity: SyncActivity): void {
    this.activity = activity;
    this.onActivity(activity);
  }
}
