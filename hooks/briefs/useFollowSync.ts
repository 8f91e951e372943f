import { useMutation } from '@tanstack/react-query';
import { useCalendars } from 'expo-localization';
import { useEffect } from 'react';

import { useIsForeground, useIsOnline } from '@/hooks/useConnectivity';
import { useFollowStore } from '@/state/follows';
import { useSession } from '@/state/session';

import { SAVE_FOLLOWS_MUTATION } from './saveFollows';

/** Reconciles the follows with the server when the session, time zone or connectivity changes. */
export function useFollowSync(): void {
  const token = useSession((session) => session.token);
  const [{ timeZone }] = useCalendars();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  const { mutate: saveChange } = useMutation(SAVE_FOLLOWS_MUTATION);

  useEffect(() => {
    if (!token) useFollowStore.setState({ isLinked: false });
    if (isOnline && isForeground) saveChange((follows) => follows);
  }, [token, timeZone, isOnline, isForeground, saveChange]);
}
