import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { QueryStatus } from '@/components/states/QueryContent';
import { UnavailableScreen } from '@/components/states/UnavailableScreen';

export function UnavailableIncident({ query }: { query: QueryStatus }): ReactNode {
  const { t } = useTranslation('incident');
  const navigation = useNavigation();
  const openMap = (): void => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Map' }));

  return (
    <UnavailableScreen
      query={query}
      notFoundState={{
        icon: 'map-marker-off-outline',
        title: t('removed.title'),
        message: t('removed.message'),
        action: { title: t('removed.action'), onPress: openMap },
      }}
    />
  );
}
