import type { Dispatch, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { DispatchClipDetail } from '@/adapters/api/generated';
import { Banner } from '@/components/states/Banner';
import { Card } from '@/components/ui/Card';
import {
  getCurrentLineIndex,
  isRunning,
  type Playback,
  type PlaybackAction,
} from '@/domain/incidents/playback';
import { playSelectionHaptic } from '@/lib/haptics';
import { SPACING } from '@/lib/theme';

import { ClipHeader } from './ClipHeader';
import { Scrubber } from './Scrubber';
import { Transcript } from './Transcript';

interface ClipCardProps {
  clip: DispatchClipDetail;
  playback: Playback;
  isExpanded: boolean;
  dispatch: Dispatch<PlaybackAction>;
}

export function ClipCard({ clip, playback, isExpanded, dispatch }: ClipCardProps): ReactNode {
  const { t } = useTranslation(['incident', 'common']);
  const { status, positionS } = playback;
  const hasStarted = status === 'playing' || positionS > 0;

  function playClip(startS?: number): void {
    playSelectionHaptic();
    dispatch({ type: 'play', clipId: clip.id, url: clip.audioUrl, positionS: startS });
  }

  return (
    <Card>
      <ClipHeader
        clip={clip}
        status={status}
        isExpanded={isExpanded}
        onPress={() => (isRunning(status) ? dispatch({ type: 'pause' }) : playClip())}
      />
      {status === 'failed' && (
        <Banner
          icon="volume-off"
          title={t('radio.unavailable')}
          message={t('media.failed')}
          action={{ title: t('common:actions.retry'), onPress: () => playClip() }}
          style={styles.failure}
        />
      )}
      {isExpanded && status !== 'failed' && (
        <Scrubber
          clip={clip}
          positionS={positionS}
          onSeek={(targetS) => dispatch({ type: 'seek', clipId: clip.id, positionS: targetS })}
        />
      )}
      {isExpanded && (
        <Transcript
          lines={clip.lines}
          currentIndex={hasStarted ? getCurrentLineIndex(clip.lines, positionS) : null}
          onSelect={playClip}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ failure: { marginTop: SPACING.md } });
