import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { SharedFile } from '@/platform/PlatformServices';
import { createBackupFile } from '@/services/backup/createBackup';
import { createJournalExport } from '@/services/journalExport';
import type { Services } from '@/services/Services';

import { useSystemDialog } from './useAppLock';
import { useLocalization } from './useLocalization';
import { useActiveEdition } from './usePreferences';
import { useServices } from './useServices';
import { useToast } from './useToast';

interface FileSharing {
  isPending: boolean;
  shareFile: () => void;
}

/** Opens the share sheet with the file of `createFile`, unless that is null. */
function useFileSharing(createFile: (services: Services) => Promise<SharedFile | null>): FileSharing {
  const services = useServices();
  const runSystemDialog = useSystemDialog();
  const showToast = useToast();
  const { t } = useTranslation();
  const { isPending, mutate } = useMutation({
    async mutationFn() {
      const file = await createFile(services);
      if (file) await runSystemDialog(() => services.platform.sharing.shareFile(file));
    },
    onError: () => showToast({ message: t('device.data.shareFailed'), tone: 'error' }),
  });
  return { isPending, shareFile: () => mutate() };
}

export function useJournalExport(): FileSharing {
  const { installedEditions } = useActiveEdition();
  const localization = useLocalization();
  const showToast = useToast();
  return useFileSharing(async (services) => {
    const file = await createJournalExport(services, installedEditions, localization);
    if (!file) showToast({ message: localization.t('device.export.empty'), icon: 'feather' });
    return file;
  });
}

export function useBackupSharing(): FileSharing {
  return useFileSharing(createBackupFile);
}
