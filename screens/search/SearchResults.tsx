import { useNavigation } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useCallback, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { RegionId, StorySummary } from '@/adapters/api/generated';
import { PagedStoryList } from '@/components/news/PagedStoryList';
import { StoryListSkeleton } from '@/components/news/StoryListSkeleton';
import { StoryRow } from '@/components/news/StoryRow';
import { MessageState } from '@/components/states/MessageState';
import { QueryContent } from '@/components/states/QueryContent';
import type { ButtonProps } from '@/components/ui/Button';
import { useStorySearch } from '@/hooks/news/useStories';

interface SearchResultsProps {
  searchText: string;
  region: RegionId | undefined;
  onClearRegion: () => void;
}

export function SearchResults({
  searchText,
  region,
  onClearRegion,
}: SearchResultsProps): ReactNode {
  const { t } = useTranslation('news');
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const listRef = useRef<FlashListRef<StorySummary>>(null);
  const query = useStorySearch({ query: searchText || undefined, region });

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [searchText, region]);

  const openStory = useCallback(
    (story: StorySummary) => navigation.navigate('Story', { storyId: story.id }),
    [navigation],
  );

  const clearRegionAction: ButtonProps = {
    title: t('search.searchAllRegions'),
    variant: 'secondary',
    onPress: onClearRegion,
  };

  return (
    <QueryContent query={query} skeleton={<StoryListSkeleton />}>
      {({ stories }) => (
        <PagedStoryList
          ref={listRef}
          query={query}
          stories={stories}
          renderItem={({ item }) => <StoryRow story={item} onPress={openStory} />}
          bottomInset={insets.bottom}
          emptyState={
            <MessageState
              icon="text-search"
              title={t('search.noMatchTitle')}
              message={t('search.noMatchMessage')}
              action={region && searchText ? clearRegionAction : undefined}
            />
          }
        />
      )}
    </QueryContent>
  );
}
