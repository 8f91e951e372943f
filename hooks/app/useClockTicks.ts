import { useEffect } from 'react';

import { useIsForeground } from '@/hooks/useConnectivity';
import { advanceClock } from '@/state/clock';

const TICK_INTERVAL_MS = 15_000;

/** Drives `useNow` while the app is in the foreground. */
export function useClockTicks(): void {
  const isForeground = useIsForeground();

  useEffect(() => {
    if (!isForeground) return;
    advanceClock();
    const timer = setInterval(advanceClock, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isForeground]);
}
