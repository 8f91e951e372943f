import { useCallback, useLayoutEffect, useRef, useState } from 'react';

import { getItemCoordinate, getItemId, type MapItem } from '@/domain/map/items';
import type { Coordinate, MapPress } from '@/domain/map/mapView';
import { canSplitCluster, findPressedItems, resolvePressedIds } from '@/domain/map/press';
import { useFeatureDetail } from '@/hooks/map/useFeatureDetail';
import { playSelectionHaptic } from '@/lib/haptics';

import type { MapCamera } from './useMapCamera';

interface SelectionState {
  itemId?: string;
  /** A selected feature that the visible layers need not hold, and is therefore fetched. */
  linkedFeatureId?: string;
  /** The members of a cluster that no zoom can split. */
  clusterItemIds?: string[];
}

export interface Selection extends SelectionState {
  item: MapItem | undefined;
  selectItem: (item: MapItem) => void;
  selectLinkedFeature: (featureId: string) => void;
  /** Goes back one step: from an item to its cluster, if any, and then to the list. */
  closeSelection: () => void;
  clearSelection: () => void;
  /** Keeps its identity, so that the map's sources do not re-render. */
  handleFeaturePress: (press: MapPress) => void;
}

export function useSelection(items: MapItem[], mapCamera: MapCamera): Selection {
  const [state, setState] = useState<SelectionState>({});
  const { itemId, linkedFeatureId, clusterItemIds } = state;
  const linkedFeature = useFeatureDetail(linkedFeatureId).data;

  function selectPressedItems(pressedIds: string[], pressedCoordinate: Coordinate): void {
    const pressedItems = findPressedItems(items, pressedIds);
    if (pressedItems.length === 0) return;
    const ids = pressedItems.map(getItemId);
    const coordinates = pressedItems.map(getItemCoordinate);
    playSelectionHaptic();
    if (canSplitCluster(coordinates, mapCamera.camera.zoom)) {
      setState({});
      mapCamera.fitCoordinates(coordinates);
    } else {
      setState(ids.length === 1 ? { itemId: ids[0] } : { clusterItemIds: ids });
      mapCamera.revealCoordinate(pressedCoordinate);
    }
  }

  const selectPressedItemsRef = useRef(selectPressedItems);
  useLayoutEffect(() => {
    selectPressedItemsRef.current = selectPressedItems;
  });

  const handleFeaturePress = useCallback(async (press: MapPress) => {
    // A refresh between the tap and the lookup removes the cluster; the tap then selects nothing.
    const ids = await resolvePressedIds(press).catch(() => []);
    selectPressedItemsRef.current(ids, press.coordinate);
  }, []);

  return {
    ...state,
    item: itemId ? (items.find((item) => getItemId(item) === itemId) ?? linkedFeature) : undefined,
    selectItem(item) {
      playSelectionHaptic();
      setState({ itemId: getItemId(item), clusterItemIds });
      mapCamera.revealCoordinate(getItemCoordinate(item));
    },
    selectLinkedFeature: (featureId) => setState({ itemId: featureId, linkedFeatureId: featureId }),
    closeSelection: () => setState(itemId ? { clusterItemIds } : {}),
    clearSelection: () => setState({}),
    handleFeaturePress,
  };
}
