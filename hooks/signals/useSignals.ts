import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getSignals, type SignalReport } from '@/adapters/api/generated';

export function useSignals(): UseQueryResult<SignalReport> {
  return useQuery({
    queryKey: ['signals'],
    queryFn: async ({ signal }) => (await getSignals({ signal })).data,
    meta: { topics: ['signals'] },
    subscribed: useIsFocused(),
  });
}
