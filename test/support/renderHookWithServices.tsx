import { useIsRestoring } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { renderHook, waitFor } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';

import { configureApiClient } from '@/adapters/api/httpClient';
import { createPersistOptions } from '@/adapters/api/persistence';
import { createQueryClient } from '@/adapters/api/queryClient';
import { ServicesContext } from '@/contexts/ServicesContext';
import '@/lib/i18n';
import { advanceClock } from '@/state/clock';
import { resetPersistedStores } from '@/state/persistedStore';
import { updatePreferences } from '@/state/preferences';
import { loadSession } from '@/state/session';

import type { TestServices } from './services';

beforeEach(() => {
  resetPersistedStores();
  updatePreferences({ hasCompletedOnboarding: true });
});

function AfterCacheRestore({ children }: PropsWithChildren) {
  return useIsRestoring() ? null : children;
}

/** Runs `useHook` as after a start of the app, with the saved session and cache but no screens. */
export async function renderHookWithServices<Result>(
  useHook: () => Result,
  services: TestServices,
) {
  const queryClient = createQueryClient();
  const persistOptions = createPersistOptions(services.cacheStorage);
  configureApiClient(services.apiUrl);
  advanceClock();
  await loadSession(services.secureStorage);

  const rendered = renderHook(useHook, {
    wrapper: ({ children }: PropsWithChildren) => (
      <ServicesContext value={services}>
        <PersistQueryClientProvider client={queryClient} persistOptions={persistOptions}>
          <AfterCacheRestore>{children}</AfterCacheRestore>
        </PersistQueryClientProvider>
      </ServicesContext>
    ),
  });
  await waitFor(() => expect(rendered.result.current).not.toBeNull());
  return { ...rendered, queryClient };
}
