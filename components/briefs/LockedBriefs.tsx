import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LockedCard } from '@/components/states/LockedCard';
import { usePaywall } from '@/hooks/usePaywall';

export function LockedBriefs(): ReactNode {
  const { t } = useTranslation('briefs');
  const openPaywall = usePaywall();
  return (
    <LockedCard
      title={t('locked.title')}
      message={t('locked.message')}
      onUnlock={() => openPaywall(t('featureName'))}
    />
  );
}
