import { useState } from 'react';

import { listPhrases, replacePhrases } from '@/domain/phrases';
import type { LanguagePair } from '@/domain/translator';

import { useLanguagePair } from './useLanguagePair';
import { type TranslationStatus, useTranslatedTexts } from './useTranslatedTexts';

export interface TranslatableTexts {
  /** In the order given: translated after the reader asked for it, otherwise the originals. */
  texts: string[];
  status: TranslationStatus;
  /** Null if the texts are already in the reader's language. */
  pair: LanguagePair | null;
  setIsRequested: (isRequested: boolean) => void;
}

/** Translates plain or Markdown `texts` on request, keeping their lines and citations. */
export function useTranslatableTexts(texts: string[], language: string): TranslatableTexts {
  const pair = useLanguagePair(language);
  const [isRequested, setIsRequested] = useState(false);
  const { translations, status } = useTranslatedTexts(
    texts.flatMap(listPhrases),
    isRequested ? pair : null,
  );
  return {
    texts:
      status === 'translated' ? texts.map((text) => replacePhrases(text, translations)) : texts,
    status,
    pair,
    setIsRequested,
  };
}
