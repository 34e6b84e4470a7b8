import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import {
  getReactNativePersistence,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';

// The React Native build exports it, but the package's default typings leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(storage: ReactNativeAsyncStorage): Persistence;
}

// Firebase's keys hold colons and brackets, which the secure store refuses.
const allowed = (key: string) => key.replace(/[^\w.-]/g, '_');

export const keychainPersistence = getReactNativePersistence({
  getItem: (key) => getItemAsync(allowed(key)),
  setItem: (key, value) => setItemAsync(allowed(key), value),
  removeItem: (key) => deleteItemAsync(allowed(key)),
});
