import { useIsFocused } from '@react-navigation/native';
import { queryOptions, useQueries, type UseQueryResult } from '@tanstack/react-query';

import { type Layer, listFeatures, type MapFeature } from '@/adapters/api/generated';
import { getLayerTopic } from '@/domain/map/layers';

/** One query per layer, so that a change of one layer downloads no other. */
export function useLayerFeatures(layers: Layer[]): UseQueryResult<MapFeature[]>[] {
  return useQueries({
    queries: layers.map(({ id, premium }) =>
      queryOptions({
        queryKey: ['features', id],
        queryFn: async ({ signal }) =>
          (await listFeatures({ query: { layers: [id] }, signal })).data.features,
        meta: { topics: [getLayerTopic(id)], dependsOnTier: premium },
      }),
    ),
    subscribed: useIsFocused(),
  });
}
