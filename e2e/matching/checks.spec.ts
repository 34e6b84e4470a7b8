import { FREE_INVITES_PER_DAY } from '@bahane/domain';
import { freeInviteLimit, mutualInvite, score } from '../../dev/scenarios/matching';
import { expect, shot, test } from '../support';
import { button, expectOnTop, swipeCard, topCard } from './deck';

test('check 2: Score', async ({ scenario }) => {
  const { A } = await scenario(score);
  await expectOnTop(A, 'Bora');
  await expect(topCard(A)).toContainText('55%');

  await button(A, '55% match. See why').click();
  const why = A.getByRole('dialog', { name: 'Why 55%?' });
  await expect(why.getByRole('group')).toHaveText([
    /25 of 50Pour over/,
    /30 of 30Fruity/,
    /mood0 of 20/,
  ]);
  await shot(A, 'discover-score');
});

test('check 3: Free invite limit', async ({ scenario, stage }) => {
  const { A } = await scenario(freeInviteLimit);
  const paywall = A.getByText('You’ve sent today’s 5 invites.');
  await expectOnTop(A, 'Bora');
  await expect(A.getByText('0 invites ·')).toBeVisible();

  await button(A, 'Invite for coffee').click();
  await expect(paywall).toBeVisible();
  await button(A, 'Close').click();
  await expectOnTop(A, 'Bora');

  await swipeCard(A, 150);
  await expect(paywall).toBeVisible();
  expect((await stage.db.collection('invites').get()).size).toBe(FREE_INVITES_PER_DAY);
});

test('check 4: Mutual invite', async ({ scenario, stage }) => {
  const { A, B } = await scenario(mutualInvite);
  await B.getByRole('tab', { name: 'Chats' }).click();
  await expect(topCard(A)).toContainText('Invited you');

  await button(A, 'Invite for coffee').click();
  await expect(A.getByText('You and Bora both want that coffee.')).toBeVisible();
  await shot(A, 'match-moment');
  await button(A, 'Say hello').click();
  await expect(A.getByText('You matched with Bora')).toBeVisible();

  await button(B, /^Ada/).click();
  await expect(B.getByText('You matched with Ada')).toBeVisible();
  expect((await stage.db.collection('matches').get()).size).toBe(1);
});
