import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Touchable } from '@/components/ui/Touchable';
import { splitCitations } from '@/domain/citations';

import { CitationMark } from './CitationMark';

/** Extends the 18-point mark to a 44-point target. */
const HIT_SLOP = 13;

export interface Citation {
  citationNumber: number;
  /** The headline or outlet that is cited. */
  title: string;
  onPress: () => void;
}

interface InlineCitationsProps {
  text: string;
  citations: Citation[];
}

/** The children of a Text: `text` with each [n] as a tappable mark. An unknown n is omitted. */
export function InlineCitations({ text, citations }: InlineCitationsProps): ReactNode {
  const { t } = useTranslation('briefs');
  return splitCitations(text).map((segment, index) => {
    if (typeof segment === 'string') return segment;
    const citation = citations.find(({ citationNumber }) => citationNumber === segment);
    if (!citation) return null;
    return (
      <Touchable
        key={index}
        role="link"
        aria-label={t('citation', { number: segment, title: citation.title })}
        hitSlop={HIT_SLOP}
        onPress={citation.onPress}
        style={styles.citation}
      >
        <CitationMark citationNumber={segment} />
      </Touchable>
    );
  });
}

const styles = StyleSheet.create({
  // A view inside text stands on the baseline, so the mark overhangs its bottom edge.
  citation: { marginHorizontal: 1, marginBottom: -4 },
});
