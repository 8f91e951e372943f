import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import type { StorySummary } from '@/adapters/api/generated';
import { canOpenStory } from '@/domain/quota';
import { useUsage } from '@/hooks/news/useUsage';
import { useIsPremium } from '@/hooks/useIsPremium';
import { usePaywall } from '@/hooks/usePaywall';
import { readCurrentUsage } from '@/state/usage';

interface StoryOpening {
  /** The tapped story that the free quota refuses. */
  blockedStoryId: string | undefined;
  openStory: (story: StorySummary) => void;
  /** Opens the Paywall, and the story after a purchase. */
  unlockStory: (storyId: string, featureName: string) => void;
}

export function useStoryOpening(): StoryOpening {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const openPaywall = usePaywall();
  const usage = useUsage();
  const [refusedStory, setRefusedStory] = useState<StorySummary>();

  const openStory = useCallback(
    (story: StorySummary) => {
      const isAllowed = isPremium || canOpenStory(readCurrentUsage(), story);
      setRefusedStory(isAllowed ? undefined : story);
      if (isAllowed) navigation.navigate('Story', { storyId: story.id });
    },
    [isPremium, navigation],
  );

  function unlockStory(storyId: string, featureName: string): void {
    openPaywall(featureName, () => navigation.navigate('Story', { storyId }));
  }

  const isBlocked = refusedStory && !isPremium && !canOpenStory(usage, refusedStory);
  return { blockedStoryId: isBlocked ? refusedStory.id : undefined, openStory, unlockStory };
}
