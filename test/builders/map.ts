import { subMinutes } from 'date-fns/subMinutes';

import type {
  Aircraft,
  FeatureDetail,
  FeatureProperties,
  Layer,
  LayerId,
  MapFeature,
} from '@/adapters/api/generated';
import { LAYER_IDS } from '@/domain/map/layers';
import type { Coordinate } from '@/domain/map/mapView';

/** Inside the view in which the map first opens. */
export const COORDINATE_IN_VIEW: Coordinate = [30.7, 46.5];

const FREE_LAYER_IDS: LayerId[] = [
  'verified_news',
  'conflict_zones',
  'earthquakes',
  'wildfires',
  'us_incidents',
  'military_aircraft',
];

export function formatMinutesAgo(minuteCount: number) {
  return subMinutes(Date.now(), minuteCount).toISOString();
}

export function buildLayers(overrides: Partial<Record<LayerId, Partial<Layer>>> = {}): Layer[] {
  return LAYER_IDS.map((id, order) => ({
    id,
    name: id,
    group: 'events',
    premium: !FREE_LAYER_IDS.includes(id),
    order,
    count: 2,
    updatedAt: formatMinutesAgo(3),
    dataDate: null,
    isDelayed: false,
    credits: [],
    coverageAreas: [],
    ...overrides[id],
  }));
}

export function buildFeature(
  overrides: Partial<FeatureProperties> = {},
  coordinates = COORDINATE_IN_VIEW,
): MapFeature {
  return {
    type: 'Feature',
    geometry: { type: 'Point', coordinates },
    properties: {
      id: 'earthquakes:1',
      layerId: 'earthquakes',
      title: 'M 6.1 · Black Sea',
      severity: 'high',
      startedAt: formatMinutesAgo(42),
      updatedAt: formatMinutesAgo(40),
      detailRef: null,
      ...overrides,
    },
  };
}

export function buildStoryFeature(storyId: string, overrides: Partial<FeatureProperties> = {}) {
  return buildFeature({
    id: `verified_news:${storyId}`,
    layerId: 'verified_news',
    title: 'Grain exports resume from Odesa',
    detailRef: storyId,
    sourceCount: 12,
    language: 'en',
    category: 'conflict',
    locationName: 'Odesa, Ukraine',
    isApproximate: false,
    ...overrides,
  });
}

export function buildFeatureDetail(overrides: Partial<FeatureDetail> = {}): FeatureDetail {
  return {
    ...buildFeature(),
    credits: [{ name: 'USGS', url: 'https://earthquake.usgs.gov/', license: 'Public domain' }],
    stories: [],
    ...overrides,
  };
}

export function buildAircraft(overrides: Partial<Aircraft> = {}): Aircraft {
  return {
    id: 'ae1234',
    callsign: 'RCH350',
    lon: COORDINATE_IN_VIEW[0],
    lat: COORDINATE_IN_VIEW[1],
    altitudeFt: 35_000,
    isOnGround: false,
    headingDeg: 90,
    seenAt: formatMinutesAgo(0),
    ...overrides,
  };
}

export function buildPremiumAircraft(overrides: Partial<Aircraft['details']> = {}): Aircraft {
  return buildAircraft({
    details: {
      type: 'C17',
      typeName: null,
      registration: null,
      speedKt: 450,
      track: [],
      ...overrides,
    },
  });
}
