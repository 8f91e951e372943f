import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { ALL_TOPICS } from '@/adapters/api/liveSocket';
import { useServices } from '@/contexts/ServicesContext';
import { useIsForeground, useIsOnline } from '@/hooks/useConnectivity';

/** Spreads the refetches of all clients, which receive a change at the same moment. */
const MAX_JITTER_MS = 1000;

/** Invalidates the queries whose `meta.topics` the server reports as changed. */
export function useLiveUpdates(): void {
  const { liveUpdates } = useServices();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isOnline || !isForeground) return;
    const changedTopics = new Set<string>();
    let timer: ReturnType<typeof setTimeout> | undefined;

    function invalidateChangedQueries(): void {
      const hasChanged = (topic: string): boolean =>
        changedTopics.has(topic) || changedTopics.has(ALL_TOPICS);
      const staleQueries = queryClient
        .getQueryCache()
        .findAll({ predicate: (query) => query.meta?.topics?.some(hasChanged) ?? false });
      void queryClient.invalidateQueries({ predicate: (query) => staleQueries.includes(query) });
      changedTopics.clear();
      timer = undefined;
    }

    const unsubscribe = liveUpdates.subscribe((topics) => {
      topics.forEach((topic) => changedTopics.add(topic));
      timer ??= setTimeout(invalidateChangedQueries, Math.random() * MAX_JITTER_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [isOnline, isForeground, liveUpdates, queryClient]);
}
