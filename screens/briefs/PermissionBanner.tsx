import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/states/Banner';
import { useServices } from '@/contexts/ServicesContext';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';
import { useIsPremium } from '@/hooks/useIsPremium';

export function PermissionBanner(): ReactNode {
  const { t } = useTranslation(['briefs', 'common']);
  const { system } = useServices();
  const { permission, requestPermission } = usePushPermission();
  const isPremium = useIsPremium();

  if (permission === 'denied') {
    return (
      <Banner
        icon="bell-off-outline"
        title={t('permission.deniedTitle')}
        message={t('permission.deniedMessage')}
        action={{
          title: t('common:actions.openSettings'),
          onPress: () => void system.openSettings(),
        }}
      />
    );
  }
  if (permission === 'undetermined' && isPremium) {
    return (
      <Banner
        icon="bell-ring-outline"
        color="accentText"
        title={t('permission.undeterminedTitle')}
        message={t('permission.undeterminedMessage')}
        action={{ title: t('permission.allow'), onPress: requestPermission }}
      />
    );
  }
  return null;
}
