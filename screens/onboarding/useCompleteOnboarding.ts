import { useMutation } from '@tanstack/react-query';

import { addFollows } from '@/domain/follows';
import {
  type FollowChange,
  getDeviceTimezone,
  SAVE_FOLLOWS_MUTATION,
} from '@/hooks/briefs/saveFollows';
import { useFollowStore } from '@/state/follows';
import { useOnboardingProgress } from '@/state/onboarding';
import { updatePreferences } from '@/state/preferences';

/** Returns the function that follows the chosen regions and opens the map, without waiting. */
export function useCompleteOnboarding(): () => void {
  const { mutate: saveChange } = useMutation(SAVE_FOLLOWS_MUTATION);

  return () => {
    const { regionIds } = useOnboardingProgress.getState();
    const addRegions: FollowChange = (follows) =>
      addFollows(follows, regionIds, getDeviceTimezone());
    // If this save fails, the next synchronisation uploads the follows that are not linked.
    useFollowStore.setState(({ follows }) => ({ follows: addRegions(follows), isLinked: false }));
    saveChange(addRegions);
    updatePreferences({ hasCompletedOnboarding: true });
  };
}
