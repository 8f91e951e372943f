import { mutationOptions, replaceEqualDeep } from '@tanstack/react-query';
import { getCalendars } from 'expo-localization';

import { listFollows, replaceFollows } from '@/adapters/api/generated';
import { getErrorKind } from '@/domain/apiError';
import { type Follow, mergeFollows } from '@/domain/follows';
import { ensureSession } from '@/hooks/account/ensureSession';
import { useFollowStore } from '@/state/follows';
import { getSessionToken } from '@/state/session';

/** Must be idempotent, since it is applied to the device's follows and again to the server's. */
export type FollowChange = (follows: Follow[]) => Follow[];

export const SAVE_FOLLOWS_MUTATION = mutationOptions({
  mutationKey: ['follows'],
  // Mutations of one scope run in sequence.
  scope: { id: 'follows' },
  mutationFn: saveFollows,
  // The retry after a 401 starts a new session.
  retry: (failureCount, error) => failureCount === 0 && getErrorKind(error) === 'unauthorized',
});

export function getDeviceTimezone(): string {
  return getCalendars()[0].timeZone ?? 'UTC';
}

/** Applies `change` to the server's current follows, which another device may have changed. */
async function saveFollows(change: FollowChange): Promise<void> {
  const hasNothingToSave = change(useFollowStore.getState().follows).length === 0;
  if (hasNothingToSave && !getSessionToken()) return useFollowStore.setState({ follows: [] });

  await ensureSession();
  const token = getSessionToken();
  const timezone = getDeviceTimezone();
  const serverFollows = (await listFollows()).data.items;
  const follows = replaceEqualDeep(
    serverFollows,
    change(reconcileFollows(serverFollows, timezone)),
  );
  // After a sign-out, the account's follows must reach neither the device nor the next user.
  if (token === getSessionToken() && follows !== serverFollows) {
    await replaceFollows({ body: { items: follows } });
  }
  if (token === getSessionToken()) useFollowStore.setState({ follows, timezone, isLinked: true });
}

function reconcileFollows(serverFollows: Follow[], timezone: string): Follow[] {
  const state = useFollowStore.getState();
  const follows = state.isLinked ? serverFollows : mergeFollows(serverFollows, state.follows);
  // Only a device that has moved sets the zone, so two devices in different zones do not compete.
  const hasMoved = state.timezone !== null && state.timezone !== timezone;
  return hasMoved ? follows.map((follow) => ({ ...follow, timezone })) : follows;
}
