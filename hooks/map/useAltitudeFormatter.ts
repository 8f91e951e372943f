import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import type { Aircraft } from '@/adapters/api/generated';
import { useFormatters } from '@/hooks/useFormatters';

export function useAltitudeFormatter(): (aircraft: Aircraft) => string {
  const { t } = useTranslation('map');
  const { formatNumber } = useFormatters();
  return useCallback(
    ({ isOnGround, altitudeFt }) => {
      if (isOnGround) return t('aircraft.onGround');
      if (altitudeFt === null) return t('aircraft.altitudeUnknown');
      return t('units.feet', { value: formatNumber(altitudeFt) });
    },
    [t, formatNumber],
  );
}
