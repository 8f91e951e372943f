import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { LayerId } from '@/adapters/api/generated';
import { Banner } from '@/components/states/Banner';
import { usePaywall } from '@/hooks/usePaywall';

/** Names what Premium adds to an item of a free layer. */
export function LockedDetails({ layerId }: { layerId: LayerId }): ReactNode {
  const { t } = useTranslation('map');
  const openPaywall = usePaywall();
  const title = t('locked.title');
  return (
    <Banner
      icon="lock"
      color="accentText"
      title={title}
      message={t(`layers.${layerId}.description`)}
      action={{ title: t('locked.action'), onPress: () => openPaywall(title) }}
    />
  );
}
