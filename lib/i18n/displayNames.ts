import deLanguages from 'cldr-localenames-full/main/de/languages.json';
import deTerritories from 'cldr-localenames-full/main/de/territories.json';
import enLanguages from 'cldr-localenames-full/main/en/languages.json';
import enTerritories from 'cldr-localenames-full/main/en/territories.json';
import esLanguages from 'cldr-localenames-full/main/es/languages.json';
import esTerritories from 'cldr-localenames-full/main/es/territories.json';
import frLanguages from 'cldr-localenames-full/main/fr/languages.json';
import frTerritories from 'cldr-localenames-full/main/fr/territories.json';
import ptLanguages from 'cldr-localenames-full/main/pt/languages.json';
import ptTerritories from 'cldr-localenames-full/main/pt/territories.json';
import ukLanguages from 'cldr-localenames-full/main/uk/languages.json';
import ukTerritories from 'cldr-localenames-full/main/uk/territories.json';

import { getBaseLanguage, type InterfaceLanguage } from './languages';

// Hermes lacks Intl.DisplayNames, so the names come from the CLDR data directly.
type NameTables = Record<InterfaceLanguage, Record<string, string>>;

const COUNTRY_NAMES: NameTables = {
  en: enTerritories.main.en.localeDisplayNames.territories,
  fr: frTerritories.main.fr.localeDisplayNames.territories,
  es: esTerritories.main.es.localeDisplayNames.territories,
  de: deTerritories.main.de.localeDisplayNames.territories,
  pt: ptTerritories.main.pt.localeDisplayNames.territories,
  uk: ukTerritories.main.uk.localeDisplayNames.territories,
};

const LANGUAGE_NAMES: NameTables = {
  en: enLanguages.main.en.localeDisplayNames.languages,
  fr: frLanguages.main.fr.localeDisplayNames.languages,
  es: esLanguages.main.es.localeDisplayNames.languages,
  de: deLanguages.main.de.localeDisplayNames.languages,
  pt: ptLanguages.main.pt.localeDisplayNames.languages,
  uk: ukLanguages.main.uk.localeDisplayNames.languages,
};

export function getCountryName(countryCode: string, language: InterfaceLanguage): string {
  return COUNTRY_NAMES[language][countryCode] ?? countryCode;
}

/** Returns the name as it is written inside a sentence, which is lower case in some languages. */
export function getLanguageName(tag: string, language: InterfaceLanguage): string {
  const names = LANGUAGE_NAMES[language];
  return names[tag] ?? names[getBaseLanguage(tag)] ?? tag;
}
