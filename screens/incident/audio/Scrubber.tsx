import Slider from '@react-native-community/slider';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type AccessibilityActionEvent, StyleSheet, View } from 'react-native';

import type { DispatchClipDetail } from '@/adapters/api/generated';
import { AppText } from '@/components/ui/AppText';
import { formatPosition } from '@/domain/incidents/playback';
import { useColors } from '@/hooks/useColors';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme';

const SEEK_STEP_S = 5;

interface ScrubberProps {
  clip: DispatchClipDetail;
  positionS: number;
  onSeek: (positionS: number) => void;
}

export function Scrubber({ clip, positionS, onSeek }: ScrubberProps): ReactNode {
  const { t } = useTranslation('incident');
  const colors = useColors();
  const [drag, setDrag] = useState<{ startS: number; currentS: number }>();
  const durationS = clip.durationMs / 1000;

  // The native slider reports no completed drag when a screen reader adjusts it.
  function seekByStep({ nativeEvent }: AccessibilityActionEvent): void {
    const stepS = nativeEvent.actionName === 'increment' ? SEEK_STEP_S : -SEEK_STEP_S;
    onSeek(Math.min(Math.max(positionS + stepS, 0), durationS));
  }

  function completeDrag(targetS: number): void {
    setDrag(undefined);
    onSeek(targetS);
  }

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('radio.position')}
      aria-valuetext={formatPosition(positionS)}
      accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
      onAccessibilityAction={seekByStep}
    >
      <Slider
        aria-hidden
        testID="playback-slider"
        // A value that changes during a drag would pull the thumb from under the finger.
        value={drag?.startS ?? positionS}
        maximumValue={durationS}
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
