import { focusManager, onlineManager } from '@tanstack/react-query';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';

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

beforeEach(() => {
  resetPersistedStores();
  updatePreferences({ hasCompletedOnboarding: true });
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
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
