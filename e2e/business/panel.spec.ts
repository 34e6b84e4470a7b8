import { DAY, HOUR, MINUTE, startOfIstanbulDay } from '@bahane/domain';
import { setTier } from '../../dev/seed/account';
import { addViewHistory, EVIDENCE, grantHolding } from '../../dev/seed/business';
import { inventCrowd } from '../../dev/seed/crowd/inventCrowd';
import { addEvent } from '../../dev/seed/events';
import { addCrowd } from '../../dev/seed/matching';
import { addVenue } from '../../dev/seed/spots';
import { button, checkbox, heading, textbox } from '../moderation/controls';
import { devClock, expect, setSwitches, shot, test } from '../support';

test('a claim is approved, the badge appears, and it goes when the tier lapses', async ({
  stage,
  phone,
}) => {
  const path = `/venues/${(await addVenue(stage)).id}`;
  const selin = await stage.addMember({ displayName: 'Selin', tier: 'business' });
  const visitor = await phone(await stage.addMember(), { path });
  await button(visitor, /Is this your cafe/).click();
  await expect(button(visitor, 'Get Business')).toBeVisible();
  await button(visitor, 'Close').click();

  const owner = await phone(selin, { path: '/business' });
  await expect(heading(owner, 'Put your name on the door')).toBeVisible();
  await shot(owner, 'business-empty');
  await button(owner, 'Find your business').click();
  await expect(button(owner, /Kuytu Demleme/)).toBeVisible();
  await shot(owner, 'business-find');
  await button(owner, /Kuytu Demleme/).click();
  await button(owner, 'Send claim').click();
  await expect(owner.getByText('Fill this in.')).toBeVisible();
  await textbox(owner, 'How can we tell it’s yours?').fill(EVIDENCE);
  await shot(owner, 'business-claim');
  await button(owner, 'Send claim').click();
  await expect(owner.getByText('In review', { exact: true })).toBeVisible();
  await shot(owner, 'business-waiting');

  const admin = await phone(await stage.addMember({ role: 'admin' }), { path: '/admin' });
  await admin.getByRole('radio', { name: 'Claims · 1' }).click();
  await button(admin, /Kuytu Demleme/).click();
  await expect(admin.getByText(EVIDENCE)).toBeVisible();
  await shot(admin, 'business-review');
  await button(admin, 'Approve').click();
  await expect(heading(owner, 'Last 30 days')).toBeVisible();
  await shot(owner, 'business-new');
  await expect(visitor.getByText('Featured')).toBeVisible();

  await setTier(stage.backend, selin.id, 'business', -1);
  await expect(visitor.getByText('Featured')).toBeHidden();
  await expect(heading(owner, 'This comes with Business')).toBeVisible();
  await shot(owner, 'business-lapsed');
});

test('views, joins and recommendations made in the app fall on their İstanbul day', async ({
  stage,
  phone,
}) => {
  const midnight = startOfIstanbulDay(stage.now()) + DAY;
  devClock.setTo(midnight - 30 * MINUTE);
  const selin = await stage.addMember({ displayName: 'Selin', tier: 'business' });
  const { id: venueId, position } = await addVenue(stage);
  await grantHolding(stage, selin, { kind: 'venue', id: venueId });
  await addEvent(stage, selin, { place: { venueId, name: '', position } });
  const daysViewed = async () =>
    (await stage.db.collection('visitors').get()).docs[0]?.get('days').length;

  const page = await phone(await stage.addMember(), { path: `/venues/${venueId}` });
  await checkbox(page, 'Recommend').click();
  await expect(page.getByText('1 recommendation', { exact: true })).toBeVisible();
  await expect.poll(daysViewed).toBe(1);
  // Still the same day in UTC.
  devClock.setTo(midnight + HOUR);
  await page.reload();
  await expect.poll(daysViewed).toBe(2);
  await button(page, /Filter break in Moda/).click();
  await button(page, 'Join').click();
  await expect(button(page, /^Leave/)).toBeVisible();

  const owner = await phone(selin, { path: '/business' });
  const expectDay = async (day, counts) => {
    for (const [metric, count] of Object.entries(counts)) {
      await owner.getByRole('tab', { name: metric }).click();
      await expect(owner.getByRole('status', { name: 'Chosen day' })).toHaveText(day + count);
    }
  };
  await expectDay('Today', { Views: '1 view', Joins: '1 join', Recommends: '0 recommendations' });
  const chart = owner.getByRole('img', { name: /by day/ });
  const { width } = await chart.boundingBox();
  await chart.click({ position: { x: (width * 28.5) / 30, y: 60 } });
  await expectDay('Yesterday', {
    Views: '1 view',
    Joins: '0 joins',
    Recommends: '1 recommendation',
  });
});

test('a busy cafe’s panel shows its trend and its customers, offline too', async ({
  stage,
  phone,
}) => {
  const selin = await stage.addMember({ tier: 'business', language: 'tr' });
  const { id } = await addVenue(stage, { name: 'Yeldeğirmeni Üçüncü Dalga Demleme Evi' });
  await grantHolding(stage, selin, { kind: 'venue', id });
  await addViewHistory(
    stage,
    { kind: 'venue', id },
    await addCrowd(stage, inventCrowd(120, stage.now())),
  );

  const page = await phone(selin, { path: '/business' });
  await expect(page.getByRole('tab', { name: /Ziyaret.*arttı/ })).toBeVisible();
  await shot(page, 'business-panel');
  await page.getByText(/Günde bir kez güncellenir\./).scrollIntoViewIfNeeded();
  await shot(page, 'business-insights');
  await setSwitches(page, { offline: true });
  await page.reload();
  await expect(page.getByRole('group', { name: 'Nasıl demliyorlar' })).toContainText('Espresso');
});
