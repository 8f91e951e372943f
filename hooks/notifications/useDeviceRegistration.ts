import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { registerDevice } from '@/adapters/api/generated';
import { useServices } from '@/contexts/ServicesContext';
import type { PushToken } from '@/domain/push';
import { shouldRetry } from '@/domain/retryPolicy';
import { useIsForeground, useIsOnline } from '@/hooks/useConnectivity';
import { getDeviceId } from '@/state/deviceId';
import { useSession } from '@/state/session';

import { usePushPermission } from './usePushPermission';

/** Sends the push token at each return to the app, and when it, the user or the language changes. */
export function useDeviceRegistration(): void {
  const { push } = useServices();
  const { language } = useTranslation().i18n;
  const { permission } = usePushPermission();
  const sessionToken = useSession((session) => session.token);
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const [rotatedToken, setRotatedToken] = useState<PushToken>();

  const { mutate: sendRegistration } = useMutation({
    scope: { id: 'device' },
    retry: shouldRetry,
    async mutationFn() {
      // Requesting the token reports it as changed, so doing that after each change would loop.
      const { platform, value } = rotatedToken ?? (await push.getToken());
      const body = { platform, pushToken: value, language };
      await registerDevice({ path: { id: getDeviceId() }, body });
    },
  });

  useEffect(() => push.onTokenChange(setRotatedToken), [push]);

  useEffect(() => {
    if (sessionToken && permission === 'granted' && isOnline && isForeground) sendRegistration();
  }, [sessionToken, permission, isOnline, isForeground, rotatedToken, language, sendRegistration]);
}
