import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useConnectivity';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { MessageState } from './MessageState';

interface FailedStateProps {
  error: unknown;
  onRetry: () => void;
}

export function FailedState({ error, onRetry }: FailedStateProps): ReactNode {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const getErrorMessage = useErrorMessage();
  return (
    <MessageState
      icon="cloud-off-outline"
      color="amber"
      title={isOnline ? t('failed.title') : t('stale.offline')}
      message={getErrorMessage(error)}
      action={{ title: t('actions.retry'), icon: 'refresh', onPress: onRetry }}
    />
  );
}
