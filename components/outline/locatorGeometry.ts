import { decode } from '@googlemaps/polyline-codec';
import { geoMercator, type GeoProjection } from 'd3-geo';

import locatorTiles from '@/assets/geography/locatorTiles.json';

import { type Point, projectGeometry } from './projectGeometry';

/** Unclosed rings and lines are longitude and latitude pairs in the encoded polyline format. */
export interface LocatorTile {
  west: number;
  south: number;
  land: { countryCode: string | null; polyline: string }[];
  borders: string[];
}

/** The world in square tiles, so that only the outlines in view are decoded and projected. */
export interface LocatorTileSet {
  precision: number;
  /** In degrees. */
  tileSize: number;
  tiles: LocatorTile[];
}

interface LocatorViewport {
  longitude: number;
  latitude: number;
  /** Where `longitude` and `latitude` are drawn. */
  pinPoint: Point;
  width: number;
  height: number;
  /** Points per radian of longitude. */
  scale: number;
}

export interface CountryRing {
  countryCode: string | null;
  points: Point[];
}

interface LocatorGeometry {
  rings: CountryRing[];
  landPath: string;
  borderPath: string;
}

const TILE_SET: LocatorTileSet = locatorTiles;

/** Projects the land and borders around a position, clipped to the viewport. */
export function projectLocator(viewport: LocatorViewport): LocatorGeometry {
  const projection = createProjection(viewport);
  const tiles = listVisibleTiles(viewport, projection);
  const rings = tiles
    .flatMap((tile) => tile.land)
    .flatMap(({ countryCode, polyline }) => {
      const positions = decodePositions(polyline);
      const coordinates = [[...positions, positions[0]!]];
      const clippedRings = projectGeometry({ type: 'Polygon', coordinates }, projection);
      return clippedRings.map((points) => ({ countryCode, points }));
    });
  const borders = tiles.flatMap((tile) => tile.borders).map(decodePositions);
  return {
    rings,
    landPath: formatPath(rings.map((ring) => ring.points)),
    borderPath: formatPath(
      projectGeometry({ type: 'MultiLineString', coordinates: borders }, projection),
    ),
  };
}

function createProjection(viewport: LocatorViewport): GeoProjection {
  return (
    geoMercator()
      // Rotating moves the projection's seam to the far side, so no spherical clipping is needed.
      .rotate([-viewport.longitude, 0])
      .preclip((stream) => stream)
      .center([0, viewport.latitude])
      .scale(viewport.scale)
      .translate(viewport.pinPoint)
      .precision(0)
      .clipExtent([
        [0, 0],
        [viewport.width, viewport.height],
      ])
  );
}

function listVisibleTiles(viewport: LocatorViewport, projection: GeoProjection): LocatorTile[] {
  const { tiles, tileSize } = TILE_SET;
  const [west, north] = projection.invert!([0, 0])!;
  const [east, south] = projection.invert!([viewport.width, viewport.height])!;
  const longitudeSpan = getEastwardDegrees(west, east);
  return tiles.filter(
    (tile) =>
      tile.south < north &&
      tile.south + tileSize > south &&
      getEastwardDegrees(tile.west, east) < longitudeSpan + tileSize,
  );
}

function getEastwardDegrees(startLongitude: number, endLongitude: number): number {
  return (endLongitude - startLongitude + 360) % 360;
}

function decodePositions(polyline: string): Point[] {
  return decode(polyline, TILE_SET.precision);
}

function formatPath(lines: Point[][]): string {
  return lines.map((points) => `M${points.map(formatPoint).join('L')}`).join('');
}

function formatPoint([x, y]: Point): string {
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}
