import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/Screen';

import { MessageState } from './MessageState';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashMessage onRetry={() => this.setState({ hasError: false })} />;
  }
}

function CrashMessage({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen>
      <MessageState
        icon="alert-circle-outline"
        color="red"
        title={t('crash.title')}
        message={t('crash.message')}
        action={{ title: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
      />
    </Screen>
  );
}
