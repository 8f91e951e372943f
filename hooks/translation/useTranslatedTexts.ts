import { useEffect, useState } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '@/contexts/ServicesContext';
import type { LanguagePair } from '@/domain/translator';
import { getTranslationKey, useTranslationCache } from '@/state/translations';

import { requestTranslation } from './requestTranslation';
import { useModelStatus } from './useModel';

/** `failed` includes a model that returns its input unchanged. */
export type TranslationStatus = 'original' | 'pending' | 'translated' | 'modelMissing' | 'failed';

interface TranslatedTexts {
  /** Maps each text to its translation, as far as they have arrived. */
  translations: Map<string, string>;
  status: TranslationStatus;
}

/** Translates `texts`, unless `pair` is null. Other texts' translations cause no render. */
export function useTranslatedTexts(texts: string[], pair: LanguagePair | null): TranslatedTexts {
  const { translator } = useServices();
  const modelStatus = useModelStatus(pair);
  const [hasFailed, setHasFailed] = useState(false);
  const translations = useTranslationCache(
    useShallow(({ entries }) => selectTranslations(entries, texts, pair)),
  );
  const missingTexts = useTranslationCache(
    useShallow(({ entries }) =>
      pair ? texts.filter((text) => entries[getTranslationKey(text, pair)] === undefined) : [],
    ),
  );

  useEffect(() => {
    if (!pair || modelStatus !== 'installed' || missingTexts.length === 0) return;
    let isCurrent = true;
    Promise.all(missingTexts.map((text) => requestTranslation(translator, text, pair))).catch(
      () => {
        if (isCurrent) setHasFailed(true);
      },
    );
    return () => {
      isCurrent = false;
      setHasFailed(false);
    };
  }, [translator, pair, modelStatus, missingTexts]);

  function getStatus(): TranslationStatus {
    if (!pair) return 'original';
    if (missingTexts.length === 0) {
      return texts.some((text) => translations.get(text) !== text) ? 'translated' : 'failed';
    }
    if (hasFailed) return 'failed';
    return modelStatus === undefined || modelStatus === 'installed' ? 'pending' : 'modelMissing';
  }

  return { translations, status: getStatus() };
}

function selectTranslations(
  entries: Record<string, string>,
  texts: string[],
  pair: LanguagePair | null,
): Map<string, string> {
  const translations = new Map<string, string>();
  for (const text of texts) {
    const translation = pair ? entries[getTranslationKey(text, pair)] : undefined;
    if (translation !== undefined) translations.set(text, translation);
  }
  return translations;
}
