import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import type { BriefDetail } from '@/adapters/api/generated';
import { useIsPremium } from '@/hooks/useIsPremium';
import { useFollowStore } from '@/state/follows';

import { buildBriefQuery, REGIONS_QUERY } from './queries';

/** Keeps the latest editions of the followed regions on the device, for reading offline. */
export function useBriefPrefetch(): void {
  const queryClient = useQueryClient();
  const follows = useFollowStore((state) => state.follows);
  const isEnabled = useIsPremium() && follows.length > 0;
  const { data: regions, dataUpdatedAt } = useQuery({ ...REGIONS_QUERY, enabled: isEnabled });

  useEffect(() => {
    if (!isEnabled || !regions) return;
    const previews = regions
      .filter((region) => follows.some((follow) => follow.regionId === region.id))
      .flatMap((region) => [region.latestDaily, region.latestWeekly])
      .filter((preview) => preview !== null);
    for (const preview of previews) {
      const query = buildBriefQuery(preview.id);
      // A quiet edition keeps its id when late stories revise it.
      const cachedBrief = queryClient.getQueryData<BriefDetail>(query.queryKey);
      if (cachedBrief?.storyCount !== preview.storyCount) void queryClient.prefetchQuery(query);
    }
  }, [isEnabled, regions, dataUpdatedAt, follows, queryClient]);
}
