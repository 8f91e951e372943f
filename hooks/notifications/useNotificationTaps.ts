import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { usePreferences } from '@/state/preferences';

export function useNotificationTaps(): void {
  const { push } = useServices();
  const navigation = useNavigation();

  useEffect(
    () =>
      push.onOpen(({ briefId }) => {
        if (!usePreferences.getState().hasCompletedOnboarding) return;
        if (briefId) navigation.navigate('Brief', { briefId });
        else navigation.navigate('Tabs', { screen: 'Briefs' }, { pop: true });
      }),
    [push, navigation],
  );
}
