import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Backup } from '@/domain/backupFile';
import { restoreBackup, type RestoreChoices } from '@/services/backup/restoreBackup';

import { useReminder } from './useReminder';
import { useServices } from './useServices';
import { useToast } from './useToast';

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
