import { useTranslation } from 'react-i18next';

import { useLocationFormatter } from '@/components/map/useLocationFormatter';
import type { Stat } from '@/components/ui/StatRow';
import { useFormatters } from '@/hooks/useFormatters';
import { useNow } from '@/hooks/useNow';
import type { DetailField } from '@/lib/map/detailFields';

const MAX_STAT_COUNT = 3;

/** From this size, a quantity is shown without decimals. */
const MIN_ROUNDED_QUANTITY = 10;

/** Formats the fields that have a value. The first quantities become stats, and the rest facts. */
export function useFormattedFields(fields: DetailField[]): { stats: Stat[]; facts: Stat[] } {
  const { t } = useTranslation('map');
  const { formatNumber, formatTimestamp } = useFormatters();
  const formatLocation = useLocationFormatter();
  const now = useNow();

  function formatValue(field: DetailField): string | null | undefined {
    if ('text' in field) return field.text;
    if ('countries' in field) return field.countries.map(formatLocation).join(', ');
    if ('term' in field) return field.term && t(`terms.${field.term}`);
    if ('time' in field) return field.time && formatTimestamp(field.time, now);
    const { quantity, unit } = field;
    if (typeof quantity !== 'number') return null;
    const value = formatNumber(quantity < MIN_ROUNDED_QUANTITY ? quantity : Math.round(quantity));
    return unit ? t(`units.${unit}`, { value }) : value;
  }

  const stats: Stat[] = [];
  const facts: Stat[] = [];
  for (const field of fields) {
    const value = formatValue(field);
    if (!value) continue;
    const isStat = 'quantity' in field && stats.length < MAX_STAT_COUNT;
    (isStat ? stats : facts).push({ label: t(`fields.${field.label}`), value });
  }
  // A single figure does not fill a row of stats.
  return stats.length === 1 ? { stats: [], facts: [...stats, ...facts] } : { stats, facts };
}
