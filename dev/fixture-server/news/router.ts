import { minutesToMilliseconds } from 'date-fns';
import { Router } from 'express';

import type { FixtureEnvironment } from '../environment';
import { type Article, buildArticles } from './articles';
import { renderArticlePage, renderFeed } from './documents';
import OUTLETS from './outlets.json';
import { PENDING_STORY } from './pendingStory';
import { scheduleLiveStories, scheduleStories } from './schedule';

export function createNewsRouter(environment: FixtureEnvironment): Router {
  const { getNow, startedAt, isAutonomous, publicUrl } = environment;
  const publishedArticles: Article[] = PENDING_STORY.articles.map((article, index) => ({
    ...article,
    path: 'world/pending',
    publishedAt: startedAt - minutesToMilliseconds(12 - index * 5),
  }));
  let areFeedsFailing = false;

  function listArticles(outletId: string, epoch: number): Article[] {
    const now = getNow();
    const liveStories = isAutonomous ? scheduleLiveStories(startedAt, now) : [];
    return [...scheduleStories(epoch, now), ...liveStories]
      .flatMap(buildArticles)
      .concat(publishedArticles)
      .filter((article) => article.outletId === outletId && article.publishedAt <= now)
      .sort((left, right) => right.publishedAt - left.publishedAt);
  }

  const router = Router()
    .post('/control/articles', (request, response) => {
      const { outletId, title, summary } = request.body;
      const path = `world/${getNow()}-${publishedArticles.length}`;
      publishedArticles.push({ outletId, title, summary, path, publishedAt: getNow() });
      response.sendStatus(204);
    })
    .put('/control/failure', (request, response) => {
      areFeedsFailing = request.body.isFailing;
      response.sendStatus(204);
    });

  for (const outlet of OUTLETS) {
    router.get(`/${outlet.id}/feed.xml`, (request, response) => {
      if (areFeedsFailing) return void response.sendStatus(503);
      // `epoch` is when the database was created, so a restart does not republish its stories.
      const epoch = isAutonomous ? Number(request.query.epoch ?? startedAt) : startedAt;
      const siteUrl = `${publicUrl}/news/${outlet.id}`;
      response.type('xml').send(renderFeed(outlet, listArticles(outlet.id, epoch), siteUrl));
    });
    // The link carries the headline, so it still opens after the article has left the feed.
    router.get(`/${outlet.id}/:section/:key`, (request, response) => {
      response.send(renderArticlePage(outlet, String(request.query.headline)));
    });
  }
  return router;
}
