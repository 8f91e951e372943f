import { useIsFocused } from '@react-navigation/native';
import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { millisecondsInHour } from 'date-fns/constants';

import { type FeatureDetail, getFeature } from '@/adapters/api/generated';

export function useFeatureDetail(featureId: string | undefined): UseQueryResult<FeatureDetail> {
  return useQuery({
    queryKey: ['feature', featureId],
    queryFn: featureId
      ? async ({ signal }) => (await getFeature({ path: { id: featureId }, signal })).data
      : skipToken,
    gcTime: millisecondsInHour,
    meta: { topics: ['stories'], dependsOnTier: true },
    subscribed: useIsFocused(),
  });
}
