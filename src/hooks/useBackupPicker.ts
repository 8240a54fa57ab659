import { useMutation } from '@tanstack/react-query';

import { type Backup, BackupError, type BackupProblem } from '@/domain/backupFile';
import type { SettingsOffer } from '@/domain/restore';
import {
  getSettingsOffer,
  readBackup,
  type RestoreSummary,
  summarizeRestore,
} from '@/services/backup/restoreBackup';

import { useSystemDialog } from './useAppLock';
import { useServices } from './useServices';

export interface BackupPreview {
  backup: Backup;
  summary: RestoreSummary;
  settingsOffer: SettingsOffer | null;
}

export type PickProblem = BackupProblem | { cause: 'unreadable' };

interface BackupPicker {
  /** Null until a valid backup is picked. */
  preview: BackupPreview | null;
  problem: PickProblem | null;
  isPending: boolean;
  pickBackup: () => void;
  clearBackup: () => void;
}

function toPickProblem(error: Error): PickProblem {
  return error instanceof BackupError ? error.problem : { cause: 'unreadable' };
}

/** Picks, validates and summarizes a backup, and changes nothing. */
export function useBackupPicker(): BackupPicker {
  const services = useServices();
  const runSystemDialog = useSystemDialog();
  const { data, error, isPending, mutate, reset } = useMutation({
    async mutationFn(): Promise<BackupPreview | null> {
      const file = await runSystemDialog(() => services.platform.sharing.pickFile());
      if (!file) return null;
      const backup = await readBackup(file);
      return {
        backup,
        summary: await summarizeRestore(services, backup),
        settingsOffer: await getSettingsOffer(services, backup),
      };
    },
    // The result holds the whole backup.
    gcTime: 0,
  });
  return {
    preview: data ?? null,
    problem: error && toPickProblem(error),
    isPending,
    pickBackup: () => mutate(),
    clearBackup: reset,
  };
}
