import type { Feature } from 'geojson';

import { measureSpread } from './camera';
import { getItemId, isFeature, type MapItem } from './items';
import { type Coordinate, type MapPress, MAX_ZOOM } from './mapView';

/** Points closer than this, in points on the screen, are drawn as one cluster. */
export const CLUSTER_RADIUS = 34;

/** Returns the ids of the items that a tap meant: one item, or the members of a cluster. */
export async function resolvePressedIds(press: MapPress): Promise<string[]> {
  const [nearest] = [...press.features].sort(
    (first, second) =>
      measureDistance(first, press.coordinate) - measureDistance(second, press.coordinate),
  );
  if (!nearest) return [];
  const features = nearest.properties?.cluster ? await press.getClusterLeaves(nearest) : [nearest];
  return features.map(({ properties }) => properties?.id);
}

/** Returns the items with `ids`, and the markers of other layers that they cover at every zoom. */
export function findPressedItems(items: MapItem[], ids: string[]): MapItem[] {
  const idSet = new Set(ids);
  const isPressed = (item: MapItem): boolean => idSet.has(getItemId(item));
  const pointKeys = new Set(items.filter(isPressed).map(formatPointKey).filter(Boolean));
  return items.filter((item) => isPressed(item) || pointKeys.has(formatPointKey(item)));
}

/** Returns whether zooming in would split a cluster of `coordinates`. */
export function canSplitCluster(coordinates: Coordinate[], zoom: number): boolean {
  return zoom < MAX_ZOOM && measureSpread(coordinates, MAX_ZOOM) > CLUSTER_RADIUS;
}

function formatPointKey(item: MapItem): string | undefined {
  return isFeature(item) && item.geometry.type === 'Point'
    ? item.geometry.coordinates.join()
    : undefined;
}

/** A line or zone ranks after every point. */
function measureDistance({ geometry }: Feature, coordinate: Coordinate): number {
  if (geometry.type !== 'Point') return Number.MAX_VALUE;
  return measureSpread([geometry.coordinates as Coordinate, coordinate], 0);
}
