import {createAsyncStorage} from '@react-native-async-storage/async-storage';
import type {KeyValueStorage} from '../deviceServices';

export function createStorage(): KeyValueStorage {
  const storage = createAsyncStorage('potli');
  return {
    getAllItems: async () => storage.getMany(await storage.getAllKeys()),
    setItem: (key, value) => storage.setItem(key, value),
    removeItems: keys => storage.removeMany(keys),
  };
}
