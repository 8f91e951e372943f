import { type ReactElement, useState } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { playRefreshHaptic } from '@/lib/haptics';

import { useColors } from './useColors';
import { useIsOnline } from './useConnectivity';

/** Returns the `refreshControl` of a list. It spins for a pull only, not for background refetches. */
export function usePullToRefresh(
  refresh: () => Promise<unknown>,
  topOffset?: number,
): ReactElement<RefreshControlProps> {
  const colors = useColors();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    playRefreshHaptic();
    setIsRefreshing(true);
    void refresh().finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing && isOnline}
      onRefresh={handleRefresh}
      progressViewOffset={topOffset}
      tintColor={colors.accentText}
      colors={[colors.accentText]}
      progressBackgroundColor={colors.surface}
    />
  );
}
