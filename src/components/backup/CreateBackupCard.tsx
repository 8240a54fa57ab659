import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/design';
import type { RecordType } from '@/domain/records';
import { useBackupSharing } from '@/hooks/useFileSharing';
import { useStoreQuery } from '@/hooks/useStoreQuery';
import { createStyleHook } from '@/hooks/useTheme';
import { countRecords } from '@/services/backup/createBackup';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { RetryBanner } from '../RetryBanner';
import { Skeleton } from '../Skeleton';
import { BackupCard } from './BackupCard';
import { RecordCountList } from './RecordCountList';

const LISTED_TYPES: RecordType[] = ['reflection', 'note', 'favorite', 'highlight', 'chapterRead'];

function BackupContents(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data, isError, refetch } = useStoreQuery(['recordCounts'], LISTED_TYPES, (services) =>
    countRecords(services, LISTED_TYPES),
  );
  if (isError) return <RetryBanner message={t('device.backup.countFailed')} onRetry={refetch} />;
  return (
    <View aria-busy={!data} style={styles.contents}>
      {data ? <RecordCountList counts={data} /> : LISTED_TYPES.map((type) => <Skeleton key={type} />)}
    </View>
  );
}

export function CreateBackupCard(): ReactNode {
  const { t } = useTranslation();
  const { isPending, shareFile } = useBackupSharing();
  return (
    <BackupCard
      icon="archive"
      title={t('device.backup.createTitle')}
      message={t('device.backup.createMessage')}
    >
      <BackupContents />
      <Button icon="share" label={t('device.backup.create')} isBusy={isPending} onPress={shareFile} />
      <AppText variant="caption" color="textMuted" align="center">
        {t('device.backup.privacy')}
      </AppText>
    </BackupCard>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  contents: {
    gap: SPACING.lg + SPACING.xxs,
    padding: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.background,
  },
}));
