import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { NavigationBar } from '@/components/layout/NavigationBar';
import { Screen } from '@/components/layout/Screen';
import { ScrollContent } from '@/components/layout/ScrollContent';
import { FailedState } from '@/components/states/FailedState';
import { MessageState } from '@/components/states/MessageState';
import type { QueryStatus } from '@/components/states/QueryContent';

interface UnavailableIncidentProps {
  query: QueryStatus;
  isRemoved: boolean;
}

export function UnavailableIncident({ query, isRemoved }: UnavailableIncidentProps): ReactNode {
  const { t } = useTranslation('incident');
  const navigation = useNavigation();

  function openMap(): void {
    navigation.navigate('Tabs', { screen: 'Map' }, { pop: true });
  }

  return (
    <Screen>
      <NavigationBar />
      <ScrollContent>
        {isRemoved ? (
          <MessageState
            icon="map-marker-off-outline"
            title={t('removed.title')}
            message={t('removed.message')}
            action={{ title: t('removed.action'), onPress: openMap }}
          />
        ) : (
          <FailedState error={query.error} onRetry={() => void query.refetch()} />
        )}
      </ScrollContent>
    </Screen>
  );
}
