import { getRandomBytes } from 'expo-crypto';
import { AFTER_FIRST_UNLOCK, getItem, setItem } from 'expo-secure-store';
import { MMKVLoader } from 'react-native-mmkv-storage';
import type { DeviceStorage } from '../../core/runtime';

const KEY_NAME = 'cacheKey';
// MMKV uses the first 16 characters of a key, which is 12 bytes in base64.
const KEY_BYTES = 12;

/** MMKV would make its own key with Math.random. */
function encryptionKey(): string {
  const saved = getItem(KEY_NAME);
  if (saved) return saved;
  const key = btoa(String.fromCharCode(...getRandomBytes(KEY_BYTES)));
  setItem(KEY_NAME, key, { keychainAccessible: AFTER_FIRST_UNLOCK });
  return key;
}

export function mmkvStorage(): DeviceStorage {
  const mmkv = new MMKVLoader()
    .withInstanceID('cache')
    .withEncryption()
    .encryptWithCustomKey(encryptionKey())
    .initialize();
  return {
    read: (key) => mmkv.getString(key) ?? null,
    write: (key, value) => mmkv.setString(key, value),
    clear: () => mmkv.clearStore(),
  };
}
