import { millisecondsInSecond } from 'date-fns/constants';
import { useEffect, useState } from 'react';

interface Countdown {
  remainingSeconds: number;
  restartCountdown: (durationMs: number) => void;
}

/** Reads the clock on each tick, because timers stop while the reader is in their mail app. */
export function useCountdown(initialDurationMs: number): Countdown {
  const [now, setNow] = useState(Date.now);
  const [endsAt, setEndsAt] = useState(now + initialDurationMs);
  const remainingSeconds = Math.max(0, Math.round((endsAt - now) / millisecondsInSecond));
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setNow(Date.now()), millisecondsInSecond);
    return () => clearInterval(timer);
  }, [isRunning]);

  return {
    remainingSeconds,
    restartCountdown(durationMs) {
      setNow(Date.now());
      setEndsAt(Date.now() + durationMs);
    },
  };
}
