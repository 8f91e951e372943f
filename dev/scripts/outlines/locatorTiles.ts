import { decode, encode } from '@googlemaps/polyline-codec';
import { geoArea, geoBounds, geoEquirectangular } from 'd3-geo';
import { polygonArea } from 'd3-polygon';
import type { Geometry } from 'geojson';
import { presimplify, simplify } from 'topojson-simplify';

import type { LocatorTile, LocatorTileSet } from '@/components/outline/locatorGeometry';
import { type Point, projectGeometry } from '@/components/outline/projectGeometry';

import { buildBorders, type CountryPart, listCountryParts, readAtlas } from './atlas';

/** In square degrees: less than half a square point at the locator's closest zoom. */
const MIN_DETAIL_AREA = 0.0008;

/** In steradians, about 100 km². */
const MIN_ISLAND_AREA = 2.5e-6;

/** Decimal digits of a degree, about 1 km. */
const PRECISION = 2;

const TILE_SIZE = 10;

/** The Mercator projection cannot show the pole. */
const MIN_LATITUDE = -80;

export function buildLocatorTiles(): LocatorTileSet {
  const atlas = simplify(presimplify(readAtlas('50m')), MIN_DETAIL_AREA);
  const parts = listCountryParts(atlas).filter(hasVisibleArea);
  const borders = buildBorders(atlas, parts);
  const partBounds = parts.map((part) => geoBounds(part.polygon));
  const tiles: LocatorTile[] = [];
  for (let south = MIN_LATITUDE; south < 90; south += TILE_SIZE) {
    for (let west = -180; west < 180; west += TILE_SIZE) {
      const land = parts
        .filter((_, index) => intersectsTile(partBounds[index]!, west, south))
        .flatMap((part) => encodeLand(part, west, south));
      if (land.length > 0) {
        tiles.push({ west, south, land, borders: encodeClipped(borders, west, south) });
      }
    }
  }
  return { precision: PRECISION, tileSize: TILE_SIZE, tiles };
}

/** Simplifying can reverse an islet's winding, which makes it cover the rest of the sphere. */
function hasVisibleArea({ polygon }: CountryPart): boolean {
  const area = geoArea(polygon);
  return area >= MIN_ISLAND_AREA && area < 2 * Math.PI;
}

function intersectsTile(bounds: [Point, Point], west: number, south: number): boolean {
  const [[minLongitude, minLatitude], [maxLongitude, maxLatitude]] = bounds;
  if (minLatitude > south + TILE_SIZE || maxLatitude < south) return false;
  const crossesAntimeridian = minLongitude > maxLongitude;
  return crossesAntimeridian || (minLongitude <= west + TILE_SIZE && maxLongitude >= west);
}

/** A negative area marks a hole, which another country fills, or a sliver reversed by rounding. */
function encodeLand(part: CountryPart, west: number, south: number): LocatorTile['land'] {
  return encodeClipped(part.polygon, west, south)
    .filter((polyline) => polygonArea(decode(polyline, PRECISION)) >= MIN_DETAIL_AREA)
    .map((polyline) => ({ countryCode: part.countryCode, polyline }));
}

function encodeClipped(geometry: Geometry, west: number, south: number): string[] {
  // Projects a position to [longitude, -latitude], so that only the clipping has an effect.
  const projection = geoEquirectangular()
    .scale(180 / Math.PI)
    .translate([0, 0])
    .precision(0)
    .clipExtent([
      [west, -south - TILE_SIZE],
      [west + TILE_SIZE, -south],
    ]);
  return projectGeometry(geometry, projection).map((points) =>
    encode(
      points.map(([x, y]) => [x, -y]),
      PRECISION,
    ),
  );
}
