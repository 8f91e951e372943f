export const INTERFACE_LANGUAGES = ['en', 'fr', 'es', 'de', 'pt', 'uk'] as const;

export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number];

/** Returns the language subtag of a BCP-47 tag, such as "pt" for "pt-BR". */
export function getBaseLanguage(tag: string): string {
  return tag.replace(/-.*/, '').toLowerCase();
}

/** Returns the language in which the interface is shown to a reader who chose `tag`. */
export function getInterfaceLanguage(tag: string): InterfaceLanguage {
  return INTERFACE_LANGUAGES.find((language) => language === getBaseLanguage(tag)) ?? 'en';
}
