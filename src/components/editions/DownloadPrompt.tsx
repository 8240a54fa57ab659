import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { CONTENT_COLUMN } from '@/constants/design';
import { useCachedEdition } from '@/hooks/useCatalog';
import { useDownload, useEditionActions } from '@/hooks/useEditionDownloads';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useActiveEdition } from '@/hooks/usePreferences';

import { EmptyState } from '../EmptyState';
import { useListContentStyle } from '../Screen';
import { DownloadFailureBanner } from './DownloadFailureBanner';
import { DownloadRing } from './DownloadRing';

/** Fills the space of a chapter whose edition is not installed, and scrolls itself. */
export function DownloadPrompt({ editionId }: { editionId: string }): ReactNode {
  const { t } = useTranslation();
  const paddingStyle = useListContentStyle();
  const { edition: activeEdition } = useActiveEdition();
  const edition = useCachedEdition(editionId);
  const download = useDownload(editionId);
  const isOnline = useIsOnline();
  const { startDownload, chooseEdition } = useEditionActions();
  const isDownloading = download?.status === 'downloading';
  const failure = download?.status === 'failed' ? download.failure : null;
  const shownFailure = isOnline ? failure : 'offline';

  return (
    <ScrollView contentContainerStyle={[styles.content, paddingStyle]}>
      {shownFailure && <DownloadFailureBanner failure={shownFailure} />}
      <EmptyState
        icon="download"
        title={t('editions.prompt.title')}
        message={edition?.name}
        illustration={isDownloading ? <DownloadRing progress={download.progress} /> : undefined}
        action={{
          label: t(failure ? 'common.retry' : 'editions.prompt.download'),
          icon: failure ? 'refresh-cw' : 'download',
          isBusy: isDownloading,
          onPress: () => startDownload(editionId),
        }}
        secondaryAction={{
          label: t('editions.prompt.keepReading', { abbreviation: activeEdition.abbreviation }),
          onPress: () => void chooseEdition(activeEdition.id),
        }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { ...CONTENT_COLUMN, flexGrow: 1 } });
