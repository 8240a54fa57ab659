import { appendGoalChange } from './dailyGoal';
import type { LocalDate } from './localDate';
import { getNextUpdatedAt, getRecordType, type RecordOf, type SyncRecord } from './records';
import { getRecordText, isTextRecord, type TextRecord } from './text';

/** One version of a record, and the device that wrote it. */
export interface RecordVersion {
  record: SyncRecord;
  deviceId: string;
}

export interface LocalVersion extends RecordVersion {
  /** 0 when this version does not derive from one in the account. */
  baseSequence: number;
  /** The `updatedAt` of the version that this database last sent, while no response to it has arrived. */
  sentUpdatedAt: number | undefined;
}

/** Text that must be kept as a TextVersion. */
export interface LosingText {
  record: TextRecord;
  /** True lists it in Recently deleted; false shows it as an "Other version". */
  isDeleted: boolean;
}

export interface MergeResult {
  record: SyncRecord;
  /** False when the server already holds `record`. */
  needsPush: boolean;
  losingText: LosingText | null;
}

type SettingsRecord = RecordOf<'settings'>;

function findLosingText(winner: SyncRecord, loser: SyncRecord): LosingText | null {
  if (!isTextRecord(loser)) return null;
  if (isTextRecord(winner) && getRecordText(winner) === getRecordText(loser)) return null;
  return { record: loser, isDeleted: winner.deletedAt !== null || loser.deletedAt !== null };
}

/** Live is 2, deleted 1 and purged 0. */
function getRetentionRank(record: SyncRecord): number {
  if (record.type === 'purged') return 0;
  return record.deletedAt === null ? 2 : 1;
}

/** Positive when a rule of the record type prefers `local`, negative for `remote`, and 0 for neither. */
function compareByType(local: SyncRecord, remote: SyncRecord): number {
  const type = getRecordType(local);
  if (type !== 'textVersion' && type !== 'milestone') return 0;
  // A TextVersion's id repeats when the same text loses again, and an earlier discard must not erase it.
  const rankDifference = getRetentionRank(local) - getRetentionRank(remote);
  if (rankDifference !== 0 || local.type !== 'milestone' || remote.type !== 'milestone')
    return rankDifference;
  return remote.achievedAt - local.achievedAt;
}

function isLocalNewer(local: RecordVersion, remote: RecordVersion): boolean {
  const timeDifference = local.record.updatedAt - remote.record.updatedAt;
  return timeDifference === 0 ? local.deviceId > remote.deviceId : timeDifference > 0;
}

/** The purge keeps the timestamps, so they identify the delete that a purged record came from. */
function isSameDelete(first: SyncRecord, second: SyncRecord): boolean {
  const isEitherPurged = first.type === 'purged' || second.type === 'purged';
  return isEitherPurged && first.updatedAt === second.updatedAt && first.deletedAt === second.deletedAt;
}

/** Adds the goals of `loser`, so that a past day keeps the goal that held on it. */
export function mergeGoalHistory(
  winner: SettingsRecord,
  loser: SettingsRecord,
  isFirstSync: boolean,
  today: LocalDate,
): SettingsRecord {
  const winnerDates = new Set(winner.goalHistory.map(({ localDate }) => localDate));
  // A goal picked in onboarding must not redraw the days that the account already covers.
  const endDate = isFirstSync ? (winner.goalHistory[0]?.localDate ?? today) : today;
  const addedChanges = loser.goalHistory.filter(
    ({ localDate }) => localDate < endDate && !winnerDates.has(localDate),
  );
  if (addedChanges.length === 0) return winner;
  const changes = [...winner.goalHistory, ...addedChanges].sort((first, second) =>
    first.localDate < second.localDate ? -1 : 1,
  );
  return {
    ...winner,
    goalHistory: appendGoalChange(changes, { localDate: today, dailyGoal: winner.dailyGoal }),
    updatedAt: getNextUpdatedAt(winner.updatedAt, loser),
  };
}

/** Resolves the server's version of a record against a local one that has not been acknowledged. */
export function mergeRecords(local: LocalVersion, remote: RecordVersion, today: LocalDate): MergeResult {
  if (isSameDelete(local.record, remote.record)) {
    const record = local.record.type === 'purged' ? local.record : remote.record;
    return { record, needsPush: false, losingText: null };
  }
  // The response to a push was lost, so `local` is that version or an edit of it. The device id alone does not
  // prove this: a database restored from a system backup lacks what the device pushed after that backup.
  if (local.deviceId === remote.deviceId && local.sentUpdatedAt === remote.record.updatedAt) {
    const needsPush = local.record.updatedAt > remote.record.updatedAt;
    return { record: local.record, needsPush, losingText: null };
  }

  const isFirstSettingsSync = remote.record.type === 'settings' && local.baseSequence === 0;
  const typeOrder = compareByType(local.record, remote.record);
  const isLocalWinner =
    !isFirstSettingsSync && (typeOrder === 0 ? isLocalNewer(local, remote) : typeOrder > 0);
  const [winner, loser] = isLocalWinner ? [local.record, remote.record] : [remote.record, local.record];
  const losingText = findLosingText(winner, loser);
  let record = winner;
  if (winner.type === 'settings' && loser.type === 'settings') {
    record = mergeGoalHistory(winner, loser, isFirstSettingsSync, today);
  } else if (losingText && winner.updatedAt === loser.updatedAt) {
    // An open editor detects replaced text by `updatedAt`, so the winner of a tie must not share it.
    record = { ...winner, updatedAt: winner.updatedAt + 1 };
  }
  return { record, needsPush: record !== remote.record, losingText };
}
