import type { FollowOutput, RegionId } from '@/adapters/api/generated/types.gen';

export type Follow = FollowOutput;
export type FollowSettings = Partial<Omit<Follow, 'regionId'>>;

const DEFAULT_NOTIFY_TIME = '08:00';

/** Appends those of `additions` whose region is not followed yet. */
export function mergeFollows(follows: Follow[], additions: Follow[]): Follow[] {
  const regionIds = new Set(follows.map((follow) => follow.regionId));
  return [...follows, ...additions.filter((follow) => !regionIds.has(follow.regionId))];
}

/** A new follow takes the time of the latest one, so that both arrive in one notification. */
export function addFollows(follows: Follow[], regionIds: RegionId[], timezone: string): Follow[] {
  const notifyLocalTime = follows.at(-1)?.notifyLocalTime ?? DEFAULT_NOTIFY_TIME;
  return mergeFollows(
    follows,
    regionIds.map((regionId) => ({
      regionId,
      notifyLocalTime,
      timezone,
      notificationsEnabled: true,
    })),
  );
}

export function removeFollow(follows: Follow[], regionId: RegionId): Follow[] {
  return follows.filter((follow) => follow.regionId !== regionId);
}

export function applyFollowSettings(
  follows: Follow[],
  regionIds: RegionId[],
  settings: FollowSettings,
): Follow[] {
  return follows.map((follow) =>
    regionIds.includes(follow.regionId) ? { ...follow, ...settings } : follow,
  );
}
