import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useIsOnline } from '@/hooks/useConnectivity';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';

import { Banner, type BannerProps } from './Banner';
import type { QueryStatus } from './QueryContent';

interface StaleBannerProps extends Pick<BannerProps, 'style'> {
  query: QueryStatus;
  /** Words the timestamp for this content, as in "Showing stories from 08:52". */
  formatMessage?: (time: string) => string;
}

/** Says when cached content is from, while it cannot be refreshed. Otherwise renders nothing. */
export function StaleBanner({ query, formatMessage, style }: StaleBannerProps): ReactNode {
  const { t } = useTranslation();
  const { formatTimestamp } = useFormatters();
  const isOnline = useIsOnline();
  const now = useNow();

  const hasData = query.dataUpdatedAt > 0;
  if (!hasData || (isOnline && !query.isError)) return null;

  const time = formatTimestamp(query.dataUpdatedAt, now);
  return (
    <Banner
      icon="cloud-off-outline"
      title={isOnline ? t('stale.failed') : t('stale.offline')}
      message={formatMessage ? formatMessage(time) : t('stale.savedAt', { time })}
      action={{ title: t('actions.retry'), onPress: () => void query.refetch() }}
      style={style}
    />
  );
}
