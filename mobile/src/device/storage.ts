import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../data/platform';

export const storage: KeyValueStorage = {
  keys: () => AsyncStorage.getAllKeys(),
  async read(keys) {
    if (keys.length === 0) return [];
    const values = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => values.get(key) ?? null);
  },
  // Not multiSet, which on iOS carries on past an entry that failed.
  async write(entries) {
    for (const [key, value] of entries) await AsyncStorage.setItem(key, value);
  },
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
};
