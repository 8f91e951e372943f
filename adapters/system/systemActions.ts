import { clearData as clearMapData } from '@rnmapbox/maps';
import { openSettings, openURL } from 'expo-linking';
import { AccessibilityInfo, Appearance, Share } from 'react-native';

import type { SystemActions } from '@/domain/services';
import { loadWebDataModule } from '@/modules/web-data';

export const systemActions: SystemActions = {
  openSettings,
  setColorScheme: (scheme) => Appearance.setColorScheme(scheme),
  focusElement: (element) => AccessibilityInfo.sendAccessibilityEvent(element, 'focus'),
  async openUrl(url) {
    await openURL(url);
  },
  async shareText(message) {
    await Share.share({ message });
  },
  async clearNativeData() {
    await Promise.all([loadWebDataModule().clearData(), clearMapData()]);
  },
};
