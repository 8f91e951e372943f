import { createPersistedStore } from './persistedStore';

const useLastWatched = createPersistedStore<{ channelId: string | null }>('lastWatched', {
  channelId: null,
});

export function useLastWatchedChannelId(): string | null {
  return useLastWatched((state) => state.channelId);
}

export function markChannelWatched(channelId: string): void {
  useLastWatched.setState({ channelId });
}
