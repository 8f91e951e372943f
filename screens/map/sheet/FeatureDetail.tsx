import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { MapFeature, StorySummary } from '@/adapters/api/generated';
import { StoryPreview } from '@/components/news/StoryPreview';
import { StoryRow } from '@/components/news/StoryRow';
import { AppText } from '@/components/ui/AppText';
import type { ButtonProps } from '@/components/ui/Button';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Touchable } from '@/components/ui/Touchable';
import { useFeatureDetail } from '@/hooks/map/useFeatureDetail';
import { joinDetails } from '@/lib/formatters';
import { SPACING } from '@/lib/theme';

import { DetailActions } from './DetailActions';
import { DetailLayout, type DetailProps } from './DetailLayout';
import { FeatureFigures } from './FeatureFigures';
import { FeatureHeading } from './ItemHeading';

export function FeatureDetail({
  feature,
  ...props
}: DetailProps & { feature: MapFeature }): ReactNode {
  const { t } = useTranslation('map');
  const navigation = useNavigation();
  const { id, layerId, title } = feature.properties;
  const query = useFeatureDetail(id);
  const { details, credits = [], stories = [] } = query.data ?? {};
  const [leadStory, ...otherStories] = stories;
  const description = details && 'description' in details && details.description;
  const instruction = details && 'instruction' in details && details.instruction;
  const creditNames = credits.map(({ name }) => name).join(', ');
  const credit = creditNames ? t('detail.credit', { names: creditNames }) : undefined;

  function openStory(story: StorySummary): void {
    navigation.navigate('Story', { storyId: story.id });
  }

  function getPrimaryAction(): ButtonProps | undefined {
    if (leadStory) return { title: t('detail.openStory'), onPress: () => openStory(leadStory) };
    const url = details?.sourceUrl;
    if (!url) return undefined;
    return {
      title: t('detail.openSource'),
      onPress: () => navigation.navigate('Browser', { url, title }),
    };
  }

  const expandedContent = (instruction || description || otherStories.length > 0) && (
    <>
      <TextSection title={t('detail.instruction')} text={instruction} />
      <TextSection title={t('detail.description')} text={description} />
      {otherStories.length > 0 && <SectionHeader title={t('detail.moreStories')} />}
      {otherStories.map((story) => (
        <StoryRow key={story.id} story={story} onPress={openStory} />
      ))}
    </>
  );
  return (
    <DetailLayout
      heading={<FeatureHeading feature={feature} isLarge />}
      expandedContent={expandedContent}
      {...props}
    >
      <FeatureFigures feature={feature} query={query} />
      {leadStory && (
        <Touchable onPress={() => openStory(leadStory)} style={styles.leadStory}>
          <AppText variant="sectionLabel" color="textSecondary">
            {t('detail.inTheNews')}
          </AppText>
          <StoryPreview story={leadStory} headlineVariant="headline" />
        </Touchable>
      )}
      {credit && (
        <AppText variant="caption" color="textSecondary">
          {credit}
        </AppText>
      )}
      <DetailActions
        primaryAction={getPrimaryAction()}
        shareSummary={joinDetails([t(`layers.${layerId}.item`), title, credit])}
      />
    </DetailLayout>
  );
}

function TextSection({ title, text }: { title: string; text?: string | null | false }): ReactNode {
  if (!text) return null;
  return (
    <>
      <SectionHeader title={title} />
      <AppText>{text}</AppText>
    </>
  );
}

const styles = StyleSheet.create({ leadStory: { gap: SPACING.sm } });
