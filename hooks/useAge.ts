import type { Instant } from '@/lib/formatters';
import { useClock } from '@/state/clock';

import { useFormatters } from './useFormatters';

/** Returns text such as "18 min ago", and re-renders only when that text changes. */
export function useAge(instant: Instant): string {
  const { formatAge } = useFormatters();
  return useClock((clock) => formatAge(instant, clock.now));
}
