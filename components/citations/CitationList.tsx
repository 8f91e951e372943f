import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme';

import { CitationMark } from './CitationMark';
import type { Citation } from './InlineCitations';

interface CitationListProps {
  citations: Citation[];
  style?: StyleProp<ViewStyle>;
}

/** Names what each number cites. Screen readers reach these, unlike the marks inside a text. */
export function CitationList({ citations, style }: CitationListProps): ReactNode {
  const { t } = useTranslation('briefs');
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={style}
      contentContainerStyle={styles.content}
    >
      {citations.map(({ citationNumber, title, onPress }) => (
        <Touchable
          key={citationNumber}
          role="link"
          aria-label={t('citation', { number: citationNumber, title })}
          onPress={onPress}
          style={styles.citation}
        >
          <CitationMark citationNumber={citationNumber} />
          <AppText variant="caption">{title}</AppText>
        </Touchable>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, paddingHorizontal: SPACING.lg },
  citation: { minHeight: MIN_TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', gap: 6 },
});
