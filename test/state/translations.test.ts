import { resetPersistedStores } from '@/state/persistedStore';
import {
  cacheTranslations,
  MAX_CACHED_CHARACTERS,
  useTranslationCache,
} from '@/state/translations';

const getCachedKeys = () => Object.keys(useTranslationCache.getState().entries);

beforeEach(resetPersistedStores);

test('a full cache evicts its oldest translations', () => {
  const longText = 'x'.repeat(MAX_CACHED_CHARACTERS * 0.4);

  for (const key of ['first', 'second', 'third']) cacheTranslations([[key, longText]]);

  expect(getCachedKeys()).toEqual(['second', 'third']);
});

test('clearing the device data empties the cache', () => {
  cacheTranslations([['key', 'translation']]);

  resetPersistedStores();

  expect(getCachedKeys()).toEqual([]);
});
