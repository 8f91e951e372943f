import { formatISO } from 'date-fns/formatISO';

export const DAILY_STORY_LIMIT = 10;

/** Top is always open and is not counted. */
const DAILY_CATEGORY_LIMIT = 2;

/** What a free reader has used on one day. */
export interface UsageCounter {
  /** YYYY-MM-DD in the device's time zone. */
  date: string;
  openedStoryIds: string[];
  categoriesViewed: string[];
}

export interface StoryIdentity {
  id: string;
  /** Earlier ids of the same story. */
  mergedIds: string[];
}

export function getLocalDate(now: number): string {
  return formatISO(now, { representation: 'date' });
}

export function createUsage(date: string): UsageCounter {
  return { date, openedStoryIds: [], categoriesViewed: [] };
}

export function getUsageOnDate(usage: UsageCounter, date: string): UsageCounter {
  return usage.date === date ? usage : createUsage(date);
}

export function getRemainingStoryCount(usage: UsageCounter): number {
  return DAILY_STORY_LIMIT - usage.openedStoryIds.length;
}

export function canOpenStory(usage: UsageCounter, story: StoryIdentity): boolean {
  return hasOpenedStory(usage, story) || getRemainingStoryCount(usage) > 0;
}

export function addOpenedStory(usage: UsageCounter, story: StoryIdentity): UsageCounter {
  if (hasOpenedStory(usage, story) || !canOpenStory(usage, story)) return usage;
  return { ...usage, openedStoryIds: [...usage.openedStoryIds, story.id] };
}

export function canViewCategory(usage: UsageCounter, category: string): boolean {
  return isCategoryOpen(usage, category) || usage.categoriesViewed.length < DAILY_CATEGORY_LIMIT;
}

export function addViewedCategory(usage: UsageCounter, category: string): UsageCounter {
  if (isCategoryOpen(usage, category) || !canViewCategory(usage, category)) return usage;
  return { ...usage, categoriesViewed: [...usage.categoriesViewed, category] };
}

function hasOpenedStory(usage: UsageCounter, { id, mergedIds }: StoryIdentity): boolean {
  return [id, ...mergedIds].some((storyId) => usage.openedStoryIds.includes(storyId));
}

function isCategoryOpen(usage: UsageCounter, category: string): boolean {
  return category === 'top' || usage.categoriesViewed.includes(category);
}
