import { getCalendars, getLocales } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '@/lib/formatters';
import { getInterfaceLanguage, type InterfaceLanguage } from '@/lib/i18n/languages';
import { useClock } from '@/state/clock';

/** Intl objects are slow to create, so all components share them. */
let cached: { key: string; formatters: Formatters } | undefined;

export function useFormatters(): Formatters {
  const language = getInterfaceLanguage(useTranslation().i18n.language);
  // An Intl.DateTimeFormat keeps the time zone in which it was created.
  const utcOffset = useClock((clock) => new Date(clock.now).getTimezoneOffset());
  return getSharedFormatters(language, utcOffset);
}

function getSharedFormatters(language: InterfaceLanguage, utcOffset: number): Formatters {
  const key = `${language} ${utcOffset}`;
  if (cached?.key !== key) {
    const formatters = createFormatters({
      language,
      regionCode: getLocales()[0].regionCode,
      uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
    });
    cached = { key, formatters };
  }
  return cached.formatters;
}
