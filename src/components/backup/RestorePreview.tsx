import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import type { BackupPreview } from '@/hooks/useBackupPicker';
import { useFormatters } from '@/hooks/useFormatters';
import { useRestore } from '@/hooks/useRestore';

import { Banner } from '../Banner';
import { Button } from '../Button';
import { EmptyState } from '../EmptyState';
import { Header } from '../Header';
import { ProgressBar } from '../ProgressBar';
import { Row } from '../Row';
import { RowGroup } from '../RowGroup';
import { ScrollScreen } from '../Screen';
import { BackupCard } from './BackupCard';
import { RecordCountList, sumCounts } from './RecordCountList';
import { SettingsChangeList } from './SettingsChangeList';

const LISTED_ACTIONS = ['add', 'update', 'remove', 'addDeleted'] as const;

/** Shows what a backup will change, and restores it when the reader confirms. */
export function RestorePreview({
  backup,
  summary,
  settingsOffer,
  onClose,
}: BackupPreview & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const [shouldUndelete, setShouldUndelete] = useState(false);
  const [shouldRestoreSettings, setShouldRestoreSettings] = useState(settingsOffer?.isNewDevice ?? false);
  const { progress, startRestore } = useRestore(backup, onClose);

  const header = <Header title={t('device.backup.restoreTitle')} onClose={onClose} />;
  const title = t('device.restore.title', { date: formatTimestamp(backup.createdAt, 'dayMonthYear') });
  const actions = LISTED_ACTIONS.filter((action) => sumCounts(summary[action]) > 0);
  const deletedCount = sumCounts(summary.undelete);
  const settingsChanges = shouldRestoreSettings ? settingsOffer?.changes : undefined;
  const hasTextChanges = [summary.update, summary.remove].some(({ reflection, note }) => reflection ?? note);

  if (actions.length === 0 && deletedCount === 0 && !settingsOffer) {
    return (
      <ScrollScreen header={header}>
        <EmptyState
          icon="check"
          title={title}
          message={t('device.restore.upToDate')}
          action={{ label: t('common.done'), onPress: onClose }}
        />
      </ScrollScreen>
    );
  }

  const footer = (
    <>
      {progress !== null && <ProgressBar progress={progress} label={t('device.restore.progress')} />}
      <Button
        icon="download"
        label={t('device.restore.confirm')}
        isBusy={progress !== null}
        isDisabled={actions.length === 0 && !shouldUndelete && !shouldRestoreSettings}
        onPress={() => startRestore({ shouldUndelete, settingsChanges })}
      />
    </>
  );
  return (
    <ScrollScreen header={header} footer={footer}>
      <BackupCard
        icon="file-text"
        title={title}
        message={t(
          actions.length > 0 || settingsOffer ? 'device.restore.message' : 'device.restore.onlyDeleted',
        )}
      />
      {settingsOffer && (
        <RowGroup>
          <Row
            icon="settings"
            title={t('device.restore.settings')}
            role="switch"
            isChecked={shouldRestoreSettings}
            isDisabled={progress !== null}
            onPress={() => setShouldRestoreSettings(!shouldRestoreSettings)}
          />
          <View style={styles.counts}>
            <SettingsChangeList changes={settingsOffer.changes} />
          </View>
        </RowGroup>
      )}
      {actions.map((action) => (
        <RowGroup key={action} title={t(`device.restore.actions.${action}`)}>
          <View tabIndex={0} style={styles.counts}>
            <RecordCountList counts={summary[action]} />
          </View>
        </RowGroup>
      ))}
      {hasTextChanges && <Banner message={t('device.restore.replacedText')} />}
      {deletedCount > 0 && (
        <RowGroup title={t('device.restore.deletedSince')}>
          <Row
            icon="rotate-ccw"
            title={t('device.restore.undelete', { count: deletedCount })}
            role="switch"
            isChecked={shouldUndelete}
            isDisabled={progress !== null}
            onPress={() => setShouldUndelete(!shouldUndelete)}
          />
          <View style={styles.counts}>
            <RecordCountList counts={summary.undelete} />
          </View>
        </RowGroup>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({ counts: { padding: SPACING.lg } });
