import { randomUUID } from 'node:crypto';

import type { ChannelSummary } from '@/adapters/api/generated';

export function buildChannel(overrides: Partial<ChannelSummary> = {}): ChannelSummary {
  const id = randomUUID();
  return {
    id,
    regionId: 'north_america',
    name: 'Prairie 24',
    kind: 'news',
    streamUrl: `https://streams.example/${id}.m3u8`,
    countryCode: 'CA',
    language: 'en',
    active: true,
    isLive: true,
    utcOffsetMinutes: null,
    ...overrides,
  };
}
