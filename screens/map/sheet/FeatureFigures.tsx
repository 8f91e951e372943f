import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { FeatureDetail, MapFeature } from '@/adapters/api/generated';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { AppText } from '@/components/ui/AppText';
import { StatRow } from '@/components/ui/StatRow';
import { getErrorKind } from '@/domain/apiError';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsPremium } from '@/hooks/useIsPremium';
import { listFeatureFields } from '@/lib/map/detailFields';
import { RADII } from '@/lib/theme';

import { DetailFailure } from './DetailFailure';
import { FactList } from './FactList';
import { LockedDetails } from './LockedDetails';
import { useFormattedFields } from './useFormattedFields';

interface FeatureFiguresProps {
  feature: MapFeature;
  query: UseQueryResult<FeatureDetail>;
}

/** The Premium part of a feature's sheet, or its locked, loading or failed state. */
export function FeatureFigures({ feature, query }: FeatureFiguresProps): ReactNode {
  const isPremium = useIsPremium();
  const details = query.data?.details;
  const { stats, facts } = useFormattedFields(details ? listFeatureFields(details) : []);
  const caveat = useCaveat(feature);

  if (!isPremium || getErrorKind(query.error) === 'premiumRequired') {
    return <LockedDetails layerId={feature.properties.layerId} />;
  }
  if (!details && (query.isError || query.isPaused)) return <DetailFailure query={query} />;
  if (!details && query.isFetching) {
    return (
      <Skeleton>
        <SkeletonBlock height={63} radius={RADII.card} />
      </Skeleton>
    );
  }
  return (
    <>
      {stats.length > 0 && <StatRow stats={stats} />}
      {facts.length > 0 && <FactList facts={facts} />}
      {caveat && (
        <AppText variant="detail" color="textSecondary">
          {caveat}
        </AppText>
      )}
    </>
  );
}

/** Returns what a reader must know to read the figures correctly. */
function useCaveat({ properties }: MapFeature): string | undefined {
  const { t } = useTranslation('map');
  const { formatShortDate } = useFormatters();
  const { layerId, startedAt, updatedAt, isApproximate } = properties;
  if (layerId === 'conflict_zones') {
    return t('detail.conflictPeriod', {
      startDate: formatShortDate(startedAt),
      endDate: formatShortDate(updatedAt),
    });
  }
  if (layerId === 'cyber_threats') return t('detail.cyberAttribution');
  return isApproximate ? t('detail.approximate') : undefined;
}
