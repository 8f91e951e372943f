import { useTranslation } from 'react-i18next';

import type { ChannelSummary } from '@/adapters/api/generated';
import { useFormatters } from '@/hooks/useFormatters';
import { getClockTimeAtOffset } from '@/lib/clockTime';
import { capitalizeFirst, joinDetails } from '@/lib/formatters';
import { useClock } from '@/state/clock';

/** Returns "English · Germany", or "Netherlands · 10:41 local" for a camera. */
export function useChannelDetails({
  language,
  countryCode,
  utcOffsetMinutes,
}: ChannelSummary): string {
  const { t } = useTranslation('liveTv');
  const { formatCountry, formatLanguage, formatTime } = useFormatters();
  const localTime = useClock(({ now }) =>
    utcOffsetMinutes === null ? null : formatTime(getClockTimeAtOffset(now, utcOffsetMinutes)),
  );
  return joinDetails([
    language && capitalizeFirst(formatLanguage(language)),
    formatCountry(countryCode),
    localTime && t('localTime', { time: localTime }),
  ]);
}
