import { screen } from '@testing-library/react-native';

import type { StoryDetail } from '@/adapters/api/generated';
import { updatePreferences } from '@/state/preferences';
import { useUsageStore } from '@/state/usage';
import { buildArticle, buildStoryDetail } from '@/test/builders/stories';
import { api } from '@/test/support/apiServer';
import { acceptPurchases } from '@/test/support/premium';
import { pressButton } from '@/test/support/pressButton';
import { renderApp } from '@/test/support/renderApp';
import { createTestServices } from '@/test/support/services';
import { exhaustStoryQuota, serveStories } from '@/test/support/stories';

const story = buildStoryDetail();

const storyWithDuplicate = buildStoryDetail({
  sources: [
    ...story.sources,
    buildArticle({
      outlet: 'Meridian Evening',
      duplicateOfId: story.sources[1]!.id,
      duplicateReason: 'same_owner',
    }),
  ],
});

async function renderStory(detail: StoryDetail, options: Parameters<typeof renderApp>[0] = {}) {
  serveStories(detail);
  const services = await renderApp({ path: `stories/${detail.id}`, ...options });
  await screen.findByText('Harbor Wire');
  return services;
}

function getSource(outlet: string) {
  return screen.getByRole('link', { name: outlet });
}

describe('corroboration', () => {
  test.each(['Independent: 3', 'Countries: 2', 'To verify: 22 min'])('shows %s', async (label) => {
    await renderStory(story);

    expect(screen.getByLabelText(label)).toBeOnTheScreen();
  });

  test('marks the first source', async () => {
    await renderStory(story);

    expect(getSource('Harbor Wire')).toHaveTextContent(/First/);
  });

  test('marks the source that verified the story', async () => {
    await renderStory(story);

    expect(getSource('Northline News')).toHaveTextContent(/Verified here/);
  });

  test('labels a state-owned outlet', async () => {
    await renderStory(buildStoryDetail({ sources: [buildArticle({ isStateOwned: true })] }));

    expect(getSource('Harbor Wire')).toHaveTextContent(/State-owned/);
  });

  test('sums up the articles that count with a source', async () => {
    await renderStory(storyWithDuplicate);

    expect(getSource('Meridian Post')).toHaveTextContent(/\+1 with the same owner, counted once/);
  });

  test('the full list says why an article counted once', async () => {
    await renderStory(storyWithDuplicate);

    await pressButton('Show all sources');

    expect(getSource('Meridian Evening')).toHaveTextContent(/Same owner as Meridian Post/);
  });
});

describe('headline', () => {
  test('a translated headline can be switched to the original', async () => {
    const services = createTestServices();
    services.translator.translateTexts = async (texts) => texts.map(() => 'Titre traduit');
    updatePreferences({ language: 'fr' });
    await renderStory(story, { services });
    await screen.findByRole('heading', { name: 'Titre traduit' });

    await pressButton('Voir l’original');

    expect(screen.getByRole('heading', { name: story.headline })).toBeOnTheScreen();
  });

  test('a headline in the reader’s language has no toggle', async () => {
    await renderStory(story);

    expect(screen.queryByRole('button', { name: 'Show original' })).toBeNull();
  });
});

describe('actions', () => {
  test('sharing sends the headline, the source count and the first article', async () => {
    const { system } = await renderStory(story);

    await pressButton('Share');

    expect(system.shareText).toHaveBeenCalledWith(
      `${story.headline}\nSeen in 3 independent sources on Tripoint\n${story.sources[0]!.url}`,
    );
  });

  test('Show on map opens the Map tab', async () => {
    await renderStory(story);

    await pressButton('Show on map');

    expect(await screen.findByRole('button', { name: 'Map', selected: true })).toBeOnTheScreen();
  });

  test.each([{ location: null }, { status: 'expired' as const }])(
    'a story with %j cannot be shown on the map',
    async (overrides) => {
      await renderStory(buildStoryDetail(overrides));

      expect(screen.queryByRole('button', { name: 'Show on map' })).toBeNull();
    },
  );
});

describe('states', () => {
  test('an expired story says that it is no longer developing', async () => {
    await renderStory(buildStoryDetail({ status: 'expired' }));

    expect(screen.getByText('No longer developing')).toBeOnTheScreen();
  });

  test.each([404, 422])('status %d says that the story is not available', async (status) => {
    api.setError('GET /stories/unknown', status);

    await renderApp({ path: 'stories/unknown' });

    expect(await screen.findByText('This story isn’t available')).toBeOnTheScreen();
  });
});

describe('quota', () => {
  test('a story opened from a link is counted', async () => {
    await renderStory(story);

    expect(useUsageStore.getState().openedStoryIds).toEqual([story.id]);
  });

  test('a failed load costs no quota', async () => {
    api.setError(`GET /stories/${story.id}`, 500);

    await renderApp({ path: `stories/${story.id}` });

    await screen.findByRole('button', { name: 'Retry' });
    expect(useUsageStore.getState().openedStoryIds).toEqual([]);
  });

  test('Premium costs no quota', async () => {
    await renderStory(story, { isPremium: true });

    expect(useUsageStore.getState().openedStoryIds).toEqual([]);
  });

  test('an exhausted quota replaces the sources with the quota wall', async () => {
    exhaustStoryQuota();
    serveStories(story);

    await renderApp({ path: `stories/${story.id}` });

    expect(await screen.findByText('You’ve read today’s 10 stories')).toBeOnTheScreen();
    expect(screen.queryByText('Harbor Wire')).toBeNull();
  });

  test('buying from the quota wall returns to the unlocked story', async () => {
    exhaustStoryQuota();
    serveStories(story);
    acceptPurchases();
    await renderApp({ path: `stories/${story.id}` });

    await pressButton('Read without limits');
    await pressButton(/^Subscribe/);

    expect(await screen.findByText('Harbor Wire')).toBeOnTheScreen();
  });
});
