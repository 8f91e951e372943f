import { useEffect, useState } from 'react';

/** Returns whether `condition` has been true for `timeoutMs` continuously. */
export function useHasTimedOut(condition: boolean, timeoutMs: number): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);

  useEffect(() => {
    if (!condition) return undefined;
    const timeout = setTimeout(() => setHasElapsed(true), timeoutMs);
    return () => {
      clearTimeout(timeout);
      setHasElapsed(false);
    };
  }, [condition, timeoutMs]);

  return condition && hasElapsed;
}
