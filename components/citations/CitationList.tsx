import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme';

import { type Citation, CitationLink } from './CitationLink';
import { CitationMark } from './CitationMark';

interface CitationListProps {
  citations: Citation[];
  style?: StyleProp<ViewStyle>;
}

/** Names what each number cites. Screen readers reach these, unlike the marks inside a text. */
export function CitationList({ citations, style }: CitationListProps): ReactNode {
  return (
    <View style={[styles.list, style]}>
      {citations.map((citation) => (
        <CitationLink key={citation.citationNumber} citation={citation} style={styles.citation}>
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
    // Two columns where the titles fit. Two halves can exceed the row after rounding.
    minWidth: '49%',
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingRight: SPACING.xs,
  },
  title: { flexShrink: 1 },
});
