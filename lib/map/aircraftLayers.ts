import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { StyleLayer } from '@/domain/map/mapView';
import type { Palette } from '@/lib/theme';

import { getGlyphImageId } from './glyphs';
import { FEATURE_COLOR, LABEL_FONT } from './markerLayers';

/** The glyph points north-east. */
const GLYPH_HEADING_DEG = 45;
const TRACK_MIN_ZOOM = 2;
const LABEL_MIN_ZOOM = 4;

const ICON_LAYOUT: SymbolLayerSpecification['layout'] = {
  'icon-image': getGlyphImageId('airplane'),
  'icon-size': ['interpolate', ['linear'], ['zoom'], 1, 0.55, 3, 0.85, 6, 1.05],
  'icon-rotate': ['-', ['get', 'headingDeg'], GLYPH_HEADING_DEG],
  'icon-padding': 0,
};

/** Leaves out an aircraft that would overlap another, or a symbol drawn above it. */
export function buildSparseAircraftLayers(): StyleLayer[] {
  return [
    {
      id: 'sparse-aircraft',
      type: 'symbol',
      layout: ICON_LAYOUT,
      paint: { 'icon-color': FEATURE_COLOR },
    },
  ];
}

export function buildAircraftLayers(colors: Palette): StyleLayer[] {
  return [
    {
      id: 'aircraft',
      type: 'symbol',
      layout: { ...ICON_LAYOUT, 'icon-allow-overlap': true },
      paint: { 'icon-color': FEATURE_COLOR },
    },
    {
      id: 'aircraft-altitude',
      type: 'symbol',
      minzoom: LABEL_MIN_ZOOM,
      layout: {
        'text-field': ['get', 'altitudeLabel'],
        'text-font': LABEL_FONT,
        'text-size': 10,
        'text-anchor': 'top',
        'text-offset': [0, 1.3],
      },
      paint: { 'text-color': FEATURE_COLOR, 'text-halo-color': colors.land, 'text-halo-width': 1 },
    },
  ];
}

export function buildTrackLayers(): StyleLayer[] {
  return [
    {
      id: 'aircraft-track',
      type: 'line',
      minzoom: TRACK_MIN_ZOOM,
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: { 'line-color': FEATURE_COLOR, 'line-width': 1.75, 'line-opacity': 0.5 },
    },
  ];
}
