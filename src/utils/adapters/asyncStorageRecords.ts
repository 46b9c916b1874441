import AsyncStorage from '@react-native-async-storage/async-storage';
import type { Records } from '../ports/Records';
import { runStorageOperation } from './runStorageOperation';

export const asyncStorageRecords: Records = {
  getAll: (prefix) =>
    runStorageOperation('read', async () => {
      const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix));
      const pairs = await AsyncStorage.multiGet(keys);
      return new Map(pairs.flatMap(([key, value]) => (value === null ? [] : [[key, value]])));
    }),
  set: (key, value) => runStorageOperation('write', () => AsyncStorage.setItem(key, value)),
  remove: (key) => runStorageOperation('write', () => AsyncStorage.removeItem(key)),
};
