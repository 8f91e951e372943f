import { useEffect, useState } from 'react';

/** Returns whether `condition` has been true for `durationMs` without a break. */
export function useHasLasted(condition: boolean, durationMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!condition) return undefined;
    const timeout = setTimeout(() => setHasElapsed(true), durationMs);
    return () => {
      clearTimeout(timeout);
      setHasElapsed(false);
    };
  }, [condition, durationMs]);

  return condition && hasElapsed;
}
