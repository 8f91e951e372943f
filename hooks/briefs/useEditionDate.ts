import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import type { BriefPreview } from '@/adapters/api/generated';
import { useFormatters } from '@/hooks/useFormatters';
import { useClock } from '@/state/clock';

interface EditionDate {
  /** "Today", "6 Jan" or "28 Dec – 3 Jan" */
  shortDate: string;
  /** "Friday 8 January" or "28 Dec – 3 Jan" */
  longDate: string;
}

/** An edition has the same date in every time zone, as a newspaper does. */
export function useEditionDate({ kind, periodStart }: BriefPreview): EditionDate {
  const { t } = useTranslation('briefs');
  const { formatShortDate, formatLongDate } = useFormatters();
  const startDate = parseISO(periodStart);
  const dailyDate = addDays(startDate, 1);
  const ageInDays = useClock((clock) => differenceInCalendarDays(clock.now, dailyDate));

  if (kind === 'weekly') {
    const range = `${formatShortDate(startDate)} – ${formatShortDate(addDays(startDate, 6))}`;
    const unbreakableRange = range.replaceAll(' ', '\u00A0').replace('–', '–\u2060');
    return { shortDate: unbreakableRange, longDate: range };
  }
  const recentDate = ageInDays === 1 ? t('yesterday') : t('today');
  return {
    shortDate: ageInDays > 1 ? formatShortDate(dailyDate) : recentDate,
    longDate: formatLongDate(dailyDate),
  };
}
