import { screen } from '@testing-library/react-native';

import type { FakeTranslatorState } from '@/dev/fakes/translator';
import { updatePreferences } from '@/state/preferences';
import { buildStoryDetail } from '@/test/builders/stories';
import { pressTexts } from '@/test/support/pressTexts';
import { renderApp, setForeground, setOnline } from '@/test/support/renderApp';
import { createTestServices } from '@/test/support/services';
import { serveStories } from '@/test/support/stories';

const ITALIAN: Record<string, string> = {
  'Port reopens': 'Il porto riapre',
  'Ships left.': 'Le navi sono partite.',
};
const INSTALLED = { installedLanguages: ['en', 'it'] };

/** Italian has no interface translation, so the labels stay English. */
async function renderStory(
  state: Partial<FakeTranslatorState>,
  { headline = 'Port reopens', analysis = 'Ships left.', language = 'it' } = {},
) {
  const story = buildStoryDetail({ headline, analysis, analysisStatus: 'ready' });
  const services = createTestServices();
  services.translator.store.setState(state);
  services.translator.translateTexts = async (texts) => texts.map((text) => ITALIAN[text] ?? text);
  serveStories(story);
  updatePreferences({ language });
  await renderApp({ path: `stories/${story.id}`, isPremium: true, services });
  await screen.findByText(analysis);
  return services;
}

describe('a headline', () => {
  test('names its original language once translated', async () => {
    await renderStory(INSTALLED);

    expect(await screen.findByText('From English')).toBeOnTheScreen();
  });

  test('is tagged untranslated when the translator returns it unchanged', async () => {
    await renderStory(INSTALLED, { headline: 'Unknown wording' });

    expect(await screen.findByText('Untranslated')).toBeOnTheScreen();
  });

  test('carries the attribution when ML Kit translates it', async () => {
    const { system } = await renderStory({ ...INSTALLED, provider: 'google' });

    await pressTexts('powered by Google Translate');

    expect(system.openUrl).toHaveBeenCalledWith('https://translate.google.com');
  });
});

describe('a missing model', () => {
  test('translates the headline after its download', async () => {
    await renderStory({});

    await pressTexts('Download');

    expect(await screen.findByText('From English')).toBeOnTheScreen();
  });

  test('shows progress while it downloads', async () => {
    await renderStory({ downloadOutcome: 'pending' });

    await pressTexts('Download');

    expect(await screen.findByLabelText('Downloading Italian…')).toBeOnTheScreen();
  });

  test('can be downloaded again after a failure', async () => {
    const { translator } = await renderStory({ downloadOutcome: 'failure' });
    await pressTexts('Download');
    await screen.findByText('Couldn’t download Italian');

    translator.store.setState({ downloadOutcome: 'success' });
    await pressTexts('Retry');

    expect(await screen.findByText('From English')).toBeOnTheScreen();
  });

  test('leaves the headline tagged untranslated offline', async () => {
    await renderStory({});

    setOnline(false);

    await screen.findByText('Italian isn’t downloaded yet');
    expect(screen.getByText('Untranslated')).toBeOnTheScreen();
  });

  test('is no longer offered after "Not now"', async () => {
    await renderStory({});

    await pressTexts('Not now');

    expect(screen.queryByText('Download')).toBeNull();
  });

  test('is detected after an installation in the system settings', async () => {
    const { translator } = await renderStory({});
    await screen.findByText('Download');

    setForeground(false);
    translator.store.setState(INSTALLED);
    setForeground(true);

    expect(await screen.findByText('From English')).toBeOnTheScreen();
  });

  test('that the device does not support is explained', async () => {
    await renderStory({}, { language: 'is' });

    expect(await screen.findByText('No translation into Icelandic')).toBeOnTheScreen();
  });
});

describe('the Translate action', () => {
  test('translates the analysis', async () => {
    await renderStory(INSTALLED);

    await pressTexts('Translate');

    expect(await screen.findByText('Le navi sono partite.')).toBeOnTheScreen();
  });

  test('switches back to the original', async () => {
    await renderStory(INSTALLED, { headline: 'Unknown wording' });
    await pressTexts('Translate');

    await pressTexts('Show original');

    expect(screen.getByText('Ships left.')).toBeOnTheScreen();
  });

  test('offers a dismissed model, and translates after its download', async () => {
    await renderStory({});
    await pressTexts('Not now');

    await pressTexts('Translate');
    await pressTexts('Download');

    expect(await screen.findByText('Le navi sono partite.')).toBeOnTheScreen();
  });

  test('reports a text that comes back unchanged', async () => {
    await renderStory(INSTALLED, { analysis: 'Unknown wording.' });

    await pressTexts('Translate');

    expect(await screen.findByText('This text couldn’t be translated')).toBeOnTheScreen();
  });

  test('is absent for a reader of the text’s language', async () => {
    await renderStory(INSTALLED, { language: 'en' });

    expect(screen.queryByText('Translate')).toBeNull();
  });
});
