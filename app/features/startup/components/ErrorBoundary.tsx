import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorScreen } from '../screens/ErrorScreen';

type Props = PropsWithChildren<{ onError(error: unknown): void }>;

type State = { hasError: boolean };

export class ErrorBoundary extends Component<Props, State> {
  override state: State = { hasError: false };

  static getDerivedStateFromError(): State {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  override render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ErrorScreen
        title="Something went wrong"
        message="Everything you saved is safe."
        onRetry={() => this.setState({ hasError: false })}
      />
    );
  }
}
