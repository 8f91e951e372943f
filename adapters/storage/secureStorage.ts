import * as SecureStore from 'expo-secure-store';

import type { KeyValueStorage } from '@/domain/services';

/** iOS can start the app ahead of time on a locked phone, where the default is unreadable. */
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const secureStorage: KeyValueStorage = {
  getItem: (key) => SecureStore.getItemAsync(key),
  setItem: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  removeItem: (key) => SecureStore.deleteItemAsync(key),
};
