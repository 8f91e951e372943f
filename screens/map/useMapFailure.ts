import { onlineManager } from '@tanstack/react-query';
import { useCallback, useEffect, useState } from 'react';

import type { MapFailure } from '@/domain/map/mapView';

export interface MapFailureState {
  failure: MapFailure | undefined;
  /** The `key` of the map view, since only a new view loads its style and tiles again. */
  reloadCount: number;
  reportFailure: (failure: MapFailure) => void;
  reloadMap: () => void;
}

export function useMapFailure(): MapFailureState {
  const [failure, setFailure] = useState<MapFailure>();
  const [reloadCount, setReloadCount] = useState(0);

  const reloadMap = useCallback(() => {
    setFailure(undefined);
    setReloadCount((count) => count + 1);
  }, []);

  useEffect(() => {
    if (failure !== 'tiles') return;
    return onlineManager.subscribe((isOnline) => {
      if (isOnline) reloadMap();
    });
  }, [failure, reloadMap]);

  return { failure, reloadCount, reportFailure: setFailure, reloadMap };
}
