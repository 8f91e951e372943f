import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { QUERY_CACHE_KEY } from '@/adapters/api/persistence';
import { StoryPreview } from '@/components/news/StoryPreview';
import { updatePreferences } from '@/state/preferences';
import { buildStoryDetail, buildStoryList } from '@/test/builders/stories';
import { api } from '@/test/support/apiServer';
import { renderApp, setOnline } from '@/test/support/renderApp';
import { serveStories } from '@/test/support/stories';

const lead = buildStoryDetail({ headline: 'Port reopens', sourceCount: 12, recentSourceCount: 4 });
const budget = buildStoryDetail({
  headline: 'Budget vote set',
  category: 'politics',
  sourceCount: 7,
});
const tanker = buildStoryDetail({ headline: 'Tanker loses power', sourceCount: 5 });
const breaking = buildStoryDetail({ headline: 'Ceasefire announced' });

async function renderFeed(options: Parameters<typeof renderApp>[0] = {}) {
  const services = await renderApp({ path: 'feed', ...options });
  await screen.findByText(tanker.headline);
  return services;
}

function getRow(headline: string) {
  return screen.getByRole('button', { name: new RegExp(headline) });
}

/** Each render of a row passes a new props object to its preview. */
function getPreviewProps(headline: string) {
  return within(getRow(headline)).UNSAFE_getByType(StoryPreview).props;
}

async function loadNextPage(expectedHeadline: string) {
  fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');
  await screen.findByText(expectedHeadline);
}

function scrollToOffset(y: number) {
  fireEvent(screen.UNSAFE_getByType(FlashList), 'scroll', {
    nativeEvent: { contentOffset: { y } },
  });
}

beforeEach(() => serveStories(lead, budget, tanker));

describe('content', () => {
  test('a row shows its category, location, age and source count', async () => {
    await renderFeed();

    expect(getRow(budget.headline)).toHaveTextContent(
      /Politics · Odesa, Ukraine · \d+ min ago.*Seen in 7 sources/,
    );
  });

  test('a row names the country in the interface language', async () => {
    updatePreferences({ language: 'es' });
    serveStories(lead);

    await renderApp({ path: 'feed' });

    expect(await screen.findByText(/Odesa, Ucrania/)).toBeOnTheScreen();
  });

  test('the lead story shows the sources gained in the last hour', async () => {
    await renderFeed();

    expect(getRow(lead.headline)).toHaveTextContent(/\+4 in the last hour/);
  });

  test('a Premium reader sees the number of verified stories', async () => {
    await renderFeed({ isPremium: true });

    expect(screen.getByText('3 stories verified in 24 hours')).toBeOnTheScreen();
  });

  test('a chip shows the stories of its category', async () => {
    await renderFeed();
    api.setHandler('GET /stories', ({ query }) => ({
      body: buildStoryList(query.get('category') === 'conflict' ? [breaking] : []),
    }));

    fireEvent.press(screen.getByRole('radio', { name: 'Conflict' }));

    expect(await screen.findByText(breaking.headline)).toBeOnTheScreen();
  });

  test('the end of the list loads the next page', async () => {
    api.setHandler('GET /stories', ({ query }) => ({
      body:
        query.get('cursor') === 'page-2'
          ? buildStoryList([budget])
          : buildStoryList([lead, tanker], { nextCursor: 'page-2' }),
    }));
    await renderFeed();

    fireEvent(screen.UNSAFE_getByType(FlashList), 'endReached');

    expect(await screen.findByText(budget.headline)).toBeOnTheScreen();
  });

  test('returning to the top keeps only the first two pages', async () => {
    const pages = [[lead, tanker], [budget], [breaking]];
    api.setHandler('GET /stories', ({ query }) => {
      const index = Number(query.get('cursor'));
      const nextCursor = index + 1 < pages.length ? String(index + 1) : null;
      return { body: buildStoryList(pages[index]!, { nextCursor }) };
    });
    await renderFeed();
    scrollToOffset(300);
    await loadNextPage(budget.headline);
    await loadNextPage(breaking.headline);
    api.setHandler('GET /stories', () => new Promise(() => {}));

    scrollToOffset(0);

    await waitFor(() => expect(screen.queryByText(breaking.headline)).not.toBeOnTheScreen());
    expect(screen.getByText(budget.headline)).toBeOnTheScreen();
  });

  test('pulling refreshes the list', async () => {
    await renderFeed();
    serveStories(breaking, lead);

    fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');

    expect(await screen.findByText(breaking.headline)).toBeOnTheScreen();
  });
});

describe('states', () => {
  test('an empty category says so', async () => {
    serveStories();

    await renderApp({ path: 'feed' });

    expect(await screen.findByText('No verified stories yet')).toBeOnTheScreen();
  });

  test('a failed load can be retried', async () => {
    api.setError('GET /stories', 500);
    await renderApp({ path: 'feed' });
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    serveStories(lead);

    fireEvent.press(retryButton);

    expect(await screen.findByText(lead.headline)).toBeOnTheScreen();
  });

  test('offline, the stories stay under a banner with their time', async () => {
    await renderFeed();

    setOnline(false);

    expect(await screen.findByText(/^Showing stories from \d/)).toBeOnTheScreen();
    expect(screen.getByText(lead.headline)).toBeOnTheScreen();
  });

  test('a cold start shows cached stories before any request returns', async () => {
    const services = await renderFeed();
    await waitFor(async () =>
      expect(await services.cacheStorage.getItem(QUERY_CACHE_KEY)).toContain(lead.headline),
    );
    screen.unmount();
    api.setHandler('GET /stories', () => new Promise(() => {}));

    await renderApp({ path: 'feed', services });

    expect(await screen.findByText(lead.headline)).toBeOnTheScreen();
  });
});

describe('live updates', () => {
  test('at the top, a new story appears at once', async () => {
    const { liveUpdates } = await renderFeed();
    serveStories(breaking, lead, budget, tanker);

    liveUpdates.emitTopics('stories');

    expect(await screen.findByText(breaking.headline)).toBeOnTheScreen();
  });

  test('further down, a new story is announced but not inserted', async () => {
    const { liveUpdates } = await renderFeed();
    scrollToOffset(300);
    serveStories(breaking, lead, budget, tanker);

    liveUpdates.emitTopics('stories');

    expect(await screen.findByRole('button', { name: '1 new story' })).toBeOnTheScreen();
    expect(screen.queryByText(breaking.headline)).toBeNull();
  });

  test('tapping the announcement shows the new story', async () => {
    const { liveUpdates } = await renderFeed();
    scrollToOffset(300);
    serveStories(breaking, lead, budget, tanker);
    liveUpdates.emitTopics('stories');

    fireEvent.press(await screen.findByRole('button', { name: '1 new story' }));

    expect(await screen.findByText(breaking.headline)).toBeOnTheScreen();
  });

  test('only the rows that changed render again', async () => {
    const { liveUpdates } = await renderFeed();
    const headlines = [lead, budget, tanker].map((story) => story.headline);
    const previousProps = headlines.map(getPreviewProps);
    serveStories(lead, breaking, budget, { ...tanker, sourceCount: 6 });

    liveUpdates.emitTopics('stories');

    await screen.findByText('Seen in 6 sources');
    const renderedHeadlines = headlines.filter(
      (headline) => !previousProps.includes(getPreviewProps(headline)),
    );
    expect(renderedHeadlines).toEqual([tanker.headline]);
  });
});
