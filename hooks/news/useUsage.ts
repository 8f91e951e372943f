import { getLocalDate, getUsageOnDate, type UsageCounter } from '@/domain/quota';
import { useClock } from '@/state/clock';
import { useUsageStore } from '@/state/usage';

/** Returns today's use of the free quota, and re-renders at local midnight. */
export function useUsage(): UsageCounter {
  const date = useClock((clock) => getLocalDate(clock.now));
  return getUsageOnDate(useUsageStore(), date);
}
