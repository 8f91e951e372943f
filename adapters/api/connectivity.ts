import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { millisecondsInMinute } from 'date-fns/constants';
import { AppState } from 'react-native';

/** Tells React Query when the device is online and the app is in the foreground. */
export function trackConnectivity(apiUrl: string): void {
  // Without this, NetInfo probes a third-party host.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: async (response) => response.ok,
    // The default has every iPhone probe a failing server every 5 s.
    reachabilityShortTimeout: millisecondsInMinute,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener((state) => setOnline(state.isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const subscription = AppState.addEventListener('change', (state) => {
      setFocused(state !== 'background');
      // iOS reports no change of network that happens while the app is in the background.
      if (state === 'active') void NetInfo.refresh();
    });
    return () => subscription.remove();
  });
}
