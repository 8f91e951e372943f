import { fireEvent, screen } from '@testing-library/react-native';

import { recordOpenedStory, recordViewedCategory, useUsageStore } from '@/state/usage';
import { buildStoryDetail } from '@/test/builders/stories';
import { api } from '@/test/support/apiServer';
import { acceptPurchases, lapsePremium } from '@/test/support/premium';
import { pressButton } from '@/test/support/pressButton';
import { renderApp } from '@/test/support/renderApp';
import { exhaustStoryQuota, serveStories } from '@/test/support/stories';

const story = buildStoryDetail();

async function pressChip(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

function exhaustCategoryQuota() {
  recordViewedCategory('conflict');
  recordViewedCategory('politics');
}

beforeEach(() => serveStories(story));

describe('stories', () => {
  test('opening a story lowers the remaining count', async () => {
    await renderApp({ path: 'feed' });

    await pressButton(story.headline);
    await screen.findByText('Harbor Wire');
    await pressButton('Back');

    expect(await screen.findByText('9 of 10 free stories left today')).toBeOnTheScreen();
  });

  test('an eleventh story shows the quota wall in the list', async () => {
    exhaustStoryQuota();
    await renderApp({ path: 'feed' });

    await pressButton(story.headline);

    expect(await screen.findByText('You’ve read today’s 10 stories')).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Feed' })).toBeOnTheScreen();
  });

  test('a story opened earlier today still opens', async () => {
    recordOpenedStory(story);
    exhaustStoryQuota();
    await renderApp({ path: 'feed' });

    await pressButton(story.headline);

    expect(await screen.findByText('Harbor Wire')).toBeOnTheScreen();
  });

  test('buying from the quota wall opens the tapped story', async () => {
    exhaustStoryQuota();
    acceptPurchases();
    await renderApp({ path: 'feed' });

    await pressButton(story.headline);
    await pressButton('Read without limits');
    await pressButton(/^Subscribe/);

    expect(await screen.findByText('Harbor Wire')).toBeOnTheScreen();
  });
});

describe('categories', () => {
  test('viewing a second category locks the others', async () => {
    recordViewedCategory('conflict');
    await renderApp({ path: 'feed' });

    await pressChip('Politics');

    expect(await screen.findAllByRole('radio', { name: /, locked$/ })).toHaveLength(6);
  });

  test('a category that fails to load costs no quota', async () => {
    api.setError('GET /stories', 500);
    await renderApp({ path: 'feed' });

    await pressChip('Politics');

    await screen.findByRole('button', { name: 'Retry' });
    expect(useUsageStore.getState().categoriesViewed).toEqual([]);
  });

  test('buying from a locked chip selects its category', async () => {
    exhaustCategoryQuota();
    acceptPurchases();
    await renderApp({ path: 'feed' });

    await pressChip('Security, locked');
    await pressButton(/^Subscribe/);

    expect(await screen.findByRole('radio', { name: 'Security', checked: true })).toBeOnTheScreen();
  });

  test('a lapse returns from a locked category to Top', async () => {
    exhaustCategoryQuota();
    const services = await renderApp({ path: 'feed', isPremium: true });
    await pressChip('Security');
    await screen.findByRole('radio', { name: 'Security', checked: true });

    await lapsePremium(services);

    expect(await screen.findByRole('radio', { name: 'Top', checked: true })).toBeOnTheScreen();
  });
});
