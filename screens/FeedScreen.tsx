import { type ReactNode, useEffect } from 'react';

import { Screen } from '@/components/layout/Screen';
import { StoryListSkeleton } from '@/components/news/StoryListSkeleton';
import { QueryContent } from '@/components/states/QueryContent';
import { ChipRow } from '@/components/ui/ChipRow';
import { useCategoryStories } from '@/hooks/news/useStories';
import { useIsPremium } from '@/hooks/useIsPremium';
import { recordViewedCategory } from '@/state/usage';

import { FeedHeader } from './feed/FeedHeader';
import { FeedList } from './feed/FeedList';
import { useCategorySelection } from './feed/useCategorySelection';

export function FeedScreen(): ReactNode {
  const { category, options, requestCategory } = useCategorySelection();
  const query = useCategoryStories(category);
  const usesQuota = !useIsPremium() && query.data !== undefined;

  useEffect(() => {
    if (usesQuota) recordViewedCategory(category);
  }, [usesQuota, category]);

  return (
    <Screen>
      <FeedHeader verifiedCount={query.data?.verifiedLastDayCount} />
      <ChipRow options={options} selectedValue={category} onSelect={requestCategory} />
      <QueryContent query={query} skeleton={<StoryListSkeleton hasLead />}>
        {({ stories }) => (
          <FeedList key={category} category={category} query={query} latestStories={stories} />
        )}
      </QueryContent>
    </Screen>
  );
}
