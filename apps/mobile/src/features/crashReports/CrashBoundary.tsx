import { Component, useEffect, type ReactNode } from 'react';

import { useDevice } from '../../device';
import { useSession } from '../../session';
import { CrashScreen } from './CrashScreen';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  children: ReactNode;
}

class ErrorBoundary extends Component<ErrorBoundaryProps, { hasCrashed: boolean }> {
  override state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.onError(error);
  }

  override render() {
    if (!this.state.hasCrashed) return this.props.children;
    return <CrashScreen onRestart={() => this.setState({ hasCrashed: false })} />;
  }
}

/** Attaches the user id to crash reports, and replaces `children` with a way to restart when rendering them throws. */
export function CrashBoundary({ children }: { children: ReactNode }) {
  const { crashReporter } = useDevice();
  const { userId } = useSession();
  useEffect(() => crashReporter.setUserId(userId), [crashReporter, userId]);
  return <ErrorBoundary onError={crashReporter.recordError}>{children}</ErrorBoundary>;
}
