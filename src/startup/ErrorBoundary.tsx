import {Component, type PropsWithChildren, type ReactNode} from 'react';
import {StartupFailureView} from './StartupFailureView';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** Replaces a tree that threw while rendering, and mounts it again on retry. */
export class ErrorBoundary extends Component<
  PropsWithChildren,
  ErrorBoundaryState
> {
  state = {hasError: false};

  static getDerivedStateFromError(): ErrorBoundaryState {
    return {hasError: true};
  }

  render(): ReactNode {
    return this.state.hasError ? (
      <StartupFailureView
        failure="unexpected"
        onRetry={() => this.setState({hasError: false})}
      />
    ) : (
      this.props.children
    );
  }
}
