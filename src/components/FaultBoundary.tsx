import { Component, type ReactNode } from 'react';

import { messageOf } from '../domain/basics/text';
import { FaultScreen } from './FaultScreen';

/** Catches a screen that throws, which would otherwise close the app and put its message in a native crash report. */
export class FaultBoundary extends Component<{ onFault(error: unknown): void; children: ReactNode }> {
  state: { cause: string | null } = { cause: null };

  static getDerivedStateFromError = (error: unknown) => ({ cause: messageOf(error) });

  componentDidCatch(error: unknown) {
    this.props.onFault(error);
  }

  render() {
    const { cause } = this.state;
    if (cause === null) return this.props.children;
    return (
      <FaultScreen
        title="Something went wrong"
        cause={cause}
        onRetry={() => this.setState({ cause: null })}
      />
    );
  }
}
