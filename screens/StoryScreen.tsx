import type { ReactNode } from 'react';

import { isMissingResource } from '@/domain/apiError';
import { canOpenStory } from '@/domain/quota';
import { useStory } from '@/hooks/news/useStory';
import { useUsage } from '@/hooks/news/useUsage';
import { useIsPremium } from '@/hooks/useIsPremium';
import type { RootScreenProps } from '@/lib/routes';

import { LockedStory } from './story/LockedStory';
import { OpenedStory } from './story/OpenedStory';
import { StorySkeleton } from './story/StorySkeleton';
import { UnavailableStory } from './story/UnavailableStory';

/** Enforces the free quota itself, so that the map, search, briefs and links only navigate here. */
export function StoryScreen({ route }: RootScreenProps<'Story'>): ReactNode {
  const { storyId } = route.params;
  const query = useStory(storyId);
  const isPremium = useIsPremium();
  const usage = useUsage();
  // A story that the server has withdrawn must not be shown from the cache.
  const story = isMissingResource(query.error) ? undefined : query.data;

  if (!story) {
    const hasFailed = query.isError || query.isPaused;
    return hasFailed ? <UnavailableStory query={query} /> : <StorySkeleton />;
  }
  if (!isPremium && !canOpenStory(usage, story)) return <LockedStory story={story} />;
  return <OpenedStory key={storyId} story={story} query={query} />;
}
