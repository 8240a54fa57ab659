import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RETENTION_DAYS } from '@/constants/limits';
import { useJournalExport } from '@/hooks/useFileSharing';

import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

export function DataSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPending, shareFile } = useJournalExport();
  return (
    <RowGroup title={t('device.data.section')}>
      <Row
        icon="share"
        title={t('device.export.title')}
        subtitle={t(isPending ? 'device.export.preparing' : 'device.export.subtitle')}
        hasChevron={false}
        isDisabled={isPending}
        onPress={shareFile}
      />
      <Row
        icon="archive"
        title={t('device.backup.title')}
        subtitle={t('device.backup.subtitle')}
        onPress={() => navigation.navigate('Backup')}
      />
      <Row
        icon="trash-2"
        title={t('device.data.recentlyDeleted')}
        subtitle={t('device.data.retention', { count: RETENTION_DAYS })}
        onPress={() => navigation.navigate('RecentlyDeleted')}
      />
    </RowGroup>
  );
}
