import { useLocales } from 'expo-localization';

import { usePreferences } from '@/state/preferences';

export function useDeviceLanguage(): string {
  const [{ languageCode, languageScriptCode }] = useLocales();
  // Plain "zh" would be translated into Simplified Chinese.
  return languageScriptCode === 'Hant' ? 'zh-Hant' : (languageCode ?? 'en');
}

/** Returns the reader's language for headlines: their choice, or else the device's. */
export function useLanguage(): string {
  const chosenLanguage = usePreferences((preferences) => preferences.language);
  const deviceLanguage = useDeviceLanguage();
  return chosenLanguage ?? deviceLanguage;
}
