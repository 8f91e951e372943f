import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useColors } from '@/hooks/useColors';
import { RADII } from '@/lib/theme';

const THUMB_TRAVEL = 18;
const TRANSITION_MS = 140;

/** Shows the state of a row with the switch role. A native switch would flip even when locked. */
export function SwitchIndicator({ isOn }: { isOn: boolean }): ReactNode {
  const colors = useColors();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: TRANSITION_MS }) }],
  }));
  return (
    <View
      style={[styles.track, { backgroundColor: isOn ? colors.accentFill : colors.borderStrong }]}
    >
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onFill }, thumbStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 2, borderRadius: RADII.pill },
  thumb: { width: 24, height: 24, borderRadius: RADII.pill },
});
