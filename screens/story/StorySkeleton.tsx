import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MapHeaderLayout } from '@/components/layout/MapHeaderLayout';
import { Skeleton, SkeletonBlock, SkeletonRow } from '@/components/states/Skeleton';
import { RADII, SPACING } from '@/lib/theme';

const SOURCE_ROW_COUNT = 3;

export function StorySkeleton(): ReactNode {
  return (
    <MapHeaderLayout>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width="55%" height={12} />
        <SkeletonBlock height={22} />
        <SkeletonBlock width="75%" height={22} />
        <SkeletonBlock height={62} radius={RADII.card} />
        {Array.from({ length: SOURCE_ROW_COUNT }, (_, index) => (
          <SkeletonRow key={index} iconSize={30} style={styles.source}>
            <SkeletonBlock width="40%" height={14} />
            <SkeletonBlock width="85%" height={12} />
          </SkeletonRow>
        ))}
      </Skeleton>
    </MapHeaderLayout>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.md },
  source: { paddingBottom: 0 },
});
