import { useMemo } from 'react';

import type { Aircraft, MapFeature } from '@/adapters/api/generated';
import type { MapItem } from '@/domain/map/items';
import type { Coordinate, MapSource } from '@/domain/map/mapView';
import { useColors } from '@/hooks/useColors';
import {
  AIRCRAFT_SOURCE,
  buildSource,
  DEVICE_SOURCE,
  FEATURE_SOURCES,
  type FeatureSourceName,
  getMapScale,
  listSourceNames,
  type MapScale,
  SELECTED_SHAPE_SOURCE,
  SELECTION_SOURCE,
  type SourceDefinition,
  SPARSE_AIRCRAFT_SOURCE,
  TRACK_SOURCE,
} from '@/lib/map/sources';

import { useAltitudeFormatter } from './useAltitudeFormatter';
import { useStableArray } from './useStableArray';

interface MapContent {
  features: MapFeature[];
  aircraft: Aircraft[];
  selectedItem: MapItem | undefined;
  deviceCoordinate: Coordinate | undefined;
  zoom: number;
}

/** Returns the sources in draw order. A source is rebuilt only when its own items change. */
export function useMapSources(content: MapContent): MapSource[] {
  const { features, aircraft, selectedItem, deviceCoordinate, zoom } = content;
  const scale = getMapScale(zoom);
  const formatAltitude = useAltitudeFormatter();
  const labeledAircraft = useMemo(
    () => aircraft.map((item) => ({ ...item, altitudeLabel: formatAltitude(item) })),
    [aircraft, formatAltitude],
  );
  const selectedItems = selectedItem ? [selectedItem] : [];
  return [
    useFeatureSource('zones', features, scale),
    useFeatureSource('lines', features, scale),
    useSource(SELECTED_SHAPE_SOURCE, selectedItems),
    useFeatureSource('hotspots', features, scale),
    useSource(TRACK_SOURCE, aircraft),
    useFeatureSource('siteDots', features, scale),
    useSource(DEVICE_SOURCE, deviceCoordinate ? [deviceCoordinate] : []),
    useSource(SPARSE_AIRCRAFT_SOURCE, scale === 'world' ? labeledAircraft : []),
    useFeatureSource('markers', features, scale),
    useSource(AIRCRAFT_SOURCE, scale === 'world' ? [] : labeledAircraft),
    useFeatureSource('news', features, scale),
    useSource(SELECTION_SOURCE, selectedItems),
  ];
}

function useFeatureSource(
  name: FeatureSourceName,
  features: MapFeature[],
  scale: MapScale,
): MapSource {
  const ownFeatures = useMemo(
    () => features.filter((feature) => listSourceNames(feature, scale).includes(name)),
    [name, features, scale],
  );
  return useSource<MapFeature>(FEATURE_SOURCES[name], ownFeatures);
}

function useSource<Item>(definition: SourceDefinition<Item>, items: Item[]): MapSource {
  const colors = useColors();
  const stableItems = useStableArray(items);
  return useMemo(
    () => buildSource(definition, stableItems, colors),
    [definition, stableItems, colors],
  );
}
