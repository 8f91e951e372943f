import { useTranslation } from 'react-i18next';

import { getErrorKind } from '@/domain/apiError';

import { useIsOnline } from './useConnectivity';

/** Returns the function that gives the cause of a failed request in the reader's words. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  const isOnline = useIsOnline();

  return (error) => {
    if (!isOnline) return t('failed.offline');
    const kind = getErrorKind(error);
    const hasOwnMessage = kind === 'unreachable' || kind === 'timeout' || kind === 'rateLimited';
    return t(`failed.${hasOwnMessage ? kind : 'server'}`);
  };
}
