import type { FeatherIconName } from '@react-native-vector-icons/feather';
import type { UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/colors';
import { RECORD_TYPES } from '@/database/recordTables';
import { countUnsyncedRecords, countWaitingRecords } from '@/services/sync/pendingRecords';

import { useFormatters } from './useFormatters';
import { useIsOnline } from './useIsOnline';
import { useStoreQuery } from './useStoreQuery';
import { useSync } from './useSync';

const STATE_APPEARANCES = {
  synced: { icon: 'check-circle', tone: 'primary' },
  syncing: { icon: 'refresh-cw', tone: 'primary' },
  waiting: { icon: 'upload-cloud', tone: 'primary' },
  offline: { icon: 'wifi-off', tone: 'accent' },
  refused: { icon: 'alert-circle', tone: 'accent' },
  failed: { icon: 'alert-circle', tone: 'error' },
} as const;

export interface SyncStatus {
  state: keyof typeof STATE_APPEARANCES;
  icon: FeatherIconName;
  tone: Tone;
  title: string;
  /** Null when no change is waiting. */
  waitingText: string | null;
  lastSyncedText: string;
}

export function useUnsyncedCount(): UseQueryResult<number> {
  return useStoreQuery(['unsyncedCount'], RECORD_TYPES, countUnsyncedRecords);
}

export function useSyncStatus(lastSyncedAt: number | null): SyncStatus {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const { isSyncing, failure } = useSync();
  const isOnline = useIsOnline();
  const waitingCount = useStoreQuery(['waitingCount'], RECORD_TYPES, countWaitingRecords).data;
  const unsyncedCount = useUnsyncedCount().data;

  function getState(): SyncStatus['state'] {
    if (!isOnline) return 'offline';
    // Success is not claimed before the counts are read.
    if (isSyncing || waitingCount === undefined || unsyncedCount === undefined) return 'syncing';
    if (failure) return 'failed';
    if (waitingCount > 0 || lastSyncedAt === null) return 'waiting';
    return unsyncedCount > 0 ? 'refused' : 'synced';
  }

  const state = getState();
  return {
    state,
    ...STATE_APPEARANCES[state],
    title: t(`account.status.${state}`),
    waitingText: waitingCount ? t('account.waitingChanges', { count: waitingCount }) : null,
    lastSyncedText:
      lastSyncedAt === null
        ? t('account.neverSynced')
        : t('account.lastSynced', { time: formatTimestamp(lastSyncedAt, 'dateTime') }),
  };
}
