import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { type Aircraft, listAircraft } from '@/adapters/api/generated';
import { formatAircraftBbox, isRecentlySeen } from '@/domain/map/aircraft';
import type { Bounds } from '@/domain/map/geometry';
import { useClock } from '@/state/clock';

const REFRESH_INTERVAL_MS = 30_000;

/** Returns the aircraft around `bounds`. Each is dropped on time, also while offline. */
export function useAircraft(
  bounds: Bounds,
  isEnabled: boolean,
): { aircraft: Aircraft[]; query: UseQueryResult } {
  const isFocused = useIsFocused();
  const bbox = formatAircraftBbox(bounds);
  const query = useQuery({
    // The key omits `bbox`, so that the last aircraft stay while the next box loads or fails.
    queryKey: ['aircraft'],
    queryFn: async ({ signal }) => ({
      bbox,
      items: (await listAircraft({ query: { bbox }, signal })).data.items,
    }),
    enabled: isEnabled,
    refetchInterval: REFRESH_INTERVAL_MS,
    meta: { topics: ['aircraft'], dependsOnTier: true },
    subscribed: isFocused,
  });

  const { data, refetch } = query;
  const hasOtherBbox = data !== undefined && data.bbox !== bbox;
  useEffect(() => {
    if (isEnabled && isFocused && hasOtherBbox) void refetch();
  }, [isEnabled, isFocused, hasOtherBbox, bbox, refetch]);

  const items = isEnabled && data ? data.items : [];
  const aircraft = useClock(
    useShallow(({ now }) => items.filter((item) => isRecentlySeen(item, now))),
  );
  return { aircraft, query };
}
