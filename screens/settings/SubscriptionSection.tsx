import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/settings/RowGroup';
import { SettingsRow } from '@/components/settings/SettingsRow';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useEntitlement } from '@/hooks/billing/useEntitlement';
import { useManageSubscription } from '@/hooks/billing/useManageSubscription';
import { useRestore } from '@/hooks/billing/useRestore';
import { useFormatters } from '@/hooks/useFormatters';
import { showToast } from '@/lib/toast';

export function SubscriptionSection(): ReactNode {
  const { t } = useTranslation('settings');
  return (
    <>
      <SectionHeader title={t('subscription.title')} />
      <RowGroup>
        <PlanRow />
        <ManageRow />
        <RestoreRow />
      </RowGroup>
    </>
  );
}

function PlanRow(): ReactNode {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { formatShortDate } = useFormatters();
  const entitlement = useEntitlement();
  const plan = entitlement?.source ?? 'free';

  function formatStatus(): string {
    if (!entitlement) return t('subscription.upgrade');
    if (entitlement.expiresAt === null) return t('subscription.active');
    const date = formatShortDate(entitlement.expiresAt);
    return t(entitlement.hasRenewingSubscription ? 'subscription.renews' : 'subscription.ends', {
      date,
    });
  }

  return (
    <SettingsRow
      icon={entitlement ? 'star-four-points' : 'star-four-points-outline'}
      title={t(`subscription.${plan}`)}
      value={formatStatus()}
      onPress={plan === 'lifetime' ? undefined : () => navigation.navigate('Paywall')}
    />
  );
}

function ManageRow(): ReactNode {
  const { t } = useTranslation(['settings', 'paywall']);
  const entitlement = useEntitlement();
  const manageSubscription = useManageSubscription();
  const isWeekly = entitlement?.source === 'weekly';

  if (!isWeekly && !entitlement?.hasRenewingSubscription) return null;
  return (
    <SettingsRow
      role="link"
      icon="credit-card-outline"
      title={t('subscription.manage')}
      description={isWeekly ? undefined : t('paywall:notices.weeklyStillRenews.title')}
      accessory={<Icon name="arrow-top-right" color="textSecondary" />}
      onPress={manageSubscription}
    />
  );
}

function RestoreRow(): ReactNode {
  const { t } = useTranslation(['settings', 'paywall']);
  const restore = useRestore();

  function restorePurchases(): void {
    restore.mutate(undefined, {
      onSuccess(status) {
        if (status === 'restored') showToast('success', t('subscription.restored'));
        if (status === 'nothingToRestore') showToast('error', t(`paywall:notices.${status}.title`));
      },
      onError: () => showToast('error', t('paywall:notices.restoreFailed.title')),
    });
  }

  return (
    <SettingsRow
      icon="restore"
      title={t('subscription.restore')}
      isLoading={restore.isPending}
      onPress={restorePurchases}
    />
  );
}
