import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { PageHeader } from '@/components/layout/PageHeader';
import { IconButton } from '@/components/ui/IconButton';
import { DAILY_STORY_LIMIT, getRemainingStoryCount } from '@/domain/quota';
import { useUsage } from '@/hooks/news/useUsage';
import { useIsPremium } from '@/hooks/useIsPremium';

export function FeedHeader({ verifiedCount }: { verifiedCount: number | undefined }): ReactNode {
  const { t } = useTranslation(['news', 'common']);
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const remaining = getRemainingStoryCount(useUsage());

  function getSubtitle(): string {
    if (!isPremium) return t('quota.remaining', { remaining, limit: DAILY_STORY_LIMIT });
    return verifiedCount ? t('feed.verifiedCount', { count: verifiedCount }) : t('feed.subtitle');
  }

  return (
    <PageHeader
      title={t('common:tabs.feed')}
      subtitle={getSubtitle()}
      actions={
        <IconButton
          icon="magnify"
          label={t('search.label')}
          onPress={() => navigation.navigate('Search')}
        />
      }
    />
  );
}
