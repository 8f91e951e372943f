import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StorySummary } from '@/adapters/api/generated';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { StaleBanner } from '@/components/states/StaleBanner';
import { TranslationNotice } from '@/components/translation/TranslationNotice';
import { Button } from '@/components/ui/Button';
import type { StoriesQuery } from '@/hooks/news/useStories';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { SPACING } from '@/lib/theme';

interface PagedStoryListProps extends Pick<
  FlashListProps<StorySummary>,
  'renderItem' | 'onScroll'
> {
  ref?: Ref<FlashListRef<StorySummary>>;
  query: StoriesQuery;
  stories: StorySummary[];
  emptyState: ReactNode;
  /** Clearance for the home indicator, on a screen without the tab bar. */
  bottomInset?: number;
}

/** A list of stories with paging, pull to refresh and the stale banner. */
export function PagedStoryList({
  query,
  stories,
  emptyState,
  bottomInset = 0,
  ...listProps
}: PagedStoryListProps): ReactNode {
  const { t } = useTranslation('news');
  const refreshControl = usePullToRefresh(query.refetch);
  const [firstStory] = stories;

  async function loadNextPage(): Promise<void> {
    // Fetching a page would cancel a running refetch, so wait for that first.
    if (query.isRefetching) await query.refetch({ cancelRefetch: false });
    await query.fetchNextPage({ cancelRefetch: false });
  }

  const loadMoreButton = (
    <Button
      variant="plain"
      title={t('list.loadMore')}
      isLoading={query.isFetchingNextPage}
      disabled={query.isPaused}
      onPress={loadNextPage}
      style={styles.footer}
    />
  );

  return (
    <>
      <StaleBanner
        query={query}
        formatMessage={(time) => t('list.stale', { time })}
        style={styles.banner}
      />
      {firstStory ? (
        <FlashList
          data={stories}
          keyExtractor={getStoryId}
          refreshControl={refreshControl}
          // Otherwise a story inserted at the top would land above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="on-drag"
          onEndReached={query.hasNextPage ? loadNextPage : undefined}
          onEndReachedThreshold={1}
          ListHeaderComponent={
            <TranslationNotice language={firstStory.language} style={styles.notice} />
          }
          ListFooterComponent={query.hasNextPage ? loadMoreButton : null}
          contentContainerStyle={{
            paddingHorizontal: SPACING.lg,
            paddingBottom: SPACING.xl + bottomInset,
          }}
          {...listProps}
        />
      ) : (
        <ScrollContent refreshControl={refreshControl}>{emptyState}</ScrollContent>
      )}
    </>
  );
}

function getStoryId(story: StorySummary): string {
  return story.id;
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  notice: { marginBottom: SPACING.sm },
  footer: { marginTop: SPACING.md },
});
