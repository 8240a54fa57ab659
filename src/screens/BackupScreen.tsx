import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { BackupCard } from '@/components/backup/BackupCard';
import { CreateBackupCard } from '@/components/backup/CreateBackupCard';
import { RestorePreview } from '@/components/backup/RestorePreview';
import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { Header } from '@/components/Header';
import { ScrollScreen } from '@/components/Screen';
import { MAX_BACKUP_BYTES } from '@/domain/backupFile';
import { type PickProblem, useBackupPicker } from '@/hooks/useBackupPicker';
import { useFormatters } from '@/hooks/useFormatters';
import type { StackScreenProps } from '@/navigation/routes';

function ProblemBanner({ problem }: { problem: PickProblem }): ReactNode {
  const { t } = useTranslation();
  const size = useFormatters().formatMegabytes(MAX_BACKUP_BYTES);
  return <Banner tone="error" message={t(`device.backup.problems.${problem.cause}`, { ...problem, size })} />;
}

export function BackupScreen({ navigation }: StackScreenProps<'Backup'>): ReactNode {
  const { t } = useTranslation();
  const { preview, problem, isPending, pickBackup, clearBackup } = useBackupPicker();

  if (preview) return <RestorePreview {...preview} onClose={clearBackup} />;
  return (
    <ScrollScreen header={<Header title={t('device.backup.title')} onBack={navigation.goBack} />}>
      <CreateBackupCard />
      <BackupCard
        icon="download"
        title={t('device.backup.restoreTitle')}
        message={t('device.backup.restoreMessage')}
      >
        {problem && <ProblemBanner problem={problem} />}
        <Button
          variant="secondary"
          icon="file"
          label={t('device.backup.choose')}
          isBusy={isPending}
          onPress={pickBackup}
        />
      </BackupCard>
    </ScrollScreen>
  );
}
