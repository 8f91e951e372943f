import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ModalSheet } from '@/components/layout/ModalSheet';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { AppText } from '@/components/ui/AppText';
import { useSignOut } from '@/hooks/account/useSignOut';

import { ConfirmationActions } from './ConfirmationActions';

export function SignOutRow(): ReactNode {
  const { t } = useTranslation('settings');
  const { mutateAsync: signOut } = useSignOut();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);
  return (
    <>
      <SettingsRow
        icon="logout"
        color="textPrimary"
        title={t('signOut.action')}
        accessory={null}
        onPress={() => setIsSheetOpen(true)}
      />
      <ModalSheet isOpen={isSheetOpen} title={t('signOut.title')} onClose={closeSheet}>
        <AppText color="textSecondary">{t('signOut.message')}</AppText>
        <ConfirmationActions
          title={t('signOut.confirm')}
          successMessage={t('signOut.done')}
          failureMessage={t('signOut.failed')}
          onConfirm={signOut}
          onCancel={closeSheet}
        />
      </ModalSheet>
    </>
  );
}
