import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type Layer, listLayers } from '@/adapters/api/generated';
import { getLayerTopic, isLayerLocked, LAYER_IDS } from '@/domain/map/layers';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useMapSettings } from '@/state/mapSettings';

const TOPICS = LAYER_IDS.map(getLayerTopic);

export function useLayers(): UseQueryResult<Layer[]> {
  return useQuery({
    queryKey: ['layers'],
    queryFn: async ({ signal }) => (await listLayers({ signal })).data.items,
    meta: { topics: TOPICS },
    subscribed: useIsFocused(),
  });
}

/** Returns those of `layers` that are switched on and that the tier allows. */
export function useVisibleLayers(layers: Layer[] = []): Layer[] {
  const activeLayers = useMapSettings((settings) => settings.activeLayers);
  const isPremium = useIsPremium();
  return layers.filter(
    (layer) => activeLayers.includes(layer.id) && !isLayerLocked(layer, isPremium),
  );
}
