import {
  type MutationStatus,
  skipToken,
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useServices } from '@/contexts/ServicesContext';
import type { LanguagePair, ModelStatus } from '@/domain/translator';

const MODEL_KEY = 'translationModel';

interface ModelDownload {
  /** Shared by every screen, whichever of them started the download. */
  downloadStatus: MutationStatus;
  startDownload: () => void;
}

/** Returns undefined until the status has been read, and for a null `pair`. */
export function useModelStatus(pair: LanguagePair | null): ModelStatus | undefined {
  const { translator } = useServices();
  const { data, isError } = useQuery({
    queryKey: [MODEL_KEY, pair],
    queryFn: pair ? () => translator.getModelStatus(pair) : skipToken,
    networkMode: 'always',
    // Models can be added and removed in the system settings.
    refetchOnWindowFocus: 'always',
    retry: false,
    meta: { isTransient: true },
  });
  return data ?? (isError ? 'unsupported' : undefined);
}

export function useModelDownload(pair: LanguagePair): ModelDownload {
  const { translator } = useServices();
  const queryClient = useQueryClient();
  const mutationKey = [MODEL_KEY, pair];
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: () => translator.downloadModel(pair),
    // One language's model can complete several pairs.
    onSettled: () => queryClient.invalidateQueries({ queryKey: [MODEL_KEY] }),
  });
  const statuses = useMutationState({
    filters: { mutationKey },
    select: (mutation) => mutation.state.status,
  });
  return { downloadStatus: statuses.at(-1) ?? 'idle', startDownload: () => mutate() };
}
