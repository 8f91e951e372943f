import { fireEvent, screen } from '@testing-library/react-native';

import { buildStoryDetail, buildStoryList } from '@/test/builders/stories';
import { api } from '@/test/support/apiServer';
import { renderApp } from '@/test/support/renderApp';

const story = buildStoryDetail();

function typeQuery(text: string) {
  fireEvent.changeText(screen.getByPlaceholderText('Search stories'), text);
}

function listSentQueries() {
  return api.getRequests('GET /stories').flatMap(({ query }) => query.getAll('query'));
}

beforeEach(async () => {
  api.setResponse(`GET /stories/${story.id}`, story);
  api.setHandler('GET /stories', ({ query }) => {
    const isMatch =
      !query.has('category') &&
      story.headline.includes(query.get('query') ?? '') &&
      (query.get('region') ?? 'europe') === 'europe';
    return { body: buildStoryList(isMatch ? [story] : []) };
  });
  await renderApp({ path: 'feed' });
  fireEvent.press(screen.getByRole('button', { name: 'Search stories' }));
  await screen.findByText('Check what’s confirmed');
});

test('continuous typing sends one trimmed query', async () => {
  ['O', 'Ode', 'Odesa '].forEach(typeQuery);

  await screen.findByText(story.headline);
  expect(listSentQueries()).toEqual(['Odesa']);
});

test('a result opens its story', async () => {
  typeQuery('Odesa');

  fireEvent.press(await screen.findByText(story.headline));

  expect(await screen.findByText('Harbor Wire')).toBeOnTheScreen();
});

test('no match says that uncorroborated does not mean false', async () => {
  typeQuery('Atlantis');

  expect(await screen.findByText(/That doesn’t mean it’s false/)).toBeOnTheScreen();
});

test('a region without a query lists its stories', async () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Europe' }));

  expect(await screen.findByText(story.headline)).toBeOnTheScreen();
});

test('no match in one region offers to search all regions', async () => {
  fireEvent.press(screen.getByRole('radio', { name: 'Oceania' }));
  typeQuery('Odesa');

  fireEvent.press(await screen.findByRole('button', { name: 'Search all regions' }));

  expect(await screen.findByText(story.headline)).toBeOnTheScreen();
});

test('a failed search is not reported as no match', async () => {
  api.setError('GET /stories', 500);

  typeQuery('Odesa');

  expect(await screen.findByText('Couldn’t load this')).toBeOnTheScreen();
});

test('clearing the query returns to the prompt', async () => {
  typeQuery('Odesa');
  await screen.findByText(story.headline);

  fireEvent.press(screen.getByRole('button', { name: 'Clear search' }));

  expect(await screen.findByText('Check what’s confirmed')).toBeOnTheScreen();
});
