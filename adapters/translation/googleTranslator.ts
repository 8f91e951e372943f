import { type LanguagePair, MODEL_DOWNLOAD_TIMEOUT_MS, type Translator } from '@/domain/translator';
import type { TranslatorModule } from '@/modules/translator';

/** Device language codes whose model ML Kit lists under another code. */
const MODEL_TAGS: Record<string, string> = { nb: 'no', nn: 'no', fil: 'tl', in: 'id', iw: 'he' };

export function createGoogleTranslator(nativeModule: TranslatorModule): Translator {
  return {
    provider: 'google',
    listLanguages: () => nativeModule.listLanguages(),
    getModelStatus: (pair) => nativeModule.getModelStatus(...getModelTags(pair)),
    // Android's download manager waits indefinitely for a lost connection.
    downloadModel: (pair) =>
      new Promise((resolve, reject) => {
        const timer = setTimeout(
          () => reject(new Error(`Model download timed out: target=${pair.target}`)),
          MODEL_DOWNLOAD_TIMEOUT_MS,
        );
        nativeModule
          .requestModel(...getModelTags(pair))
          .then(resolve, reject)
          .finally(() => clearTimeout(timer));
      }),
    translateTexts: (texts, pair) => nativeModule.translateTexts(texts, ...getModelTags(pair)),
  };
}

function getModelTags({ source, target }: LanguagePair): [source: string, target: string] {
  return [MODEL_TAGS[source] ?? source, MODEL_TAGS[target] ?? target];
}
