import { hide } from 'expo-splash-screen';
import { Component, type PropsWithChildren, type ReactNode } from 'react';

import { i18n } from '@/services/i18n';
import { EmptyState } from '@/shared/components/EmptyState';
import { Screen } from '@/shared/components/Screen';

interface ErrorBoundaryState {
  hasError: boolean;
}

/** After a render or start-up error, offers to mount the app again from its stored state, on the first screen. */
export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  state = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  componentDidCatch(): void {
    hide();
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
            onPress: () => this.setState({ hasError: false }),
          }}
        />
      </Screen>
    );
  }
}
