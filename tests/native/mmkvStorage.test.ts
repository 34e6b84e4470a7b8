import { mmkvStorage } from '@bahane/app/src/platform/storage/mmkvStorage';
import { getItem } from 'expo-secure-store';

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return { getItem: (name) => keychain.get(name), setItem: (name, key) => keychain.set(name, key) };
});

it('opens the cache at every start with the one key that it put in the keychain', () => {
  const open = jest.spyOn(globalThis, 'setupMMKVInstance');
  mmkvStorage();
  mmkvStorage();

  const keys = open.mock.calls.filter(([id]) => id === 'cache').map(([, , key]) => key);
  expect(getItem('cacheKey')).toHaveLength(16);
  expect(keys.slice(0, 2)).toEqual([getItem('cacheKey'), getItem('cacheKey')]);
});

it('reads back what was written, and null once it is cleared', () => {
  const storage = mmkvStorage();
  storage.write('draft', 'Çay mı?');
  expect(storage.read('draft')).toBe('Çay mı?');
  storage.clear();
  expect(storage.read('draft')).toBeNull();
});
