import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { PlayGlyph } from '@/components/channels/PlayGlyph';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/hooks/useColors';
import { applyOpacity, SPACING } from '@/lib/theme';

import type { Stream } from './useStream';

/** Lies over the video: a spinner while it buffers, otherwise a tap target that plays or pauses. */
export function PlaybackOverlay({ stream }: { stream: Stream }): ReactNode {
  const { t } = useTranslation('liveTv');
  const styles = useStyles();
  const colors = useColors();

  if (stream.state === 'buffering') {
    return (
      <View style={[styles.overlay, styles.dimmed]}>
        <ActivityIndicator aria-hidden size="large" color={colors.onFill} />
        <AppText variant="caption">{t('player.buffering')}</AppText>
      </View>
    );
  }

  const isPaused = stream.state === 'paused';
  return (
    // Screen readers use the same action in the control bar.
    <Touchable
      aria-hidden
      tabIndex={-1}
      onPress={stream.togglePlayback}
      style={[styles.overlay, isPaused && styles.dimmed]}
    >
      {isPaused && <PlayGlyph />}
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
  },
  dimmed: { backgroundColor: applyOpacity(colors.media, 0.55) },
}));
