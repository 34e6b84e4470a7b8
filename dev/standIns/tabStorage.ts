import type { DeviceStorage } from '@bahane/app/src/core/runtime';

const PREFIX = 'bahane.cache.';

/** Session storage survives a reload and is not shared, so two tabs can be two phones. */
export const tabStorage: DeviceStorage = {
  read: (key) => sessionStorage.getItem(PREFIX + key),
  write: (key, value) => sessionStorage.setItem(PREFIX + key, value),
  clear() {
    const keys = Object.keys(sessionStorage).filter((key) => key.startsWith(PREFIX));
    for (const key of keys) sessionStorage.removeItem(key);
  },
};
