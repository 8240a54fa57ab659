import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import { useSync } from '@/hooks/useSync';
import { useSyncStatus } from '@/hooks/useSyncStatus';

import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';
import { IconTile } from '../IconTile';
import { Pill } from '../Pill';

export function SyncStatusCard({ lastSyncedAt }: { lastSyncedAt: number | null }): ReactNode {
  const { t } = useTranslation();
  const { isSyncing, failure, syncNow } = useSync();
  const { state, icon, tone, title, waitingText, lastSyncedText } = useSyncStatus(lastSyncedAt);
  const failureText = failure && t(`account.failures.${failure}`);
  const explanation = state === 'offline' ? t('account.offlineHint') : failureText;
  return (
    <Card style={styles.card}>
      <View style={styles.summary}>
        <IconTile icon={icon} tone={tone} size="lg" />
        <View style={styles.text}>
          <AppText variant="subheading" aria-live="polite">
            {title}
          </AppText>
          <AppText variant="caption" color="textMuted">
            {lastSyncedText}
          </AppText>
        </View>
      </View>
      {waitingText !== null && <Pill icon="clock" tone="accent" label={waitingText} />}
      {explanation !== null && (
        <AppText variant="bodySmall" color="textMuted">
          {explanation}
        </AppText>
      )}
      <Button
        variant="secondary"
        icon="refresh-cw"
        label={t('account.syncNow')}
        isBusy={isSyncing}
        isDisabled={state === 'offline'}
        onPress={syncNow}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  summary: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1 },
});
