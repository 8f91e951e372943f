import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { DispatchClipDetail } from '@/adapters/api/generated';
import { AppText } from '@/components/ui/AppText';
import { formatPosition } from '@/domain/incidents/playback';
import { useColors } from '@/hooks/useColors';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme';

interface ScrubberProps {
  clip: DispatchClipDetail;
  positionS: number;
  onSeek: (positionS: number) => void;
}

export function Scrubber({ clip, positionS, onSeek }: ScrubberProps): ReactNode {
  const { t } = useTranslation('incident');
  const colors = useColors();
  const [drag, setDrag] = useState<{ startS: number; currentS: number }>();

  function completeDrag(targetS: number): void {
    setDrag(undefined);
    onSeek(targetS);
  }

  return (
    <View>
      <Slider
        aria-label={t('radio.position')}
        // A value that changes during a drag would pull the thumb from under the finger.
        value={drag?.startS ?? positionS}
        maximumValue={clip.durationMs / 1000}
        tapToSeek
        onSlidingStart={() => setDrag({ startS: positionS, currentS: positionS })}
        onValueChange={(currentS) => setDrag((current) => current && { ...current, currentS })}
        onSlidingComplete={completeDrag}
        minimumTrackTintColor={colors.accentText}
        maximumTrackTintColor={colors.borderStrong}
        thumbTintColor={colors.textPrimary}
        style={styles.slider}
      />
      <View style={styles.times}>
        <AppText testID="playback-position" variant="clock" color="textSecondary">
          {formatPosition(drag?.currentS ?? positionS)}
        </AppText>
        <AppText variant="clock" color="textSecondary">
          {formatPosition(clip.durationS)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
  times: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    marginTop: -SPACING.sm,
    pointerEvents: 'none',
  },
});
