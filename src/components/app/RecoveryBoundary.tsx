import { Component, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '../ErrorState';
import { Header } from '../Header';
import { ScrollScreen } from '../Screen';

interface RecoveryBoundaryProps {
  /** Called when the recovery screen appears, which must also end the splash screen. */
  onShown?: () => void;
  children: ReactNode;
}

function RecoveryScreen({ onShown, onRetry }: { onShown?: () => void; onRetry: () => void }): ReactNode {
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

/** Replaces children that fail to render with a screen that mounts them again. */
export class RecoveryBoundary extends Component<RecoveryBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <RecoveryScreen onShown={this.props.onShown} onRetry={() => this.setState({ hasFailed: false })} />
    );
  }
}
