import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { StoryArticle } from '@/adapters/api/generated';
import { Headline } from '@/components/translation/Headline';
import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { TimelineRow } from '@/components/ui/TimelineRow';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatters } from '@/hooks/useFormatters';
import { MIN_TOUCH_SIZE, SPACING } from '@/lib/theme';
import { useClock } from '@/state/clock';

interface SourceRowProps {
  article: StoryArticle;
  /** The article above this one. The date is shown only where it changes. */
  previousArticle: StoryArticle | undefined;
  language: string;
  /** Explanations of what was counted once. */
  notes: string[];
  isLast: boolean;
}

export function SourceRow({
  article,
  previousArticle,
  language,
  notes,
  isLast,
}: SourceRowProps): ReactNode {
  const navigation = useNavigation();
  const { formatTimestamp } = useFormatters();
  const time = useClock((clock) =>
    formatTimestamp(
      article.publishedAt,
      previousArticle ? Date.parse(previousArticle.publishedAt) : clock.now,
    ),
  );
  const [initial] = article.outlet.replace(/^The /, '');
  const marker = article.duplicateOfId ? (
    <Icon name="content-copy" size={14} color="textSecondary" />
  ) : (
    <AppText variant="captionStrong" allowFontScaling={false}>
      {initial}
    </AppText>
  );
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('Browser', { url: article.url, title: article.outlet })}
      style={styles.row}
    >
      <TimelineRow
        marker={marker}
        title={<SourceTitle article={article} />}
        time={time}
        isLast={isLast}
      >
        <Headline text={article.title} language={language} variant="detail" color="textSecondary" />
        {notes.map((note) => (
          <View key={note} style={styles.note}>
            <Icon name="call-merge" size={15} color="textSecondary" />
            <AppText variant="captionStrong" color="textSecondary" style={styles.noteText}>
              {note}
            </AppText>
          </View>
        ))}
      </TimelineRow>
    </Touchable>
  );
}

function SourceTitle({ article }: { article: StoryArticle }): ReactNode {
  const { t } = useTranslation('news');
  return (
    <>
      <AppText variant="bodyStrong" color={article.duplicateOfId ? 'textSecondary' : 'textPrimary'}>
        {article.outlet}
      </AppText>
      {article.isFirst && <Pill label={t('sources.first')} />}
      {article.isVerifying && (
        <Pill icon="check-decagram" color="green" label={t('sources.verifying')} />
      )}
      {article.isStateOwned && <Pill icon="bank" color="amber" label={t('sources.stateOwned')} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE },
  note: { flexDirection: 'row', gap: SPACING.xs, marginTop: 2 },
  noteText: { flex: 1 },
});
