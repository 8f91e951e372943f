import type { DuplicateReason, StoryArticle } from '@/adapters/api/generated';

const VERIFYING_SOURCE_COUNT = 3;

/** Returns the articles that show how the story was verified, in their given order. */
export function selectKeyArticles(articles: StoryArticle[]): StoryArticle[] {
  const earliestSources = articles
    .filter((article) => article.duplicateOfId === null)
    .slice(0, VERIFYING_SOURCE_COUNT);
  return articles.filter(
    (article) => article.isFirst || article.isVerifying || earliestSources.includes(article),
  );
}

/** Counts, for each reason, the articles that are counted together with `source`. */
export function countDuplicates(
  source: StoryArticle,
  articles: StoryArticle[],
): Map<DuplicateReason, number> {
  const counts = new Map<DuplicateReason, number>();
  for (const { duplicateOfId, duplicateReason } of articles) {
    if (duplicateOfId === source.id && duplicateReason) {
      counts.set(duplicateReason, (counts.get(duplicateReason) ?? 0) + 1);
    }
  }
  return counts;
}
