import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/states/Banner';
import type { QueryStatus } from '@/components/states/QueryContent';
import { useErrorMessage } from '@/hooks/useErrorMessage';

export function DetailFailure({ query }: { query: QueryStatus }): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  const getErrorMessage = useErrorMessage();
  return (
    <Banner
      icon="cloud-off-outline"
      title={t('detail.failed')}
      message={getErrorMessage(query.error)}
      action={{ title: t('common:actions.retry'), onPress: () => void query.refetch() }}
    />
  );
}
