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

  componentDidCatch(): void {
    // A read that failed would throw again from the cache, however the user came back to it.
    queryClient.removeQueries({
      predicate: query => query.state.status === 'error',
    });
  }

  retry = (): void => this.setState({ hasFailed: false });

  render(): ReactNode {
    return this.state.hasFailed
      ? this.props.fallback(this.retry)
      : this.props.children;
  }
}
