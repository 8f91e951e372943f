import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { StyleLayer } from '@/domain/map/mapView';
import type { Palette } from '@/lib/theme';

import { LABEL_FONT, scaleByZoom } from './markerLayers';

const IS_STORY: ExpressionSpecification = ['has', 'sourceCount'];
const IS_APPROXIMATE: ExpressionSpecification = ['has', 'isApproximate'];
const SOURCE_COUNT: ExpressionSpecification = ['get', 'sourceCount'];

/** The largest pin is narrower than a cluster's stack, so that it never hides one entirely. */
const PIN_RADIUS = interpolateSourceCount(10.5, 15);

/** A violet pin that grows with its source count. An approximate one has no white edge. */
export function buildNewsPinLayers(id: string, colors: Palette): StyleLayer[] {
  return [
    {
      id: `${id}-pin-halo`,
      type: 'circle',
      filter: IS_STORY,
      paint: {
        'circle-radius': scaleByZoom(interpolateSourceCount(14, 24)),
        'circle-color': colors.accentFill,
        'circle-opacity': 0.22,
      },
    },
    {
      id: `${id}-pin`,
      type: 'circle',
      filter: IS_STORY,
      paint: {
        'circle-radius': scaleByZoom(PIN_RADIUS),
        'circle-color': colors.accentFill,
        'circle-stroke-color': colors.onFill,
        'circle-stroke-width': ['case', IS_APPROXIMATE, 0, 1.5],
      },
    },
    {
      id: `${id}-pin-count`,
      type: 'symbol',
      filter: IS_STORY,
      layout: {
        'text-field': ['to-string', SOURCE_COUNT],
        'text-font': LABEL_FONT,
        'text-size': scaleByZoom(interpolateSourceCount(12, 14)),
        'text-allow-overlap': true,
        'text-padding': 6,
      },
      paint: { 'text-color': colors.onFill },
    },
  ];
}

function interpolateSourceCount(minValue: number, maxValue: number): ExpressionSpecification {
  return ['interpolate', ['linear'], SOURCE_COUNT, 3, minValue, 12, maxValue];
}
