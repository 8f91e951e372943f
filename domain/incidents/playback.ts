import type { TranscriptLine } from '@/adapters/api/generated/types.gen';

export type PlaybackStatus = 'paused' | 'loading' | 'playing' | 'failed';

/** The player executes each command once, so a pause by the system is not undone. */
export interface PlayerCommand {
  shouldPlay: boolean;
  positionS?: number;
}

/** The state of the one clip that is selected. */
export interface Playback {
  clipId: string | null;
  /** Fixed at load, so that a refetch with a new signature does not interrupt the audio. */
  url: string | null;
  command: PlayerCommand;
  status: PlaybackStatus;
  positionS: number;
  hasRenewedUrl: boolean;
}

export type PlaybackAction =
  | { type: 'play'; clipId: string; url: string; positionS?: number }
  | { type: 'seek'; clipId: string; positionS: number }
  | { type: 'pause' }
  | { type: 'playerChanged'; status: PlaybackStatus }
  | { type: 'progressed'; positionS: number }
  | { type: 'ended' }
  | { type: 'failed' }
  | { type: 'urlRenewed'; clipId: string; url: string | null };

export const INITIAL_PLAYBACK: Playback = {
  clipId: null,
  url: null,
  command: { shouldPlay: false },
  status: 'paused',
  positionS: 0,
  hasRenewedUrl: false,
};

export function reducePlayback(state: Playback, action: PlaybackAction): Playback {
  switch (action.type) {
    case 'play': {
      const selected = selectClip(state, action.clipId);
      const positionS = action.positionS ?? selected.positionS;
      return {
        ...selected,
        url: selected.url ?? action.url,
        command: { shouldPlay: true, positionS },
        status: selected.url ? selected.status : 'loading',
        positionS,
        hasRenewedUrl: false,
      };
    }
    case 'seek': {
      const { positionS } = action;
      const selected = selectClip(state, action.clipId);
      const shouldPlay = isRunning(selected.status);
      return { ...selected, positionS, command: { shouldPlay, positionS } };
    }
    case 'pause':
      if (!isRunning(state.status)) return state;
      return { ...state, status: 'paused', command: { shouldPlay: false } };
    case 'playerChanged':
      return { ...state, status: action.status };
    case 'progressed':
      return state.status === 'playing' ? { ...state, positionS: action.positionS } : state;
    case 'ended':
      return { ...INITIAL_PLAYBACK, clipId: state.clipId };
    case 'failed':
      // A player reports no HTTP status, so the first failure is treated as an expired URL.
      if (state.hasRenewedUrl) return { ...state, url: null, status: 'failed' };
      return { ...state, url: null, status: 'loading', hasRenewedUrl: true };
    case 'urlRenewed':
      if (action.clipId !== state.clipId || state.url) return state;
      if (!action.url) return { ...state, status: 'failed' };
      return {
        ...state,
        url: action.url,
        command: { ...state.command, positionS: state.positionS },
      };
  }
}

/** Returns the playback of `clipId`, which is at its start unless it is the selected clip. */
export function selectClip(state: Playback, clipId: string): Playback {
  return state.clipId === clipId ? state : { ...INITIAL_PLAYBACK, clipId };
}

export function isRunning(status: PlaybackStatus): boolean {
  return status === 'playing' || status === 'loading';
}

/** Players report a position slightly before the one that was requested. */
const SEEK_TOLERANCE_S = 0.1;

/** Returns -1 before the first line. `lines` are in order of time. */
export function getCurrentLineIndex(lines: TranscriptLine[], positionS: number): number {
  return lines.filter((line) => line.startS <= positionS + SEEK_TOLERANCE_S).length - 1;
}

/** "1:07" */
export function formatPosition(positionS: number): string {
  const seconds = Math.floor(positionS);
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
