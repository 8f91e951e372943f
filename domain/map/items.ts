import type { Aircraft, MapFeature } from '@/adapters/api/generated/types.gen';

import { getAnchor, getFeatureTime, SEVERITY_RANKS } from './features';
import { type Bounds, hasIntersection, isGeometryInBounds } from './geometry';
import { ITEM_KINDS, type ItemKind, LAYER_KINDS } from './layers';
import type { Coordinate } from './mapView';

/** Anything on the map that can be listed and selected. */
export type MapItem = MapFeature | Aircraft;

interface ItemGroup {
  kind: ItemKind;
  items: MapItem[];
}

export function isFeature(item: MapItem): item is MapFeature {
  return 'properties' in item;
}

export function getItemId(item: MapItem): string {
  return isFeature(item) ? item.properties.id : item.id;
}

export function getItemCoordinate(item: MapItem): Coordinate {
  return isFeature(item) ? getAnchor(item) : [item.lon, item.lat];
}

export function isItemInBounds(item: MapItem, bounds: Bounds): boolean {
  return isFeature(item)
    ? isGeometryInBounds(item.geometry, bounds)
    : hasIntersection([item.lon, item.lat, item.lon, item.lat], bounds);
}

/** Returns the non-empty groups in reading order, each with its most important item first. */
export function groupItems(items: MapItem[]): ItemGroup[] {
  return ITEM_KINDS.map((kind) => ({
    kind,
    items: sortItems(items.filter((item) => getItemKind(item) === kind)),
  })).filter((group) => group.items.length > 0);
}

function getItemKind(item: MapItem): ItemKind {
  return isFeature(item) ? LAYER_KINDS[item.properties.layerId] : 'aircraft';
}

function sortItems(items: MapItem[]): MapItem[] {
  return items
    .map((item) => ({
      item,
      rank: getItemRank(item),
      time: isFeature(item) ? Date.parse(getFeatureTime(item)) : 0,
    }))
    .sort((first, second) => second.rank - first.rank || second.time - first.time)
    .map(({ item }) => item);
}

function getItemRank(item: MapItem): number {
  if (!isFeature(item)) return item.altitudeFt ?? 0;
  return item.properties.sourceCount ?? SEVERITY_RANKS[item.properties.severity];
}
