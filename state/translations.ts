import type { LanguagePair } from '@/domain/translator';

import { createPersistedStore } from './persistedStore';

/** About 1,300 headlines, and far below the 2 MB that Android can read from one stored value. */
export const MAX_CACHED_CHARACTERS = 200_000;

interface TranslationCache {
  /** Oldest first. */
  entries: Record<string, string>;
}

export const useTranslationCache = createPersistedStore<TranslationCache>('translations', {
  entries: {},
});

export function getTranslationKey(text: string, { source, target }: LanguagePair): string {
  return `${source} ${target} ${text}`;
}

/** Adds `additions`, and evicts the oldest entries that exceed MAX_CACHED_CHARACTERS. */
export function cacheTranslations(additions: [key: string, translation: string][]): void {
  const entries = [...Object.entries(useTranslationCache.getState().entries), ...additions];
  let characterCount = 0;
  const lastEvictedIndex = entries.findLastIndex(([key, translation]) => {
    characterCount += key.length + translation.length;
    return characterCount > MAX_CACHED_CHARACTERS;
  });
  useTranslationCache.setState({
    entries: Object.fromEntries(entries.slice(lastEvictedIndex + 1)),
  });
}

export function clearTranslations(): void {
  useTranslationCache.setState({ entries: {} });
}
