import type { Locator } from '@bahane/app/src/core/places';
import { askPermission, readSwitches } from './switches';

export const switchedLocator: Locator = {
  permission: () => Promise.resolve(readSwitches().permissions.location),
  ask: () => Promise.resolve(askPermission('location')),
  position: () =>
    new Promise((resolve) => {
      const { position } = readSwitches();
      if (position) resolve(position);
    }),
};
