import { type ReactNode, useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { StoryDetail } from '@/adapters/api/generated';
import { Banner } from '@/components/states/Banner';
import type { QueryStatus } from '@/components/states/QueryContent';
import { StaleBanner } from '@/components/states/StaleBanner';
import { TranslationNotice } from '@/components/translation/TranslationNotice';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsPremium } from '@/hooks/useIsPremium';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { SPACING } from '@/lib/theme';
import { recordOpenedStory } from '@/state/usage';

import { AnalysisBlock } from './AnalysisBlock';
import { CorroborationStats } from './CorroborationStats';
import { SourceTimeline } from './SourceTimeline';
import { StoryHeadline } from './StoryHeadline';
import { StoryLayout } from './StoryLayout';

interface OpenedStoryProps {
  story: StoryDetail;
  query: QueryStatus;
}

/** The whole story. Showing it to a free reader counts against the daily quota. */
export function OpenedStory({ story, query }: OpenedStoryProps): ReactNode {
  const { t } = useTranslation('news');
  const { formatShortDate } = useFormatters();
  const refreshControl = usePullToRefresh(query.refetch, useSafeAreaInsets().top);
  const isPremium = useIsPremium();

  // `story` is no dependency, so a refetch after midnight does not count on the new day.
  const recordStory = useEffectEvent(() => recordOpenedStory(story));
  useEffect(() => {
    if (!isPremium) recordStory();
  }, [isPremium]);

  return (
    <StoryLayout story={story} refreshControl={refreshControl}>
      <View style={styles.summary}>
        <StoryHeadline story={story} />
        <StaleBanner query={query} />
        <TranslationNotice language={story.language} />
        {story.status === 'expired' && (
          <Banner
            icon="archive-clock-outline"
            color="textSecondary"
            title={t('story.expiredTitle')}
            message={t('story.expiredMessage', { date: formatShortDate(story.lastSeen) })}
          />
        )}
        <CorroborationStats story={story} />
      </View>
      <SourceTimeline story={story} />
      <AnalysisBlock story={story} />
    </StoryLayout>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACING.md },
});
