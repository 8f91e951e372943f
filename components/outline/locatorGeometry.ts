import { decode } from '@googlemaps/polyline-codec';
import { geoDistance, geoMercator, type GeoProjection, geoStream } from 'd3-geo';
import type { LineString, Polygon } from 'geojson';

import locatorShapes from '@/assets/geography/locator.json';

/** A line or ring with its bounding circle, so that only shapes in view are decoded. */
export interface EncodedShape {
  longitude: number;
  latitude: number;
  /** In radians. */
  radius: number;
  /** Longitude and latitude pairs in the encoded polyline format. */
  polyline: string;
}

export interface LocatorShapes {
  precision: number;
  land: (EncodedShape & { countryCode: string | null })[];
  borders: EncodedShape[];
}

export type Point = [x: number, y: number];

export interface LocatorViewport {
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

const SHAPES: LocatorShapes = locatorShapes;

/** Projects the land and borders around a position, clipped to the viewport. */
export function projectLocator(viewport: LocatorViewport): LocatorGeometry {
  const projection = createProjection(viewport);
  const rings = SHAPES.land
    .filter((shape) => isNearViewport(shape, viewport))
    .flatMap(({ countryCode, polyline }) =>
      projectGeometry(
        { type: 'Polygon', coordinates: [decode(polyline, SHAPES.precision)] },
        projection,
      ).map((points) => ({ countryCode, points })),
    );
  const borders = SHAPES.borders
    .filter((shape) => isNearViewport(shape, viewport))
    .flatMap(({ polyline }) =>
      projectGeometry(
        { type: 'LineString', coordinates: decode(polyline, SHAPES.precision) },
        projection,
      ),
    );
  return {
    rings,
    landPath: formatPath(rings.map((ring) => ring.points)),
    borderPath: formatPath(borders),
  };
}

function createProjection(viewport: LocatorViewport): GeoProjection {
  return (
    geoMercator()
      // Rotating, unlike centring, keeps both sides of the antimeridian together.
      .rotate([-viewport.longitude, 0])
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

function isNearViewport(shape: EncodedShape, viewport: LocatorViewport): boolean {
  const viewportRadius = Math.hypot(viewport.width / 2, viewport.height) / viewport.scale;
  const distance = geoDistance(
    [shape.longitude, shape.latitude],
    [viewport.longitude, viewport.latitude],
  );
  return distance <= shape.radius + viewportRadius;
}

function projectGeometry(geometry: Polygon | LineString, projection: GeoProjection): Point[][] {
  const lines: Point[][] = [];
  geoStream(
    geometry,
    projection.stream({
      lineStart: () => lines.push([]),
      point: (x, y) => lines.at(-1)?.push([x, y]),
      lineEnd() {},
      polygonStart() {},
      polygonEnd() {},
    }),
  );
  return lines;
}

function formatPath(lines: Point[][]): string {
  return lines.map((points) => `M${points.map(formatPoint).join('L')}`).join('');
}

function formatPoint([x, y]: Point): string {
  return `${x.toFixed(1)},${y.toFixed(1)}`;
}
