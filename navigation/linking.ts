import type { LinkingOptions } from '@react-navigation/native';

import type { RootStackParamList } from '@/lib/routes';

/** Browser has no path, so that an outside link cannot open an arbitrary page inside the app. */
export const linking: LinkingOptions<RootStackParamList> = {
  prefixes: ['tripoint://'],
  config: {
    initialRouteName: 'Tabs',
    screens: {
      Tabs: {
        screens: {
          Map: 'map',
          Feed: 'feed',
          Briefs: 'briefs',
          LiveTv: 'live-tv',
          Signals: 'signals',
        },
      },
      Story: 'stories/:storyId',
      Incident: 'incidents/:incidentId',
      Brief: 'briefs/:briefId',
      Player: 'channels/:channelId',
      Paywall: 'premium',
      Settings: 'settings',
      SignIn: 'sign-in',
    },
  },
};
