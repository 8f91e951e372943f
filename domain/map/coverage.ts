import { polygonContains } from 'd3-polygon';

import type { CoverageArea } from '@/adapters/api/generated/types.gen';

import { type Bounds, hasIntersection, wrapLongitude } from './geometry';
import type { Camera, Coordinate } from './mapView';

/** From this zoom, the view is about as wide as a large state. */
const MIN_NOTICE_ZOOM = 4;

/** Runs offshore and just beyond the borders, so that every coastal and border city is inside. */
// prettier-ignore
const CONTIGUOUS_STATES: Coordinate[] = [
  [-126, 49.1], [-94.5, 49.4], [-88, 48.4], [-82.3, 45.6], [-82.2, 42], [-79, 43.5], [-75, 45.1],
  [-71.4, 45.3], [-69.3, 47.6], [-67.6, 47.3], [-66.5, 44], [-69.5, 40.5], [-75, 34.5], [-80, 30.5],
  [-79.5, 24.2], [-83, 24.2], [-85, 28.5], [-94, 28.3], [-97, 25.6], [-99.3, 26.2], [-101.6, 29.4],
  [-103.3, 28.8], [-106.6, 31.2], [-111.1, 31.2], [-114.9, 32.3], [-119, 32.4], [-125.5, 39],
];

const ALASKA: Bounds = [-179, 51, -130, 72];
const HAWAII: Bounds = [-161, 18, -154, 23];

/** Returns whether the view is of a US area on which no dispatch feed reports. */
export function isUncoveredView(camera: Camera, bounds: Bounds, areas: CoverageArea[]): boolean {
  return (
    camera.zoom >= MIN_NOTICE_ZOOM &&
    !areas.some(({ bbox }) => hasIntersection(bbox, bounds)) &&
    isInUnitedStates([wrapLongitude(camera.center[0]), camera.center[1]])
  );
}

function isInUnitedStates(coordinate: Coordinate): boolean {
  return (
    polygonContains(CONTIGUOUS_STATES, coordinate) ||
    [ALASKA, HAWAII].some((state) => hasIntersection(state, [...coordinate, ...coordinate]))
  );
}
