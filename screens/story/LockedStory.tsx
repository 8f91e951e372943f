import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { StoryDetail } from '@/adapters/api/generated';
import { QuotaWall } from '@/components/news/QuotaWall';
import { StoryPreview } from '@/components/news/StoryPreview';
import { usePaywall } from '@/hooks/usePaywall';
import { SPACING } from '@/lib/theme';

import { StoryLayout } from './StoryLayout';

export function LockedStory({ story }: { story: StoryDetail }): ReactNode {
  const openPaywall = usePaywall();
  return (
    <StoryLayout story={story} isLocked>
      <StoryPreview story={story} headlineVariant="detailTitle" style={styles.preview} />
      <QuotaWall onUnlock={openPaywall} />
    </StoryLayout>
  );
}

const styles = StyleSheet.create({
  preview: { marginBottom: SPACING.xl },
});
