import { onlineManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

/** Calls `onReconnect` each time that the device comes back online. */
export function useReconnectListener(onReconnect: () => void): void {
  const handleChange = useEffectEvent((isOnline: boolean) => {
    if (isOnline) onReconnect();
  });
  useEffect(() => onlineManager.subscribe((isOnline) => handleChange(isOnline)), []);
}
