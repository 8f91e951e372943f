import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatters } from '@/hooks/useFormatters';
import { useLanguage } from '@/hooks/useLanguage';
import { capitalizeFirst } from '@/lib/formatters';

import { SettingsRow } from './SettingsRow';

export function LanguageRow(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const languageName = useFormatters().formatLanguage(useLanguage());
  return (
    <SettingsRow
      icon="translate"
      title={t('language.title')}
      value={capitalizeFirst(languageName)}
      onPress={() => navigation.navigate('Language')}
    />
  );
}
