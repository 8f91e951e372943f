import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { type ChannelSummary, listChannels } from '@/adapters/api/generated';

export function useChannels(): UseQueryResult<ChannelSummary[]> {
  return useQuery({
    queryKey: ['channels'],
    queryFn: async ({ signal }) => (await listChannels({ signal })).data.items,
    meta: { topics: ['channels'] },
    subscribed: useIsFocused(),
  });
}
