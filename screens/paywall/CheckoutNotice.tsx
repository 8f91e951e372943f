import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, type BannerProps } from '@/components/states/Banner';
import { useManageSubscription } from '@/hooks/billing/useManageSubscription';
import { useScreenReaderAnnouncement } from '@/hooks/useScreenReaderAnnouncement';

const APPEARANCES = {
  pending: { icon: 'timer-sand', color: 'amber' },
  cancelled: { icon: 'information-outline', color: 'textSecondary' },
  failed: { icon: 'alert-circle-outline', color: 'red' },
  unreachable: { icon: 'cloud-off-outline', color: 'amber' },
  notAllowed: { icon: 'cancel', color: 'red' },
  unconfirmed: { icon: 'cloud-sync-outline', color: 'amber' },
  nothingToRestore: { icon: 'information-outline', color: 'textSecondary' },
  restoreFailed: { icon: 'alert-circle-outline', color: 'red' },
  weeklyStillRenews: { icon: 'autorenew', color: 'amber' },
} satisfies Record<string, Pick<BannerProps, 'icon' | 'color'>>;

export type NoticeKind = keyof typeof APPEARANCES;

export function CheckoutNotice({ kind }: { kind: NoticeKind }): ReactNode {
  const { t } = useTranslation('paywall');
  const manageSubscription = useManageSubscription();
  const title = t(`notices.${kind}.title`);
  useScreenReaderAnnouncement(title);

  return (
    <Banner
      {...APPEARANCES[kind]}
      title={title}
      message={t(`notices.${kind}.message`)}
      action={
        kind === 'weeklyStillRenews'
          ? { title: t('manage'), onPress: manageSubscription }
          : undefined
      }
    />
  );
}
