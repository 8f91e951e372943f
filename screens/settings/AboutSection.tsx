import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/settings/RowGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useLegalPages } from '@/hooks/account/useLegalPages';

export function AboutSection(): ReactNode {
  const { t } = useTranslation(['settings', 'paywall']);
  const navigation = useNavigation();
  const openLegalPage = useLegalPages();
  return (
    <>
      <SectionHeader title={t('about')} />
      <RowGroup>
        <SettingsRow
          icon="database-outline"
          title={t('sources.title')}
          onPress={() => navigation.navigate('DataSources')}
        />
        <SettingsRow
          icon="shield-lock-outline"
          title={t('paywall:privacy')}
          onPress={() => openLegalPage('privacy')}
        />
        <SettingsRow
          icon="file-document-outline"
          title={t('paywall:terms')}
          onPress={() => openLegalPage('terms')}
        />
      </RowGroup>
    </>
  );
}
