import { MODEL_DOWNLOAD_TIMEOUT_MS, type LanguagePair, type Translator } from '@/domain/translator';
import { getBaseLanguage } from '@/lib/i18n/languages';
import type { TranslatorModule } from '@/modules/translator';

const STATUS_POLL_INTERVAL_MS = 2000;

export function createAppleTranslator(nativeModule: TranslatorModule): Translator {
  let lastOperation: Promise<unknown> = Promise.resolve();

  /** The module has one session, and a new operation would cancel the running one. */
  function enqueueOperation<Result>(operation: () => Promise<Result>): Promise<Result> {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  }

  async function isInstalled({ source, target }: LanguagePair): Promise<boolean> {
    return (await nativeModule.getModelStatus(source, target)) === 'installed';
  }

  /** The download continues after the system sheet closes, and no event reports its end. */
  async function waitUntilInstalled(pair: LanguagePair): Promise<void> {
    const deadline = Date.now() + MODEL_DOWNLOAD_TIMEOUT_MS;
    while (!(await isInstalled(pair))) {
      if (Date.now() >= deadline)
        throw new Error(`Model download timed out: target=${pair.target}`);
      await new Promise<void>((resolve) => setTimeout(resolve, STATUS_POLL_INTERVAL_MS));
    }
  }

  return {
    provider: 'apple',
    listLanguages: async () => [...new Set((await nativeModule.listLanguages()).map(shortenTag))],
    getModelStatus: ({ source, target }) => nativeModule.getModelStatus(source, target),
    async downloadModel(pair) {
      try {
        await enqueueOperation(() => nativeModule.requestModel(pair.source, pair.target));
      } catch (error) {
        if ((error as { code?: string }).code === 'TRANSLATION_CANCELLED') return;
        throw error;
      }
      await waitUntilInstalled(pair);
    },
    translateTexts: (texts, pair) =>
      enqueueOperation(async () => {
        // Without its model, a session would open the system's download sheet unasked.
        if (!(await isInstalled(pair))) throw new Error(`Model is missing: target=${pair.target}`);
        return nativeModule.translateTexts(texts, pair.source, pair.target);
      }),
  };
}

/** Apple lists tags such as "en-Latn-GB". Only the two Chinese scripts are separate choices. */
function shortenTag(tag: string): string {
  return tag.startsWith('zh-Hant') ? 'zh-Hant' : getBaseLanguage(tag);
}
