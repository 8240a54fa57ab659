import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';

/** The error state of one part of a screen. ErrorState is that of a whole screen. */
export function RetryBanner({ message, onRetry }: { message: string; onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Banner tone="error" message={message} action={{ label: t('common.retry'), onPress: () => onRetry() }} />
  );
}
