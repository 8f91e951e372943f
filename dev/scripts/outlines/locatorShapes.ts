import { encode } from '@googlemaps/polyline-codec';
import { geoArea, geoCentroid, geoDistance } from 'd3-geo';
import type { Position } from 'geojson';
import { mesh } from 'topojson-client';
import { presimplify, simplify } from 'topojson-simplify';

import type { EncodedShape, LocatorShapes } from '@/components/outline/locatorGeometry';

import { type Atlas, type CountryPart, listCountryParts, readAtlas } from './atlas';

/** In square degrees: less than half a square point at the locator's closest zoom. */
const MIN_TRIANGLE_AREA = 0.0006;

/** In steradians, about 100 km². */
const MIN_ISLAND_AREA = 2.5e-6;

/** Decimal digits of a degree, about 1 km. */
const PRECISION = 2;

export function buildLocatorShapes(): LocatorShapes {
  const atlas = simplify(presimplify(readAtlas('50m')), MIN_TRIANGLE_AREA);
  const parts = listCountryParts(atlas).filter(hasVisibleArea);
  return {
    precision: PRECISION,
    land: parts.map(({ countryCode, polygon }) => ({
      countryCode,
      // The exterior ring is enough, since every hole is filled by another country.
      ...encodeShape(polygon.coordinates[0]!),
    })),
    borders: listBorders(atlas, parts).map(encodeShape),
  };
}

/** Simplifying can reverse an islet's winding, which makes it cover the rest of the sphere. */
function hasVisibleArea({ polygon }: CountryPart): boolean {
  const area = geoArea(polygon);
  return area >= MIN_ISLAND_AREA && area < 2 * Math.PI;
}

function listBorders(atlas: Atlas, parts: CountryPart[]): Position[][] {
  const geometries = parts.map((part) => ({ ...part.topologyPolygon, id: part.countryCode ?? '' }));
  return mesh(
    atlas,
    { type: 'GeometryCollection', geometries },
    (first, second) => first.id !== second.id,
  ).coordinates;
}

function encodeShape(coordinates: Position[]): EncodedShape {
  const [longitude, latitude] = geoCentroid({ type: 'MultiPoint', coordinates });
  const center: [number, number] = [Math.round(longitude), Math.round(latitude)];
  const distances = coordinates.map((position) =>
    geoDistance(center, position as [number, number]),
  );
  return {
    longitude: center[0],
    latitude: center[1],
    radius: Math.ceil(Math.max(...distances) * 100) / 100,
    polyline: encode(coordinates, PRECISION),
  };
}
