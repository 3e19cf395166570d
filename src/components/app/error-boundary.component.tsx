import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { ErrorScreen } from './error-screen.component';

type ErrorBoundaryProps = PropsWithChildren<{ onError: (error: unknown) => void }>;

interface ErrorBoundaryState {
  failure: { error: unknown } | null;
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { error } };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    const { failure } = this.state;
    if (!failure) {
      return this.props.children;
    }
    return <ErrorScreen error={failure.error} onRetry={() => this.setState({ failure: null })} />;
  }
}
