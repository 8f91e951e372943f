import type { Feature, FeatureCollection, GeoJsonProperties } from 'geojson';

import type { MapFeature } from '@/adapters/api/generated/types.gen';

import type { Coordinate } from './mapView';

type Geometry = MapFeature['geometry'];

/** Across the antimeridian, a longitude runs past ±180 so that west stays less than east. */
export type Bounds = [west: number, south: number, east: number, north: number];

export const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];

export function buildPoint(coordinates: Coordinate, properties: GeoJsonProperties): Feature {
  return { type: 'Feature', geometry: { type: 'Point', coordinates }, properties };
}

export function buildCollection(features: Feature[]): FeatureCollection {
  return { type: 'FeatureCollection', features };
}

export function wrapLongitude(longitude: number): number {
  return Math.abs(longitude) <= 180 ? longitude : longitude - 360 * Math.round(longitude / 360);
}

export function computeBounds(coordinates: Coordinate[]): Bounds {
  return coordinates.reduce<Bounds>(
    ([west, south, east, north], [longitude, latitude]) => [
      Math.min(west, longitude),
      Math.min(south, latitude),
      Math.max(east, longitude),
      Math.max(north, latitude),
    ],
    [Infinity, Infinity, -Infinity, -Infinity],
  );
}

export function hasIntersection(first: Bounds, second: Bounds): boolean {
  const [west, south, east, north] = first;
  const [otherWest, otherSouth, otherEast, otherNorth] = second;
  if (north < otherSouth || south > otherNorth) return false;
  return [0, -360, 360].some((offset) => west + offset <= otherEast && east + offset >= otherWest);
}

/** Every camera move tests every geometry, so the bounds of its parts are computed once. */
const partBoundsCache = new WeakMap<Geometry, Bounds[]>();

export function isGeometryInBounds(geometry: Geometry, bounds: Bounds): boolean {
  const partBounds = partBoundsCache.get(geometry) ?? listParts(geometry).map(computeBounds);
  partBoundsCache.set(geometry, partBounds);
  return partBounds.some((part) => hasIntersection(part, bounds));
}

/** Splits lines into segments, because the bounds of a whole cable can span a continent. */
function listParts({ type, coordinates }: Geometry): Coordinate[][] {
  switch (type) {
    case 'Point':
      return [[coordinates]];
    case 'LineString':
      return listSegments(coordinates);
    case 'MultiLineString':
      return coordinates.flatMap(listSegments);
    case 'Polygon':
      return coordinates;
    case 'MultiPolygon':
      return coordinates.flat();
  }
}

function listSegments(line: Coordinate[]): Coordinate[][] {
  return line.slice(1).map((_coordinate, index) => line.slice(index, index + 2));
}
