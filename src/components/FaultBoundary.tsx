import { Component, type ReactNode } from 'react';

import { FaultScreen } from './FaultScreen';

/** Catches a screen that throws, which would otherwise close the app and put its message in a native crash report. */
export class FaultBoundary extends Component<{ onFault(error: unknown): void; children: ReactNode }> {
  state: { fault: { error: unknown } | null } = { fault: null };

  static getDerivedStateFromError = (error: unknown) => ({ fault: { error } });

  componentDidCatch(error: unknown) {
    this.props.onFault(error);
  }

  render() {
    const { fault } = this.state;
    if (!fault) return this.props.children;
    return <FaultScreen kind="crashed" error={fault.error} onRetry={() => this.setState({ fault: null })} />;
  }
}
