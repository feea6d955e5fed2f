import { Component, type ReactNode } from 'react';
import { logError } from '@/errors/logError';
import { Recovery } from './Recovery';

interface CrashBoundaryProps {
  /** The way out, for a page that keeps crashing. */
  onLeave?: () => void;
  children: ReactNode;
}

export class CrashBoundary extends Component<CrashBoundaryProps, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override componentDidCatch(error: unknown) {
    logError('crash.render', error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Recovery
        cause="crash"
        onRetry={() => this.setState({ crashed: false })}
        onLeave={this.props.onLeave}
      />
    );
  }
}
