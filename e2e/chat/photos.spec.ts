import { chatPath } from '@bahane/domain';
import { addEvent } from '../../dev/seed/events';
import { addMatch } from '../../dev/seed/matching';
import { expect, shot, test } from '../support';
import { button } from './chatScreen';

test('a Premium member sends a plan and a photo, which a Free member can open, and answer in kind after buying', async ({
  stage,
  phone,
}) => {
  const [kerem, elif] = [
    await stage.addMember({ displayName: 'Kerem', tier: 'premium' }),
    await stage.addMember(),
  ];
  const match = await addMatch(stage, kerem, elif);
  await addEvent(stage, kerem, { title: 'Saturday filter in Moda', matchIds: [match.id] });
  const path = chatPath(match.id);
  const [premium, free] = [await phone(kerem, { path }), await phone(elif, { path })];

  premium.once('filechooser', (chooser) => chooser.setFiles('app/assets/icon.png'));
  await button(premium, 'Add a photo').click();
  await expect(button(premium, 'Send photo')).toBeInViewport();
  await shot(premium, 'chat-photo-confirm');
  await premium.route('**/api', async (route) => {
    if (!route.request().postData()?.includes('sendPhoto')) return route.fallback();
    await expect(button(premium, /Uploading \d+ KB/)).toBeVisible();
    return route.abort();
  });
  await button(premium, 'Send photo').click();
  await expect(button(premium, 'Not sent — retry')).toBeVisible();
  await premium.unrouteAll();
  await button(premium, 'Not sent — retry').click();

  const blurred = button(free, 'Kerem: Show photo');
  await expect(blurred).toBeVisible();
  await expect(button(free, /Saturday filter in Moda/)).toBeVisible();
  await shot(premium, 'chat-photo-sent');
  await shot(free, 'chat-photo-blurred');
  await blurred.click();
  await button(free, 'Kerem: Photo').click();
  await expect(free.getByRole('img', { name: 'Photo' })).toBeVisible();
  await shot(free, 'chat-photo');

  await button(free, 'Close').click();
  await button(free, 'Add a photo').click();
  await expect(free).toHaveURL(/reason=photos/);
  await Promise.all([free.waitForEvent('filechooser'), button(free, 'Get Premium').click()]);
});
