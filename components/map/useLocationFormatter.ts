import { useTranslation } from 'react-i18next';

import { getInterfaceLanguage } from '@/lib/i18n/languages';
import { localizeLocationName } from '@/lib/map/locationNames';

export function useLocationFormatter(): (name: string) => string {
  const language = getInterfaceLanguage(useTranslation().i18n.language);
  return (name) => localizeLocationName(name, language);
}
