import { useNavigation } from '@react-navigation/native';
import { makeStyles } from '@rneui/themed';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { StoryDetail } from '@/adapters/api/generated';
import type { Citation } from '@/components/citations/CitationLink';
import { CitationList } from '@/components/citations/CitationList';
import { CitedMarkdown } from '@/components/citations/CitedMarkdown';
import { LockedCard } from '@/components/states/LockedCard';
import { TranslateButton } from '@/components/translation/TranslateButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { GENERATED_TEXT_LANGUAGE, ORIGIN_ICONS } from '@/domain/generatedText';
import { useTranslatableTexts } from '@/hooks/translation/useTranslatableTexts';
import { useAge } from '@/hooks/useAge';
import { useIsPremium } from '@/hooks/useIsPremium';
import { usePaywall } from '@/hooks/usePaywall';
import { joinDetails } from '@/lib/formatters';
import { SPACING } from '@/lib/theme';

import { PendingAnalysis } from './PendingAnalysis';

export function AnalysisBlock({ story }: { story: StoryDetail }): ReactNode {
  const { t } = useTranslation('briefs');
  const isPremium = useIsPremium();
  const openPaywall = usePaywall();

  if (!isPremium) {
    return (
      <LockedCard
        title={t('analysis.lockedTitle', { count: story.sourceCount })}
        message={t('analysis.lockedMessage')}
        onUnlock={() => openPaywall(t('analysis.featureName'))}
      />
    );
  }
  // The server writes no analysis for a story that has expired.
  if (story.analysis === null) return story.status !== 'expired' && <PendingAnalysis />;
  return <ReadyAnalysis story={story} markdown={story.analysis} />;
}

function ReadyAnalysis({ story, markdown }: { story: StoryDetail; markdown: string }): ReactNode {
  const { t } = useTranslation(['briefs', 'common']);
  const styles = useStyles();
  const navigation = useNavigation();
  const translation = useTranslatableTexts([markdown], GENERATED_TEXT_LANGUAGE);
  const age = useAge(story.analysisGeneratedAt ?? story.verifiedAt);
  const origin = story.analysisOrigin ?? 'compiled';

  const citations = story.analysisSourceIds.flatMap((sourceId, index): Citation[] => {
    const article = story.sources.find(({ id }) => id === sourceId);
    if (!article) return [];
    const page = { url: article.url, title: article.outlet };
    const onPress = (): void => navigation.navigate('Browser', page);
    return [{ citationNumber: index + 1, title: article.outlet, onPress }];
  });

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Icon name={ORIGIN_ICONS[origin]} color="accentText" />
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {t(`analysis.title.${origin}`)}
        </AppText>
        <TranslateButton translation={translation} appearance="text" />
      </View>
      <CitedMarkdown markdown={translation.texts.join('')} citations={citations} />
      <AppText variant="caption" color="textSecondary" style={styles.origin}>
        {joinDetails([t(`common:origin.${origin}`), age])}
      </AppText>
      <CitationList citations={citations} style={styles.citations} />
    </Card>
  );
}

const useStyles = makeStyles(({ colors }) => ({
  card: { paddingTop: SPACING.xs, paddingBottom: 0 },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  title: { flexGrow: 1, flexShrink: 1, paddingVertical: SPACING.md },
  origin: { marginVertical: SPACING.md },
  citations: { paddingVertical: SPACING.xs, borderTopWidth: 1, borderColor: colors.border },
}));
