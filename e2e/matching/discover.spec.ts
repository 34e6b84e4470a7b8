import {
  accountOperations,
  FREE_PROFILES_PER_DAY,
  matchingOperations,
  safetyOperations,
} from '@bahane/domain';
import { range } from 'es-toolkit';
import { devStack, functionsUrlOf } from '../../dev/addresses';
import { addCrowd } from '../../dev/seed/matching';
import { expect, setSwitches, shot, test } from '../support';
import {
  button,
  expectOnTop,
  LONG_NAME,
  NEIGHBOURS,
  pullCard,
  swipeCard,
  topCard,
  VIEWER,
} from './deck';

test('drags and buttons go through the deck, best first, and miss nobody', async ({
  stage,
  phone,
}) => {
  await addCrowd(stage, NEIGHBOURS);
  const page = await phone(await stage.addMember(VIEWER), { motion: true });
  await expectOnTop(page, 'Defne');
  await expect(page.getByText('5 invites · 30 profiles left')).toBeVisible();
  await shot(page, 'discover');

  await test.step('a short drag springs back; a long one skips, and can be undone', async () => {
    await swipeCard(page, -40);
    await expectOnTop(page, 'Defne');
    await swipeCard(page, -150);
    await expectOnTop(page, 'Kerem');
    await expect(page.getByText('5 invites · 29 profiles left')).toBeVisible();
    await button(page, 'Undo the last skip').click();
    await expectOnTop(page, 'Defne');
  });

  await test.step('a drag to the right stamps the card and invites', async () => {
    await pullCard(page, 150);
    await expect(topCard(page).getByText('COFFEE?').locator('..')).toHaveCSS('opacity', '1');
    await page.mouse.up();
    await expectOnTop(page, 'Kerem');
    await expect(page.getByText('4 invites · 29 profiles left')).toBeVisible();
  });

  await test.step('a note is checked, and outlives its sheet', async () => {
    await button(page, 'Add a note').click();
    await page.getByLabel('Your note').fill('a'.repeat(141));
    await button(page, 'Send invite').click();
    await expect(page.getByText('Use at most 140 characters.')).toBeVisible();
    await page.getByLabel('Your note').fill('Moda on Saturday?');
    await button(page, 'Close').click();
    await expect(page.getByRole('dialog')).toBeHidden();
    await button(page, 'Add a note').click();
    await expect(page.getByLabel('Your note')).toHaveValue('Moda on Saturday?');
    await shot(page, 'discover-note');
    await button(page, 'Send invite').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  });

  await test.step('later pages join the deck until the city runs out', async () => {
    for (const name of ['İpek', LONG_NAME, 'Mert', 'Oya']) {
      await expectOnTop(page, name);
      if (name === LONG_NAME) await shot(page, 'discover-long');
      await button(page, 'Skip').click();
    }
    await expect(page.getByRole('heading', { name: 'Nobody new in İstanbul yet' })).toBeVisible();
    await shot(page, 'discover-nobody');
    await button(page, 'Tell me when someone joins').click();
    await expect(page.getByText('We’ll tell you when someone joins.')).toBeVisible();
  });

  await button(page, 'Invites').click();
  await page.getByRole('tab', { name: 'Sent' }).click();
  await expect(page.getByRole('group', { name: 'Kerem' })).toContainText('Moda on Saturday?');
  await expect(page.getByRole('group', { name: 'Defne' })).toContainText('Waiting');
});

