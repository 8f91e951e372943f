import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useColors } from '@/hooks/useColors';
import { type ColorName, RADII } from '@/lib/theme';

export function DotLabel({ color, label }: { color: ColorName; label: string }): ReactNode {
  const backgroundColor = useColors()[color];
  return (
    <View style={styles.row}>
      <View style={[styles.dot, { backgroundColor }]} />
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  dot: { width: 7, height: 7, borderRadius: RADII.pill },
  label: { flexShrink: 1 },
});
