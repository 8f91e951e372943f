import type { Page } from '@playwright/test';
import { addDays } from 'date-fns/addDays';

import { createUsage, DAILY_STORY_LIMIT } from '@/domain/quota';

import { setStartTime } from '../support/clock';
import { SERVER_URLS } from '../support/environment';
import { fetchStories, ingestNews, PENDING_STORY, publishArticle } from '../support/news';
import { grantPremium } from '../support/premium';
import { test } from '../support/test';

const DATE = '2027-01-08';
const MORNING = new Date(`${DATE}T09:41:00Z`);
const STORIES_URL = new RegExp(`^${SERVER_URLS.apiUrl}/stories`);

const UNLOCATED_ARTICLES = [
  { outletId: 'northline-news', title: 'Cocoa futures fall to a two-year low' },
  { outletId: 'lindenblatt', title: 'Cocoa futures hit two-year low on harvest outlook' },
  { outletId: 'monsoon-courier', title: 'Strong harvest sends cocoa futures to two-year low' },
];

async function clickButton(page: Page, name: string) {
  await page.getByRole('button', { name, exact: true }).click();
}

function getStoryRow(page: Page, story: { headline: string } | undefined) {
  return page.getByRole('button', { name: story!.headline });
}

async function exhaustQuota(page: Page) {
  const state = {
    ...createUsage(DATE),
    openedStoryIds: Array.from({ length: DAILY_STORY_LIMIT }, (_, index) => `opened-${index}`),
    categoriesViewed: ['conflict', 'politics'],
  };
  await page.addInitScript(
    (value) => localStorage.setItem('usage', value),
    JSON.stringify({ state, version: 0 }),
  );
}

test.beforeEach(({ page, backend }) => setStartTime(page, backend, MORNING));

test('Feed, Story, Browser and Search with Premium', async ({
  page,
  backend,
  t,
  captureScreen,
}) => {
  await ingestNews(backend);
  await backend.runJob('generate-analyses');
  await grantPremium(page);
  const [leadStory] = await fetchStories(backend);
  await page.goto('/feed');
  await getStoryRow(page, leadStory).waitFor();
  await captureScreen('feed');

  await getStoryRow(page, leadStory).click();
  await page.getByText(t('news:sources.showAll')).waitFor();
  await captureScreen('story');

  await clickButton(page, t('news:sources.showAll'));
  await page
    .getByRole('link')
    .nth(4)
    .evaluate((link) => link.scrollIntoView({ block: 'center' }));
  await captureScreen('story-sources');

  await page.getByRole('link').nth(4).click();
  await captureScreen('browser');

  await clickButton(page, t('common:actions.back'));
  await clickButton(page, t('common:actions.back'));
  const securityStories = await fetchStories(backend, { category: 'security' });
  await page.getByRole('radio', { name: t('news:categories.security') }).click();
  await getStoryRow(page, securityStories[2]).evaluate((row) => row.scrollIntoView());
  await publishArticle(backend, PENDING_STORY.thirdArticle);
  await page.getByText(t('news:feed.newStories', { count: 1 })).waitFor();
  await captureScreen('feed-new-stories');

  await clickButton(page, t('news:search.label'));
  await captureScreen('search');

  await page.getByRole('searchbox').fill('port');
  await getStoryRow(page, (await fetchStories(backend, { query: 'port' }))[0]).waitFor();
  await captureScreen('search-results');

  await page.getByRole('searchbox').fill('Atlantis');
  await page.getByText(t('news:search.noMatchTitle')).waitFor();
  await captureScreen('search-no-match');
});

test('Feed and Story with the free quota used up', async ({ page, backend, t, captureScreen }) => {
  await ingestNews(backend);
  await exhaustQuota(page);
  const stories = await fetchStories(backend);
  await page.goto(`/stories/${stories[1]!.id}`);
  await page.getByText(t('news:quota.action')).waitFor();
  await captureScreen('story-quota');

  await page.goto('/feed');
  await getStoryRow(page, stories[1]).click();
  await page.context().setOffline(true);
  await page.getByText(t('common:stale.offline')).waitFor();
  await captureScreen('feed-quota-offline');
});

test('an expired Story without a location', async ({ page, backend, t, captureScreen }) => {
  for (const article of UNLOCATED_ARTICLES) await publishArticle(backend, article);
  const [story] = await fetchStories(backend, { query: 'cocoa futures' });
  await backend.setClock(addDays(MORNING, 4));
  await page.clock.setSystemTime(addDays(MORNING, 4));
  await page.goto(`/stories/${story!.id}`);
  await page.getByText(t('news:story.expiredTitle')).waitFor();
  await captureScreen('story-expired');
});

test('Feed and Story without content', async ({ page, t, captureScreen }) => {
  await page.route(STORIES_URL, () => {});
  await page.goto('/stories/unknown');
  await page.getByRole('progressbar').waitFor();
  await captureScreen('story-loading');

  await page.unroute(STORIES_URL);
  await page.reload();
  await page.getByText(t('news:story.notFoundTitle')).waitFor();
  await captureScreen('story-not-found');

  await clickButton(page, t('news:story.openFeed'));
  await page.getByText(t('news:feed.emptyTitle')).waitFor();
  await captureScreen('feed-empty');

  await page.route(STORIES_URL, () => {});
  await page.getByRole('radio', { name: t('news:categories.conflict') }).click();
  await captureScreen('feed-loading');

  await page.route(STORIES_URL, (route) => route.abort());
  await page.getByRole('radio', { name: t('news:categories.politics') }).click();
  await page.getByRole('heading', { name: t('common:failed.title') }).waitFor();
  await captureScreen('feed-failed');
});
