import { type GeoProjection, geoStream } from 'd3-geo';
import type { Geometry } from 'geojson';

export type Point = [x: number, y: number];

/** Returns the rings or lines of `geometry` after the projection and its clipping. */
export function projectGeometry(geometry: Geometry, projection: GeoProjection): Point[][] {
  const lines: Point[][] = [];
  let line: Point[] = [];
  geoStream(
    geometry,
    projection.stream({
      lineStart() {
        line = [];
      },
      point: (x, y) => line.push([x, y]),
      lineEnd: () => lines.push(line),
      polygonStart() {},
      polygonEnd() {},
    }),
  );
  return lines;
}
