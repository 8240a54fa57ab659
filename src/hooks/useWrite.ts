import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { RecordType } from '@/domain/records';
import type { Services } from '@/services/Services';

import { useServices } from './useServices';
import { useToast } from './useToast';

export type RunWrite = (write: (services: Services) => Promise<unknown>) => Promise<boolean>;

/** Returns a function that runs a write, tells the reader if it fails, and resolves to whether it committed. */
export function useWrite(): RunWrite {
  const services = useServices();
  const showToast = useToast();
  const { t } = useTranslation();
  return useCallback(
    async (write) => {
      try {
        await write(services);
        return true;
      } catch {
        showToast({ message: t('common.saveFailed'), tone: 'error' });
        return false;
      }
    },
    [services, showToast, t],
  );
}

export type DeleteWithUndo = (
  records: readonly { type: RecordType; id: string }[],
  message: string,
) => Promise<boolean>;

/** Returns a function that soft-deletes records and shows `message` with an undo action. */
export function useDeleteWithUndo(): DeleteWithUndo {
  const runWrite = useWrite();
  const showToast = useToast();
  const { t } = useTranslation();
  return useCallback(
    async (records, message) => {
      const applyToRecords = (method: 'deleteRecord' | 'restoreRecord'): Promise<boolean> =>
        runWrite(({ store }) =>
          store.transact((transaction) =>
            Promise.all(records.map(({ type, id }) => transaction[method](type, id))),
          ),
        );
      const isDeleted = await applyToRecords('deleteRecord');
      if (isDeleted) {
        showToast({
          message,
          action: { label: t('common.undo'), onPress: () => void applyToRecords('restoreRecord') },
        });
      }
      return isDeleted;
    },
    [runWrite, showToast, t],
  );
}
