import { Component, type ReactNode } from 'react';
import { queryClient } from '../../hooks/queryClient';

type Props = {
  fallback: (retry: () => void) => ReactNode;
  children: ReactNode;
};

export default class ErrorBoundary extends Component<
  Props,
  { hasFailed: boolean }
> {
  state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  retry = (): void => {
    // A read that failed would otherwise throw again from the cache.
    queryClient.removeQueries({
      predicate: query => query.state.status === 'error',
    });
    this.setState({ hasFailed: false });
  };

  render(): ReactNode {
    return this.state.hasFailed
      ? this.props.fallback(this.retry)
      : this.props.children;
  }
}
