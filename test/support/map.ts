import { act, screen, waitFor } from '@testing-library/react-native';

import type { Aircraft, Layer, MapFeature } from '@/adapters/api/generated';
import { buildPoint } from '@/domain/map/geometry';
import type { MapViewProps } from '@/domain/map/mapView';
import { buildLayers, COORDINATE_IN_VIEW } from '@/test/builders/map';

import { api } from './apiServer';

interface MapContent {
  layers?: Layer[];
  features?: MapFeature[];
  aircraft?: Aircraft[];
}

export function serveMap({
  layers = buildLayers(),
  features = [],
  aircraft = [],
}: MapContent = {}) {
  api.setResponse('GET /layers', { items: layers });
  api.setResponse('GET /aircraft', { items: aircraft });
  api.setHandler('GET /features', ({ query }) => ({
    body: {
      type: 'FeatureCollection',
      features: features.filter(({ properties }) => properties.layerId === query.get('layers')),
    },
  }));
}

export function getMapProps() {
  return screen.getByTestId('map', { includeHiddenElements: true }).props as MapViewProps;
}

export function listDrawnFeatures(sourceId: string) {
  return getMapProps().sources.find(({ id }) => id === sourceId)!.data.features;
}

export function waitForDrawnFeatures(sourceId: string, expectedCount: number) {
  return waitFor(() => expect(listDrawnFeatures(sourceId)).toHaveLength(expectedCount));
}

/** Taps the source's features once it has any: the only one, or a cluster of all of them. */
export async function pressSource(sourceId: string) {
  await waitFor(() => expect(listDrawnFeatures(sourceId)).not.toHaveLength(0));
  const features = listDrawnFeatures(sourceId);
  const cluster = buildPoint(COORDINATE_IN_VIEW, { cluster: true, point_count: features.length });
  await act(async () =>
    getMapProps().onFeaturePress!({
      coordinate: COORDINATE_IN_VIEW,
      features: features.length > 1 ? [cluster] : features,
      getClusterLeaves: async () => features,
    }),
  );
}
