import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SPACING } from '@/constants/design';
import { useFormatters } from '@/hooks/useFormatters';
import type { Download } from '@/services/editions/EditionDownloader';

import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';

/** Returns a function that states a download's progress, or the cause of its failure. */
export function useDownloadDescription(): (download: Download) => string {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (download) =>
    download.status === 'failed'
      ? t(`editions.failures.${download.failure}`)
      : t('editions.downloading', { percent: formatPercent(download.progress * 100, 0) });
}

export function DownloadStatus({ download }: { download: Download }): ReactNode {
  const describeDownload = useDownloadDescription();
  const isFailed = download.status === 'failed';
  return (
    <View style={styles.status}>
      {!isFailed && <ProgressBar progress={download.progress} />}
      <AppText variant="caption" color={isFailed ? 'error' : 'primary'}>
        {describeDownload(download)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ status: { gap: SPACING.xs, marginTop: SPACING.xxs } });
