import type { ExpressionSpecification } from '@maplibre/maplibre-gl-style-spec';

import { SEVERITY_RANKS } from '@/domain/map/features';
import type { MapSource, StyleLayer } from '@/domain/map/mapView';
import { CLUSTER_RADIUS } from '@/domain/map/press';
import { type Palette, SEVERITY_COLORS } from '@/lib/theme';

import { LABEL_FONT, scaleByZoom } from './markerLayers';

const IS_CLUSTER: ExpressionSpecification = ['has', 'point_count'];
const SEVERITY_RANK: ExpressionSpecification = ['get', 'severityRank'];
const DISC_RADIUS = scaleByZoom(['step', ['get', 'point_count'], 13, 10, 14.5, 100, 17]);

export const MARKER_CLUSTERING: MapSource['cluster'] = {
  radius: CLUSTER_RADIUS,
  properties: { severityRank: [['max', ['accumulated'], SEVERITY_RANK], SEVERITY_RANK] },
};

/** Tighter than the markers', so that more pins show their source count. */
export const NEWS_CLUSTERING: MapSource['cluster'] = { radius: 24 };

/** A serious event inside a cluster colours the edge of the stack. */
export function buildSeverityEdgeColor(colors: Palette): ExpressionSpecification {
  return [
    'step',
    SEVERITY_RANK,
    colors.textSecondary,
    SEVERITY_RANKS.high,
    colors[SEVERITY_COLORS.high],
    SEVERITY_RANKS.critical,
    colors[SEVERITY_COLORS.critical],
  ];
}

/** A neutral disc with a count, stacked on a second disc whose edge hints at the contents. */
export function buildClusterLayers(
  id: string,
  colors: Palette,
  edgeColor: string | ExpressionSpecification,
): StyleLayer[] {
  const discPaint = {
    'circle-radius': DISC_RADIUS,
    'circle-color': colors.border,
    'circle-stroke-width': 1.25,
  };
  return [
    {
      id: `${id}-cluster-back`,
      type: 'circle',
      filter: IS_CLUSTER,
      paint: { ...discPaint, 'circle-stroke-color': edgeColor, 'circle-translate': [3.5, -3.5] },
    },
    {
      id: `${id}-cluster`,
      type: 'circle',
      filter: IS_CLUSTER,
      paint: { ...discPaint, 'circle-stroke-color': colors.textSecondary },
    },
    {
      id: `${id}-cluster-count`,
      type: 'symbol',
      filter: IS_CLUSTER,
      layout: {
        'text-field': ['to-string', ['get', 'point_count_abbreviated']],
        'text-font': LABEL_FONT,
        'text-size': 11,
        'text-allow-overlap': true,
        'text-padding': 6,
      },
      paint: { 'text-color': colors.textPrimary },
    },
  ];
}
