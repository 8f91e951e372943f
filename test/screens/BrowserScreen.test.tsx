import { fireEvent, screen } from '@testing-library/react-native';

import { buildArticle, buildStoryDetail } from '@/test/builders/stories';
import { renderApp } from '@/test/support/renderApp';
import { serveStories } from '@/test/support/stories';

const article = buildArticle({ url: 'https://www.harborwire.example/odesa' });

async function openArticle() {
  const story = buildStoryDetail({ sources: [article] });
  serveStories(story);
  const { system } = await renderApp({ path: `stories/${story.id}` });
  fireEvent.press(await screen.findByRole('link', { name: article.outlet }));
  return { system, webPage: await screen.findByTestId('web-page') };
}

test('a source opens its article in the app', async () => {
  const { webPage } = await openArticle();

  expect(webPage).toHaveProp('url', article.url);
});

test('the host follows navigation inside the page', async () => {
  const { webPage } = await openArticle();

  fireEvent(webPage, 'urlChange', 'https://www.elsewhere.example/offer');

  expect(screen.getByText('elsewhere.example')).toBeOnTheScreen();
});

test('the progress bar follows the page load', async () => {
  const { webPage } = await openArticle();

  fireEvent(webPage, 'progress', 0.4);

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 40 });
});

test('the progress bar disappears once the page has loaded', async () => {
  const { webPage } = await openArticle();

  fireEvent(webPage, 'progress', 1);

  expect(screen.queryByRole('progressbar')).toBeNull();
});

test('the article opens outside the app', async () => {
  const { system } = await openArticle();

  fireEvent.press(screen.getByRole('button', { name: 'Open in browser' }));

  expect(system.openUrl).toHaveBeenCalledWith(article.url);
});

test('sharing sends the address of the article', async () => {
  const { system } = await openArticle();

  fireEvent.press(screen.getByRole('button', { name: 'Share' }));

  expect(system.shareText).toHaveBeenCalledWith(article.url);
});

test('a failed page loads again on Retry', async () => {
  const { webPage } = await openArticle();
  fireEvent(webPage, 'error');

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(screen.getByTestId('web-page')).toHaveProp('url', article.url);
});
