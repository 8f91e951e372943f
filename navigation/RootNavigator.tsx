import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useIsRestoring } from '@tanstack/react-query';
import { type ReactNode, useMemo, useState } from 'react';

import { type MapStyle, PALETTES } from '@/lib/theme';
import { usePreferences } from '@/state/preferences';

import { AppEffects } from './AppEffects';
import { linking } from './linking';
import { RootStack } from './RootStack';

export function RootNavigator(): ReactNode {
  const mapStyle = usePreferences((preferences) => preferences.mapStyle);
  const theme = useMemo(() => buildNavigationTheme(mapStyle), [mapStyle]);
  const isRestoringCache = useIsRestoring();
  // Effects may navigate, as a notification tap on a cold start does.
  const [isNavigationReady, setIsNavigationReady] = useState(false);

  if (isRestoringCache) return null;

  return (
    <NavigationContainer theme={theme} linking={linking} onReady={() => setIsNavigationReady(true)}>
      <BottomSheetModalProvider>
        <RootStack />
      </BottomSheetModalProvider>
      {isNavigationReady && <AppEffects />}
    </NavigationContainer>
  );
}

function buildNavigationTheme(mapStyle: MapStyle): Theme {
  const palette = PALETTES[mapStyle];
  return {
    ...DefaultTheme,
    dark: mapStyle === 'dark',
    colors: {
      primary: palette.accentText,
      background: palette.background,
      card: palette.background,
      text: palette.textPrimary,
      border: palette.border,
      notification: palette.accentFill,
    },
  };
}
