import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import type { Aircraft, Layer, MapFeature } from '@/adapters/api/generated';
import { getErrorKind } from '@/domain/apiError';
import { isInTimeRange } from '@/domain/map/features';
import type { Bounds } from '@/domain/map/geometry';
import type { MapItem } from '@/domain/map/items';
import { useClock } from '@/state/clock';
import { useMapSettings } from '@/state/mapSettings';

import { useAircraft } from './useAircraft';
import { useLayerFeatures } from './useLayerFeatures';
import { useLayers, useVisibleLayers } from './useLayers';

/** The state of all the map's queries as if they were one. */
export interface MapDataStatus extends Pick<
  UseQueryResult,
  'error' | 'isError' | 'isPaused' | 'isPending' | 'dataUpdatedAt'
> {
  refetch: () => Promise<unknown>;
}

export interface MapData {
  layersQuery: UseQueryResult<Layer[]>;
  visibleLayers: Layer[];
  features: MapFeature[];
  aircraft: Aircraft[];
  /** `features` and `aircraft` together. */
  items: MapItem[];
  status: MapDataStatus;
}

/** Returns what the visible layers hold within the time range. */
export function useMapData(bounds: Bounds): MapData {
  const layersQuery = useLayers();
  const visibleLayers = useVisibleLayers(layersQuery.data);
  const rangeHours = useMapSettings((settings) => settings.timeRangeHours);

  const featureLayers = visibleLayers.filter(({ id }) => id !== 'military_aircraft');
  const featureQueries = useLayerFeatures(featureLayers);
  const features = useClock(
    useShallow(({ now }) =>
      featureQueries
        .flatMap(({ data }) => data ?? [])
        .filter((feature) => isInTimeRange(feature, rangeHours, now)),
    ),
  );

  const hasAircraft = featureLayers.length < visibleLayers.length;
  const { aircraft, query: aircraftQuery } = useAircraft(bounds, hasAircraft);

  return {
    layersQuery,
    visibleLayers,
    features,
    aircraft,
    items: useMemo(() => [...features, ...aircraft], [features, aircraft]),
    status: combineQueries([
      layersQuery,
      ...featureQueries,
      ...(hasAircraft ? [aircraftQuery] : []),
    ]),
  };
}

function combineQueries(queries: UseQueryResult[]): MapDataStatus {
  // A 403 refreshes the entitlement, which then locks the layer.
  const failedQuery = queries.find(
    ({ error }) => error && getErrorKind(error) !== 'premiumRequired',
  );
  const updateTimes = queries.map((query) => query.dataUpdatedAt).filter((time) => time > 0);
  return {
    error: failedQuery?.error ?? null,
    isError: failedQuery !== undefined,
    isPaused: queries.some((query) => query.isPaused),
    isPending: queries.some((query) => query.data === undefined),
    dataUpdatedAt: updateTimes.length > 0 ? Math.min(...updateTimes) : 0,
    refetch: () => Promise.all(queries.map((query) => query.refetch())),
  };
}
