import NetInfo from '@react-native-community/netinfo';

import { trackConnectivity } from '@/adapters/api/connectivity';

test('NetInfo probes our server instead of its default host', () => {
  trackConnectivity('https://api.example.com');

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: 'https://api.example.com/health' }),
  );
});
