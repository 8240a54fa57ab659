import { toLocalDate } from './localDate';
import { mergeGoalHistory } from './mergeRecords';
import { type ContentRecord, getNextUpdatedAt, type SyncRecord } from './records';

/**
 * `addDeleted` stores a deleted record that no list shows as live. `undelete` concerns a record deleted
 * since the backup, and is applied only when the reader asks.
 */
export type RestoreAction = 'add' | 'update' | 'remove' | 'addDeleted' | 'undelete';

export interface RestoreChange {
  action: RestoreAction;
  /** The version to store. */
  record: ContentRecord;
}

function getActionForNewerBackup(backup: ContentRecord, local: SyncRecord | undefined): RestoreAction {
  const isLocalLive = local?.deletedAt === null;
  if (backup.deletedAt === null) return isLocalLive ? 'update' : 'add';
  return isLocalLive ? 'remove' : 'addDeleted';
}

/** Returns what restoring `backup` does to this device's version of the record, or null for nothing. */
export function planRestoreChange(
  backup: ContentRecord,
  local: SyncRecord | undefined,
  now: number,
): RestoreChange | null {
  if (backup.type === 'milestone' && local?.type === 'milestone' && local.deletedAt === null) {
    if (backup.achievedAt >= local.achievedAt) return null;
    const updatedAt = getNextUpdatedAt(now, local);
    return { action: 'update', record: { ...local, achievedAt: backup.achievedAt, updatedAt } };
  }
  if (!local || backup.updatedAt > local.updatedAt) {
    return { action: getActionForNewerBackup(backup, local), record: backup };
  }
  if (backup.type === 'settings' && local.type === 'settings') {
    // A new phone's settings are newer than any backup, but they know nothing of the earlier days' goals.
    const merged = mergeGoalHistory(local, backup, true, toLocalDate(now));
    if (merged === local) return null;
    return { action: 'update', record: { ...merged, updatedAt: getNextUpdatedAt(now, local) } };
  }
  if (backup.deletedAt !== null || local.deletedAt === null) return null;
  // Until the purge, the deleted version has content that is at least as new as the backup's.
  const content = local.type === 'purged' ? backup : local;
  return {
    action: 'undelete',
    record: { ...content, updatedAt: getNextUpdatedAt(now, local), deletedAt: null },
  };
}
