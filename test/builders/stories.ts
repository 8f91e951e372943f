import { subMinutes } from 'date-fns/subMinutes';
import { randomUUID } from 'node:crypto';

import type { StoryArticle, StoryDetail, StoryList, StorySummary } from '@/adapters/api/generated';

function getPastTime(minuteCount: number) {
  return subMinutes(Date.now(), minuteCount).toISOString();
}

export function buildStory(overrides: Partial<StorySummary> = {}): StorySummary {
  return {
    id: randomUUID(),
    mergedIds: [],
    status: 'verified',
    category: 'conflict',
    headline: 'Grain exports resume from Odesa',
    language: 'en',
    sourceCount: 3,
    recentSourceCount: 0,
    firstSeen: getPastTime(40),
    lastSeen: getPastTime(18),
    verifiedAt: getPastTime(18),
    location: {
      name: 'Odesa, Ukraine',
      latitude: 46.48,
      longitude: 30.73,
      countryCode: 'UA',
      isApproximate: false,
    },
    regionIds: ['europe'],
    ...overrides,
  };
}

export function buildStoryList(
  items: StorySummary[],
  overrides: Partial<StoryList> = {},
): StoryList {
  return { items, nextCursor: null, verifiedLastDayCount: items.length, ...overrides };
}

export function buildArticle(overrides: Partial<StoryArticle> = {}): StoryArticle {
  return {
    id: randomUUID(),
    outlet: 'Harbor Wire',
    url: 'https://www.harborwire.example/odesa',
    title: 'Odesa port reopens, first grain ships depart',
    publishedAt: getPastTime(40),
    countryCode: 'GB',
    isFirst: false,
    isVerifying: false,
    isStateOwned: false,
    wireAgency: null,
    duplicateOfId: null,
    duplicateReason: null,
    ...overrides,
  };
}

export function buildStoryDetail(overrides: Partial<StoryDetail> = {}): StoryDetail {
  const sources = overrides.sources ?? [
    buildArticle({ isFirst: true }),
    buildArticle({ outlet: 'Meridian Post', url: 'https://meridianpost.example/odesa' }),
    buildArticle({
      outlet: 'Northline News',
      url: 'https://northline.example/odesa',
      isVerifying: true,
    }),
  ];
  return {
    ...buildStory(),
    sources,
    articleCount: sources.length,
    countryCount: 2,
    secondsToVerify: 22 * 60,
    analysisStatus: 'locked',
    analysis: null,
    analysisOrigin: null,
    analysisSourceIds: [],
    analysisSourceCount: null,
    analysisGeneratedAt: null,
    ...overrides,
  };
}
