import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '@/components/ui/AppText';
import { isMissingResource } from '@/domain/apiError';
import { useFeatureDetail } from '@/hooks/map/useFeatureDetail';

import { RowsSkeleton } from '../RowsSkeleton';
import { DetailFailure } from './DetailFailure';
import { DetailLayout, type DetailProps } from './DetailLayout';

interface MissingDetailProps extends DetailProps {
  /** Set when the item is a linked feature, which may still be loading. */
  featureId: string | undefined;
}

/** Shown while the selected item is not among the map's items. */
export function MissingDetail({ featureId, ...props }: MissingDetailProps): ReactNode {
  const { t } = useTranslation('map');
  const query = useFeatureDetail(featureId);

  function renderHeading(): ReactNode {
    if (query.isLoading) return <RowsSkeleton rowCount={1} />;
    if (query.isPaused || (query.isError && !isMissingResource(query.error))) {
      return <DetailFailure query={query} />;
    }
    return (
      <>
        <AppText role="heading" variant="title">
          {t('detail.goneTitle')}
        </AppText>
        <AppText variant="detail" color="textSecondary">
          {t('detail.goneMessage')}
        </AppText>
      </>
    );
  }

  return <DetailLayout heading={renderHeading()} {...props} />;
}