test('cards in hand go stale gently, and last through a lost connection', async ({
  stage,
  phone,
}) => {
  const [defne, kerem] = await addCrowd(stage, [
    ...NEIGHBOURS,
    { displayName: 'Umut', methods: ['pourOver', 'espresso'], tasteNotes: [] },
    { displayName: 'Zehra', methods: ['espresso'] },
  ]);
  const viewer = await stage.addMember(VIEWER);
  const page = await phone(viewer, { permissions: { location: 'denied' } });
  await expectOnTop(page, 'Defne');

  await test.step('an invite to someone who has since blocked or paused costs nothing', async () => {
    await stage.call(defne, safetyOperations.blockMember, { memberId: viewer.id });
    await stage.call(kerem, accountOperations.editProfile, { paused: true });
    for (const next of ['Kerem', 'İpek']) {
      await button(page, 'Invite for coffee').click();
      await expect(page.getByText('They aren’t available right now.')).toBeVisible();
      await expectOnTop(page, next);
    }
  });

  await test.step('a block from the card removes it', async () => {
    await button(page, 'More about İpek').click();
    await button(page, 'Block').click();
    await page
      .getByRole('dialog', { name: 'Block İpek?' })
      .getByRole('button', { name: 'Block' })
      .click();
    await expectOnTop(page, LONG_NAME);
    await expect(page.getByText('5 invites ·')).toBeVisible();
  });

  await test.step('an invite that does not get through says so and brings the card back', async () => {
    await page.route(`${functionsUrlOf(devStack())}/**`, (route) => route.abort());
    await button(page, 'Invite for coffee').click();
    await expect(page.getByText('We couldn’t reach Bahane.')).toBeVisible();
    await expectOnTop(page, LONG_NAME);
  });

  await test.step('offline, saved cards show and skip, and inviting waits', async () => {
    await setSwitches(page, { offline: true });
    await page.unrouteAll();
    await page.reload();
    await expectOnTop(page, LONG_NAME);
    await expect(button(page, 'Invite for coffee')).toBeDisabled();
    await button(page, 'Skip').click();
    await expectOnTop(page, 'Mert');
    await shot(page, 'discover-offline');
    await button(page, 'Skip').click();
  });

  await test.step('back online, the next page arrives behind the last cards', async () => {
    await setSwitches(page, { offline: false });
    for (const name of ['Umut', 'Zehra']) {
      await expectOnTop(page, name);
      await button(page, 'Skip').click();
    }
    await expectOnTop(page, 'Oya');
  });
});

test('a mood takes one tap, and filters narrow the deck by tier', async ({ stage, phone }) => {
  await addCrowd(stage, [
    ...NEIGHBOURS,
    { ...VIEWER, displayName: 'Lale', tasteNotes: [], mood: 'chatty', moodSetAt: stage.now() },
  ]);
  const page = await phone(await stage.addMember({ ...VIEWER, hidden: true }));
  const filters = page.getByRole('dialog', { name: 'Filters' });
  await expectOnTop(page, 'Defne');
  await expect(page.getByText('Hidden mode')).toBeVisible();

  await page.getByRole('radio', { name: 'Chatty' }).click();
  await expectOnTop(page, 'Lale');
  await expect(topCard(page)).toContainText('70%');
  await expect(topCard(page)).toContainText('Chatty, like you');
  await shot(page, 'discover-mood');

  await button(page, 'Filters').click();
  await filters.getByRole('switch', { name: 'Baristas only' }).click();
  await filters.getByRole('radio', { name: 'Focused' }).click();
  await shot(page, 'discover-filters');
  await button(page, 'Show people').click();
  await expect(page.getByRole('heading', { name: 'Nobody fits these filters' })).toBeVisible();
  await shot(page, 'discover-filtered-out');
  await button(page, 'Clear filters').click();
  await expectOnTop(page, 'Lale');

  await button(page, 'Filters').click();
  await filters.getByRole('checkbox', { name: 'Espresso, with Premium' }).click();
  await button(page, 'Get Premium').click();
  await expect(filters.getByRole('checkbox', { name: 'Espresso', exact: true })).toBeChecked();
  await button(page, 'Show people').click();
  await expectOnTop(page, LONG_NAME);
  await expect(page.getByText('profiles left')).toBeHidden();
});

test('in Turkish, a paused member resumes and meets the upsell at the last profile', async ({
  stage,
  phone,
}) => {
  const viewer = await stage.addMember({ ...VIEWER, language: 'tr' });
  const seenElsewhere = await addCrowd(
    stage,
    range(FREE_PROFILES_PER_DAY - 1).map(() => ({ cityId: '35' })),
  );
  for (const { id } of seenElsewhere)
    await stage.call(viewer, matchingOperations.openCard, { memberId: id });
  await stage.call(viewer, accountOperations.editProfile, { paused: true });
  await addCrowd(stage, NEIGHBOURS);

  const page = await phone(viewer, { permissions: { location: 'denied' } });
  await expect(page.getByRole('heading', { name: 'Profilin molada' })).toBeVisible();
  await shot(page, 'discover-paused-tr');
  await button(page, 'Profilimi yeniden aç').click();
  await expectOnTop(page, 'Defne');
  await expect(topCard(page)).toContainText('Şehir merkezine');
  await expect(page.getByText('5 davet · 1 profil kaldı')).toBeVisible();
  await shot(page, 'discover-tr');

  await button(page, 'Geç').click();
  await expect(page.getByText('5 davet · 0 profil kaldı')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Bugünlük bu kadar' })).toBeVisible();
  await shot(page, 'discover-limit-tr');
  await button(page, 'Premium ile devam et').click();
  await expect(page).toHaveURL(/membership/);
});
