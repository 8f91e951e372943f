import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { RADII, SPACING } from '@/lib/theme';

export function RowsSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_value, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={36} height={36} radius={RADII.pill} />
          <View style={styles.lines}>
            <SkeletonBlock width="85%" height={16} />
            <SkeletonBlock width="45%" height={12} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.md, paddingVertical: SPACING.lg },
  lines: { flex: 1, gap: SPACING.sm },
});
