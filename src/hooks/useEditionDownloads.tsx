import { type ReactNode, useEffect, useState, useSyncExternalStore } from 'react';

import type { Language } from '@/domain/language';
import { cancelDownload, chooseEdition, deleteEdition } from '@/services/editions/editionChoice';
import { type Download, EditionDownloader } from '@/services/editions/EditionDownloader';
import { changeLanguage } from '@/services/editions/languageChoice';

import { createRequiredContext } from './createRequiredContext';
import { useAppStateChange } from './useAppStateChange';
import { useIsOnline } from './useIsOnline';
import { useMissingEdition } from './usePendingEdition';
import { useServices } from './useServices';
import { useWrite } from './useWrite';

const [DownloaderContext, useDownloader] = createRequiredContext<EditionDownloader>('EditionDownloads');

/** Downloads an edition that arrived in Settings by sync, and retries on reconnection and on foreground. */
export function useSyncedEditionDownload(): void {
  const downloader = useDownloader();
  const missingEdition = useMissingEdition();
  const isOnline = useIsOnline();
  const editionId = isOnline && missingEdition && !missingEdition.isChosenLocally ? missingEdition.id : null;

  useEffect(() => {
    if (editionId) void downloader.download(editionId);
  }, [downloader, editionId]);

  useAppStateChange((status) => {
    if (status === 'active' && editionId) void downloader.download(editionId);
  });
}

export function EditionDownloadsProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [downloader] = useState(() => new EditionDownloader(services));
  useEffect(() => downloader.start(), [downloader]);
  return <DownloaderContext value={downloader}>{children}</DownloaderContext>;
}

/** Frees what an interrupted download or install of an earlier launch left behind. */
export function useDownloadCleanup(): void {
  const downloader = useDownloader();
  useEffect(() => void downloader.enqueueCleanup(), [downloader]);
}

/** Returns the edition's running or failed download. */
export function useDownload(editionId: string): Download | undefined {
  const downloader = useDownloader();
  return useSyncExternalStore(downloader.subscribe, () => downloader.getDownload(editionId));
}

/** Each promise resolves to whether the change was stored; a failure is shown in a toast. */
interface EditionActions {
  startDownload: (editionId: string) => void;
  cancelDownload: (editionId: string) => Promise<boolean>;
  chooseEdition: (editionId: string) => Promise<boolean>;
  deleteEdition: (editionId: string) => Promise<boolean>;
  changeLanguage: (language: Language) => Promise<boolean>;
}

export function useEditionActions(): EditionActions {
  const downloader = useDownloader();
  const runWrite = useWrite();
  return {
    startDownload: (editionId) => void downloader.download(editionId),
    cancelDownload: (editionId) => runWrite((services) => cancelDownload(services, downloader, editionId)),
    chooseEdition: (editionId) => runWrite((services) => chooseEdition(services, downloader, editionId)),
    deleteEdition: (editionId) => runWrite((services) => deleteEdition(services, downloader, editionId)),
    changeLanguage: (language) => runWrite((services) => changeLanguage(services, downloader, language)),
  };
}
