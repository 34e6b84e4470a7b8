import { accountOperations } from '@bahane/domain';
import { countBy } from 'es-toolkit';
import { expect, it } from 'vitest';
import { addCrowd, addMatch } from '../../../dev/seed/matching';
import { outcomeOf } from '../../support/stage';
import { alike, idsOf, useMatching } from './support';

const MIDNIGHT = Date.parse('2027-01-07T21:00:00Z');

const { stage, all, deal, deckOf, invite, open, skip, swipeThrough, usageOf } = useMatching();
const tally = async (calls) => countBy(await Promise.all(calls.map(outcomeOf)), String);
const spend = ({ id }, spent) =>
  stage.db.doc(`usage/${id}`).set({
    userId: id,
    date: '2027-01-07',
    invitesSent: 0,
    profilesSeen: 0,
    seenIds: [],
    dealtIds: [],
    ...spent,
  });

it('keeps at most three cards behind the top one, and charges nothing for dealing them again', async () => {
  const [ada] = await addCrowd(stage, alike(12));
  const [first, retry] = await Promise.all([deal(ada), deal(ada)]);
  expect(first).toMatchObject({ cards: { length: 4 }, reserve: 26, end: null });
  expect(retry).toEqual(first);
  expect(await deckOf(ada, { holding: idsOf(first.cards) })).toEqual([]);
  expect(await usageOf(ada)).toMatchObject({ profilesSeen: 4 });

  const [top, ...holding] = idsOf(first.cards);
  expect(await deal(ada, { swiped: [top], holding })).toMatchObject({
    cards: { length: 1 },
    reserve: 25,
  });
});

it('deals a Free member 30 profiles, and more at midnight in İstanbul', async () => {
  const [ada] = await addCrowd(stage, alike(40));
  stage.clock.set(MIDNIGHT - 1);
  expect(await swipeThrough(ada)).toMatchObject({ cards: { length: 30 }, end: 'limit' });
  expect(await deal(ada)).toMatchObject({ cards: [], reserve: 0, end: 'limit' });
  stage.clock.set(MIDNIGHT);
  expect(await deal(ada)).toMatchObject({ cards: { length: 4 }, reserve: 26 });
  expect(await usageOf(ada)).toMatchObject({ date: '2027-01-08', profilesSeen: 4 });
});

it('still deals the paid cards that a new mood pushed out of the hand, at the limit too', async () => {
  const [ada] = await addCrowd(stage, alike(5));
  const chatty = await addCrowd(
    stage,
    alike(4, { tasteNotes: ['fruity', 'floral'], mood: 'chatty', moodSetAt: stage.now() }),
  );
  await spend(ada, { profilesSeen: 22 });
  const firstHand = await deckOf(ada);
  await stage.call(ada, accountOperations.setMood, { mood: 'chatty' });

  const second = await deal(ada);
  expect(idsOf(second.cards).sort()).toEqual(idsOf(chatty).sort());
  expect(second).toMatchObject({ reserve: 4, end: null });
  await skip(ada, second.cards);
  expect(await deckOf(ada)).toEqual(firstHand);
  expect(await usageOf(ada)).toMatchObject({ profilesSeen: 30 });
});

it('never passes 30 profiles when cards are opened at once', async () => {
  const [ada, ...others] = await addCrowd(stage, alike(9));
  await spend(ada, { profilesSeen: 27 });
  expect(await tally(others.map((other) => open(ada, other)))).toEqual({
    ok: 3,
    'profile-limit': 5,
  });
});

it('charges for a stranger’s card once a day, and never for a match or someone who invited you', async () => {
  const [ada, stranger, match, admirer] = await addCrowd(stage, alike(4));
  const { id: matchId } = await addMatch(stage, ada, match);
  await invite(admirer, ada);
  await spend(ada, { profilesSeen: 29 });
  expect(await open(ada, stranger)).toMatchObject({
    relation: { kind: 'stranger' },
    wasCharged: true,
  });
  expect(await open(ada, stranger)).toMatchObject({ wasCharged: false });
  expect(await open(ada, match)).toMatchObject({
    relation: { kind: 'matched', matchId },
    wasCharged: false,
  });
  expect(await open(ada, admirer)).toMatchObject({
    relation: { kind: 'invitedYou' },
    wasCharged: false,
  });
});

it('creates exactly 5 of 20 invites that a Free member sends at once, and more at midnight', async () => {
  const [ada, late, ...others] = await addCrowd(stage, alike(22));
  stage.clock.set(MIDNIGHT - 1);
  expect(await tally(others.map((other) => invite(ada, other)))).toEqual({
    ok: 5,
    'invite-limit': 15,
  });
  expect(await all('invites')).toHaveLength(5);
  stage.clock.set(MIDNIGHT);
  expect(await outcomeOf(invite(ada, late))).toBe('ok');
});

it('matches by inviting back even at the limit, and uses no allowance for it', async () => {
  const [ada, bora] = await addCrowd(stage, alike(2));
  await spend(ada, { invitesSent: 5 });
  await invite(bora, ada);
  expect(await invite(ada, bora)).toEqual({ matchId: expect.any(String) });
  expect(await usageOf(ada)).toMatchObject({ invitesSent: 5 });
});

it.each(['premium', 'business'])('sets no daily limit for %s', async (tier) => {
  const ada = await stage.addMember({ tier });
  const [bora] = await addCrowd(stage, alike(12));
  await spend(ada, { invitesSent: 5, profilesSeen: 30 });
  expect(await deal(ada)).toMatchObject({ cards: { length: 10 }, reserve: null });
  expect(await tally([invite(ada, bora), open(ada, bora)])).toEqual({ ok: 2 });
});
