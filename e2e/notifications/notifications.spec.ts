import { chatPath } from '@bahane/domain';
import { notify } from '@bahane/functions/src/notifications';
import { addMatch } from '../../dev/seed/matching';
import { expect, setSwitches, shot, test } from '../support';
import { receivePushes } from './pushes';

test('a member allows pushes and chooses their kinds, and each push opens its screen', async ({
  stage,
  phone,
}) => {
  const ada = await stage.addMember();
  const path = chatPath((await addMatch(stage, ada, await stage.addMember())).id);
  const withBora = await addMatch(stage, ada, await stage.addMember({ displayName: 'Bora' }));
  const send = (kind, body, to = path) =>
    notify(stage.backend, [ada.id], { kind, path: to, text: () => ({ title: 'Deniz', body }) });
  const page = await phone(ada, {
    path: '/settings/notifications',
    permissions: { notifications: 'undetermined', location: 'undetermined' },
  });
  const chat = page.getByRole('textbox', { name: 'Message' });
  const tap = (name: string) => page.getByRole('button', { name, exact: true }).click();

  await expect(page.getByRole('switch', { name: 'Coffee now' })).not.toBeChecked();
  await shot(page, 'notification-settings');
  await page.getByRole('switch', { name: 'Coffee now' }).click();
  await expect(page.getByText('Notifications are off')).toBeHidden();
  await shot(page, 'notification-settings-location');
  await tap('Use my location');
  await expect(page.getByText('we need your rough location')).toBeHidden();

  const { banner } = await receivePushes(stage, page, ada);
  await send('coffeeNow', 'Out for a filter in Moda, 2 seats left');
  await expect(banner(/Out for a filter/)).toBeVisible();
  await shot(page, 'push-banner');
  await banner(/Out for a filter/).click();
  await expect(chat).toBeVisible();

  await setSwitches(page, { pushBanners: false });
  await send('message', 'I have the table by the window', chatPath(withBora.id));
  await tap('Open');
  await expect(page.getByRole('button', { name: 'View profile: Bora' })).toBeVisible();
  await tap('Back');
  await expect(page.getByRole('button', { name: 'View profile: Deniz' })).toBeVisible();

  await page.goto(`/?tapped=${path}`);
  await expect(chat).toBeVisible();
  await tap('Back');
  await expect(page.getByRole('tab', { name: 'Chats' })).toBeVisible();

  await page.goto('/chats/a%2Fmangled%20link');
  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
});
