import { ThemeProvider } from '@rneui/themed';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createPersistOptions } from '@/adapters/api/persistence';
import { createQueryClient } from '@/adapters/api/queryClient';
import { ErrorBoundary } from '@/components/states/ErrorBoundary';
import { ToastHost } from '@/components/ui/ToastHost';
import { ServicesContext } from '@/contexts/ServicesContext';
import type { Services } from '@/domain/services';
import { useSplashScreen } from '@/hooks/app/useSplashScreen';
import { useStartup } from '@/hooks/app/useStartup';
import { THEMES } from '@/lib/theme';
import { RootNavigator } from '@/navigation/RootNavigator';
import { usePreferences } from '@/state/preferences';

export function App({ services }: { services: Services }): ReactNode {
  const [queryClient] = useState(createQueryClient);
  const [persistOptions] = useState(() =>
    createPersistOptions(services.cacheStorage, Constants.expoConfig?.version),
  );
  const isReady = useStartup(services);
  const mapStyle = usePreferences((preferences) => preferences.mapStyle);

  if (!isReady) return null;

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ServicesContext value={services}>
          <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
            <ThemeProvider theme={THEMES[mapStyle]}>
              <StatusBar style={mapStyle === 'dark' ? 'light' : 'dark'} />
              <AppContent />
              <ToastHost />
            </ThemeProvider>
          </PersistQueryClientProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent(): ReactNode {
  // Outside the boundary, so that the splash screen cannot cover its message.
  useSplashScreen();
  return (
    <ErrorBoundary>
      <RootNavigator />
    </ErrorBoundary>
  );
}
