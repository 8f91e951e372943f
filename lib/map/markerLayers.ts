import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { StyleLayer } from '@/domain/map/mapView';
import type { Palette } from '@/lib/theme';

/** Layers read each feature's `color` and `glyph` properties, so one set serves every map layer. */
export const FEATURE_COLOR: ExpressionSpecification = ['to-color', ['get', 'color']];
export const LABEL_FONT = ['DIN Pro Bold', 'Arial Unicode MS Bold'];

/** Markers are drawn smaller at world zoom, where they are densest. */
export function scaleByZoom(size: number | ExpressionSpecification): ExpressionSpecification {
  return ['interpolate', ['linear'], ['zoom'], 1, ['*', size, 0.8], 3, size];
}

/** A ring in the feature's colour around its glyph. */
export function buildRingLayers(id: string, colors: Palette, radius: number): StyleLayer[] {
  return [
    {
      id: `${id}-ring`,
      type: 'circle',
      filter: ['has', 'glyph'],
      paint: {
        'circle-radius': scaleByZoom(radius),
        'circle-color': colors.sheet,
        'circle-stroke-color': FEATURE_COLOR,
        'circle-stroke-width': 1.75,
      },
    },
    {
      id: `${id}-glyph`,
      type: 'symbol',
      filter: ['has', 'glyph'],
      layout: {
        'icon-image': ['get', 'glyph'],
        'icon-size': scaleByZoom(radius / 19),
        'icon-allow-overlap': true,
      },
      paint: { 'icon-color': FEATURE_COLOR },
    },
  ];
}
