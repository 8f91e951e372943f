import { EventEmitter } from 'node:events';
import { Component, useState } from 'react';
import { View } from 'react-native';

import type { Video } from '@/domain/services';

/** Records calls like expo-video's player. A test reports the native side through `emitEvent`. */
class FakeVideoPlayer {
  status = 'idle';
  playing = false;
  muted = false;
  isLive = false;
  currentTime = 0;
  duration = 0;
  timeUpdateEventInterval = 0;
  /** Every source that was loaded, in order. */
  sources: unknown[] = [];
  private emitter = new EventEmitter();

  addListener(name: string, listener: (payload: any) => void) {
    this.emitter.on(name, listener);
    return { remove: () => this.emitter.off(name, listener) };
  }

  emitEvent(name: string, payload: Record<string, any> = {}) {
    if (name === 'statusChange') this.status = payload.status;
    if (name === 'playingChange') this.playing = payload.isPlaying;
    if (name === 'timeUpdate') this.currentTime = payload.currentTime;
    this.emitter.emit(name, payload);
  }

  play() {
    this.emitEvent('playingChange', { isPlaying: true });
  }

  pause() {
    this.emitEvent('playingChange', { isPlaying: false });
  }

  async replaceAsync(source: unknown) {
    this.sources.push(source);
    this.emitEvent('statusChange', { status: source ? 'loading' : 'idle' });
  }
}

export function createFakeVideo() {
  const players: FakeVideoPlayer[] = [];
  const enterFullscreen = jest.fn(async () => {});
  const exitFullscreen = jest.fn(async () => {});
  const startPictureInPicture = jest.fn(async () => {});

  class VideoView extends Component {
    enterFullscreen = enterFullscreen;
    exitFullscreen = exitFullscreen;
    startPictureInPicture = startPictureInPicture;

    render() {
      return <View testID="video-view" {...this.props} />;
    }
  }

  function useVideoPlayer(source: unknown, configurePlayer?: (player: FakeVideoPlayer) => void) {
    const [player] = useState(() => {
      const createdPlayer = new FakeVideoPlayer();
      if (source) void createdPlayer.replaceAsync(source);
      configurePlayer?.(createdPlayer);
      players.push(createdPlayer);
      return createdPlayer;
    });
    return player;
  }

  const video = { useVideoPlayer, VideoView, isPictureInPictureSupported: () => true };
  return {
    ...(video as unknown as Video),
    players,
    enterFullscreen,
    exitFullscreen,
    startPictureInPicture,
  };
}
