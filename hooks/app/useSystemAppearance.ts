import { useEffect } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import { usePreferences } from '@/state/preferences';

/** Makes keyboards, pickers and share sheets follow the app's style instead of the device's. */
export function useSystemAppearance(): void {
  const { system } = useServices();
  const mapStyle = usePreferences((preferences) => preferences.mapStyle);

  useEffect(() => {
    system.setColorScheme(mapStyle);
  }, [system, mapStyle]);
}
