import { useBriefPrefetch } from '@/hooks/briefs/useBriefPrefetch';
import { useFollowSync } from '@/hooks/briefs/useFollowSync';

import { useDeviceRegistration } from './useDeviceRegistration';
import { useNotificationTaps } from './useNotificationTaps';

/** The app-wide effects behind brief notifications. */
export function useNotificationSync(): void {
  useFollowSync();
  useDeviceRegistration();
  useNotificationTaps();
  useBriefPrefetch();
}
