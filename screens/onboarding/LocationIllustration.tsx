import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DottedWorld } from '@/components/outline/DottedWorld';
import { Icon } from '@/components/ui/Icon';
import { applyOpacity, RADII, SPACING } from '@/lib/theme';

const RING_HEIGHTS = ['90%', '66%', '44%'] as const;

/** The locate button inside concentric rings over a world map. It fills the remaining height. */
export function LocationIllustration(): ReactNode {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.world}>
        <DottedWorld />
      </View>
      {RING_HEIGHTS.map((height) => (
        <View key={height} style={[styles.ring, { height }]} />
      ))}
      <View style={styles.button}>
        <Icon name="crosshairs-gps" size={32} color="onFill" />
      </View>
    </View>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  illustration: {
    flexGrow: 1,
    minHeight: 190,
    maxHeight: 340,
    alignItems: 'center',
    justifyContent: 'center',
  },
  world: { position: 'absolute', width: '100%', aspectRatio: 2.2 },
  ring: {
    position: 'absolute',
    aspectRatio: 1,
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderColor: applyOpacity(colors.accentText, 0.22),
    backgroundColor: applyOpacity(colors.accentFill, 0.08),
  },
  button: {
    padding: SPACING.md,
    borderRadius: RADII.pill,
    borderWidth: 2,
    borderColor: colors.onFill,
    backgroundColor: colors.accentFill,
  },
}));
