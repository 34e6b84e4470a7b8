import { readTier } from '@bahane/functions/src/membership';
import { freeInviteLimit } from '../../dev/scenarios/matching';
import { button } from '../account/joining';
import { expect, setSwitches, shot, test } from '../support';

test('the limit opens the Paywall; only a purchase sends the invite, with no other tap', async ({
  phone,
  stage,
}) => {
  const { A, B } = await freeInviteLimit.load(stage);
  const member = { id: A.memberId };
  const invitesToSixth = async () =>
    (await stage.db.collection('invites').where('toId', '==', B.memberId).get()).size;
  const page = await phone(member);
  await expect(page.getByRole('article', { name: /Bora/ })).toBeVisible();
  await button(page, 'Invite for coffee').click();
  await expect(page.getByText('You’ve sent today’s 5 invites.')).toBeVisible();
  await shot(page, 'paywall');

  const buy = async (billing) => {
    await setSwitches(page, { billing });
    await Promise.all([page.waitForResponse('**/api'), button(page, 'Get Premium').click()]);
  };
  await buy('failure');
  await expect(page.getByText('The store didn’t answer')).toBeVisible();
  await shot(page, 'paywall-failed');
  await buy('pending');
  await expect(page.getByText('waiting for approval')).toBeVisible();
  await buy('cancel');
  await expect(button(page, 'Get Premium')).toBeEnabled();
  await expect(page.getByText('waiting for approval')).toBeHidden();
  expect(await readTier(stage.backend, member.id)).toBe('free');

  await buy('delay');
  await expect(page.getByText('Your invite is on its way to Bora.')).toBeVisible();
  expect(await invitesToSixth()).toBe(1);
});

test('a purchase that the server never heard of is caught up, by restore elsewhere and by itself', async ({
  phone,
  stage,
}) => {
  const member = await stage.addMember({ language: 'tr' });
  const tier = () => readTier(stage.backend, member.id);
  const first = await phone(member, { path: '/membership' });
  await button(first, 'Satın alımı geri yükle').click();
  await expect(first.getByText('aktif bir abonelik yok')).toBeVisible();

  await first.route('**/api', (route) =>
    route.request().postData()?.includes('redeemPurchase') ? route.abort() : route.continue(),
  );
  await button(first, 'Premium üyeliğine geç').click();
  await expect(first.getByText('Bahane’ye ulaşamadık')).toBeVisible();
  expect(await tier()).toBe('free');

  // Another phone, which shares the store account and nothing else.
  const second = await phone(member, { path: '/membership' });
  const storeAccount = await first.evaluate(() => localStorage.getItem('bahane.purchase'));
  await second.evaluate((owned) => localStorage.setItem('bahane.purchase', owned), storeAccount);
  await button(second, 'Satın alımı geri yükle').click();
  await expect(second.getByText('Üyeliğin geri yüklendi.')).toBeVisible();
  await second.close();
  await expect(button(first, 'Aboneliği yönet')).toBeVisible();

  await first.getByRole('radio', { name: /İşletme/ }).click();
  await Promise.all([
    first.waitForEvent('requestfailed', (request) => request.url().endsWith('/api')),
    button(first, 'İşletme üyeliğine geç').click(),
  ]);
  await first.unrouteAll();
  await first.reload();
  await expect.poll(tier).toBe('business');
  await shot(first, 'paywall-held');
});
