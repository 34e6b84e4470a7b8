import { capacity, earlyAccess, offlineEvents, reminderLanguage } from '../../dev/scenarios/events';
import { receivePushes } from '../notifications/pushes';
import { expect, setSwitches, shot, test } from '../support';

test('check 6: only the Premium member sees an early-access event', async ({ scenario }) => {
  const { Free, Premium } = await scenario(earlyAccess);

  await Premium.getByRole('button', { name: /New harvest cupping.*Early access/ }).click();
  await expect(Premium.getByRole('button', { name: 'Join' })).toBeEnabled();
  await shot(Premium, 'event-early-access');

  await expect(Free.getByRole('heading', { name: 'Nothing planned nearby yet' })).toBeVisible();
  await shot(Free, 'events-empty');
  await Free.goto(new URL(Premium.url()).pathname);
  await expect(Free.getByRole('heading', { name: 'This event isn’t available' })).toBeVisible();
  await expect(Free.getByText('New harvest cupping')).toHaveCount(0);
});

test('check 7: a full event says Full, and opens live when a guest leaves', async ({
  scenario,
}) => {
  const { Third, Guest } = await scenario(capacity);

  await expect(Third.getByRole('button', { name: 'Full', exact: true })).toBeDisabled();
  await shot(Third, 'event-full');
  await Third.getByRole('button', { name: 'Tell me if a seat opens' }).click();
  await expect(Third.getByRole('button', { name: 'Stop waiting for a seat' })).toBeVisible();

  await Guest.getByRole('button', { name: 'Leave' }).click();
  await Guest.getByRole('button', { name: 'Give up my seat' }).click();
  await Third.getByRole('button', { name: 'Join', exact: true }).click();
  await expect(Guest.getByRole('button', { name: 'Full', exact: true })).toBeDisabled();
});

test('check 10: one reminder arrives, in Turkish', async ({ stage, phone, runJobs }) => {
  const { memberId: id, path } = (await reminderLanguage.load(stage)).Member;
  const page = await phone({ id }, { path });
  const { banner, pushes } = await receivePushes(stage, page, { id });
  await page.getByRole('button', { name: 'Katıl', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Ayrıl', exact: true })).toBeVisible();

  await runJobs();
  await runJobs();

  await expect(banner(/Az kaldı: Moda’da filtre molası/)).toBeVisible();
  expect(await pushes()).toMatchObject([{ kind: 'reminder', path }]);
});

test('check 12: offline, saved events stay under a banner and Join is disabled', async ({
  scenario,
}) => {
  const { Member: page } = await scenario(offlineEvents);
  const card = page.getByRole('button', { name: /Ferry-side flat whites/ });
  await expect(card).toBeVisible();
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(sessionStorage)))
    .toContain('Ferry-side');

  await setSwitches(page, { offline: true });
  await page.reload();

  await expect(page.getByText('You’re offline.')).toBeVisible();
  await expect(card).toBeVisible();
  await page.getByRole('checkbox', { name: 'Now' }).click();
  await page.getByRole('button', { name: 'Clear filters' }).click();
  await card.click();
  await expect(page.getByRole('button', { name: 'Join' })).toBeDisabled();
  await shot(page, 'event-offline');

  await setSwitches(page, { offline: false });
  await expect(page.getByRole('button', { name: 'Join' })).toBeEnabled();
});
