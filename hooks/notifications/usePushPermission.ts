import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { PushPermission } from '@/domain/push';

const QUERY_KEY = ['pushPermission'];

interface PushPermissionState {
  /** Undefined until it has been read. */
  permission: PushPermission | undefined;
  /** Shows the system prompt, unless the reader has already answered it. */
  requestPermission: () => void;
}

export function usePushPermission(): PushPermissionState {
  const { push } = useServices();
  const queryClient = useQueryClient();
  const { data: permission } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => push.getPermission(),
    networkMode: 'always',
    // The reader may be coming back from the system settings.
    refetchOnWindowFocus: 'always',
    meta: { isTransient: true },
  });
  const { mutate: showPrompt } = useMutation({
    mutationFn: () => push.requestPermission(),
    onSuccess: (result) => queryClient.setQueryData(QUERY_KEY, result),
  });

  return {
    permission,
    requestPermission() {
      if (permission === 'undetermined') showPrompt();
    },
  };
}
