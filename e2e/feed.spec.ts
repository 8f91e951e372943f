import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { QUERY_CACHE_KEY } from '@/adapters/api/persistence';

import { setStartTime } from './support/clock';
import { SERVER_URLS } from './support/environment';
import { fetchStories, ingestNews, PENDING_STORY, publishArticle } from './support/news';
import { expect, test } from './support/test';

/** Far from midnight, at which the quota resets. */
const NOON = new Date('2027-01-08T12:00:00Z');

function getStoryRow(page: Page, headline: string | RegExp = /Seen in/) {
  return page.getByRole('button', { name: headline }).first();
}

test.beforeEach(async ({ page, backend }) => {
  await setStartTime(page, backend, NOON);
  await ingestNews(backend);
  await page.goto('/feed');
  await getStoryRow(page).waitFor();
});

test('acceptance 1: an 11th story meets the quota wall, and opens the next day', async ({
  page,
  backend,
}) => {
  const headlines = (await fetchStories(backend)).map((story) => story.headline);
  const sourcesHeading = page.getByRole('heading', { name: 'Sources', exact: true });
  for (const headline of headlines.slice(0, 10)) {
    await getStoryRow(page, headline).click();
    await expect(sourcesHeading).toBeVisible();
    await page.getByRole('button', { name: 'Back', exact: true }).click();
  }

  await getStoryRow(page, headlines[10]).click();
  await expect(page.getByRole('button', { name: 'Read without limits' })).toBeInViewport({
    ratio: 1,
  });
  await expect(sourcesHeading).toBeHidden();

  await page.clock.setSystemTime(addDays(NOON, 1));
  await getStoryRow(page, headlines[10]).click();
  await expect(sourcesHeading).toBeVisible();
});

test('acceptance 5: a story appears by itself once a third outlet carries it', async ({
  page,
  backend,
}) => {
  const [latestStory] = await fetchStories(backend, { category: 'security' });
  await page.getByRole('radio', { name: 'Security' }).click();
  await expect(getStoryRow(page)).toContainText(latestStory!.headline);
  await expect(getStoryRow(page, /Gothenburg/)).toBeHidden();

  await publishArticle(backend, PENDING_STORY.thirdArticle);

  await expect(getStoryRow(page, /Gothenburg/)).toContainText('Seen in 3 sources');
});

test('acceptance 12: with the server unreachable, a restart shows cached stories as stale', async ({
  page,
  backend,
}) => {
  const { headline } = (await fetchStories(backend))[0]!;
  await expect
    .poll(() => page.evaluate((key) => localStorage.getItem(key) ?? '', QUERY_CACHE_KEY))
    .toContain(headline);
  await page.route(`${SERVER_URLS.apiUrl}/**`, (route) => route.abort());
  await page.routeWebSocket(/\/live$/, (socket) => socket.close());

  await page.reload();

  await expect(page.getByText(/^Showing stories from 12:0\d/)).toBeVisible();
  await expect(getStoryRow(page, headline)).toBeVisible();
});

test('a new story does not move the list under the reader', async ({ page, backend }) => {
  const stories = await fetchStories(backend, { category: 'security' });
  await page.getByRole('radio', { name: 'Security' }).click();
  await expect(getStoryRow(page)).toContainText(stories[0]!.headline);
  const row = getStoryRow(page, stories[3]!.headline);
  await row.evaluate((element) => element.scrollIntoView());
  const expectedBox = await row.boundingBox();

  await publishArticle(backend, PENDING_STORY.thirdArticle);

  await expect(page.getByRole('button', { name: '1 new story' })).toBeVisible();
  expect(await row.boundingBox()).toEqual(expectedBox);
});

test('midnight returns a free reader to Top, so that no category is used up', async ({ page }) => {
  await page.getByRole('radio', { name: 'Security' }).click();

  await page.clock.fastForward('12:00:00');

  await expect(page.getByRole('radio', { name: 'Top' })).toBeChecked();
});
