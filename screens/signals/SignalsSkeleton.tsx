import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/states/Skeleton';
import { Card } from '@/components/ui/Card';
import { SPACING } from '@/lib/theme';

export function SignalsSkeleton(): ReactNode {
  return (
    <Skeleton style={styles.column}>
      <Card style={styles.column}>
        <SkeletonBlock width="70%" height={40} />
        <SkeletonBlock width={110} height={58} />
        <SkeletonBlock height={14} />
      </Card>
      <Card style={styles.column}>
        <SkeletonBlock width="40%" height={36} />
        <SkeletonBlock height={208} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({ column: { gap: SPACING.md } });
