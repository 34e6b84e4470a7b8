import type { Device } from '@bahane/app/src/core/runtime';
import { setSwitches } from './switches';

/** What stands for the phone's share sheet and its settings. */
export const browserSystem: Pick<Device, 'share' | 'shareFile' | 'openSettings'> = {
  share: (text) => navigator.clipboard.writeText(text),

  async shareFile({ name, mimeType, write }) {
    const parts: string[] = [];
    await write((text) => parts.push(text));
    const href = URL.createObjectURL(new Blob(parts, { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
  },

  openSettings() {
    setSwitches({
      permissions: { location: 'granted', camera: 'granted', notifications: 'granted' },
    });
    return Promise.resolve();
  },
};
