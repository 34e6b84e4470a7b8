import { DAY, HOUR } from '@bahane/domain';
import { ads } from '../../dev/scenarios/ads';
import { addCatalogue } from '../../dev/seed/catalogue';
import { addEvent } from '../../dev/seed/events';
import { addMatch } from '../../dev/seed/matching';
import { button, dialog } from '../moderation/controls';
import { expect, shot, test } from '../support';

const bannerOn = (page, name = 'Ad') => page.getByRole('group', { name, exact: true });

test('check 11: Spots has a banner for a Free member and none for a Premium one', async ({
  scenario,
}) => {
  const { Free, Premium } = await scenario(ads);
  for (const page of [Premium, Free]) await button(page, 'Show the list').click();
  await expect(bannerOn(Free)).toContainText('Rıhtım Filtre');
  await shot(Free, 'ads-spots');
  await expect(Premium.getByRole('button', { name: /Rıhtım Filtre.*Featured/ })).toBeVisible();
  await expect(bannerOn(Premium)).toHaveCount(0);
});

test('an ad can be reported, stays out of Chat, and goes with a purchase', async ({
  stage,
  phone,
}) => {
  const host = await stage.addMember({ displayName: 'Selin', tier: 'business' });
  const member = await stage.addMember();
  const time = { startsAt: stage.now() + 2 * DAY, endsAt: stage.now() + 2 * DAY + HOUR };
  await addEvent(stage, host);
  const { id } = await addEvent(stage, host, {
    title: 'Latte art for beginners',
    type: 'workshop',
    time,
  });
  await addMatch(stage, member, host);
  const page = await phone(member, { path: '/events' });

  await expect(bannerOn(page)).toContainText('Latte art for beginners');
  await shot(page, 'ads-events');
  await button(page, 'About this ad').click();
  await page.getByRole('button', { name: /^Report/ }).click();
  await page.getByRole('radio', { name: /Spam/ }).click();
  await page.getByRole('button', { name: /^Send/ }).click();
  const reported = stage.db.collection('reports').where('targetId', '==', id);
  await expect.poll(async () => (await reported.get()).size).toBe(1);

  await page.reload();
  await page.getByRole('tab', { name: /Chats/ }).click();
  await page.getByRole('button', { name: /Selin/ }).first().click();
  await expect(page.getByRole('textbox')).toBeVisible();
  await expect(bannerOn(page)).toHaveCount(0);

  await button(page, 'Back').click();
  await page.getByRole('tab', { name: /Events/ }).click();
  await button(page, 'About this ad').click();
  await button(dialog(page, 'Latte art for beginners'), 'Go ad-free with Premium').click();
  await button(page, 'Get Premium').click();
  await expect(page.getByRole('button', { name: /Filter break in Moda/ })).toBeVisible();
  await expect(bannerOn(page)).toHaveCount(0);
});

test('a city with no advertiser gets the Premium banner', async ({ stage, phone }) => {
  await addCatalogue(stage);
  const page = await phone(await stage.addMember({ language: 'tr' }), { path: '/origins' });
  await page.getByRole('radio', { name: 'Kahveler' }).click();
  await expect(bannerOn(page, 'Reklam')).toContainText('Bahane Premium');
  await shot(page, 'ads-premium');
  await bannerOn(page, 'Reklam').getByRole('button').click();
  await expect(page.getByText('Sade kahve, reklamsız.')).toBeVisible();
});
