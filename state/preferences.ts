import type { MapStyle } from '@/lib/theme';

import { createPersistedStore } from './persistedStore';

interface Preferences {
  /** Also the colour scheme of the whole app. */
  mapStyle: MapStyle;
  /** A BCP-47 tag, or null to follow the device. */
  language: string | null;
  hasCompletedOnboarding: boolean;
}

export const usePreferences = createPersistedStore<Preferences>('preferences', {
  mapStyle: 'dark',
  language: null,
  hasCompletedOnboarding: false,
});

export function updatePreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}
