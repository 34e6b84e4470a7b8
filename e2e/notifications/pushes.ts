import { devicesOf } from '@bahane/functions/src/notifications/collections';
import { readAll } from '@bahane/functions/src/runtime';
import type { Page } from '@playwright/test';
import { pushesSentTo } from '../../dev/seed/notifications';
import type { Stage } from '../../dev/seed/stage';
import { expect, setSwitches } from '../support';

/** Waits until a member's open phone can be sent pushes, and has it show them as banners. */
export async function receivePushes(stage: Stage, page: Page, member: { id: string }) {
  const devices = () => readAll(devicesOf(stage.db, member.id));
  await setSwitches(page, { pushBanners: true });
  await expect.poll(devices).toHaveLength(1);
  const [{ token }] = await devices();
  return {
    pushes: () => pushesSentTo(stage, token),
    banner: (name: string | RegExp) =>
      page.getByRole('region', { name: 'Phone notifications' }).getByRole('button', { name }),
  };
}
