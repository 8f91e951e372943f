import { useClock } from '@/state/clock';

/** Returns epoch milliseconds and re-renders every 15 s, so call it in the smallest component. */
export function useNow(): number {
  return useClock((clock) => clock.now);
}
