import type { Follow } from '@/domain/follows';

import { createPersistedStore } from './persistedStore';

interface FollowState {
  /** As the server last confirmed them. */
  follows: Follow[];
  /** False once the session that owned `follows` has ended, until they are uploaded again. */
  isLinked: boolean;
  /** The device's time zone at the last synchronisation. */
  timezone: string | null;
}

const INITIAL_STATE: FollowState = { follows: [], isLinked: false, timezone: null };

export const useFollowStore = createPersistedStore('follows', INITIAL_STATE);

/** Keeps an account's follows from being uploaded to the next session on this device. */
export function clearFollows(): void {
  useFollowStore.setState(INITIAL_STATE);
}
