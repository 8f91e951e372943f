import { makeStyles } from '@rneui/themed';
import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { applyOpacity, RADII, SPACING } from '@/lib/theme';

const SWEEP_DURATION_MS = 1100;
const INDICATOR_PERCENT = 35;

/** Indeterminate, because neither platform reports how much of a model has arrived. */
export function DownloadProgress({ label }: { label: string }): ReactNode {
  const styles = useStyles();
  const offsetPercent = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({ left: `${offsetPercent.get()}%` }));

  useEffect(() => {
    const sweep = withTiming(100 - INDICATOR_PERCENT, { duration: SWEEP_DURATION_MS });
    offsetPercent.set(withRepeat(sweep, -1, true));
  }, [offsetPercent]);

  return (
    <View accessible role="progressbar" aria-label={label} style={styles.track}>
      <Animated.View style={[styles.indicator, animatedStyle]} />
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  track: {
    marginTop: SPACING.sm,
    borderRadius: RADII.pill,
    backgroundColor: applyOpacity(colors.accentText, 0.24),
  },
  indicator: {
    width: `${INDICATOR_PERCENT}%`,
    height: 4,
    borderRadius: RADII.pill,
    backgroundColor: colors.accentText,
  },
}));
