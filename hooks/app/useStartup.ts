import { loadAsync } from 'expo-font';
import { useEffect, useLayoutEffect, useState } from 'react';

import { trackConnectivity } from '@/adapters/api/connectivity';
import { configureApiClient } from '@/adapters/api/httpClient';
import type { KeyValueStorage, Services } from '@/domain/services';
import { useLanguage } from '@/hooks/useLanguage';
import { i18n } from '@/lib/i18n';
import { getInterfaceLanguage } from '@/lib/i18n/languages';
import { FONT_ASSETS } from '@/lib/theme/fontAssets';
import { hydratePersistedStores } from '@/state/persistedStore';
import { usePreferences } from '@/state/preferences';
import { loadSession, persistSessionChanges, setSessionToken } from '@/state/session';

/** Loads fonts and device data behind the splash screen. Returns true once screens can render. */
export function useStartup({ apiUrl, secureStorage }: Services): boolean {
  const [isReady, setIsReady] = useState(false);
  const language = getInterfaceLanguage(useLanguage());

  useEffect(() => {
    configureApiClient(apiUrl);
    trackConnectivity(apiUrl);
    // A failed step leaves its default (system font, signed out), with which the app still works.
    const steps = [loadAsync(FONT_ASSETS), loadDeviceData(secureStorage)];
    void Promise.allSettled(steps).then(() => setIsReady(true));
    return persistSessionChanges(secureStorage);
  }, [apiUrl, secureStorage]);

  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
  }, [language]);

  return isReady;
}

async function loadDeviceData(secureStorage: KeyValueStorage): Promise<void> {
  await hydratePersistedStores();
  // No session starts before onboarding ends, so a token found earlier is one that the iOS
  // Keychain has kept from a removed installation.
  if (usePreferences.getState().hasCompletedOnboarding) await loadSession(secureStorage);
  else setSessionToken(null);
}
