import { Component, type ReactNode } from 'react';
import type { Services } from '../services';
import { FailureScreen } from './FailureScreen';

interface Props {
  services: Services;
  children: ReactNode;
}

interface State {
  hasError: boolean;
}

/** Recovers from a render error by mounting its children again, which opens the Garden. */
export class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.services.crashReporter.captureError(error);
  }

  override render(): ReactNode {
    return this.state.hasError ? (
      <FailureScreen
        failure="crash"
        onRetry={() => this.setState({ hasError: false })}
      />
    ) : (
      this.props.children
    );
  }
}
