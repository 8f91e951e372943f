import { decode } from '@googlemaps/polyline-codec';
import { polygonContains } from 'd3-polygon';

import type { CoverageArea } from '@/adapters/api/generated/types.gen';
import outlines from '@/assets/geography/locator.json';

import { type Bounds, hasIntersection, wrapLongitude } from './geometry';
import type { Camera, Coordinate } from './mapView';

/** From this zoom, the view is about as wide as a large state. */
const MIN_NOTICE_ZOOM = 4;

/** The outline is simplified, so a coastal city can lie just outside it. */
const COAST_TOLERANCE_DEGREES = 0.5;

const UNITED_STATES_RINGS = outlines.land
  .filter(({ countryCode }) => countryCode === 'US')
  .map(({ polyline }) => decode(polyline, outlines.precision));

/** Returns whether the view is of a US area on which no dispatch feed reports. */
export function isUncoveredView(camera: Camera, bounds: Bounds, areas: CoverageArea[]): boolean {
  return (
    camera.zoom >= MIN_NOTICE_ZOOM &&
    !areas.some(({ bbox }) => hasIntersection(bbox, bounds)) &&
    isInUnitedStates([wrapLongitude(camera.center[0]), camera.center[1]])
  );
}

function isInUnitedStates([longitude, latitude]: Coordinate): boolean {
  return UNITED_STATES_RINGS.some(
    (ring) =>
      polygonContains(ring, [longitude, latitude]) ||
      ring.some(([x, y]) => Math.hypot(x - longitude, y - latitude) < COAST_TOLERANCE_DEGREES),
  );
}
