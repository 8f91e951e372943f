/** BCP-47 tags. */
export interface LanguagePair {
  source: string;
  target: string;
}

export type ModelStatus = 'installed' | 'downloadable' | 'unsupported';

export const MODEL_DOWNLOAD_TIMEOUT_MS = 300_000;

export type TranslationProvider = 'apple' | 'google';

export const PROVIDER_CREDITS: Record<TranslationProvider, { name: string; url: string }> = {
  apple: {
    name: 'Apple Translation',
    url: 'https://developer.apple.com/documentation/translation',
  },
  google: { name: 'Google Translate', url: 'https://translate.google.com' },
};

/** The platform's on-device translation. No text leaves the device. */
export interface Translator {
  /** Decides which attribution is shown. */
  provider: TranslationProvider;
  /** The tags of every supported language, installed or not. */
  listLanguages(): Promise<string[]>;
  getModelStatus(pair: LanguagePair): Promise<ModelStatus>;
  /**
   * Resolves once the model is installed or the reader has declined the system's prompt.
   * Neither platform reports the downloaded fraction.
   */
  downloadModel(pair: LanguagePair): Promise<void>;
  /** Resolves to one translation for each of `texts`, in order. The model must be installed. */
  translateTexts(texts: string[], pair: LanguagePair): Promise<string[]>;
}
