import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { BRIEF_SECTIONS } from '@/domain/briefs';
import { SPACING } from '@/lib/theme';

export function BriefSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.skeleton}>
      <View style={styles.lines}>
        <SkeletonBlock width="60%" height={12} />
        <SkeletonBlock width="45%" height={32} />
        <SkeletonBlock width="90%" height={18} />
      </View>
      {BRIEF_SECTIONS.map((name) => (
        <View key={name} style={styles.lines}>
          <SkeletonBlock width="50%" height={24} />
          <SkeletonBlock height={14} />
          <SkeletonBlock height={14} />
          <SkeletonBlock width="70%" height={14} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  skeleton: { gap: SPACING.xxl, paddingTop: SPACING.sm },
  lines: { gap: SPACING.md },
});
