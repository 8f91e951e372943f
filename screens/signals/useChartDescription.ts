import { useTranslation } from 'react-i18next';

import type { HourSeries } from '@/adapters/api/generated';

/** Returns what the chart shows, in sentences for a screen reader. */
export function useChartDescription({ points, usualRange }: HourSeries): string {
  const { t } = useTranslation('signals');
  const levels = points.flatMap(({ level }) => level ?? []);
  const gapCount = points.length - levels.length;
  const sentences = [
    levels.length > 0 &&
      t('chart.spokenExtremes', { lowest: Math.min(...levels), highest: Math.max(...levels) }),
    usualRange && t('chart.spokenUsualRange', usualRange),
    gapCount > 0 && t('chart.spokenGaps', { count: gapCount }),
  ];
  return sentences.filter(Boolean).join('. ');
}
