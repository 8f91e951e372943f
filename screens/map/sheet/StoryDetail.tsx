import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { MapFeature } from '@/adapters/api/generated';
import { CATEGORY_APPEARANCE } from '@/components/news/categoryAppearance';
import { TranslationNotice } from '@/components/translation/TranslationNotice';
import { MetaLine } from '@/components/ui/MetaLine';
import { getDetailRef } from '@/domain/map/features';
import { joinDetails } from '@/lib/formatters';

import { DetailActions } from './DetailActions';
import { DetailLayout, type DetailProps } from './DetailLayout';
import { StoryHeading } from './StoryHeading';

export function StoryDetail({
  feature,
  ...props
}: DetailProps & { feature: MapFeature }): ReactNode {
  const { t } = useTranslation(['map', 'common', 'news']);
  const navigation = useNavigation();
  const { title, category, language, sourceCount, isApproximate } = feature.properties;

  function openStory(): void {
    navigation.navigate('Story', { storyId: getDetailRef(feature) });
  }

  const heading = (
    <>
      {category && (
        <MetaLine
          label={t(`news:categories.${category}`)}
          color={CATEGORY_APPEARANCE[category].color}
          details={[isApproximate && t('detail.approximate')]}
        />
      )}
      <StoryHeading feature={feature} isLarge />
    </>
  );
  return (
    <DetailLayout heading={heading} {...props}>
      <DetailActions
        primaryAction={{ title: t('detail.openStory'), onPress: openStory }}
        shareSummary={joinDetails([title, t('common:sourceCount', { count: sourceCount ?? 0 })])}
      />
      {language && <TranslationNotice language={language} />}
    </DetailLayout>
  );
}
