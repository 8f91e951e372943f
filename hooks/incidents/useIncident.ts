import { useIsFocused } from '@react-navigation/native';
import {
  onlineManager,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getIncident, type IncidentDetail } from '@/adapters/api/generated';

function getQueryKey(incidentId: string): string[] {
  return ['incident', incidentId];
}

export function useIncident(incidentId: string): UseQueryResult<IncidentDetail> {
  return useQuery({
    queryKey: getQueryKey(incidentId),
    queryFn: async ({ signal }) => (await getIncident({ path: { id: incidentId }, signal })).data,
    meta: { topics: [`incident:${incidentId}`], dependsOnTier: true },
    subscribed: useIsFocused(),
  });
}

/** Returns the function that refetches the incident for new signed URLs. It yields nothing on failure. */
export function useMediaUrlRenewal(incidentId: string): () => Promise<IncidentDetail | undefined> {
  const queryClient = useQueryClient();
  const queryKey = getQueryKey(incidentId);
  return async () => {
    if (!onlineManager.isOnline()) return undefined;
    await queryClient.refetchQueries({ queryKey }, { cancelRefetch: false });
    const state = queryClient.getQueryState<IncidentDetail>(queryKey);
    return state?.status === 'success' ? state.data : undefined;
  };
}
