import { useMemo } from 'react';

import type { LanguagePair } from '@/domain/translator';
import { useLanguage } from '@/hooks/useLanguage';
import { getBaseLanguage } from '@/lib/i18n/languages';

/** Returns the pair from `source` to the reader's language, or null if they are the same. */
export function useLanguagePair(source: string): LanguagePair | null {
  const target = useLanguage();
  return useMemo(
    () => (getBaseLanguage(source) === getBaseLanguage(target) ? null : { source, target }),
    [source, target],
  );
}
