/** Decides when each fixture story is published. */
import { hoursToMilliseconds, minutesToMilliseconds } from 'date-fns';

import type { ScheduledStory } from './articles';
import * as americas from './stories/americas';
import * as asiaPacific from './stories/asiaPacific';
import * as europe from './stories/europe';
import { FEATURED_STORIES } from './stories/featured';
import { buildLiveStory } from './stories/live';
import * as middleEastAndAfrica from './stories/middleEastAndAfrica';

const REGIONS = Object.values({ ...americas, ...europe, ...middleEastAndAfrica, ...asiaPacific });

const DAY_MS = hoursToMilliseconds(24);
const BRIEF_CUTOFF_MS = hoursToMilliseconds(5);
/** The first stories of each region precede the latest 05:00 UTC, so that it gets a brief. */
const BRIEF_STORY_COUNT = 4;
/** A story is published again only after the server has expired its previous occurrence. */
const REPEAT_INTERVAL_MS = hoursToMilliseconds(74);
const LIVE_INTERVAL_MS = minutesToMilliseconds(5);
/** The live stories that are still gathering sources when the fixtures start. */
const LIVE_LEAD_SLOT_COUNT = 4;

/** Returns the latest occurrence of each story. The first occurrences all precede `epoch`. */
export function scheduleStories(epoch: number, now: number): ScheduledStory[] {
  const featured = FEATURED_STORIES.map(([ageMinutes, script]) => ({
    script,
    firstTime: epoch - minutesToMilliseconds(ageMinutes),
  }));
  const regional = REGIONS.flatMap((scripts, regionIndex) =>
    scripts.map((script, index) => ({
      script,
      firstTime: getRegionalTime(epoch, regionIndex, index),
    })),
  );
  return [...featured, ...regional].map(({ script, firstTime }, seed) => {
    const repeatCount = Math.max(0, Math.floor((now - firstTime) / REPEAT_INTERVAL_MS));
    const startsAt = firstTime + repeatCount * REPEAT_INTERVAL_MS;
    return { key: `${seed}-${repeatCount}`, script, startsAt, seed };
  });
}

export function scheduleLiveStories(startedAt: number, now: number): ScheduledStory[] {
  const firstSlot =
    Math.floor(Math.max(startedAt, now - DAY_MS) / LIVE_INTERVAL_MS) - LIVE_LEAD_SLOT_COUNT;
  const slotCount = Math.floor(now / LIVE_INTERVAL_MS) - firstSlot + 1;
  return Array.from({ length: slotCount }, (_, index) => {
    const slot = firstSlot + index;
    const startsAt = slot * LIVE_INTERVAL_MS;
    return { key: `live-${slot}`, script: buildLiveStory(slot), startsAt, seed: slot };
  });
}

function getRegionalTime(epoch: number, regionIndex: number, storyIndex: number): number {
  const latestBriefCutoff = epoch - ((epoch - BRIEF_CUTOFF_MS) % DAY_MS);
  const regionOffsetMinutes = 75 + regionIndex * 13;
  return storyIndex < BRIEF_STORY_COUNT
    ? latestBriefCutoff - minutesToMilliseconds(regionOffsetMinutes + storyIndex * 290)
    : epoch - minutesToMilliseconds(regionOffsetMinutes + (storyIndex - BRIEF_STORY_COUNT) * 170);
}
