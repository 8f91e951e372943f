import { useIsRestoring } from '@tanstack/react-query';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect } from 'react';

void SplashScreen.preventAutoHideAsync();

/** Shows the splash screen until the cached responses are restored, the last step of a start. */
export function useSplashScreen(): void {
  const isRestoringCache = useIsRestoring();

  useEffect(() => {
    if (!isRestoringCache) SplashScreen.hide();
  }, [isRestoringCache]);
}
