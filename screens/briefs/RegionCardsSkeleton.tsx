import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { Card } from '@/components/ui/Card';
import { RADII, SPACING } from '@/lib/theme';

export function RegionCardsSkeleton({ cardCount }: { cardCount: number }): ReactNode {
  return (
    <Skeleton style={styles.column}>
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} style={styles.column}>
          <View style={styles.header}>
            <SkeletonBlock width={44} height={44} radius={RADII.control} />
            <SkeletonBlock width="40%" height={18} />
          </View>
          <SkeletonBlock width="50%" height={12} />
          <SkeletonBlock height={16} />
          <SkeletonBlock width="80%" height={16} />
          <SkeletonBlock width="60%" height={14} />
        </Card>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
