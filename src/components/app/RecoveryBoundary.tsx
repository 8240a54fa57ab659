import { Component, type ReactNode } from 'react';

interface RecoveryBoundaryProps {
  renderFallback: (retry: () => void) => ReactNode;
  children: ReactNode;
}

/** Replaces children that fail to render with a fallback that can mount them again. */
export class RecoveryBoundary extends Component<RecoveryBoundaryProps, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return this.props.renderFallback(() => this.setState({ hasFailed: false }));
  }
}
