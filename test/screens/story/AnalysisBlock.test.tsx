import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'react-native';

import type { StoryDetail } from '@/adapters/api/generated';
import { buildArticle, buildStoryDetail } from '@/test/builders/stories';
import { api } from '@/test/support/apiServer';
import { renderApp } from '@/test/support/renderApp';

function renderStory(overrides: Partial<StoryDetail>, isPremium = true) {
  const story = buildStoryDetail({
    analysisStatus: 'ready',
    analysisOrigin: 'model',
    ...overrides,
  });
  api.setResponse(`GET /stories/${story.id}`, story);
  return renderApp({ path: `stories/${story.id}`, isPremium });
}

test('the locked analysis opens the Paywall', async () => {
  await renderStory({ analysisStatus: 'locked', analysis: null }, false);

  fireEvent.press(await screen.findByText('Unlock with Premium'));

  expect(await screen.findByText('Tripoint Premium')).toBeOnTheScreen();
});

test('an analysis that is not written yet says so', async () => {
  await renderStory({ analysisStatus: 'pending', analysis: null });

  expect(await screen.findByText('Analysis on its way')).toBeOnTheScreen();
});

test('a compiled analysis is not labelled as AI', async () => {
  await renderStory({ analysis: 'Sources agree.', analysisOrigin: 'compiled' });

  await screen.findByText(/^Compiled from sources/);
  expect(screen.queryByText(/\bAI\b/)).toBeNull();
});

test('a citation opens its article', async () => {
  const article = buildArticle({ outlet: 'Meridian Post', url: 'https://meridian.example/port' });
  await renderStory({
    analysis: 'It reopened [1].',
    sources: [article],
    analysisSourceIds: [article.id],
  });

  const [citation] = await screen.findAllByLabelText('Source 1: Meridian Post');
  fireEvent.press(citation!);

  expect(await screen.findByTestId('web-page')).toHaveProp('url', article.url);
});

test('an https link opens in the in-app browser', async () => {
  await renderStory({ analysis: '[the notice](https://port.example/notice)' });

  fireEvent.press(await screen.findByRole('link', { name: 'the notice' }));

  expect(await screen.findByTestId('web-page')).toHaveProp('url', 'https://port.example/notice');
});

test('a link with another scheme is plain text', async () => {
  await renderStory({ analysis: '[the notice](tel:5550100)' });

  await screen.findByText('the notice');
  expect(screen.queryByRole('link', { name: 'the notice' })).toBeNull();
});

test('an image is not rendered', async () => {
  await renderStory({ analysis: 'Sources agree.\n\n![map](https://port.example/map.png)' });

  await screen.findByText('Sources agree.');
  expect(screen.UNSAFE_queryAllByType(Image)).toHaveLength(0);
});
