import { Component, type ReactNode } from 'react';

import { TriangleAlertIcon } from '../../components/icons';
import { FailureScreen } from './FailureScreen';

interface RenderErrorBoundaryProps {
  onError: () => void;
  children: ReactNode;
}

export class RenderErrorBoundary extends Component<
  RenderErrorBoundaryProps,
  { hasError: boolean }
> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  componentDidCatch(): void {
    this.props.onError();
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <FailureScreen
        icon={TriangleAlertIcon}
        title="Something went wrong"
        message="Wagter couldn’t show that screen. Your data is safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
