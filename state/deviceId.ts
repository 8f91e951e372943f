import { randomUUID } from 'expo-crypto';

import { createPersistedStore } from './persistedStore';

const deviceIdStore = createPersistedStore<{ id: string | null }>('deviceId', { id: null });

/** Returns the random id under which this installation registers its push token. */
export function getDeviceId(): string {
  const id = deviceIdStore.getState().id ?? randomUUID();
  deviceIdStore.setState({ id });
  return id;
}
