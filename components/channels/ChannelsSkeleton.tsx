import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { RADII, SPACING } from '@/lib/theme';

import { TILE_SIZE } from './ChannelTile';

const ROW_COUNT = 4;

export function ChannelsSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <SkeletonBlock height={190} radius={RADII.card} />
      <SkeletonBlock width={64} height={12} />
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock {...TILE_SIZE} radius={RADII.control} />
          <View style={styles.text}>
            <SkeletonBlock width="55%" height={14} />
            <SkeletonBlock width="40%" height={10} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  text: { flex: 1, gap: SPACING.sm },
});
