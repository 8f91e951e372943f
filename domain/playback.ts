import type { VideoPlayerStatus } from 'expo-video';

export const STALL_TIMEOUT_MS = 10_000;

/** After a longer pause, a live stream restarts at its live edge instead of resuming behind it. */
export const MAX_LIVE_PAUSE_MS = 10_000;

export type PlaybackState = 'buffering' | 'playing' | 'paused' | 'failed' | 'ended';

export type Interruption = 'unavailable' | 'offline' | 'ended';

interface PlayerSnapshot {
  status: VideoPlayerStatus;
  isPlaying: boolean;
  hasEnded: boolean;
}

export function getPlaybackState({ status, isPlaying, hasEnded }: PlayerSnapshot): PlaybackState {
  if (status === 'error') return 'failed';
  if (hasEnded) return 'ended';
  if (status !== 'readyToPlay') return 'buffering';
  return isPlaying ? 'playing' : 'paused';
}

/** Returns why nothing can be shown. Buffered video keeps playing after the connection is lost. */
export function getInterruption(
  state: PlaybackState,
  { isOnline, isStalled }: { isOnline: boolean; isStalled: boolean },
): Interruption | undefined {
  if (state === 'playing' || state === 'paused') return undefined;
  if (state === 'ended') return 'ended';
  if (!isOnline) return 'offline';
  return state === 'failed' || isStalled ? 'unavailable' : undefined;
}
