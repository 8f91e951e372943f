import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import axios from 'axios';
import { Platform } from 'react-native';

import type { Push, PushPermission, PushTarget, PushToken } from '@/domain/push';

const PERMISSION_KEY = 'fakePushPermission';
const POLL_INTERVAL_MS = 2000;

export interface FakeNotification {
  title: string;
  body: string;
  data: PushTarget;
}

export interface FakePush extends Push {
  /** Changes the permission as the system settings do. */
  setPermission(permission: PushPermission): Promise<void>;
  rotateToken(value: string): void;
  /** Before the app listens, this is the tap that starts it. */
  tapNotification(target: PushTarget): void;
  /** Reports what the development server sends to this device. */
  onNotification(handler: (notification: FakeNotification) => void): () => void;
}

/** Grants permission when asked, and keeps it across a reload. */
export function createFakePush(fixtureUrl?: string): FakePush {
  const tokenHandlers = new Set<(token: PushToken) => void>();
  const openHandlers = new Set<(target: PushTarget) => void>();
  let token: PushToken = { platform: 'ios', value: `fake-token-${Platform.OS}` };
  let launchTarget: PushTarget | undefined;

  async function dequeueNotifications(): Promise<FakeNotification[]> {
    if (!onlineManager.isOnline() || (await getPermission()) !== 'granted') return [];
    return axios.post(`${fixtureUrl}/push/devices/${token.value}/dequeue`).then(
      (response) => response.data,
      () => [],
    );
  }

  return {
    getPermission,
    setPermission,
    async requestPermission() {
      if ((await getPermission()) === 'undetermined') await setPermission('granted');
      return getPermission();
    },
    getToken: async () => token,
    onTokenChange(handler) {
      tokenHandlers.add(handler);
      return () => void tokenHandlers.delete(handler);
    },
    onOpen(handler) {
      openHandlers.add(handler);
      if (launchTarget) handler(launchTarget);
      launchTarget = undefined;
      return () => void openHandlers.delete(handler);
    },
    rotateToken(value) {
      token = { ...token, value };
      tokenHandlers.forEach((handler) => handler(token));
    },
    tapNotification(target) {
      if (openHandlers.size === 0) launchTarget = target;
      openHandlers.forEach((handler) => handler(target));
    },
    onNotification(handler) {
      if (!fixtureUrl) return () => {};
      const timer = setInterval(
        async () => (await dequeueNotifications()).forEach((item) => handler(item)),
        POLL_INTERVAL_MS,
      );
      return () => clearInterval(timer);
    },
  };
}

async function getPermission(): Promise<PushPermission> {
  return ((await AsyncStorage.getItem(PERMISSION_KEY)) as PushPermission | null) ?? 'undetermined';
}

function setPermission(permission: PushPermission): Promise<void> {
  return AsyncStorage.setItem(PERMISSION_KEY, permission);
}
