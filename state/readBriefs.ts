import { createPersistedStore } from './persistedStore';

/** More than a week of editions of every region. */
const MAX_READ_BRIEFS = 200;

const useReadBriefs = createPersistedStore<{ briefIds: string[] }>('readBriefs', { briefIds: [] });

export function useIsBriefRead(briefId: string): boolean {
  return useReadBriefs((state) => state.briefIds.includes(briefId));
}

export function markBriefRead(briefId: string): void {
  useReadBriefs.setState(({ briefIds }) => ({
    briefIds: [...new Set([briefId, ...briefIds])].slice(0, MAX_READ_BRIEFS),
  }));
}
