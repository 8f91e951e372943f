import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StoryArticle, StoryDetail } from '@/adapters/api/generated';
import { Button } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SPACING } from '@/lib/theme';

import { countDuplicates, selectKeyArticles } from './articleSelection';
import { SourceRow } from './SourceRow';

/** The articles that verified the story, expandable to every article in publication order. */
export function SourceTimeline({ story }: { story: StoryDetail }): ReactNode {
  const { t } = useTranslation('news');
  const [isExpanded, setIsExpanded] = useState(false);
  const keyArticles = selectKeyArticles(story.sources);
  const articles = isExpanded ? story.sources : keyArticles;

  function listNotes(article: StoryArticle): string[] {
    const countedSource = story.sources.find(({ id }) => id === article.duplicateOfId);
    if (countedSource && article.duplicateReason) {
      return [t(`duplicateOf.${article.duplicateReason}`, { outlet: countedSource.outlet })];
    }
    if (isExpanded) return [];
    return [...countDuplicates(article, story.sources)].map(([reason, value]) =>
      t(`duplicateCount.${reason}`, { value }),
    );
  }

  return (
    <View style={styles.timeline}>
      <SectionHeader
        title={t('sources.title')}
        detail={t('sources.articleCount', { count: story.articleCount })}
      />
      {articles.map((article, index) => (
        <SourceRow
          key={article.id}
          article={article}
          previousArticle={articles[index - 1]}
          language={story.language}
          notes={listNotes(article)}
          isLast={index === articles.length - 1}
        />
      ))}
      {keyArticles.length < story.sources.length && (
        <Button
          variant="plain"
          title={isExpanded ? t('sources.showFewer') : t('sources.showAll')}
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
          style={styles.toggle}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  timeline: { marginBottom: 20 },
  toggle: { alignSelf: 'flex-start', marginLeft: 42, marginBottom: -SPACING.md },
});
