import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';

import { trackConnectivity } from '@/adapters/api/connectivity';

test('NetInfo probes our server instead of its default host', () => {
  trackConnectivity('https://api.example.com');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example.com/health' }),
  );
});

test('returning to the app reads the network state again', () => {
  trackConnectivity('https://api.example.com');
  const [, reportAppState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  reportAppState('active');

  expect(NetInfo.refresh).toHaveBeenCalled();
});
