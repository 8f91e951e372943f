import { useLocales } from 'expo-localization';

import { usePreferences } from '@/state/preferences';

/** Returns the reader's language for headlines: their choice, or else the device's. */
export function useLanguage(): string {
  const chosenLanguage = usePreferences((preferences) => preferences.language);
  const [deviceLocale] = useLocales();
  return chosenLanguage ?? deviceLocale.languageCode ?? 'en';
}
