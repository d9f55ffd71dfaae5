import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage } from '@/core/services/app-services';

export function createMmkvStorage(): KeyValueStorage {
  const mmkv = createMMKV();
  return {
    getString: (key) => mmkv.getString(key),
    setString: (key, value) => mmkv.set(key, value),
  };
}
