import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalSheet } from '@/components/layout/ModalSheet';
import { LanguageRow } from '@/components/settings/LanguageRow';
import { RowGroup } from '@/components/settings/RowGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useServices } from '@/contexts/ServicesContext';
import { useFollows } from '@/hooks/briefs/useFollows';
import { usePushPermission } from '@/hooks/notifications/usePushPermission';
import { usePreferences } from '@/state/preferences';

import { MapStyleOptions } from './MapStyleOptions';

export function PreferencesSection(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { follows } = useFollows();
  return (
    <>
      <SectionHeader title={t('preferences')} />
      <RowGroup>
        <LanguageRow />
        <MapStyleRow />
        <NotificationsRow />
        <SettingsRow
          icon="earth"
          title={t('regions')}
          value={String(follows.length)}
          onPress={() => navigation.navigate('RegionPicker')}
        />
      </RowGroup>
    </>
  );
}

function MapStyleRow(): ReactNode {
  const { t } = useTranslation('settings');
  const mapStyle = usePreferences((preferences) => preferences.mapStyle);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <SettingsRow
        icon="theme-light-dark"
        title={t('mapStyle.title')}
        value={t(`mapStyle.${mapStyle}`)}
        onPress={() => setIsSheetOpen(true)}
      />
      <ModalSheet
        isOpen={isSheetOpen}
        title={t('mapStyle.title')}
        subtitle={t('mapStyle.hint')}
        onClose={() => setIsSheetOpen(false)}
      >
        <MapStyleOptions />
      </ModalSheet>
    </>
  );
}

/** The system asks only once. After that, the permission changes only in its settings. */
function NotificationsRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { system } = useServices();
  const { permission, requestPermission } = usePushPermission();
  return (
    <SettingsRow
      icon={permission === 'denied' ? 'bell-off-outline' : 'bell-outline'}
      title={t('notifications.title')}
      value={permission && t(`notifications.${permission}`)}
      onPress={permission === 'undetermined' ? requestPermission : () => void system.openSettings()}
    />
  );
}
