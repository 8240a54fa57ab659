import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCachedEdition } from '@/hooks/useCatalog';
import { useDownload } from '@/hooks/useEditionDownloads';
import { usePendingEditionId } from '@/hooks/usePendingEdition';
import { useActiveEdition } from '@/hooks/usePreferences';

import { Row } from '../Row';
import { DownloadStatus, useDownloadDescription } from './DownloadStatus';

/** Names the chosen edition, with its download if it has one, and opens the edition picker. */
export function ChosenEditionRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const describeDownload = useDownloadDescription();
  const { edition: activeEdition } = useActiveEdition();
  const pendingId = usePendingEditionId();
  const editionId = pendingId ?? activeEdition.id;
  const cachedEdition = useCachedEdition(editionId);
  const download = useDownload(editionId);
  const title = t('editions.edition');
  const name = pendingId ? cachedEdition?.name : activeEdition.name;
  return (
    <Row
      icon="book-open"
      title={title}
      subtitle={name}
      accessibilityLabel={[title, name, download && describeDownload(download)].filter(Boolean).join(', ')}
      onPress={() => navigation.navigate('Editions')}
    >
      {download && <DownloadStatus download={download} />}
    </Row>
  );
}
