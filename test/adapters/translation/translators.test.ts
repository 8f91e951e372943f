import { createAppleTranslator } from '@/adapters/translation/appleTranslator';
import { createGoogleTranslator } from '@/adapters/translation/googleTranslator';
import { MODEL_DOWNLOAD_TIMEOUT_MS } from '@/domain/translator';

const PAIR = { source: 'en', target: 'fr' };

function createNativeModule() {
  return {
    listLanguages: jest.fn(),
    getModelStatus: jest.fn().mockResolvedValue('installed'),
    requestModel: jest.fn().mockResolvedValue(undefined),
    translateTexts: jest.fn().mockResolvedValue(['Bonjour']),
  };
}

let nativeModule: ReturnType<typeof createNativeModule>;

beforeEach(() => {
  jest.useFakeTimers();
  nativeModule = createNativeModule();
});

afterEach(() => jest.useRealTimers());

describe('Apple', () => {
  test('regional variants are listed once, and Chinese once for each script', async () => {
    nativeModule.listLanguages.mockResolvedValue([
      'en-Latn-US',
      'en-Latn-GB',
      'zh-Hans-CN',
      'zh-Hant-TW',
    ]);

    expect(await createAppleTranslator(nativeModule).listLanguages()).toEqual([
      'en',
      'zh',
      'zh-Hant',
    ]);
  });

  test('a batch waits for the running one', async () => {
    const translator = createAppleTranslator(nativeModule);
    nativeModule.translateTexts.mockReturnValueOnce(new Promise(() => {}));

    void translator.translateTexts(['First'], PAIR);
    void translator.translateTexts(['Second'], PAIR);
    await jest.runAllTimersAsync();

    expect(nativeModule.translateTexts.mock.calls).toEqual([[['First'], 'en', 'fr']]);
  });

  test('a failed batch does not block the next', async () => {
    const translator = createAppleTranslator(nativeModule);
    nativeModule.translateTexts.mockRejectedValueOnce(new Error('internalError'));
    await translator.translateTexts(['First'], PAIR).catch(() => {});

    expect(await translator.translateTexts(['Hello'], PAIR)).toEqual(['Bonjour']);
  });

  test('translating without the model fails instead of opening the system sheet', async () => {
    nativeModule.getModelStatus.mockResolvedValue('downloadable');

    await expect(
      createAppleTranslator(nativeModule).translateTexts(['Hello'], PAIR),
    ).rejects.toThrow('Model is missing');
  });

  test('a download resolves only once the model is installed', async () => {
    const onResolved = jest.fn();
    nativeModule.getModelStatus.mockResolvedValue('downloadable');
    void createAppleTranslator(nativeModule).downloadModel(PAIR).then(onResolved);
    await jest.advanceTimersByTimeAsync(MODEL_DOWNLOAD_TIMEOUT_MS / 2);
    expect(onResolved).not.toHaveBeenCalled();

    nativeModule.getModelStatus.mockResolvedValue('installed');
    await jest.runOnlyPendingTimersAsync();

    expect(onResolved).toHaveBeenCalled();
  });

  test('declining the system sheet is not a failure', async () => {
    nativeModule.getModelStatus.mockResolvedValue('downloadable');
    nativeModule.requestModel.mockRejectedValue({ code: 'TRANSLATION_CANCELLED' });

    await expect(createAppleTranslator(nativeModule).downloadModel(PAIR)).resolves.toBeUndefined();
  });
});

test('Google translates for a Norwegian device with the model "no"', async () => {
  await createGoogleTranslator(nativeModule).translateTexts(['Hello'], {
    source: 'en',
    target: 'nb',
  });

  expect(nativeModule.translateTexts).toHaveBeenCalledWith(['Hello'], 'en', 'no');
});

test.each([
  ['Apple', createAppleTranslator, Promise.resolve()],
  ['Google', createGoogleTranslator, new Promise(() => {})],
])('a stalled %s download times out', async (_name, createTranslator, request) => {
  nativeModule.getModelStatus.mockResolvedValue('downloadable');
  nativeModule.requestModel.mockReturnValue(request);

  const errorMessage = createTranslator(nativeModule)
    .downloadModel(PAIR)
    .catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(MODEL_DOWNLOAD_TIMEOUT_MS);

  expect(await errorMessage).toBe('Model download timed out: target=fr');
});
