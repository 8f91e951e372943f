import type { ReactNode } from 'react';
import { StyleSheet, Text, View } from 'react-native';

import { splitCitations } from '@/domain/citations';

import { type Citation, CitationLink } from './CitationLink';
import { CitationMark } from './CitationMark';

/** Extends the mark to a 44-point target. */
const HIT_SLOP = 15;

interface InlineCitationsProps {
  text: string;
  citations: Citation[];
}

/** The children of a Text: `text` with each [n] as a tappable mark. An unknown n is omitted. */
export function InlineCitations({ text, citations }: InlineCitationsProps): ReactNode {
  return splitCitations(text).map((segment, index) => {
    if (typeof segment === 'string') return segment;
    const groupCitations = citations.filter(({ citationNumber }) =>
      segment.citationNumbers.includes(citationNumber),
    );
    return <MarkGroup key={index} citations={groupCitations} punctuation={segment.punctuation} />;
  });
}

interface MarkGroupProps {
  citations: Citation[];
  punctuation: string;
}

/** Stays on one line with the preceding word. No mark's target overlaps its neighbour. */
function MarkGroup({ citations, punctuation }: MarkGroupProps): ReactNode {
  if (citations.length === 0) return punctuation;
  return (
    <Text numberOfLines={1}>
      &nbsp;
      {citations.map((citation, index) => (
        <CitationLink
          key={citation.citationNumber}
          citation={citation}
          hitSlop={{
            top: HIT_SLOP,
            bottom: HIT_SLOP,
            left: index === 0 ? HIT_SLOP : 0,
            right: index === citations.length - 1 ? HIT_SLOP : 0,
          }}
        >
          <View style={styles.mark}>
            <CitationMark citationNumber={citation.citationNumber} />
          </View>
        </CitationLink>
      ))}
      {punctuation}
    </Text>
  );
}

const styles = StyleSheet.create({
  // A view inside text is placed on the baseline without its own margins, so its child has them.
  mark: { marginHorizontal: 1, marginBottom: -4 },
});
