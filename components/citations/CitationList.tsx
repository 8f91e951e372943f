import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useHasLargeText } from '@/components/ui/useHasLargeText';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme';

import { type Citation, CitationLink } from './CitationLink';
import { CitationMark } from './CitationMark';

interface CitationListProps {
  citations: Citation[];
  style?: StyleProp<ViewStyle>;
}

/** Names what each number cites. Screen readers reach these, unlike the marks inside a text. */
export function CitationList({ citations, style }: CitationListProps): ReactNode {
  // Two columns of 50% can exceed the row after rounding.
  const width = useHasLargeText() ? '100%' : '49%';
  return (
    <View style={[styles.list, style]}>
      {citations.map((citation) => (
        <CitationLink
          key={citation.citationNumber}
          citation={citation}
          style={[styles.citation, { width }]}
        >
          <CitationMark citationNumber={citation.citationNumber} />
          <AppText variant="caption" style={styles.title}>
            {citation.title}
          </AppText>
        </CitationLink>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexDirection: 'row', flexWrap: 'wrap' },
  citation: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
