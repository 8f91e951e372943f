import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface RegisteredStore {
  hydrate: () => Promise<void> | void;
  reset: () => void;
}

const registeredStores: RegisteredStore[] = [];

/** Creates a store that is saved under `name`, loaded at start and reset with the device data. */
export function createPersistedStore<State extends object>(
  name: string,
  initialState: State,
): UseBoundStore<StoreApi<State>> {
  const store = create<State>()(
    persist(() => initialState, {
      name,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    }),
  );
  registeredStores.push({
    hydrate: store.persist.rehydrate,
    reset: () => void store.setState(initialState, true),
  });
  return store;
}

export async function hydratePersistedStores(): Promise<void> {
  await Promise.all(registeredStores.map((store) => store.hydrate()));
}

export function resetPersistedStores(): void {
  registeredStores.forEach((store) => store.reset());
}
