import { useIsFocused } from '@react-navigation/native';
import {
  type FetchQueryOptions,
  queryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type BriefDetail,
  type BriefEdition,
  getBrief,
  listBriefs,
  listRegions,
  type Region,
} from '@/adapters/api/generated';
import { useIsPremium } from '@/hooks/useIsPremium';

export const REGIONS_QUERY = queryOptions({
  queryKey: ['regions'],
  queryFn: async ({ signal }) => (await listRegions({ signal })).data.items,
  meta: { topics: ['briefs'], dependsOnTier: true },
});

export function buildBriefQuery(id: string): FetchQueryOptions<BriefDetail> {
  return {
    queryKey: ['brief', id],
    queryFn: async ({ signal }) => (await getBrief({ path: { id }, signal })).data,
    meta: { topics: ['briefs', 'stories'], dependsOnTier: true },
  };
}

export function useRegions(): UseQueryResult<Region[]> {
  return useQuery({ ...REGIONS_QUERY, subscribed: useIsFocused() });
}

export function useBrief(id: string): UseQueryResult<BriefDetail> {
  return useQuery({ ...buildBriefQuery(id), enabled: useIsPremium(), subscribed: useIsFocused() });
}

export function useEarlierEditions(brief: BriefEdition): UseInfiniteQueryResult<BriefEdition[]> {
  return useInfiniteQuery({
    queryKey: ['earlierEditions', brief.id],
    queryFn: async ({ pageParam, signal }) =>
      (await listBriefs({ query: { region: brief.regionId, cursor: pageParam }, signal })).data,
    initialPageParam: brief.id,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.items),
    meta: { dependsOnTier: true },
  });
}
