import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { RADII, SPACING } from '@/lib/theme';

const ROW_COUNT = 6;

export function StoryListSkeleton({ hasLead = false }: { hasLead?: boolean }): ReactNode {
  return (
    <Skeleton style={styles.list}>
      {hasLead && <SkeletonBlock height={256} radius={RADII.card} />}
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={36} height={36} radius={RADII.pill} />
          <View style={styles.lines}>
            <SkeletonBlock width="55%" height={12} />
            <SkeletonBlock height={16} />
            <SkeletonBlock width="70%" height={16} />
            <SkeletonBlock width={132} height={22} radius={RADII.pill} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden', paddingHorizontal: SPACING.lg },
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: 14 },
  lines: { flex: 1, gap: SPACING.sm },
});
