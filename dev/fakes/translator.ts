import { focusManager } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import type {
  LanguagePair,
  ModelStatus,
  TranslationProvider,
  Translator,
} from '@/domain/translator';

import { translateToFrench } from './translateToFrench';

const LANGUAGES = 'ar de en es fr hi id it ja ko nl pl pt ru th tr uk vi zh zh-Hant'.split(' ');

export interface FakeTranslatorState {
  provider: TranslationProvider;
  installedLanguages: string[];
  /** A download stays in progress for as long as this is `pending`. */
  downloadOutcome: 'success' | 'failure' | 'pending';
}

export interface FakeTranslator extends Translator {
  store: StoreApi<FakeTranslatorState>;
  /** Acts like a visit to the system settings, after which the app returns to the foreground. */
  removeModels(): void;
}

/** Starts with French installed. Any text that is not a fixture's is returned unchanged. */
export function createFakeTranslator(): FakeTranslator {
  const store = createStore<FakeTranslatorState>(() => ({
    provider: 'apple',
    installedLanguages: ['en', 'fr'],
    downloadOutcome: 'success',
  }));

  async function getModelStatus({ source, target }: LanguagePair): Promise<ModelStatus> {
    const includesPair = (tags: string[]): boolean =>
      tags.includes(source) && tags.includes(target);
    if (!includesPair(LANGUAGES)) return 'unsupported';
    return includesPair(store.getState().installedLanguages) ? 'installed' : 'downloadable';
  }

  function waitForChange(): Promise<void> {
    return new Promise((resolve) => {
      const unsubscribe = store.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  return {
    store,
    getModelStatus,
    get provider() {
      return store.getState().provider;
    },
    listLanguages: async () => LANGUAGES,
    async downloadModel({ source, target }) {
      while (store.getState().downloadOutcome === 'pending') await waitForChange();
      const { downloadOutcome, installedLanguages } = store.getState();
      if (downloadOutcome === 'failure') throw new Error(`Download failed: target=${target}`);
      store.setState({ installedLanguages: [...new Set([...installedLanguages, source, target])] });
    },
    async translateTexts(texts, pair) {
      if ((await getModelStatus(pair)) !== 'installed') {
        throw new Error(`Model is not installed: source=${pair.source}, target=${pair.target}`);
      }
      return pair.target === 'fr' ? texts.map(translateToFrench) : texts;
    },
    removeModels() {
      store.setState({ installedLanguages: ['en'] });
      focusManager.onFocus();
    },
  };
}
