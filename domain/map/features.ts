import { millisecondsInHour } from 'date-fns/constants';

import type { LayerId, MapFeature, Severity } from '@/adapters/api/generated/types.gen';

import type { Coordinate } from './mapView';

export const TIME_RANGES_HOURS = [1, 6, 24, 72, 168] as const;
export type TimeRangeHours = (typeof TIME_RANGES_HOURS)[number];

export const SEVERITY_RANKS: Record<Severity, number> = { low: 0, medium: 1, high: 2, critical: 3 };

/** The language of a feature's title, unless the feature names another. */
export const SOURCE_LANGUAGE = 'en';

const MOMENTARY_LAYER_IDS: LayerId[] = ['verified_news', 'earthquakes', 'us_incidents'];

export function buildStoryFeatureId(storyId: string): string {
  return `verified_news:${storyId}`;
}

/** Returns when a momentary feature happened, or when an ongoing one was last reported. */
export function getFeatureTime({ properties }: MapFeature): string {
  const { layerId, startedAt, updatedAt } = properties;
  return MOMENTARY_LAYER_IDS.includes(layerId) ? startedAt : updatedAt;
}

/** Ongoing features, such as zones, fires and active incidents, are in every range. */
export function isInTimeRange(
  { properties }: MapFeature,
  rangeHours: number,
  now: number,
): boolean {
  const { layerId, incidentStatus, startedAt } = properties;
  if (!MOMENTARY_LAYER_IDS.includes(layerId) || incidentStatus === 'active') return true;
  return now - Date.parse(startedAt) <= rangeHours * millisecondsInHour;
}

/** Returns where the feature's marker goes. */
export function getAnchor({ geometry, properties }: MapFeature): Coordinate {
  if (geometry.type === 'Point') return geometry.coordinates;
  if (!properties.anchor) throw new Error(`${geometry.type} ${properties.id} has no anchor`);
  return properties.anchor;
}

/** Returns the id of the story or incident that the feature stands for. */
export function getDetailRef({ properties }: MapFeature): string {
  if (!properties.detailRef) throw new Error(`Feature ${properties.id} has no detailRef`);
  return properties.detailRef;
}
