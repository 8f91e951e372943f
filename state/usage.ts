import {
  addOpenedStory,
  addViewedCategory,
  createUsage,
  getLocalDate,
  getUsageOnDate,
  type StoryIdentity,
  type UsageCounter,
} from '@/domain/quota';

import { advanceClock, useClock } from './clock';
import { createPersistedStore } from './persistedStore';

export const useUsageStore = createPersistedStore('usage', createUsage(getLocalDate(Date.now())));

/** Advances the rendering clock first, so that a tap just after midnight sees the new day. */
export function readCurrentUsage(): UsageCounter {
  advanceClock();
  return getUsageOnDate(useUsageStore.getState(), getLocalDate(useClock.getState().now));
}

export function recordOpenedStory(story: StoryIdentity): void {
  useUsageStore.setState(addOpenedStory(readCurrentUsage(), story));
}

export function recordViewedCategory(category: string): void {
  useUsageStore.setState(addViewedCategory(readCurrentUsage(), category));
}
