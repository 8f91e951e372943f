import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';

import type { CitedStory, StorySummary } from '@/adapters/api/generated';
import { CitationMark } from '@/components/citations/CitationMark';
import { StoryPreview } from '@/components/news/StoryPreview';
import { Touchable } from '@/components/ui/Touchable';
import { SPACING } from '@/lib/theme';

interface CitedStoryRowProps extends CitedStory {
  onPress: (story: StorySummary) => void;
}

export function CitedStoryRow({ citationNumber, story, onPress }: CitedStoryRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress(story)} style={styles.row}>
      <CitationMark citationNumber={citationNumber} />
      <StoryPreview story={story} headlineVariant="bodyStrong" style={styles.preview} />
    </Touchable>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    paddingVertical: SPACING.md,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
  preview: { flex: 1 },
}));
