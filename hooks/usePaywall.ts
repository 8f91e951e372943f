import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useRef } from 'react';

import { useIsPremium } from './useIsPremium';

type OpenPaywall = (featureName: string, onUnlocked?: () => void) => void;

/**
 * Returns the function that opens the Paywall. `featureName` is the translated name of what was
 * tapped. `onUnlocked` runs if the reader comes back to this screen with Premium.
 */
export function usePaywall(): OpenPaywall {
  const navigation = useNavigation();
  const isPremium = useIsPremium();
  const pendingAction = useRef<() => void>(undefined);

  useFocusEffect(
    useCallback(() => {
      const action = pendingAction.current;
      pendingAction.current = undefined;
      if (isPremium) action?.();
    }, [isPremium]),
  );

  return useCallback(
    (featureName, onUnlocked) => {
      pendingAction.current = onUnlocked;
      navigation.navigate('Paywall', { featureName });
    },
    [navigation],
  );
}
