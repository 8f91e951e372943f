import { makeStyles } from '@rneui/themed';
import { replaceEqualDeep } from '@tanstack/react-query';
import { memo, type ReactNode } from 'react';

import type { StorySummary } from '@/adapters/api/generated';
import { IconBadge } from '@/components/ui/IconBadge';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/lib/theme';

import { CATEGORY_APPEARANCE } from './categoryAppearance';
import { StoryPreview } from './StoryPreview';

export interface StoryRowProps {
  story: StorySummary;
  onPress: (story: StorySummary) => void;
}

/** Compares by value, since a refetch gives a new object for each story whose index changed. */
function arePropsEqual(previous: StoryRowProps, next: StoryRowProps): boolean {
  return replaceEqualDeep(previous, next) === previous;
}

export const StoryRow = memo(function StoryRow({ story, onPress }: StoryRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress(story)} style={styles.row}>
      <IconBadge {...CATEGORY_APPEARANCE[story.category]} />
      <StoryPreview story={story} headlineVariant="headline" style={styles.preview} />
    </Touchable>
  );
}, arePropsEqual);

const useStyles = makeStyles(({ colors }) => ({
  row: { flexDirection: 'row', gap: SPACING.md, paddingTop: 14 },
  preview: { flex: 1, paddingBottom: 14, borderBottomWidth: 1, borderBottomColor: colors.border },
}));
