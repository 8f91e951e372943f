import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { StyleLayer } from '@/domain/map/mapView';
import type { Palette } from '@/lib/theme';

import { LABEL_FONT, scaleByZoom } from './markerLayers';

const IS_STORY: ExpressionSpecification = ['has', 'sourceCount'];
const IS_APPROXIMATE: ExpressionSpecification = ['has', 'isApproximate'];
const SOURCE_COUNT: ExpressionSpecification = ['get', 'sourceCount'];
const PIN_RADIUS: ExpressionSpecification = [
  'interpolate',
  ['linear'],
  SOURCE_COUNT,
  3,
  12.5,
  14,
  17,
];

/** A violet pin with the source count. An approximate one has a wider halo and no white edge. */
export function buildNewsPinLayers(id: string, colors: Palette): StyleLayer[] {
  return [
    {
      id: `${id}-pin-halo`,
      type: 'circle',
      filter: IS_STORY,
      paint: {
        'circle-radius': scaleByZoom(['+', PIN_RADIUS, ['case', IS_APPROXIMATE, 12, 7]]),
        'circle-color': colors.accentFill,
        'circle-opacity': ['case', IS_APPROXIMATE, 0.45, 0.22],
        'circle-blur': ['case', IS_APPROXIMATE, 0.6, 0],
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
        'circle-stroke-width': ['case', IS_APPROXIMATE, 0, 1.75],
      },
    },
    {
      id: `${id}-pin-count`,
      type: 'symbol',
      filter: IS_STORY,
      layout: {
        'text-field': ['to-string', SOURCE_COUNT],
        'text-font': LABEL_FONT,
        'text-size': scaleByZoom(13.5),
        'text-allow-overlap': true,
        'text-padding': 6,
      },
      paint: { 'text-color': colors.onFill },
    },
  ];
}
