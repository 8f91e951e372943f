import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_LEVEL } from '@/domain/signals';
import { useColors } from '@/hooks/useColors';
import { type ColorName, PALETTES } from '@/lib/theme';

/** The light palette is darkened for text, which makes amber and orange hard to tell apart. */
const FILLS = PALETTES.dark;

const SEGMENT_COLORS = [
  ...Array<ColorName>(10).fill('green'),
  ...Array<ColorName>(5).fill('amber'),
  ...Array<ColorName>(5).fill('orange'),
  ...Array<ColorName>(5).fill('red'),
];

/** Decorative: the figure beside it carries the value. */
export function LevelScale({ level }: { level: number }): ReactNode {
  const colors = useColors();
  const filledCount = Math.ceil((level * SEGMENT_COLORS.length) / MAX_LEVEL);
  return (
    <View style={styles.scale}>
      {SEGMENT_COLORS.map((color, index) => (
        <View
          key={index}
          style={[
            styles.segment,
            { backgroundColor: index < filledCount ? FILLS[color] : colors.border },
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { flexDirection: 'row', gap: 3 },
  segment: { flex: 1, height: 14, borderRadius: 3 },
});
