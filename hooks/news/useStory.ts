import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getStory, type StoryDetail } from '@/adapters/api/generated';

export function useStory(storyId: string): UseQueryResult<StoryDetail> {
  return useQuery({
    queryKey: ['story', storyId],
    queryFn: async ({ signal }) => (await getStory({ path: { id: storyId }, signal })).data,
    meta: { topics: ['stories'], dependsOnTier: true },
    subscribed: useIsFocused(),
  });
}
