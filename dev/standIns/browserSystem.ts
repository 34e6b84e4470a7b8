import type { Device } from '@bahane/app/src/core/runtime';
import { setSwitches } from './switches';

/** What stands for the phone's share sheet and its settings. */
export const browserSystem: Pick<Device, 'share' | 'shareFile' | 'openSettings'> = {
  share: (text) => navigator.clipboard.writeText(text),

  shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    return Promise.resolve();
  },

  openSettings() {
    setSwitches({
      permissions: { location: 'granted', camera: 'granted', notifications: 'granted' },
    });
    return Promise.resolve();
  },
};
