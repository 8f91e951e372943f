import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import type { StorySummary } from '@/adapters/api/generated';
import { Headline } from '@/components/translation/Headline';
import { TranslationTag } from '@/components/translation/TranslationTag';
import { SPACING, type TextVariant } from '@/lib/theme';

import { SourceCountBadge } from './SourceCountBadge';
import { StoryMetaLine } from './StoryMetaLine';

interface StoryPreviewProps {
  story: StorySummary;
  headlineVariant: TextVariant;
  /** Shown after the source count. */
  extraBadge?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** What every reader may see of a story without opening it. */
export function StoryPreview({
  story,
  headlineVariant,
  extraBadge,
  style,
}: StoryPreviewProps): ReactNode {
  return (
    <View style={[styles.preview, style]}>
      <StoryMetaLine story={story} />
      <Headline text={story.headline} language={story.language} variant={headlineVariant} />
      <View style={styles.badges}>
        <SourceCountBadge count={story.sourceCount} />
        {extraBadge}
        <TranslationTag text={story.headline} language={story.language} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { gap: SPACING.xs },
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
    rowGap: SPACING.xs,
    marginTop: SPACING.xs,
  },
});
