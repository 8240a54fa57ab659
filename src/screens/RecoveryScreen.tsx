import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ErrorState';
import { Header } from '@/components/Header';
import { ScrollScreen } from '@/components/Screen';

interface RecoveryScreenProps {
  /** Ends the splash screen, where the failure came before the first screen. */
  onShown?: () => void;
  onRetry: () => void;
}

export function RecoveryScreen({ onShown, onRetry }: RecoveryScreenProps): ReactNode {
  const { t } = useTranslation();
  useEffect(() => {
    onShown?.();
  }, [onShown]);
  return (
    <ScrollScreen header={<Header title={t('app.name')} />}>
      <ErrorState title={t('app.recovery.title')} message={t('app.recovery.message')} onRetry={onRetry} />
    </ScrollScreen>
  );
}
