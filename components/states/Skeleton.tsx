import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type DimensionValue,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { useColors } from '@/hooks/useColors';
import { RADII, SPACING } from '@/lib/theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Pulses the blocks inside it, unless the system asks for reduced motion. */
export function Skeleton({ style, children }: SkeletonProps): ReactNode {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.45, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[style, animatedStyle]}
    >
      {children}
    </Animated.View>
  );
}

interface SkeletonBlockProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

export function SkeletonBlock({
  width = '100%',
  height,
  radius = 6,
}: SkeletonBlockProps): ReactNode {
  const backgroundColor = useColors().border;
  return <View style={{ width, height, borderRadius: radius, backgroundColor }} />;
}

interface SkeletonRowProps extends SkeletonProps {
  iconSize?: number;
}

/** A round icon beside the lines in `children`. */
export function SkeletonRow({ iconSize = 36, style, children }: SkeletonRowProps): ReactNode {
  return (
    <View style={[styles.row, style]}>
      <SkeletonBlock width={iconSize} height={iconSize} radius={RADII.pill} />
      <View style={styles.lines}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 14 },
  lines: { flex: 1, gap: SPACING.sm },
});
