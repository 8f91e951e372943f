import { onlineManager } from '@tanstack/react-query';
import { act, waitFor } from '@testing-library/react-native';

import { MAX_BATCH_SIZE, requestTranslation } from '@/hooks/translation/requestTranslation';
import { type DisplayedHeadline, useHeadline } from '@/hooks/translation/useHeadline';
import { updatePreferences } from '@/state/preferences';
import { renderHookWithServices } from '@/test/support/renderHookWithServices';
import { createTestServices, type TestServices } from '@/test/support/services';

const PAIR = { source: 'en', target: 'fr' };

let services: TestServices;
let translateTexts: jest.SpyInstance;

beforeEach(() => {
  onlineManager.setOnline(true);
  updatePreferences({ language: 'fr' });
  services = createTestServices();
  translateTexts = jest
    .spyOn(services.translator, 'translateTexts')
    .mockImplementation(async (texts, { target }) => texts.map((text) => `${target}: ${text}`));
});

async function renderUntilSettled(
  useHook = (): DisplayedHeadline => useHeadline('Port reopens', 'en'),
) {
  const { result } = await renderHookWithServices(useHook, services);
  await waitFor(() => expect(result.current.status).not.toBe('pending'));
  return result;
}

test('a headline is translated offline', async () => {
  onlineManager.setOnline(false);

  const result = await renderUntilSettled();

  expect(result.current).toEqual({ text: 'fr: Port reopens', status: 'translated' });
});

test('the original shows while the translation is pending', async () => {
  const { result } = await renderHookWithServices(() => useHeadline('Port reopens', 'en'), {
    ...services,
    translator: { ...services.translator, getModelStatus: () => new Promise(() => {}) },
  });

  expect(result.current).toEqual({ text: 'Port reopens', status: 'pending' });
});

test('a headline in a variant of the reader’s language is not translated', async () => {
  const result = await renderUntilSettled(() => useHeadline('Le port rouvre', 'fr-CA'));

  expect(result.current).toEqual({ text: 'Le port rouvre', status: 'original' });
});

test.each([
  ['returns its input unchanged', async (texts: string[]) => texts],
  ['returns an empty text', async () => [' ']],
  ['fails', () => Promise.reject(new Error('internalError'))],
])('a headline is untranslated when the translator %s', async (_name, implementation) => {
  translateTexts.mockImplementation(implementation);

  const result = await renderUntilSettled();

  expect(result.current).toEqual({ text: 'Port reopens', status: 'untranslated' });
});

test('headlines that mount together are translated in one batch, each once', async () => {
  await renderUntilSettled(() => {
    useHeadline('First', 'en');
    useHeadline('First', 'en');
    return useHeadline('Second', 'en');
  });

  expect(translateTexts.mock.calls).toEqual([[['First', 'Second'], PAIR]]);
});

test('a long list is split into batches', async () => {
  const texts = Array.from({ length: MAX_BATCH_SIZE + 1 }, (_, index) => `Headline ${index}`);

  await Promise.all(texts.map((text) => requestTranslation(services.translator, text, PAIR)));

  expect(translateTexts.mock.calls.map(([batch]) => batch.length)).toEqual([MAX_BATCH_SIZE, 1]);
});

test('a cached translation needs no model', async () => {
  await requestTranslation(services.translator, 'Port reopens', PAIR);
  services.translator.removeModels();

  const result = await renderUntilSettled();

  expect(result.current.text).toBe('fr: Port reopens');
});

test('the translation of another headline causes no render', async () => {
  const useCountedHeadline = jest.fn(() => useHeadline('Port reopens', 'en'));
  await renderUntilSettled(useCountedHeadline);
  useCountedHeadline.mockClear();

  await act(() => requestTranslation(services.translator, 'Another headline', PAIR));

  expect(useCountedHeadline).not.toHaveBeenCalled();
});

test('changing the language translates the headline again', async () => {
  services.translator.store.setState({ installedLanguages: ['en', 'fr', 'ja'] });
  const result = await renderUntilSettled();

  act(() => updatePreferences({ language: 'ja' }));

  await waitFor(() => expect(result.current.text).toBe('ja: Port reopens'));
});
