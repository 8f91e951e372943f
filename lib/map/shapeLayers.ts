import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { StyleLayer } from '@/domain/map/mapView';
import type { Palette } from '@/lib/theme';

import { FEATURE_COLOR } from './markerLayers';

const IS_POINT: ExpressionSpecification = ['==', ['geometry-type'], 'Point'];
const IS_SHAPE: ExpressionSpecification = ['!', IS_POINT];
const IS_DASHED: ExpressionSpecification = ['has', 'isDashed'];

/** A tinted area, with a dot at its anchor so that a small zone is visible at world zoom. */
export function buildZoneLayers(): StyleLayer[] {
  return [
    {
      id: 'zone-fill',
      type: 'fill',
      filter: IS_SHAPE,
      paint: { 'fill-color': FEATURE_COLOR, 'fill-opacity': 0.2 },
    },
    {
      id: 'zone-outline',
      type: 'line',
      filter: IS_SHAPE,
      paint: { 'line-color': FEATURE_COLOR, 'line-width': 0.75, 'line-opacity': 0.4 },
    },
    {
      id: 'zone-anchor',
      type: 'circle',
      filter: IS_POINT,
      paint: { 'circle-color': FEATURE_COLOR, 'circle-radius': interpolateZoom(1.5, 3.5) },
    },
  ];
}

/** A hotspot lies under the pins of its own stories, so it is a ring wide enough to surround them. */
export function buildHotspotLayers(): StyleLayer[] {
  return [
    {
      id: 'hotspot',
      type: 'circle',
      paint: {
        'circle-radius': ['interpolate', ['linear'], ['zoom'], 1, 8, 2, 22, 6, 44],
        'circle-color': FEATURE_COLOR,
        'circle-opacity': 0.14,
        'circle-stroke-color': FEATURE_COLOR,
        'circle-stroke-width': 1,
        'circle-stroke-opacity': 0.7,
      },
    },
  ];
}

export function buildLineLayers(): StyleLayer[] {
  const paint = {
    'line-color': FEATURE_COLOR,
    'line-width': interpolateZoom(0.7, 2),
    'line-opacity': interpolateZoom(0.5, 0.9),
  };
  return [
    {
      id: 'line-solid',
      type: 'line',
      filter: ['!', IS_DASHED],
      layout: { 'line-join': 'round' },
      paint,
    },
    {
      id: 'line-dashed',
      type: 'line',
      filter: IS_DASHED,
      paint: { ...paint, 'line-dasharray': [3, 2] },
    },
  ];
}

/** Bases and nuclear sites, until the zoom has room for their markers. */
export function buildSiteDotLayers(): StyleLayer[] {
  return [
    {
      id: 'site-dot',
      type: 'circle',
      paint: {
        'circle-color': FEATURE_COLOR,
        'circle-radius': interpolateZoom(1.2, 4),
        'circle-opacity': 0.8,
      },
    },
  ];
}

/** A halo of two translucent discs around a point, and a strong outline for a line or zone. */
export function buildSelectedShapeLayers(): StyleLayer[] {
  return [
    ...[38, 27].map((radius): StyleLayer => ({
      id: `selection-halo-${radius}`,
      type: 'circle',
      filter: IS_POINT,
      paint: { 'circle-radius': radius, 'circle-color': FEATURE_COLOR, 'circle-opacity': 0.17 },
    })),
    {
      id: 'selection-outline',
      type: 'line',
      filter: IS_SHAPE,
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': FEATURE_COLOR, 'line-width': 2.5 },
    },
  ];
}

export function buildDeviceLayers(colors: Palette): StyleLayer[] {
  return [
    {
      id: 'device',
      type: 'circle',
      paint: {
        'circle-color': colors.sky,
        'circle-radius': 7,
        'circle-stroke-color': colors.onFill,
        'circle-stroke-width': 2.5,
      },
    },
  ];
}

function interpolateZoom(worldValue: number, regionValue: number): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], 1, worldValue, 6, regionValue];
}
