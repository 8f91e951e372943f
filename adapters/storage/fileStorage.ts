import { File, Paths } from 'expo-file-system';

import type { KeyValueStorage } from '@/domain/services';

function getFile(key: string): File {
  return new File(Paths.cache, `${key}.json`);
}

/** One file per key, because Android cannot read an AsyncStorage value above about 2 MB. */
export const fileStorage: KeyValueStorage = {
  async getItem(key) {
    const file = getFile(key);
    return file.exists ? file.text() : null;
  },
  async setItem(key, value) {
    getFile(key).write(value);
  },
  async removeItem(key) {
    const file = getFile(key);
    if (file.exists) file.delete();
  },
};
