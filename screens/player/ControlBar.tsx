import type { VideoView } from 'expo-video';
import type { ReactNode, RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { LiveBadge } from '@/components/channels/LiveBadge';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { useServices } from '@/contexts/ServicesContext';
import { SPACING } from '@/lib/theme';
import { showToast } from '@/lib/toast';

import type { Stream, StreamOptions } from './useStream';

interface ControlBarProps extends Pick<StreamOptions, 'isMuted' | 'onMutedChange'> {
  stream: Stream;
  viewRef: RefObject<VideoView | null>;
}

/** Sits below the video, where it never covers a channel's captions or ticker. */
export function ControlBar({
  stream,
  viewRef,
  isMuted,
  onMutedChange,
}: ControlBarProps): ReactNode {
  const { t } = useTranslation('liveTv');
  const { isPictureInPictureSupported } = useServices().video;
  const isBuffering = stream.state === 'buffering';
  const playbackAction = stream.state === 'paused' ? 'play' : 'pause';

  function startPictureInPicture(): void {
    viewRef.current
      ?.startPictureInPicture()
      .catch(() => showToast('error', t('player.pictureInPictureFailed')));
  }

  return (
    <View style={styles.bar}>
      <IconButton
        icon={playbackAction}
        label={t(`player.${playbackAction}`)}
        disabled={isBuffering}
        onPress={stream.togglePlayback}
      />
      <View style={styles.status}>
        {stream.isLive && stream.state === 'playing' && <LiveBadge />}
        {!stream.isLive && !isBuffering && <Pill label={t('recording')} />}
      </View>
      <IconButton
        icon={isMuted ? 'volume-off' : 'volume-high'}
        label={t(isMuted ? 'player.unmute' : 'player.mute')}
        onPress={() => onMutedChange(!isMuted)}
      />
      {isPictureInPictureSupported() && (
        <IconButton
          icon="picture-in-picture-bottom-right"
          label={t('player.pictureInPicture')}
          disabled={isBuffering}
          onPress={startPictureInPicture}
        />
      )}
      <IconButton
        icon="fullscreen"
        label={t('player.fullScreen')}
        onPress={() => void viewRef.current?.enterFullscreen()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 6, paddingHorizontal: SPACING.lg },
  status: { flex: 1, alignItems: 'flex-start' },
});
