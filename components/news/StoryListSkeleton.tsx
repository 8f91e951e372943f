import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock, SkeletonRow } from '@/components/states/Skeleton';
import { RADII, SPACING } from '@/lib/theme';

const ROW_COUNT = 6;

export function StoryListSkeleton({ hasLead = false }: { hasLead?: boolean }): ReactNode {
  return (
    <Skeleton style={styles.list}>
      {hasLead && <SkeletonBlock height={256} radius={RADII.card} />}
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <SkeletonRow key={index}>
          <SkeletonBlock width="55%" height={12} />
          <SkeletonBlock height={16} />
          <SkeletonBlock width="70%" height={16} />
          <SkeletonBlock width={132} height={22} radius={RADII.pill} />
        </SkeletonRow>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, overflow: 'hidden', paddingHorizontal: SPACING.lg },
});
