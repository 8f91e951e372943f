import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ModalSheet } from '@/components/layout/ModalSheet';
import { IconParagraph } from '@/components/settings/IconParagraph';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { useServices } from '@/contexts/ServicesContext';
import { STORE_NAMES } from '@/domain/billing';
import { useAccountEmail } from '@/hooks/account/useAccountEmail';
import { useDeleteAccount } from '@/hooks/account/useDeleteAccount';
import { useEntitlement } from '@/hooks/billing/useEntitlement';
import { useManageSubscription } from '@/hooks/billing/useManageSubscription';
import { SPACING } from '@/lib/theme';

import { ConfirmationActions } from './ConfirmationActions';

/** Also shown while signed out, since an anonymous user's follows are on the server too. */
export function DeleteAccountRow(): ReactNode {
  const { t } = useTranslation('settings');
  const store = STORE_NAMES[useServices().billing.store];
  const userKind = useAccountEmail() === null ? 'anonymous' : 'account';
  const isRenewing = useEntitlement()?.hasRenewingSubscription;
  const manageSubscription = useManageSubscription();
  const { mutateAsync: deleteAccount } = useDeleteAccount();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const closeSheet = (): void => setIsSheetOpen(false);

  return (
    <>
      <SettingsRow
        icon="trash-can-outline"
        color="red"
        title={t(`deletion.${userKind}.action`)}
        accessory={null}
        onPress={() => setIsSheetOpen(true)}
      />
      <ModalSheet
        isOpen={isSheetOpen}
        title={t(`deletion.${userKind}.title`)}
        subtitle={t('deletion.irreversible')}
        onClose={closeSheet}
      >
        <Card style={styles.consequences}>
          <IconParagraph icon="account-remove-outline" text={t(`deletion.${userKind}.server`)} />
          <IconParagraph icon="cellphone-remove" text={t('deletion.device')} />
          <IconParagraph
            icon="credit-card-outline"
            iconColor="amber"
            text={t('deletion.subscription', { store })}
          />
          {isRenewing && (
            <Button
              role="link"
              variant="plain"
              title={t('subscription.manage')}
              onPress={manageSubscription}
              style={styles.manageLink}
            />
          )}
        </Card>
        <ConfirmationActions
          variant="destructive"
          title={t('deletion.confirm')}
          successMessage={t(`deletion.${userKind}.done`)}
          failureMessage={t('deletion.failed')}
          onConfirm={deleteAccount}
          onCancel={closeSheet}
        />
      </ModalSheet>
    </>
  );
}

const styles = StyleSheet.create({
  consequences: { gap: SPACING.md, marginTop: SPACING.sm },
  manageLink: { marginVertical: -SPACING.sm },
});
