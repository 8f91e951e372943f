import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapHeaderLayout } from '@/components/layout/MapHeaderLayout';
import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { RADII, SPACING } from '@/lib/theme';

export function IncidentSkeleton(): ReactNode {
  return (
    <MapHeaderLayout>
      <Skeleton style={styles.skeleton}>
        <SkeletonBlock width="65%" height={20} radius={RADII.pill} />
        <SkeletonBlock width="80%" height={26} />
        <SkeletonBlock width="70%" height={16} />
        <View style={styles.row}>
          <SkeletonBlock width="30%" height={36} radius={RADII.pill} />
          <SkeletonBlock width="28%" height={36} radius={RADII.pill} />
          <SkeletonBlock width="28%" height={36} radius={RADII.pill} />
        </View>
        <SkeletonBlock height={150} radius={RADII.card} />
        <View style={styles.row}>
          <SkeletonBlock width="44%" height={112} radius={RADII.control} />
          <SkeletonBlock width="44%" height={112} radius={RADII.control} />
        </View>
      </Skeleton>
    </MapHeaderLayout>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm, marginTop: SPACING.xl, marginBottom: SPACING.sm },
});
