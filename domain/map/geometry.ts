import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

import type { Coordinate } from './mapView';

export function buildPoint(coordinates: Coordinate, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}

export function buildCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}
