import type { BriefDetail, Region } from '@/adapters/api/generated';
import type { Follow } from '@/domain/follows';

import { buildStory } from './stories';

export function buildFollow(overrides: Partial<Follow> = {}): Follow {
  return {
    regionId: 'europe',
    notifyLocalTime: '07:30',
    // The zone of jest-expo's device.
    timezone: 'America/New_York',
    notificationsEnabled: true,
    ...overrides,
  };
}

export function buildBrief(overrides: Partial<BriefDetail> = {}): BriefDetail {
  const story = buildStory({ headline: 'Grain exports resume from Odesa' });
  return {
    id: crypto.randomUUID(),
    regionId: 'europe',
    kind: 'daily',
    status: 'written',
    periodStart: '2027-01-07',
    cutoffAt: '2027-01-08T05:00:00Z',
    generatedAt: '2027-01-08T05:00:10Z',
    origin: 'model',
    hasOutage: false,
    storyCount: 9,
    summary: 'Black Sea shipping restarts',
    happened: '- **Odesa:** Grain ships left port [1].',
    matters: 'The closure had left ships waiting.',
    watch: 'Insurers review their rates.',
    storyIds: [story.id],
    citedStories: [{ citationNumber: 1, story }],
    storiesSince: [],
    weeklyDigest: null,
    ...overrides,
  };
}

export function buildRegion(overrides: Partial<Region> = {}): Region {
  return { id: 'europe', name: 'Europe', latestDaily: null, latestWeekly: null, ...overrides };
}
