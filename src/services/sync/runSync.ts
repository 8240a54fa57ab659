import type { StoredRecord } from '@/database/recordRows';
import type { Transaction } from '@/database/Transaction';
import type { RecordType } from '@/domain/records';

import type { ApiSchemas } from '../api/client';
import { ApiError, createAuthorizationHeaders, hasErrorCode, sendRequest } from '../api/sendRequest';
import { ACCOUNT_LINK, type AccountLink, expireSession, loadSession, type Session } from '../auth/session';
import { recordAllMilestones } from '../milestones';
import type { Services } from '../Services';
import { yieldToEventLoop } from '../yieldToEventLoop';
import { listPushBatch } from './pendingRecords';
import { RecordChanges, toRecordKey } from './RecordChanges';
import { hasKnownType, toPushedRecord, toRemoteVersion } from './wireRecords';

type PushResult = ApiSchemas['PushResponse']['results'][number];

/** The reader signed out, or changed the account, during a run. */
class SessionEndedError extends Error {}

class SyncRun {
  private readonly changedTypes = new Set<RecordType>();
  private readonly headers: Record<string, string>;

  constructor(
    private readonly services: Services,
    private readonly session: Session,
  ) {
    this.headers = createAuthorizationHeaders(session.token);
  }

  async execute(): Promise<void> {
    try {
      await this.pullRecords();
      await this.pushRecords();
      await this.transact((transaction, link) =>
        transaction.putDocument(ACCOUNT_LINK, { ...link, sentVersions: {}, lastSyncedAt: transaction.now }),
      );
    } finally {
      // The pages that were committed before a failure are not pulled again.
      if (this.changedTypes.has('reflection') || this.changedTypes.has('chapterRead'))
        await recordAllMilestones(this.services);
    }
  }

  /** Every access is guarded, so that a run in flight cannot carry records from one account to another. */
  private transact<Result>(
    work: (transaction: Transaction, link: AccountLink) => Promise<Result> | Result,
  ): Promise<Result> {
    const { store } = this.services;
    return store.transact(async (transaction) => {
      const link = await store.getDocument(ACCOUNT_LINK);
      if (link?.status !== 'signedIn' || link.deviceId !== this.session.deviceId)
        throw new SessionEndedError();
      return work(transaction, link);
    });
  }

  /** `apply` returns the next cursor, which commits together with its changes. */
  private async applyResponse(
    apply: (changes: RecordChanges, cursor: number) => Promise<number>,
  ): Promise<void> {
    await this.transact(async (transaction, link) => {
      const changes = new RecordChanges(this.services.store.records, transaction, link);
      const cursor = await apply(changes, link.cursor);
      await changes.saveLosingTexts();
      if (cursor !== link.cursor) transaction.putDocument(ACCOUNT_LINK, { ...link, cursor });
      changes.changedTypes.forEach((type) => this.changedTypes.add(type));
    });
  }

  private async pullRecords(): Promise<void> {
    for (;;) {
      const since = await this.transact((_transaction, link) => link.cursor);
      const page = await sendRequest((signal) =>
        this.services.api.GET('/sync/pull', { params: { query: { since } }, headers: this.headers, signal }),
      );
      const versions = page.records.map(toRemoteVersion).filter(hasKnownType);
      await this.applyResponse(async (changes) => {
        await changes.loadRows(versions.map(({ record }) => toRecordKey(record)));
        for (const version of versions) if (!changes.isApplied(version)) changes.applyRemoteVersion(version);
        return page.nextCursor;
      });
      if (!page.hasMore) return;
      await yieldToEventLoop();
    }
  }

  private async pushRecords(): Promise<void> {
    for (;;) {
      const rows = await this.prepareBatch();
      if (rows.length === 0) return;
      const results = await this.sendRows(rows);
      await this.applyResponse(async (changes, cursor) => {
        await changes.loadRows(rows.map(({ record }) => toRecordKey(record)));
        return rows.reduce((nextCursor, { record }, index) => {
          const result = results[index];
          if (!result) throw new ApiError('unavailable');
          if (result.status === 'accepted') changes.acknowledge(record, result.sequence);
          else if (result.status === 'invalid') changes.flagInvalid(record, result.reason);
          else changes.applyRemoteVersion(toRemoteVersion(result.storedRecord));
          // No other change can lie between consecutive sequences, so this one need not be pulled back.
          return result.status === 'accepted' && result.sequence === nextCursor + 1
            ? result.sequence
            : nextCursor;
        }, cursor);
      });
      await yieldToEventLoop();
    }
  }

  /** Commits which versions are about to be sent, so that a pull recognizes them if the response is lost. */
  private prepareBatch(): Promise<StoredRecord[]> {
    return this.transact(async (transaction, link) => {
      const rows = await listPushBatch(this.services);
      const sentVersions = Object.fromEntries(rows.map(({ record }) => [record.id, record.updatedAt]));
      if (rows.length > 0) transaction.putDocument(ACCOUNT_LINK, { ...link, sentVersions });
      return rows;
    });
  }

  /** Returns the results in the order of `rows`. */
  private async sendRows(rows: readonly StoredRecord[]): Promise<PushResult[]> {
    const body = { deviceId: this.session.deviceId, records: rows.map(toPushedRecord) };
    try {
      const { results } = await sendRequest((signal) =>
        this.services.api.POST('/sync/push', { body, headers: this.headers, signal }),
      );
      return results;
    } catch (error) {
      // A record that exceeds the body limit by itself would otherwise block all the others.
      if (rows.length > 1 || !hasErrorCode(error, 'payload_too_large')) throw error;
      return rows.map(({ record }) => ({ id: record.id, status: 'invalid', reason: 'record: too_large' }));
    }
  }
}

/** Pulls, then pushes, until nothing is left. Does nothing when signed out. Runs must not overlap. */
export async function runSync(services: Services): Promise<void> {
  const session = await loadSession(services);
  if (!session) return;
  try {
    await new SyncRun(services, session).execute();
  } catch (error) {
    if (hasErrorCode(error, 'unauthorized')) await expireSession(services, session);
    else if (!(error instanceof SessionEndedError)) throw error;
  }
}
