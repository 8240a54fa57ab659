import { defineLocalValue } from '@/database/documents';
import type { Unsubscribe } from '@/platform/PlatformServices';

import type { Services } from '../Services';
import { CACHED_CATALOG, fetchCatalog } from './catalog';
import { DownloadError, type DownloadFailure } from './DownloadError';
import { downloadPack, getPartialFileName } from './downloadPack';
import { installPack } from './installPack';

/** An edition without a state is either installed or was never requested. */
export type DownloadState = { status: 'downloading' } | { status: 'failed'; failure: DownloadFailure };

/** `progress` runs from 0 to 1 over the transfer and the install. */
export type Download = DownloadState & { progress: number };

export const DOWNLOAD_STATES = defineLocalValue<Record<string, DownloadState>>('downloadStates', {});

/** An edition to download as soon as the app has reloaded into the other layout direction. */
export const SCHEDULED_EDITION_ID = defineLocalValue<string | null>('scheduledEditionId', null);

/** The transfer's part of the progress; the rest is the install's. */
const TRANSFER_SHARE = 0.7;

/** Downloads and installs editions one at a time. Memory holds the states too, so a full disk can be reported. */
export class EditionDownloader {
  private readonly downloads = new Map<string, Download>();
  private readonly controllers = new Map<string, AbortController>();
  private readonly listeners = new Set<() => void>();
  private queue: Promise<void> = Promise.resolve();
  private isOnline = true;
  private isRunning = false;
  private hasRestoredStates = false;

  constructor(private readonly services: Services) {}

  /** Restores the previous launch's states. The returned function aborts all work and stores nothing more. */
  start(): Unsubscribe {
    this.isRunning = true;
    const unsubscribe = this.services.platform.network.subscribeToConnection((isOnline) => {
      this.isOnline = isOnline;
    });
    void this.enqueue(() => this.restoreStates());
    void this.enqueue(() => this.downloadScheduledEdition());
    return () => {
      this.isRunning = false;
      unsubscribe();
      this.controllers.forEach((controller) => controller.abort());
      this.controllers.clear();
    };
  }

  getDownload(editionId: string): Download | undefined {
    return this.downloads.get(editionId);
  }

  readonly subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Starts, resumes or updates an edition. Resolves once that has ended; the outcome is in `getDownload`. */
  download(editionId: string): Promise<void> {
    if (this.controllers.has(editionId)) return this.queue;
    const controller = new AbortController();
    this.controllers.set(editionId, controller);
    void this.saveDownload(editionId, { status: 'downloading', progress: 0 });
    void this.enqueue(() => this.runDownload(editionId, controller.signal));
    return this.enqueueCleanup();
  }

  /** Stops a download, or dismisses a failed one, and discards what it has stored. */
  cancel(editionId: string): Promise<void> {
    this.controllers.get(editionId)?.abort();
    this.controllers.delete(editionId);
    void this.saveDownload(editionId, undefined);
    return this.enqueueCleanup();
  }

  async downloadScheduledEdition(): Promise<void> {
    const { store } = this.services;
    const editionId = await store.getDocument(SCHEDULED_EDITION_ID);
    if (editionId === null) return;
    void this.download(editionId);
    await store.putDocument(SCHEDULED_EDITION_ID, null);
  }

  /** Cleanup shares the queue with installs, because it would delete the chapters that one has staged. */
  private enqueue(task: () => Promise<void>): Promise<void> {
    this.queue = this.queue.then(() => (this.isRunning ? task() : undefined)).catch(console.warn);
    return this.queue;
  }

  /** Deletes the files and chapters that no installed edition or resumable download needs. */
  enqueueCleanup(): Promise<void> {
    return this.enqueue(async () => {
      // Before the restore, `downloads` lacks the resumable downloads of the previous launch.
      if (!this.hasRestoredStates) await this.restoreStates();
      const { store, platform } = this.services;
      const catalog = (await store.getDocument(CACHED_CATALOG)) ?? [];
      const resumableNames = catalog.filter(({ id }) => this.downloads.has(id)).map(getPartialFileName);
      for (const name of await platform.files.listNames()) {
        if (!resumableNames.includes(name)) await platform.files.remove(name);
      }
      await store.scripture.deleteUnpublishedPacks();
    });
  }

  private async restoreStates(): Promise<void> {
    const { store } = this.services;
    const [states, catalog, installedEditions] = await Promise.all([
      store.getDocument(DOWNLOAD_STATES),
      store.getDocument(CACHED_CATALOG),
      store.scripture.listEditions(),
    ]);
    // The app can end between an install's commit and the commit that clears its state.
    const currentIds = installedEditions
      .filter(({ sha256 }) => catalog?.some((entry) => entry.sha256 === sha256))
      .map(({ id }) => id);
    for (const [editionId, state] of Object.entries(states)) {
      if (this.downloads.has(editionId) || currentIds.includes(editionId)) continue;
      const failure = state.status === 'failed' ? state.failure : 'interrupted';
      this.setDownload(editionId, { status: 'failed', failure, progress: 0 });
    }
    this.hasRestoredStates = true;
    if (Object.keys(states).length > 0) await this.storeStates();
  }

  private async runDownload(editionId: string, signal: AbortSignal): Promise<void> {
    let outcome: Download | undefined;
    try {
      await this.transferAndInstall(editionId, signal);
    } catch (error) {
      const failure = error instanceof DownloadError ? error.failure : 'storage';
      const isOffline = failure === 'server' && !this.isOnline;
      outcome = { status: 'failed', failure: isOffline ? 'offline' : failure, progress: 0 };
    }
    if (signal.aborted) return;
    this.controllers.delete(editionId);
    await this.saveDownload(editionId, outcome);
  }

  private async transferAndInstall(editionId: string, signal: AbortSignal): Promise<void> {
    const reportProgress = (progress: number): void => {
      if (!signal.aborted) this.setDownload(editionId, { status: 'downloading', progress });
    };
    // A cached entry can hold the hash of a pack that the server has since replaced.
    const edition = (await fetchCatalog(this.services, signal)).find(({ id }) => id === editionId);
    if (!edition) throw new DownloadError('unavailable', `The catalog has no edition ${editionId}`);
    const bytes = await downloadPack(this.services, edition, {
      signal,
      onProgress: (progress) => reportProgress(progress * TRANSFER_SHARE),
    });
    await installPack(this.services, bytes, edition.sha256, {
      expectedId: editionId,
      signal,
      onProgress: (progress) => reportProgress(TRANSFER_SHARE + progress * (1 - TRANSFER_SHARE)),
    });
  }

  private setDownload(editionId: string, download: Download | undefined): void {
    if (download) this.downloads.set(editionId, download);
    else this.downloads.delete(editionId);
    this.listeners.forEach((listener) => listener());
  }

  private saveDownload(editionId: string, download: Download | undefined): Promise<void> {
    this.setDownload(editionId, download);
    return this.storeStates().catch(console.warn);
  }

  private storeStates(): Promise<void> {
    const states = [...this.downloads].map(
      ([editionId, { progress, ...state }]) => [editionId, state] as const,
    );
    return this.services.store.putDocument(DOWNLOAD_STATES, Object.fromEntries(states));
  }
}
