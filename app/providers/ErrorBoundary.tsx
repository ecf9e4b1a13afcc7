import { hide } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { i18n } from '@/services/i18n';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';

interface ErrorBoundaryProps extends PropsWithChildren {
  onRestart?: () => void;
}

interface ErrorBoundaryState {
  hasError: boolean;
}

/** After a render or start-up error, offers to mount `children` again. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(): void {
    hide();
  }

  restart(): void {
    this.props.onRestart?.();
    this.setState({ hasError: false });
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <EmptyState
          illustration="offline"
          title={i18n.t('common.crash.title')}
          message={i18n.t('common.crash.body')}
          action={{
            label: i18n.t('common.crash.restart'),
            icon: 'refresh',
            onPress: () => this.restart(),
          }}
        />
      </Screen>
    );
  }
}
