import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RowGroup } from '@/components/settings/RowGroup';
import { SettingsPage } from '@/components/settings/SettingsPage';
import { AppText } from '@/components/ui/AppText';
import { BrandMark } from '@/components/ui/BrandMark';
import { useAccountEmail } from '@/hooks/account/useAccountEmail';
import { joinDetails } from '@/lib/formatters';
import { SPACING } from '@/lib/theme';

import { AboutSection } from './settings/AboutSection';
import { AccountCard } from './settings/AccountCard';
import { DeleteAccountRow } from './settings/DeleteAccountRow';
import { PreferencesSection } from './settings/PreferencesSection';
import { SignOutRow } from './settings/SignOutRow';
import { SubscriptionSection } from './settings/SubscriptionSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation(['settings', 'common']);
  const isSignedIn = useAccountEmail() !== null;
  const version = Constants.expoConfig?.version;
  return (
    <SettingsPage title={t('common:actions.settings')}>
      <AccountCard />
      <SubscriptionSection />
      <PreferencesSection />
      <AboutSection />
      <RowGroup style={styles.accountActions}>
        {isSignedIn && <SignOutRow />}
        <DeleteAccountRow />
      </RowGroup>
      <View style={styles.version}>
        <BrandMark size={16} />
        <AppText variant="caption" color="textSecondary">
          {joinDetails(['Tripoint', version && t('version', { version })])}
        </AppText>
      </View>
    </SettingsPage>
  );
}

const styles = StyleSheet.create({
  accountActions: { marginTop: SPACING.lg },
  version: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginTop: SPACING.xl,
  },
});
