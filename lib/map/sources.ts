import type { Feature } from 'geojson';

import type { Aircraft, LayerId, MapFeature } from '@/adapters/api/generated/types.gen';
import { buildCollection, buildPoint } from '@/domain/map/geometry';
import { isFeature, type MapItem } from '@/domain/map/items';
import type { Coordinate, MapSource, StyleLayer } from '@/domain/map/mapView';
import type { Palette } from '@/lib/theme';

import { buildAircraftLayers, buildSparseAircraftLayers, buildTrackLayers } from './aircraftLayers';
import {
  buildClusterLayers,
  buildSeverityEdgeColor,
  MARKER_CLUSTERING,
  NEWS_CLUSTERING,
} from './clusterLayers';
import { buildRingLayers } from './markerLayers';
import { buildNewsPinLayers } from './newsLayers';
import {
  buildDeviceLayers,
  buildHotspotLayers,
  buildLineLayers,
  buildSelectedShapeLayers,
  buildSiteDotLayers,
  buildZoneLayers,
} from './shapeLayers';
import {
  toAircraftPoint,
  toAircraftTrack,
  toAnchoredShape,
  toMarker,
  toShape,
} from './sourceFeatures';

export interface SourceDefinition<Item> extends Omit<MapSource, 'data' | 'layers'> {
  convertItem: (item: Item, colors: Palette) => Feature | Feature[];
  buildLayers: (colors: Palette) => StyleLayer[];
}

type LabeledAircraft = Aircraft & { altitudeLabel: string };

/**
 * At `world` scale, stories and events share one set of clusters, so that none overlap.
 * Bases and nuclear sites are markers at `country` scale, and dots otherwise.
 */
export type MapScale = 'world' | 'continent' | 'country';

const CONTINENT_MIN_ZOOM = 2;
const COUNTRY_MIN_ZOOM = 4.5;

const SITE_LAYER_IDS: LayerId[] = ['military_bases', 'nuclear_sites'];
const MARKER_RADIUS = 11.5;
const SELECTED_MARKER_RADIUS = 16;

// Added to the width of what is drawn, each gives a target of about 44 points.
const HALO_HITBOX_SIZE = 6;
const MARKER_HITBOX_SIZE = 20;
const LINE_HITBOX_SIZE = 40;

export const FEATURE_SOURCES = {
  zones: {
    id: 'zones',
    hitboxSize: LINE_HITBOX_SIZE,
    convertItem: toAnchoredShape,
    buildLayers: buildZoneLayers,
  },
  lines: {
    id: 'lines',
    hitboxSize: LINE_HITBOX_SIZE,
    convertItem: toShape,
    buildLayers: buildLineLayers,
  },
  hotspots: {
    id: 'hotspots',
    hitboxSize: HALO_HITBOX_SIZE,
    convertItem: toShape,
    buildLayers: buildHotspotLayers,
  },
  siteDots: {
    id: 'site-dots',
    hitboxSize: MARKER_HITBOX_SIZE,
    convertItem: toShape,
    buildLayers: buildSiteDotLayers,
  },
  markers: {
    id: 'markers',
    hitboxSize: MARKER_HITBOX_SIZE,
    cluster: MARKER_CLUSTERING,
    convertItem: toMarker,
    buildLayers: (colors) => [
      ...buildClusterLayers('marker', colors, buildSeverityEdgeColor(colors)),
      ...buildRingLayers('marker', colors, MARKER_RADIUS),
      ...buildNewsPinLayers('marker', colors),
    ],
  },
  news: {
    id: 'news',
    hitboxSize: HALO_HITBOX_SIZE,
    cluster: NEWS_CLUSTERING,
    convertItem: toMarker,
    buildLayers: (colors) => [
      ...buildClusterLayers('news', colors, colors.accentText),
      ...buildNewsPinLayers('news', colors),
    ],
  },
} satisfies Record<string, SourceDefinition<MapFeature>>;

export type FeatureSourceName = keyof typeof FEATURE_SOURCES;

export const TRACK_SOURCE: SourceDefinition<Aircraft> = {
  id: 'tracks',
  convertItem: toAircraftTrack,
  buildLayers: buildTrackLayers,
};

export const AIRCRAFT_SOURCE: SourceDefinition<LabeledAircraft> = {
  id: 'aircraft',
  hitboxSize: HALO_HITBOX_SIZE,
  convertItem: (aircraft, colors) => toAircraftPoint(aircraft, colors, aircraft.altitudeLabel),
  buildLayers: buildAircraftLayers,
};

/** Replaces AIRCRAFT_SOURCE at world scale, where it lies under the clusters. */
export const SPARSE_AIRCRAFT_SOURCE: SourceDefinition<LabeledAircraft> = {
  ...AIRCRAFT_SOURCE,
  id: 'sparse-aircraft',
  buildLayers: buildSparseAircraftLayers,
};

/** Draws the selected item again on top, so that it shows even while it is inside a cluster. */
export const SELECTION_SOURCE: SourceDefinition<MapItem> = {
  id: 'selection',
  convertItem: convertSelectedItem,
  buildLayers: (colors) => [
    ...buildRingLayers('selection', colors, SELECTED_MARKER_RADIUS),
    ...buildNewsPinLayers('selection', colors),
  ],
};

/** The selection's outline and halo, which lie under every marker. */
export const SELECTED_SHAPE_SOURCE: SourceDefinition<MapItem> = {
  id: 'selected-shape',
  convertItem: convertSelectedItem,
  buildLayers: buildSelectedShapeLayers,
};

export const DEVICE_SOURCE: SourceDefinition<Coordinate> = {
  id: 'device',
  convertItem: (coordinate) => buildPoint(coordinate, {}),
  buildLayers: buildDeviceLayers,
};

export function getMapScale(zoom: number): MapScale {
  if (zoom < CONTINENT_MIN_ZOOM) return 'world';
  return zoom < COUNTRY_MIN_ZOOM ? 'continent' : 'country';
}

/** Returns the sources that draw `feature`. A storm has both a track and a marker. */
export function listSourceNames(
  { geometry, properties: { layerId } }: MapFeature,
  scale: MapScale,
): FeatureSourceName[] {
  if (layerId === 'verified_news' && scale !== 'world') return ['news'];
  if (layerId === 'intelligence_hotspots') return ['hotspots'];
  if (geometry.type === 'Point') {
    return SITE_LAYER_IDS.includes(layerId) && scale !== 'country' ? ['siteDots'] : ['markers'];
  }
  if (geometry.type === 'Polygon' || geometry.type === 'MultiPolygon') return ['zones'];
  return layerId === 'storms' ? ['lines', 'markers'] : ['lines'];
}

function convertSelectedItem(item: MapItem, colors: Palette): Feature[] {
  if (!isFeature(item)) return [toAircraftPoint(item, colors)];
  return listSourceNames(item, 'country').flatMap((name) =>
    FEATURE_SOURCES[name].convertItem(item, colors),
  );
}

export function buildSource<Item>(
  { convertItem, buildLayers, ...options }: SourceDefinition<Item>,
  items: Item[],
  colors: Palette,
): MapSource {
  return {
    ...options,
    data: buildCollection(items.flatMap((item) => convertItem(item, colors))),
    layers: buildLayers(colors),
  };
}
