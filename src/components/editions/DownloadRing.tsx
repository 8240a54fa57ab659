import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';

import { ProgressRing } from '../ProgressRing';

/** `progress` is a fraction from 0 to 1. */
export function DownloadRing({ progress }: { progress: number }): ReactNode {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  return (
    <ProgressRing
      size="lg"
      progress={progress}
      text={formatPercent(progress * 100, 0)}
      label={t('editions.progressLabel')}
    />
  );
}
