import { useScrollToTop } from '@react-navigation/native';
import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { StorySummary } from '@/adapters/api/generated';
import { PagedStoryList } from '@/components/news/PagedStoryList';
import { QuotaWall } from '@/components/news/QuotaWall';
import { StoryRow } from '@/components/news/StoryRow';
import { MessageState } from '@/components/states/MessageState';
import { type FeedCategory, type StoriesQuery, usePageEviction } from '@/hooks/news/useStories';
import { SPACING } from '@/lib/theme';

import { LeadStory } from './LeadStory';
import { NewStoriesPill } from './NewStoriesPill';
import { useStableOrder } from './useStableOrder';
import { useStoryOpening } from './useStoryOpening';

/** The scroll offset up to which the reader counts as being at the top. */
const TOP_THRESHOLD = 24;

interface FeedListProps {
  category: FeedCategory;
  query: StoriesQuery;
  latestStories: StorySummary[];
}

export function FeedList({ category, query, latestStories }: FeedListProps): ReactNode {
  const { t } = useTranslation('news');
  const listRef = useRef<FlashListRef<StorySummary>>(null);
  const revealedStoryId = useRef<string>(undefined);
  const animated = !useReducedMotion();
  const [isAtTop, setIsAtTop] = useState(true);
  const { stories, newStoryCount } = useStableOrder(latestStories, isAtTop);
  const { blockedStoryId, openStory, unlockStory } = useStoryOpening();
  useScrollToTop(listRef);
  usePageEviction(category, isAtTop && !query.isStale && !query.isFetching);

  function showNewStories(): void {
    setIsAtTop(true);
    listRef.current?.scrollToTop({ animated });
  }

  /** Scrolls once per story, since the wall is laid out again whenever its row is recycled. */
  function revealQuotaWall(index: number): void {
    if (revealedStoryId.current === blockedStoryId) return;
    revealedStoryId.current = blockedStoryId;
    void listRef.current?.scrollToIndex({ index, viewPosition: 0.5, animated });
  }

  function renderStory({ item: story, index }: ListRenderItemInfo<StorySummary>): ReactElement {
    const Row = index === 0 ? LeadStory : StoryRow;
    return (
      <>
        <Row story={story} onPress={openStory} />
        {story.id === blockedStoryId && (
          <View onLayout={() => revealQuotaWall(index)} style={styles.wall}>
            <QuotaWall onUnlock={(featureName) => unlockStory(story.id, featureName)} />
          </View>
        )}
      </>
    );
  }

  return (
    <View style={styles.container}>
      <PagedStoryList
        ref={listRef}
        query={query}
        stories={stories}
        renderItem={renderStory}
        onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y <= TOP_THRESHOLD)}
        emptyState={
          <MessageState
            icon="newspaper-variant-outline"
            title={t('feed.emptyTitle')}
            message={t('feed.emptyMessage')}
          />
        }
      />
      {newStoryCount > 0 && <NewStoriesPill count={newStoryCount} onPress={showNewStories} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  wall: { marginTop: SPACING.md },
});
