import type { LanguagePair, Translator } from '@/domain/translator';
import { cacheTranslations, getTranslationKey } from '@/state/translations';

/** Small enough that the first rows of a list do not wait for the last. */
export const MAX_BATCH_SIZE = 12;

interface Batch {
  pair: LanguagePair;
  texts: string[];
  completion: Promise<void>;
}

/** The batches that have not been sent yet. */
const openBatches = new Set<Batch>();
const completionsByKey = new Map<string, Promise<void>>();

/** Translates `text` together with the others requested in this tick, and caches the result. */
export function requestTranslation(
  translator: Translator,
  text: string,
  pair: LanguagePair,
): Promise<void> {
  const key = getTranslationKey(text, pair);
  const runningCompletion = completionsByKey.get(key);
  if (runningCompletion) return runningCompletion;

  const batch = findOpenBatch(pair) ?? openBatch(translator, pair);
  batch.texts.push(text);
  const completion = batch.completion.finally(() => completionsByKey.delete(key));
  completionsByKey.set(key, completion);
  return completion;
}

function findOpenBatch({ source, target }: LanguagePair): Batch | undefined {
  return [...openBatches].find(
    ({ pair, texts }) =>
      pair.source === source && pair.target === target && texts.length < MAX_BATCH_SIZE,
  );
}

function openBatch(translator: Translator, pair: LanguagePair): Batch {
  const nextTick = new Promise<void>((resolve) => setTimeout(resolve, 0));
  const batch: Batch = {
    pair,
    texts: [],
    completion: nextTick.then(() => sendBatch(translator, batch)),
  };
  openBatches.add(batch);
  return batch;
}

async function sendBatch(translator: Translator, batch: Batch): Promise<void> {
  openBatches.delete(batch);
  const { texts, pair } = batch;
  const translations = await translator.translateTexts(texts, pair);
  cacheTranslations(
    texts.map((text, index) => [
      getTranslationKey(text, pair),
      translations[index]?.trim() || text,
    ]),
  );
}
