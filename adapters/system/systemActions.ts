import { openSettings, openURL } from 'expo-linking';
import { Appearance, Share } from 'react-native';

import type { SystemActions } from '@/domain/services';

export const systemActions: SystemActions = {
  openSettings,
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
  async openUrl(url) {
    await openURL(url);
  },
  async shareText(message) {
    await Share.share({ message });
  },
};
