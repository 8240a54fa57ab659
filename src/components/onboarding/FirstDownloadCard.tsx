import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/constants/design';

import { AppText } from '../AppText';
import { Card } from '../Card';
import { DownloadRing } from '../editions/DownloadRing';

interface FirstDownloadCardProps {
  editionName: string | undefined;
  /** A fraction from 0 to 1. */
  progress: number;
}

export function FirstDownloadCard({ editionName, progress }: FirstDownloadCardProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Card variant="raised" style={styles.card}>
      <DownloadRing progress={progress} />
      <AppText role="heading" aria-live="polite" variant="subheading" align="center" style={styles.title}>
        {t('editions.onboarding.downloading')}
      </AppText>
      <AppText variant="bodySmall" color="textMuted" align="center">
        {editionName}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: SPACING.xl },
  title: { marginTop: SPACING.md },
});
