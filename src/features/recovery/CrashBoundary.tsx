import { Component, type ReactNode } from 'react';
import { RecoveryScreen } from './RecoveryScreen';

/** Trying again starts the screens afresh at Home, on the same open database. */
export class CrashBoundary extends Component<{ rescue: ReactNode; children: ReactNode }, { crashed: boolean }> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override render(): ReactNode {
    if (!this.state.crashed) return this.props.children;
    return (
      <RecoveryScreen problem="crash" onRetry={() => this.setState({ crashed: false })}>
        {this.props.rescue}
      </RecoveryScreen>
    );
  }
}
