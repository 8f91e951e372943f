import { useLanguagePair } from './useLanguagePair';
import { useTranslatedTexts } from './useTranslatedTexts';

export interface DisplayedHeadline {
  text: string;
  status: 'original' | 'pending' | 'translated' | 'untranslated';
}

/** Returns `text` in the reader's language, or unchanged while no translation is available. */
export function useHeadline(text: string, language: string): DisplayedHeadline {
  const { translations, status } = useTranslatedTexts([text], useLanguagePair(language));
  return {
    text: translations.get(text) ?? text,
    status: status === 'modelMissing' || status === 'failed' ? 'untranslated' : status,
  };
}
