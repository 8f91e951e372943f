import { minutesToMilliseconds } from 'date-fns';

import OUTLETS from './outlets.json';
import { listWordings, SECTIONS, type StoryScript } from './wordings';

export type Outlet = (typeof OUTLETS)[number];

export interface Article {
  outletId: string;
  /** The URL path below the outlet, which identifies the article. */
  path: string;
  title: string;
  summary?: string;
  publishedAt: number;
}

export interface ScheduledStory {
  key: string;
  script: StoryScript;
  startsAt: number;
  /** Varies which outlets carry the story, and how quickly. */
  seed: number;
}

const NEWSROOMS = OUTLETS.filter((outlet) => !outlet.reprints);

/** Gives each wording to another independent outlet, followed by that outlet's reprints. */
export function buildArticles({ key, script, startsAt, seed }: ScheduledStory): Article[] {
  const [category, ...patterns] = script;
  const intervalMs = minutesToMilliseconds(5 + (seed % 7));
  return listWordings(patterns).flatMap((title, index) => {
    const outlet = NEWSROOMS[(seed * 5 + index) % NEWSROOMS.length]!;
    const article = {
      outletId: outlet.id,
      path: `${SECTIONS[category]}/${key}`,
      title,
      publishedAt: startsAt + index * intervalMs,
    };
    return [article, ...buildReprints(article, outlet)];
  });
}

function buildReprints(article: Article, origin: Outlet): Article[] {
  return OUTLETS.filter((outlet) => outlet.reprints === origin.id).map((outlet, index) => ({
    ...article,
    outletId: outlet.id,
    summary: origin.kind === 'wire' ? `(${origin.name}) - ${article.title}.` : undefined,
    publishedAt: article.publishedAt + minutesToMilliseconds(index + 2),
  }));
}
