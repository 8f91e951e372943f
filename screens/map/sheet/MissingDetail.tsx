import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { isMissingResource } from '@/domain/apiError';
import { useFeatureDetail } from '@/hooks/map/useFeatureDetail';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { RowsSkeleton } from '../RowsSkeleton';
import { DetailLayout, type DetailProps } from './DetailLayout';

interface MissingDetailProps extends DetailProps {
  /** Set when the item is a linked feature, which may still be loading. */
  featureId: string | undefined;
}

/** Shown while the selected item is not among the map's items. */
export function MissingDetail({ featureId, ...props }: MissingDetailProps): ReactNode {
  const { t } = useTranslation(['map', 'common']);
  const query = useFeatureDetail(featureId);
  const getErrorMessage = useErrorMessage();
  const hasFailed = query.isPaused || (query.isError && !isMissingResource(query.error));

  if (query.isLoading) return <DetailLayout heading={<RowsSkeleton rowCount={1} />} {...props} />;

  const heading = (
    <>
      <AppText role="heading" variant="title">
        {hasFailed ? t('detail.failed') : t('detail.goneTitle')}
      </AppText>
      <AppText variant="detail" color="textSecondary">
        {hasFailed ? getErrorMessage(query.error) : t('detail.goneMessage')}
      </AppText>
    </>
  );
  return (
    <DetailLayout heading={heading} {...props}>
      {hasFailed && (
        <Button
          icon="refresh"
          title={t('common:actions.retry')}
          onPress={() => void query.refetch()}
        />
      )}
    </DetailLayout>
  );
}
