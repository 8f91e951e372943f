import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BriefDetail, StorySummary } from '@/adapters/api/generated';
import { BriefNotice } from '@/components/briefs/BriefNotice';
import { CollapsingTitleLayout } from '@/components/layout/CollapsingTitleLayout';
import { StoryRow } from '@/components/news/StoryRow';
import type { QueryStatus } from '@/components/states/QueryContent';
import { StaleBanner } from '@/components/states/StaleBanner';
import { TranslateButton } from '@/components/translation/TranslateButton';
import { TranslationNotice } from '@/components/translation/TranslationNotice';
import { Card } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { BRIEF_SECTIONS } from '@/domain/briefs';
import { GENERATED_TEXT_LANGUAGE } from '@/domain/generatedText';
import { useTranslatableTexts } from '@/hooks/translation/useTranslatableTexts';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { SPACING } from '@/lib/theme';

import { BriefHeader } from './BriefHeader';
import { BriefSection } from './BriefSection';
import { CitedStoryRow } from './CitedStoryRow';
import { EarlierEditions } from './EarlierEditions';
import { EditionLink } from './EditionLink';
import { ShareBriefButton } from './ShareBriefButton';

interface BriefContentProps {
  brief: BriefDetail;
  query: QueryStatus;
}

export function BriefContent({ brief, query }: BriefContentProps): ReactNode {
  const { t } = useTranslation(['briefs', 'common']);
  const navigation = useNavigation();
  const refreshControl = usePullToRefresh(query.refetch);
  const sectionTexts = BRIEF_SECTIONS.map((name) => brief[name]);
  const translation = useTranslatableTexts(sectionTexts, GENERATED_TEXT_LANGUAGE);
  const isWritten = brief.status === 'written';

  const openStory = useCallback(
    (story: StorySummary) => navigation.navigate('Story', { storyId: story.id }),
    [navigation],
  );
  const citations = brief.citedStories.map(({ citationNumber, story }) => ({
    citationNumber,
    title: story.headline,
    onPress: () => openStory(story),
  }));
  const actions = (
    <>
      <TranslateButton translation={translation} appearance="icon" />
      <ShareBriefButton brief={brief} />
    </>
  );

  return (
    <CollapsingTitleLayout
      title={t(`common:regions.${brief.regionId}`)}
      actions={isWritten && actions}
      refreshControl={refreshControl}
    >
      <StaleBanner query={query} style={styles.banner} />
      <BriefHeader brief={brief} />
      {(!isWritten || brief.hasOutage) && (
        <Card style={styles.notice}>
          <BriefNotice status={brief.hasOutage ? 'outage' : 'quiet'} kind={brief.kind} />
        </Card>
      )}
      {isWritten &&
        BRIEF_SECTIONS.map((name, index) => (
          <BriefSection
            key={name}
            name={name}
            markdown={translation.texts[index] ?? brief[name]}
            citations={citations}
          />
        ))}
      <TranslationNotice language={GENERATED_TEXT_LANGUAGE} style={styles.notice} />
      {brief.weeklyDigest && (
        <View style={styles.notice}>
          <EditionLink brief={brief.weeklyDigest} />
        </View>
      )}
      <RowSection title={isWritten ? t('brief.citedStories') : t('brief.verifiedStories')}>
        {brief.citedStories.map((item) => (
          <CitedStoryRow key={item.citationNumber} {...item} onPress={openStory} />
        ))}
      </RowSection>
      <RowSection title={t('brief.verifiedSince')}>
        {brief.storiesSince.map((story) => (
          <StoryRow key={story.id} story={story} onPress={openStory} />
        ))}
      </RowSection>
      <EarlierEditions brief={brief} />
    </CollapsingTitleLayout>
  );
}

function RowSection({ title, children }: { title: string; children: ReactNode[] }): ReactNode {
  if (children.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <View style={styles.rows}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  banner: { marginVertical: SPACING.xs },
  notice: { marginTop: SPACING.lg },
  // Each row has its own top padding.
  rows: { marginTop: -SPACING.sm },
});
