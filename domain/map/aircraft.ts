import { millisecondsInMinute } from 'date-fns/constants';

import type { Aircraft } from '@/adapters/api/generated/types.gen';

import { type Bounds, wrapLongitude } from './geometry';

export type AltitudeBand = 'low' | 'medium' | 'high' | 'ground' | 'unknown';

const MAX_UNSEEN_MS = 5 * millisecondsInMinute;
const MEDIUM_BAND_MIN_FT = 10_000;
const MEDIUM_BAND_MAX_FT = 30_000;
const BBOX_STEP_DEGREES = 10;

export function getAltitudeBand({ isOnGround, altitudeFt }: Aircraft): AltitudeBand {
  if (isOnGround) return 'ground';
  if (altitudeFt === null) return 'unknown';
  if (altitudeFt < MEDIUM_BAND_MIN_FT) return 'low';
  return altitudeFt <= MEDIUM_BAND_MAX_FT ? 'medium' : 'high';
}

export function isRecentlySeen({ seenAt }: Aircraft, now: number): boolean {
  return now - Date.parse(seenAt) < MAX_UNSEEN_MS;
}

/**
 * Rounds outward, so that the request does not reveal a view that is centred on the device.
 * Across the antimeridian, west is greater than east.
 */
export function formatAircraftBbox([west, south, east, north]: Bounds): string {
  const isWorldwide = roundUpDegrees(east) - roundDownDegrees(west) >= 360;
  return [
    isWorldwide ? -180 : wrapLongitude(roundDownDegrees(west)),
    roundDownDegrees(south),
    isWorldwide ? 180 : wrapLongitude(roundUpDegrees(east)),
    roundUpDegrees(north),
  ].join(',');
}

function roundDownDegrees(degrees: number): number {
  return Math.floor(degrees / BBOX_STEP_DEGREES) * BBOX_STEP_DEGREES;
}

function roundUpDegrees(degrees: number): number {
  return Math.ceil(degrees / BBOX_STEP_DEGREES) * BBOX_STEP_DEGREES;
}
