import { useEvent, useEventListener } from 'expo';
import type { VideoPlayer } from 'expo-video';
import { type Dispatch, type ReactNode, useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import type { PlaybackAction, PlayerCommand } from '@/domain/incidents/playback';

const PROGRESS_INTERVAL_S = 0.2;
const LOAD_TIMEOUT_MS = 10_000;

interface AudioPlayerProps {
  /** Relative to the API's address. */
  url: string;
  command: PlayerCommand;
  dispatch: Dispatch<PlaybackAction>;
  onError: () => void;
}

/** An invisible player of one URL. Unmounting it releases the player. */
export function AudioPlayer({ url, command, dispatch, onError }: AudioPlayerProps): ReactNode {
  const { apiUrl, video } = useServices();
  const { useVideoPlayer, VideoView } = video;
  const player = useVideoPlayer(`${apiUrl}${url}`, (createdPlayer) => {
    createdPlayer.timeUpdateEventInterval = PROGRESS_INTERVAL_S;
  });
  const { status } = useEvent(player, 'statusChange', { status: player.status });
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing });
  const isLoading = command.shouldPlay && status !== 'readyToPlay';
  const executedCommand = useRef<PlayerCommand>(null);
  const reportError = useEffectEvent(onError);

  useEventListener(player, 'playToEnd', () => dispatch({ type: 'ended' }));
  useEventListener(player, 'timeUpdate', ({ currentTime }) =>
    dispatch({ type: 'progressed', positionS: currentTime }),
  );

  useEffect(() => {
    const canExecute = status === 'readyToPlay' || command.positionS === undefined;
    if (!canExecute || executedCommand.current === command) return;
    executedCommand.current = command;
    executeCommand(player, command);
  }, [player, status, command]);

  useEffect(() => {
    if (isLoading) dispatch({ type: 'playerChanged', status: 'loading' });
    else dispatch({ type: 'playerChanged', status: isPlaying ? 'playing' : 'paused' });
  }, [isLoading, isPlaying, dispatch]);

  useEffect(() => {
    if (status === 'error') reportError();
  }, [status]);

  useEffect(() => {
    if (!isLoading) return;
    const timer = setTimeout(() => reportError(), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isLoading]);

  return <VideoView player={player} nativeControls={false} style={styles.hidden} />;
}

function executeCommand(player: VideoPlayer, { shouldPlay, positionS }: PlayerCommand): void {
  if (positionS !== undefined) player.currentTime = positionS;
  if (shouldPlay) player.play();
  else player.pause();
}

const styles = StyleSheet.create({ hidden: { display: 'none' } });
