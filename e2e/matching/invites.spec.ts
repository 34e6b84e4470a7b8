import { INVITE_LIFETIME, matchingOperations } from '@bahane/domain';
import { addCrowd } from '../../dev/seed/matching';
import { expect, shot, test } from '../support';
import { button, LONG_NAME, NEIGHBOURS, VIEWER } from './deck';

test('invites arrive live, expire, and are declined quietly or accepted into a chat', async ({
  stage,
  phone,
}) => {
  const viewer = await stage.addMember(VIEWER);
  const [defne, kerem, ipek, sehrazat, mert, oya] = await addCrowd(stage, NEIGHBOURS);
  const invite = async (from: { id: string }, to: { id: string }, message?: string) => {
    await stage.call(from, matchingOperations.sendInvite, { memberId: to.id, message });
    const { docs } = await stage.db
      .collection('invites')
      .where('fromId', '==', from.id)
      .where('toId', '==', to.id)
      .get();
    return docs[0].ref;
  };
  await (await invite(ipek, viewer)).update({ createdAt: stage.now() - INVITE_LIFETIME });

  const page = await phone(viewer, { path: '/invites' });
  const row = (name: string) => page.getByRole('group', { name });
  await expect(page.getByRole('heading', { name: 'No invites waiting' })).toBeVisible();
  await shot(page, 'invites-empty');

  await invite(sehrazat, viewer);
  await invite(defne, viewer, 'I have a washed Guji that needs a second opinion.');
  await expect(row('Defne')).toContainText('63% match · 7 days left');
  await shot(page, 'invites-received');
  await row(LONG_NAME).getByRole('button', { name: 'Decline' }).click();
  await expect(row(LONG_NAME)).toBeHidden();

  await test.step('the sender sees an answer as it comes, and a decline only as closed', async () => {
    await page.getByRole('tab', { name: 'Sent' }).click();
    await invite(viewer, kerem, 'Upright or inverted?');
    await stage.call(mert, matchingOperations.declineInvite, {
      inviteId: (await invite(viewer, mert)).id,
    });
    await stage.call(oya, matchingOperations.acceptInvite, {
      inviteId: (await invite(viewer, oya)).id,
    });
    await expect(row('Kerem')).toContainText('Waiting');
    await expect(row('Mert')).toContainText('Closed');
    await expect(row('Oya')).toContainText('Accepted');
    await shot(page, 'invites-sent');
  });

  await page.getByRole('tab', { name: 'Received' }).click();
  await button(page, /^Defne/).click();
  await expect(page.getByRole('heading', { name: 'Why 63%?' })).toBeVisible();
  await shot(page, 'member');
  await button(page, 'Accept').click();
  await expect(page.getByText('You matched with Defne')).toBeVisible();
});
