import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Layer } from '@/adapters/api/generated';
import { AppText } from '@/components/ui/AppText';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import { joinDetails } from '@/lib/formatters';

/** A layer's count and freshness, or what it holds while it is locked. */
export function LayerStatus({ layer, isLocked }: { layer: Layer; isLocked: boolean }): ReactNode {
  const { t } = useTranslation('map');
  const { formatAge, formatNumber, formatShortDate } = useFormatters();
  const now = useNow();
  const { id, count, updatedAt, dataDate, isDelayed } = layer;

  function formatStatus(): string {
    if (isLocked) return t(`layers.${id}.description`);
    if (!updatedAt) return t('picker.noData');
    const age = formatAge(updatedAt, now);
    if (isDelayed) return t('picker.delayed', { age });
    // Conflict data is published monthly, so the time of the last poll would overstate it.
    const hasDataDate = id === 'conflict_zones' && dataDate !== null;
    return joinDetails([
      t(`layers.${id}.count`, { count, value: formatNumber(count) }),
      hasDataDate ? t('picker.dataDate', { date: formatShortDate(dataDate) }) : age,
    ]);
  }

  return (
    <AppText variant="caption" color={isDelayed && !isLocked ? 'amber' : 'textSecondary'}>
      {formatStatus()}
    </AppText>
  );
}
