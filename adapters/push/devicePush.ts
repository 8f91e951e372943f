import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Push, PushPermission, PushTarget, PushToken } from '@/domain/push';
import { i18n } from '@/lib/i18n';
import { hasOpenedNotification, markNotificationOpened } from '@/state/openedNotifications';

/** The Android channel that the server's messages name. */
const CHANNEL_ID = 'briefs';

/** Uses native APNs and FCM tokens, so that Expo's push service is never contacted. */
export function createDevicePush(): Push {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  return {
    getPermission: async () => convertPermission(await Notifications.getPermissionsAsync()),

    async requestPermission() {
      await createAndroidChannel();
      return convertPermission(await Notifications.requestPermissionsAsync());
    },

    async getToken() {
      await createAndroidChannel();
      return convertToken(await Notifications.getDevicePushTokenAsync());
    },

    onTokenChange(handler) {
      const subscription = Notifications.addPushTokenListener((token) =>
        handler(convertToken(token)),
      );
      return () => subscription.remove();
    },

    onOpen(handler) {
      function handleResponse({ notification }: Notifications.NotificationResponse): void {
        Notifications.clearLastNotificationResponse();
        // The tap that starts the app can arrive both as the last response and as an event. Android
        // reports it again whenever it recreates the app from the list of recent apps.
        if (hasOpenedNotification(notification.request.identifier)) return;
        markNotificationOpened(notification.request.identifier);
        handler(getTarget(notification));
      }

      const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
      const launchResponse = Notifications.getLastNotificationResponse();
      if (launchResponse) handleResponse(launchResponse);
      return () => subscription.remove();
    },
  };
}

/** Android 13 and later show the permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
    name: i18n.t('featureName', { ns: 'briefs' }),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

/** Ignores `status`, which Android reports as denied before it has asked. */
function convertPermission(response: Notifications.NotificationPermissionsStatus): PushPermission {
  if (response.granted) return 'granted';
  return response.canAskAgain ? 'undetermined' : 'denied';
}

function convertToken({ type, data }: Notifications.DevicePushToken): PushToken {
  return { platform: type === 'ios' ? 'ios' : 'android', value: data };
}

function getTarget({ request }: Notifications.Notification): PushTarget {
  const briefId = request.content.data?.briefId;
  return typeof briefId === 'string' ? { briefId } : {};
}
