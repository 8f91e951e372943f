import { FONTS, type Palette } from '@/lib/theme';
import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

/** The files that dev/scripts/buildPreviewBasemap.ts writes. */
export const BASEMAP_SOURCES: StyleSpecification['sources'] = {
  'basemap-outlines': { type: 'geojson', data: '/basemap/outlines.json', maxzoom: 12 },
  'basemap-labels': { type: 'geojson', data: '/basemap/labels.json', maxzoom: 12 },
};

export const GRID_IMAGE_ID = 'grid';
const GRID_CELL_SIZE = 32;

export function buildBasemapLayers(colors: Palette, language: string): LayerSpecification[] {
  const outlines = { source: 'basemap-outlines' };
  const labelPaint = {
    'text-color': colors.textSecondary,
    'text-halo-color': colors.land,
    'text-halo-width': 1,
    'text-opacity': 0.85,
  };
  return [
    { id: 'water', type: 'background', paint: { 'background-color': colors.water } },
    {
      ...outlines,
      id: 'land',
      type: 'fill',
      filter: matchKind('land'),
      paint: { 'fill-color': colors.land },
    },
    {
      // The preview has no streets, so a grid gives the land a texture at city zoom.
      ...outlines,
      id: 'grid',
      type: 'fill',
      minzoom: 7,
      filter: matchKind('land'),
      paint: {
        'fill-pattern': GRID_IMAGE_ID,
        'fill-opacity': ['interpolate', ['linear'], ['zoom'], 7, 0, 9, 1],
      },
    },
    {
      ...outlines,
      id: 'lakes',
      type: 'fill',
      filter: matchKind('lakes'),
      paint: { 'fill-color': colors.water },
    },
    {
      ...outlines,
      id: 'rivers',
      type: 'line',
      minzoom: 4,
      filter: matchKind('rivers'),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': colors.water,
        'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 4, 0.7, 11, 8],
      },
    },
    ...[
      { kind: 'counties', minzoom: 6.5, width: 0.5 },
      { kind: 'states', minzoom: 2, width: 0.5 },
      { kind: 'countries', minzoom: 0, width: 0.8 },
    ].map(({ kind, minzoom, width }): LayerSpecification => ({
      ...outlines,
      id: kind,
      type: 'line',
      minzoom,
      filter: matchKind(kind),
      layout: { 'line-join': 'round' },
      paint: { 'line-color': colors.boundary, 'line-width': width },
    })),
    {
      id: 'city-labels',
      source: 'basemap-labels',
      type: 'symbol',
      filter: matchVisibleLabels('cityLabel'),
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [FONTS.medium],
        'text-size': ['interpolate', ['linear'], ['get', 'minZoom'], 5, 12.5, 9, 10.5],
        'text-padding': 10,
        'symbol-sort-key': ['get', 'minZoom'],
      },
      paint: labelPaint,
    },
    {
      id: 'country-labels',
      source: 'basemap-labels',
      type: 'symbol',
      maxzoom: 8,
      filter: matchVisibleLabels('countryLabel'),
      layout: {
        'text-field': ['get', language],
        'text-font': [FONTS.medium],
        'text-size': ['interpolate', ['linear'], ['zoom'], 1, 8, 3, 9.5, 5, 11.5],
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.1,
        'text-max-width': 7,
        'text-padding': ['interpolate', ['linear'], ['zoom'], 1, 8, 2, 1],
        // A country-level news pin lies on the label's position, so the label moves around it.
        // prettier-ignore
        'text-variable-anchor-offset': [
          'center', [0, 0], 'top', [0, 2.1], 'bottom', [0, -1.9], 'right', [0.5, 0], 'left', [-0.5, 0],
        ],
        'symbol-sort-key': ['get', 'minZoom'],
      },
      paint: labelPaint,
    },
  ];
}

export function drawGridImage(): ImageData {
  const image = new ImageData(GRID_CELL_SIZE, GRID_CELL_SIZE);
  const translucentGrey = [128, 132, 150, 26];
  for (let index = 0; index < GRID_CELL_SIZE; index++) {
    image.data.set(translucentGrey, index * 4);
    image.data.set(translucentGrey, index * GRID_CELL_SIZE * 4);
  }
  return image;
}

function matchKind(kind: string): ExpressionSpecification {
  return ['==', ['get', 'kind'], kind];
}

function matchVisibleLabels(kind: string): ExpressionSpecification {
  return ['all', matchKind(kind), ['<=', ['floor', ['get', 'minZoom']], ['zoom']]];
}
