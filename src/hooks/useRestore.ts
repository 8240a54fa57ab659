import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { type Backup, BackupError, type BackupProblem } from '@/domain/backupFile';
import type { SettingsOffer } from '@/domain/restore';
import {
  getSettingsOffer,
  readBackup,
  restoreBackup,
  type RestoreChoices,
  type RestoreSummary,
  summarizeRestore,
} from '@/services/backup/restoreBackup';

import { useSystemDialog } from './useAppLock';
import { useReminder } from './useReminder';
import { useServices } from './useServices';
import { useToast } from './useToast';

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

interface Restore {
  /** From 0 to 1 while the restore runs, and otherwise null. */
  progress: number | null;
  startRestore: (choices: RestoreChoices) => void;
}

/** The restore goes on, and reports its outcome, when the reader leaves the screen. */
export function useRestore(backup: Backup, onRestored: () => void): Restore {
  const services = useServices();
  const showToast = useToast();
  const { t } = useTranslation();
  const { enableReminder } = useReminder();
  const [progress, setProgress] = useState(0);
  const { isPending, mutate } = useMutation({
    mutationFn: (choices: RestoreChoices) =>
      restoreBackup(services, backup, { ...choices, onProgress: setProgress }),
    onMutate: () => setProgress(0),
    onSuccess(_, { settingsChanges }) {
      showToast({ message: t('device.restore.done'), icon: 'check-circle' });
      // A new phone has not yet been asked to allow notifications.
      if (settingsChanges?.reminderTime) enableReminder();
    },
    onError: () => showToast({ message: t('device.restore.failed'), tone: 'error' }),
    gcTime: 0,
  });
  return {
    progress: isPending ? progress : null,
    startRestore: (choices) => mutate(choices, { onSuccess: onRestored }),
  };
}
