import type { LanguagePair } from '@/domain/translator';

import { createPersistedStore } from './persistedStore';

const useModelPrompts = createPersistedStore<{ dismissedPairs: LanguagePair[] }>('modelPrompts', {
  dismissedPairs: [],
});

export function useIsModelPromptDismissed({ source, target }: LanguagePair): boolean {
  return useModelPrompts(({ dismissedPairs }) =>
    dismissedPairs.some((pair) => pair.source === source && pair.target === target),
  );
}

export function dismissModelPrompt(pair: LanguagePair): void {
  useModelPrompts.setState(({ dismissedPairs }) => ({ dismissedPairs: [...dismissedPairs, pair] }));
}
