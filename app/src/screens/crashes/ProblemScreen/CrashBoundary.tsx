import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { ProblemScreen } from '.';
import { reportCrash } from '../../../helpers/crashes/crashReports';

export class CrashBoundary extends Component<
  PropsWithChildren,
  { crashed: boolean }
> {
  override state = { crashed: false };

  static getDerivedStateFromError(): { crashed: boolean } {
    return { crashed: true };
  }

  override componentDidCatch(error: Error): void {
    reportCrash(error);
  }

  override render(): ReactNode {
    return this.state.crashed ? (
      <ProblemScreen
        problem="crash"
        onRetry={() => this.setState({ crashed: false })}
      />
    ) : (
      this.props.children
    );
  }
}
