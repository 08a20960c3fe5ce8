import { Component, type ReactNode } from 'react';
import { reportCrash } from '@/device/crash-reports';
import { ErrorState } from '@/ui/ErrorState';
import { Page } from '@/ui/Page';

interface ErrorBoundaryProps {
  title: string;
  children: ReactNode;
}

/** Turns a crash while drawing into a page with a way out. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { failed: boolean }> {
  override state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  override componentDidCatch(error: unknown) {
    reportCrash(error);
  }

  override render() {
    if (!this.state.failed) return this.props.children;
    return (
      <Page title={this.props.title}>
        <ErrorState
          title="Something went wrong"
          message="Nothing that you saved is lost."
          onRetry={() => this.setState({ failed: false })}
        />
      </Page>
    );
  }
}
