import type { StoryList, StorySummary } from '@/adapters/api/generated/types.gen';

import type { Backend } from './backend';

export { PENDING_STORY } from '@/dev/fixture-server/news/pendingStory';

/** Polls every fixture feed through the real pipeline. */
export async function ingestNews(backend: Backend) {
  await backend.pollSources('news:');
}

/** Adds an article to an outlet's feed, dated now, and polls that feed. */
export async function publishArticle(
  backend: Backend,
  article: { outletId: string; title: string; summary?: string },
) {
  await backend.callFixtures('POST', '/news/control/articles', article);
  await backend.pollSources(`news:${article.outletId}`);
}

/** Makes every feed answer 503, or work again. */
export async function setNewsFailure(backend: Backend, isFailing: boolean) {
  await backend.callFixtures('PUT', '/news/control/failure', { isFailing });
}

/** Returns the first page of `GET /stories` with the given query parameters. */
export async function fetchStories(
  backend: Backend,
  query: Record<string, string> = {},
): Promise<StorySummary[]> {
  const list: StoryList = await backend.callApi('GET', `/stories?${new URLSearchParams(query)}`);
  return list.items;
}
