export interface TranslatableTexts {
  /** In the order given: translated after the reader asked for it, otherwise the originals. */
  texts: string[];
}

export function useTranslatableTexts(texts: string[], _language: string): TranslatableTexts {
  return { texts };
}
