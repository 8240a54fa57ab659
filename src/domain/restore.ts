import { toLocalDate } from './localDate';
import { mergeGoalHistory } from './mergeRecords';
import {
  type ContentRecord,
  getNextUpdatedAt,
  type RecordOf,
  type Settings,
  type SyncRecord,
  type TextVersion,
} from './records';
import { describeTextVersion } from './text';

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

/**
 * Returns the deleted TextVersion that keeps the backup's answer when the device has a newer answer for that
 * date which is not an edit of it, as when the reader answers on a new phone before restoring.
 */
export function findSupersededAnswer(
  backup: ContentRecord,
  local: SyncRecord | undefined,
  now: number,
): TextVersion | null {
  if (backup.type !== 'reflection' || local?.type !== 'reflection') return null;
  if (backup.deletedAt !== null || backup.updatedAt > local.updatedAt) return null;
  if (backup.createdAt === local.createdAt || backup.answer === local.answer) return null;
  const { id, content } = describeTextVersion(backup);
  return { ...content, type: 'textVersion', id, updatedAt: now, deletedAt: now };
}

const OFFERED_FIELDS = ['uiLanguage', 'editionId', 'dailyGoal', 'reminderTime'] as const;

export type SettingsChanges = Partial<Pick<Settings, (typeof OFFERED_FIELDS)[number]>>;

export interface SettingsOffer {
  /** The backup's values that differ from the device's. */
  changes: SettingsChanges;
  /** True when the device's settings began on another date, so they are not a later version of the backup's. */
  isNewDevice: boolean;
}

/** Returns the settings that lose to the device's newer ones, such as onboarding's, and that the reader may choose. */
export function findSettingsOffer(
  backup: RecordOf<'settings'>,
  local: RecordOf<'settings'>,
): SettingsOffer | null {
  const changedFields = OFFERED_FIELDS.filter((field) => backup[field] !== local[field]);
  if (backup.updatedAt > local.updatedAt || changedFields.length === 0) return null;
  return {
    changes: Object.fromEntries(changedFields.map((field) => [field, backup[field]])),
    isNewDevice: backup.goalHistory[0]?.localDate !== local.goalHistory[0]?.localDate,
  };
}
