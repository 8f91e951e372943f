import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { LockedCard } from '@/components/states/LockedCard';
import { DAILY_STORY_LIMIT } from '@/domain/quota';

export function QuotaWall({ onUnlock }: { onUnlock: (featureName: string) => void }): ReactNode {
  const { t } = useTranslation('news');
  const title = t('quota.title', { limit: DAILY_STORY_LIMIT });

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  return (
    <LockedCard
      icon="lock-clock"
      title={title}
      message={t('quota.message', { limit: DAILY_STORY_LIMIT })}
      actionTitle={t('quota.action')}
      onUnlock={() => onUnlock(t('quota.featureName'))}
    />
  );
}
