import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { SettingsRow } from '@/components/settings/SettingsRow';
import { joinDetails } from '@/lib/formatters';

import { PUBLIC_DOMAIN } from './credits';

const NO_BREAK_SPACE = '\u00A0';

interface CreditRowProps {
  name: string;
  url: string;
  license?: string;
  /** What the app takes from this source. */
  description: string;
}

export function CreditRow({ name, url, license, description }: CreditRowProps): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const licenseName = license === PUBLIC_DOMAIN ? t('sources.publicDomain') : license;
  return (
    <SettingsRow
      role="link"
      title={name}
      description={joinDetails([description, licenseName?.replaceAll(' ', NO_BREAK_SPACE)])}
      onPress={() => navigation.navigate('Browser', { url, title: name })}
    />
  );
}
