import { useIsFocused } from '@react-navigation/native';
import { useEvent, useEventListener } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { useEffect, useLayoutEffect, useState } from 'react';

import type { ChannelSummary } from '@/adapters/api/generated';
import { useServices } from '@/contexts/ServicesContext';
import { isRecording } from '@/domain/channels';
import {
  getInterruption,
  getPlaybackState,
  type Interruption,
  MAX_LIVE_PAUSE_MS,
  type PlaybackState,
  STALL_TIMEOUT_MS,
} from '@/domain/playback';
import { useIsOnline } from '@/hooks/useConnectivity';
import { markChannelWatched } from '@/state/lastWatched';

import { useHasTimedOut } from './useHasTimedOut';
import { useReconnectListener } from './useReconnectListener';

export interface StreamOptions {
  channel: ChannelSummary;
  isMuted: boolean;
  onMutedChange: (isMuted: boolean) => void;
  /** Must replace the player with a new one. */
  onReload: () => void;
}

export interface Stream {
  player: VideoPlayer;
  state: PlaybackState;
  interruption: Interruption | undefined;
  isLive: boolean;
  togglePlayback: () => void;
}

/** Plays `channel` until the component unmounts, which releases the player. */
export function useStream({ channel, isMuted, onMutedChange, onReload }: StreamOptions): Stream {
  const { useVideoPlayer } = useServices().video;
  // The source has no headers: the session token must never reach a broadcaster.
  const player = useVideoPlayer({ uri: channel.streamUrl, contentType: 'hls' }, configureAudio);
  const isFocused = useIsFocused();
  const state = usePlaybackState(player);
  const isStalled = useHasTimedOut(state === 'buffering', STALL_TIMEOUT_MS);
  const interruption = getInterruption(state, { isOnline: useIsOnline(), isStalled });
  const isLive = player.isLive && !isRecording(channel);
  const isBehindLiveEdge = useHasTimedOut(isLive && state === 'paused', MAX_LIVE_PAUSE_MS);

  useEffect(() => setMuted(player, isMuted), [player, isMuted]);
  // The system's full-screen controls have their own mute button.
  useEventListener(player, 'mutedChange', ({ muted }) => onMutedChange(muted));

  // A notification or link can open another screen above this one without unmounting it.
  useEffect(() => {
    if (isFocused) player.play();
    else player.pause();
  }, [player, isFocused]);

  // Picture in picture can outlive its view. A layout cleanup runs before the player is released.
  useLayoutEffect(() => () => player.pause(), [player]);

  useEffect(() => {
    if (state === 'playing') markChannelWatched(channel.id);
  }, [state, channel.id]);

  useReconnectListener(() => {
    if (interruption === 'offline') onReload();
  });

  function togglePlayback(): void {
    if (state === 'playing') player.pause();
    else if (isBehindLiveEdge) onReload();
    else player.play();
  }

  return { player, state, interruption, isLive, togglePlayback };
}

function usePlaybackState(player: VideoPlayer): PlaybackState {
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const [hasEnded, setHasEnded] = useState(false);

  useEventListener(player, 'playToEnd', () => setHasEnded(true));
  useEventListener(player, 'playingChange', (event) => {
    if (event.isPlaying) setHasEnded(false);
  });

  return getPlaybackState({ status, isPlaying, hasEnded });
}

/** By default, iOS stops the audio of other apps even for a muted stream. */
function configureAudio(player: VideoPlayer): void {
  player.audioMixingMode = 'auto';
}

function setMuted(player: VideoPlayer, isMuted: boolean): void {
  player.muted = isMuted;
}
