import { Component, type PropsWithChildren, type ReactNode } from 'react';

type Props = PropsWithChildren<{ renderFallback: (reset: () => void) => ReactNode }>;
type State = { hasFailed: boolean };

export class ErrorBoundary extends Component<Props, State> {
  state: State = { hasFailed: false };

  static getDerivedStateFromError(): State {
    return { hasFailed: true };
  }

  render(): ReactNode {
    return this.state.hasFailed
      ? this.props.renderFallback(() => this.setState({ hasFailed: false }))
      : this.props.children;
  }
}
