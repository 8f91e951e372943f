import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, cleanup, render, screen, waitFor } from '@testing-library/react-native';
import { setImmediate } from 'node:timers/promises';
import { Linking } from 'react-native';

import { client } from '@/adapters/api/generated/client.gen';
import { App } from '@/App';
import { AppEffects } from '@/navigation/AppEffects';
import { resetPersistedStores } from '@/state/persistedStore';
import { updatePreferences } from '@/state/preferences';

import { grantPremium } from './premium';
import { createTestServices, type TestServices } from './services';

interface RenderOptions {
  /** A path from navigation/linking.ts, as in "stories/1". */
  path?: string;
  isPremium?: boolean;
  services?: TestServices;
}

let requestController: AbortController;

beforeEach(() => {
  requestController = new AbortController();
  client.setConfig({ signal: requestController.signal });
  resetPersistedStores();
  updatePreferences({ hasCompletedOnboarding: true });
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
});

// A save that is still in flight would write its result into the stores of the next test.
afterEach(async () => {
  cleanup();
  requestController.abort();
  await setImmediate();
});

/** Renders the whole app on the native component tree, and returns its services. */
export async function renderApp({
  path,
  isPremium = false,
  services = createTestServices(),
}: RenderOptions = {}) {
  if (isPremium) await grantPremium(services);
  jest.mocked(Linking.getInitialURL).mockResolvedValue(path ? `tripoint://${path}` : null);
  render(<App services={services} />);
  await waitFor(() => screen.UNSAFE_getByType(AppEffects));
  return services;
}

export function setOnline(isOnline: boolean) {
  act(() => onlineManager.setOnline(isOnline));
}

export function setForeground(isForeground: boolean) {
  act(() => focusManager.setFocused(isForeground));
}
