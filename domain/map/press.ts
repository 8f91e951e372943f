import type { Feature } from 'geojson';

import { measureSpread } from './camera';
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

/** Returns whether zooming in would split a cluster of `coordinates`. */
export function canSplitCluster(coordinates: Coordinate[], zoom: number): boolean {
  return zoom < MAX_ZOOM && measureSpread(coordinates, MAX_ZOOM) > CLUSTER_RADIUS;
}

/** A line or zone ranks after every point. */
function measureDistance({ geometry }: Feature, coordinate: Coordinate): number {
  if (geometry.type !== 'Point') return Number.MAX_VALUE;
  return measureSpread([geometry.coordinates as Coordinate, coordinate], 0);
}
