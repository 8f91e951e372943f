import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapHeaderLayout } from '@/components/layout/MapHeaderLayout';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { RADII, SPACING } from '@/lib/theme';

const SOURCE_ROW_COUNT = 3;

export function StorySkeleton(): ReactNode {
  return (
    <MapHeaderLayout title="" header={null}>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width="55%" height={12} />
        <SkeletonBlock height={22} />
        <SkeletonBlock width="75%" height={22} />
        <SkeletonBlock height={62} radius={RADII.card} />
        {Array.from({ length: SOURCE_ROW_COUNT }, (_, index) => (
          <View key={index} style={styles.source}>
            <SkeletonBlock width={30} height={30} radius={RADII.pill} />
            <View style={styles.lines}>
              <SkeletonBlock width="40%" height={14} />
              <SkeletonBlock width="85%" height={12} />
            </View>
          </View>
        ))}
      </Skeleton>
    </MapHeaderLayout>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
  source: { flexDirection: 'row', gap: SPACING.md, marginTop: SPACING.md },
  lines: { flex: 1, gap: SPACING.sm },
});
