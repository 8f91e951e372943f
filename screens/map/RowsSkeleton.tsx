import type { ReactNode } from 'react';

import { Skeleton, SkeletonBlock, SkeletonRow } from '@/components/states/Skeleton';

export function RowsSkeleton({ rowCount }: { rowCount: number }): ReactNode {
  return (
    <Skeleton>
      {Array.from({ length: rowCount }, (_value, index) => (
        <SkeletonRow key={index}>
          <SkeletonBlock width="85%" height={16} />
          <SkeletonBlock width="45%" height={12} />
        </SkeletonRow>
      ))}
    </Skeleton>
  );
}
