import territories from 'cldr-localenames-full/main/en/territories.json';

import { getCountryName } from '@/lib/i18n/displayNames';
import type { InterfaceLanguage } from '@/lib/i18n/languages';

const SEPARATOR = ', ';

/** The server's English names, where they differ from CLDR's by more than an abbreviation. */
const SERVER_COUNTRY_NAMES = {
  CD: 'DR Congo',
  CG: 'Republic of the Congo',
  CV: 'Cabo Verde',
  HK: 'Hong Kong',
  MM: 'Myanmar',
  MO: 'Macao',
  PS: 'Palestine',
  VA: 'Vatican',
  VC: 'Saint Vincent and the Grenadines',
};

const COUNTRY_CODES_BY_NAME = new Map(
  Object.entries({ ...territories.main.en.localeDisplayNames.territories, ...SERVER_COUNTRY_NAMES })
    .filter(([code]) => code.length === 2)
    .map(([code, name]) => [name.replace('&', 'and').replace('St.', 'Saint'), code]),
);

/** Translates the country that ends `name`, as in "Vienna, Austria". Other names stay English. */
export function localizeLocationName(name: string, language: InterfaceLanguage): string {
  const parts = name.split(SEPARATOR);
  const countryCode = COUNTRY_CODES_BY_NAME.get(parts.at(-1)!);
  if (language === 'en' || !countryCode) return name;
  return [...parts.slice(0, -1), getCountryName(countryCode, language)].join(SEPARATOR);
}
