import type { VideoView as VideoViewHandle } from 'expo-video';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/contexts/ServicesContext';
import { useColors } from '@/hooks/useColors';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme';

import { ControlBar } from './ControlBar';
import { InterruptionNotice } from './InterruptionNotice';
import { PlaybackOverlay } from './PlaybackOverlay';
import { type StreamOptions, useStream } from './useStream';

/** Overrides the app's portrait lock while the video is in full screen. */
const FULLSCREEN_OPTIONS = {
  enable: true,
  orientation: 'landscape',
  autoExitOnRotate: true,
} as const;

export function StreamPlayer(options: StreamOptions): ReactNode {
  const { VideoView } = useServices().video;
  const colors = useColors();
  const stream = useStream(options);
  const viewRef = useRef<VideoViewHandle>(null);
  const [isFullscreen, setIsFullscreen] = useState(false);
  const { interruption } = stream;

  // The system's full-screen player would hide the notice.
  useEffect(() => {
    if (interruption && isFullscreen) void viewRef.current?.exitFullscreen();
  }, [interruption, isFullscreen]);

  return (
    <View style={[styles.frame, { backgroundColor: colors.media, borderColor: colors.border }]}>
      <View style={styles.viewport}>
        <VideoView
          ref={viewRef}
          player={stream.player}
          contentFit="contain"
          nativeControls={isFullscreen}
          fullscreenOptions={FULLSCREEN_OPTIONS}
          onFullscreenEnter={() => setIsFullscreen(true)}
          onFullscreenExit={() => setIsFullscreen(false)}
          allowsPictureInPicture
          allowsVideoFrameAnalysis={false}
          style={styles.video}
        />
        {!interruption && <PlaybackOverlay stream={stream} />}
      </View>
      <View style={styles.controls}>
        {!interruption && (
          <ControlBar
            stream={stream}
            viewRef={viewRef}
            isMuted={options.isMuted}
            onMutedChange={options.onMutedChange}
          />
        )}
      </View>
      {interruption && (
        <InterruptionNotice interruption={interruption} onRetry={options.onReload} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderTopWidth: 1, borderBottomWidth: 1 },
  viewport: { aspectRatio: 16 / 9 },
  video: { width: '100%', height: '100%' },
  controls: { minHeight: MIN_TOUCH_SIZE + 2 * SPACING.sm, justifyContent: 'center' },
});
