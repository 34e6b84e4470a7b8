import { DAY } from '@bahane/domain';
import { ads } from '../../dev/scenarios/ads';
import { addEvent } from '../../dev/seed/events';
import { addMatch } from '../../dev/seed/matching';
import { addVenue } from '../../dev/seed/spots';
import { button, dialog } from '../moderation/controls';
import { expect, shot, test } from '../support';

const bannerOn = (page) => page.getByRole('group', { name: 'Ad', exact: true });

test('check 11: Spots has a banner for a Free member and none for a Premium one', async ({
  scenario,
}) => {
  const { Free, Premium } = await scenario(ads);
  for (const page of [Premium, Free]) await button(page, 'Show the list').click();
  await expect(bannerOn(Free)).toContainText('Latte art for beginners');
  await shot(Free, 'ads-spots');
  await expect(Premium.getByRole('button', { name: /Rıhtım Filtre/ })).toBeVisible();
  await expect(bannerOn(Premium)).toHaveCount(0);

  // The only advertiser is in this list already, so Premium takes its place.
  await Free.getByRole('tab', { name: 'Events' }).click();
  const forPremium = button(Free, /^Ad Bahane Premium/);
  await forPremium.scrollIntoViewIfNeeded();
  await shot(Free, 'ads-premium');
  await forPremium.click();
  await expect(button(Free, 'Get Premium')).toBeVisible();
});

test('an ad can be reported, stays out of Chat, and goes with a purchase', async ({
  stage,
  phone,
}) => {
  const host = await stage.addMember({ displayName: 'Selin', tier: 'business' });
  const member = await stage.addMember();
  await addEvent(stage, host);
  const { id } = await addVenue(stage, { ownerId: host.id, featuredUntil: stage.now() + DAY });
  await addMatch(stage, member, host);
  const page = await phone(member, { path: '/events' });

  await expect(bannerOn(page)).toContainText('Kuytu Demleme');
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
  await button(dialog(page, 'Kuytu Demleme'), 'Go ad-free with Premium').click();
  await button(page, 'Get Premium').click();
  await expect(page.getByRole('button', { name: /Filter break in Moda/ })).toBeVisible();
  await expect(bannerOn(page)).toHaveCount(0);
});
