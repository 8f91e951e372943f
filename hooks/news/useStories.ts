import { useIsFocused } from '@react-navigation/native';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQueryClient,
} from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { useEffect } from 'react';

import {
  type Category,
  listStories,
  type ListStoriesData,
  type StoryList,
  type StorySummary,
} from '@/adapters/api/generated';
import { flattenPages } from '@/domain/news/storyOrder';

export type FeedCategory = 'top' | Category;

type StoryFilter = Pick<NonNullable<ListStoriesData['query']>, 'category' | 'query' | 'region'>;

interface LoadedStories {
  stories: StorySummary[];
  verifiedLastDayCount: number;
}

export type StoriesQuery = UseInfiniteQueryResult<LoadedStories>;

const SEARCH_CACHE_TIME_MS = 5 * millisecondsInMinute;

const RETAINED_PAGE_COUNT = 2;

const PAGING_OPTIONS = {
  initialPageParam: undefined as string | undefined,
  getNextPageParam: (page: StoryList) => page.nextCursor ?? undefined,
  select: ({ pages }: InfiniteData<StoryList>): LoadedStories => ({
    stories: flattenPages(pages),
    verifiedLastDayCount: pages[0]?.verifiedLastDayCount ?? 0,
  }),
};

export function useCategoryStories(category: FeedCategory): StoriesQuery {
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: getCategoryKey(category),
    queryFn: ({ pageParam, signal }) => fetchPage({ category }, pageParam, signal),
    meta: { topics: ['stories'] },
    subscribed: useIsFocused(),
  });
}

/** While `isEnabled`, drops a category's later pages, since a refetch requests every cached page. */
export function usePageEviction(category: FeedCategory, isEnabled: boolean): void {
  const queryClient = useQueryClient();

  useEffect(() => {
    if (!isEnabled) return;
    const queryKey = getCategoryKey(category);
    queryClient.setQueryData<InfiniteData<StoryList>>(
      queryKey,
      (data) =>
        data && {
          pages: data.pages.slice(0, RETAINED_PAGE_COUNT),
          pageParams: data.pageParams.slice(0, RETAINED_PAGE_COUNT),
        },
      { updatedAt: queryClient.getQueryState(queryKey)?.dataUpdatedAt },
    );
  }, [category, isEnabled, queryClient]);
}

export function useStorySearch(filter: StoryFilter): StoriesQuery {
  return useInfiniteQuery({
    ...PAGING_OPTIONS,
    queryKey: ['storySearch', filter],
    queryFn: ({ pageParam, signal }) => fetchPage(filter, pageParam, signal),
    // Earlier matches stay while the reader types. An earlier "no match" would be a false answer.
    placeholderData: (previous) => (previous?.pages[0]?.items.length ? previous : undefined),
    gcTime: SEARCH_CACHE_TIME_MS,
    meta: { isTransient: true },
  });
}

function getCategoryKey(category: FeedCategory): string[] {
  return ['stories', category];
}

async function fetchPage(
  filter: StoryFilter,
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<StoryList> {
  return (await listStories({ query: { ...filter, cursor }, signal })).data;
}
