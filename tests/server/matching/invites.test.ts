import { accountOperations, DAY, matchingOperations, safetyOperations } from '@bahane/domain';
import { chunk, omit } from 'es-toolkit';
import { expect, it } from 'vitest';
import { addCrowd } from '../../../dev/seed/matching';
import { addPhone } from '../../../dev/seed/notifications';
import { outcomeOf } from '../../support/stage';
import { alike, useMatching } from './support';

const { stage, accept, adaAndBora, all, deckOf, decline, invite, open, pendingInvite, usageOf } =
  useMatching();

it('sends one invite, one charge and one push in the recipient’s language, however often it is repeated', async () => {
  const [ada, bora] = await adaAndBora({}, { language: 'tr' });
  const phone = await addPhone(stage, bora);
  await Promise.all(alike(3).map(() => invite(ada, bora, '  Bir   kahve? ')));
  expect(await invite(ada, bora, 'Bir kahve?')).toEqual({ matchId: null });
  expect(await invite(ada, bora, 'İki kahve?')).toEqual({ matchId: null, keptFirstNote: true });
  expect(await all('invites')).toMatchObject([
    { status: 'pending', message: 'Bir kahve?', score: 80 },
  ]);
  expect(await usageOf(ada)).toMatchObject({ invitesSent: 1 });
  expect(await phone.pushes()).toEqual([
    {
      kind: 'invite',
      path: '/invites',
      title: 'Ada seni kahveye davet ediyor',
      body: 'Bir kahve?',
    },
  ]);
  expect(await deckOf(ada)).toEqual([]);
  expect(await deckOf(bora)).toEqual([ada.id]);
});

it('refuses a note that is too long or abusive, and takes a blank one as none', async () => {
  const [ada, bora] = await adaAndBora();
  expect(await outcomeOf(invite(ada, bora, 'a'.repeat(141)))).toBe('invalid-input');
  expect(await outcomeOf(invite(ada, bora, 'siktir'))).toBe('invalid-input');
  expect(await pendingInvite(ada, bora, '  ')).toMatchObject({ message: null });
});

it('makes one Match when an invite is accepted twice, and only by its recipient', async () => {
  const [ada, bora] = await adaAndBora();
  const phone = await addPhone(stage, ada);
  const sent = await pendingInvite(ada, bora);
  expect(await outcomeOf(accept(ada, sent))).toBe('invite-closed');
  const [{ matchId }, again] = await Promise.all([accept(bora, sent), accept(bora, sent)]);
  expect(again).toEqual({ matchId });
  expect(await all('matches')).toMatchObject([
    { id: matchId, status: 'active', score: { total: 80 } },
  ]);
  expect(await all('invites')).toMatchObject([{ status: 'accepted', matchId }]);
  expect(await phone.pushes()).toMatchObject([
    { title: 'Bora accepted your invite', path: `/chats/${matchId}` },
  ]);
  expect([await deckOf(ada), await deckOf(bora)]).toEqual([[], []]);
});

it('makes exactly 20 matches when 20 pairs invite each other at once, and keeps both notes', async () => {
  const couples = chunk(await addCrowd(stage, alike(40)), 2);
  await Promise.all(couples.flatMap(([a, b]) => [invite(a, b, 'Selam'), invite(b, a, 'Merhaba')]));
  const matches = await all('matches');
  expect(matches).toMatchObject(alike(20, { status: 'active', notes: { length: 2 } }));
  expect(new Set(matches.flatMap(({ memberIds }) => memberIds)).size).toBe(40);
  expect(await all('invites')).toMatchObject(alike(20, { status: 'accepted' }));
});

it('leaves a declined invite just as an expired one, and sends no push', async () => {
  const [ada, bora, cem] = await addCrowd(stage, alike(3));
  const phone = await addPhone(stage, ada);
  await invite(ada, cem);
  await decline(bora, await pendingInvite(ada, bora));
  stage.clock.advance(7 * DAY);
  await stage.runJobs();
  const [one, other] = (await all('invites')).map((each) => omit(each, ['id', 'to', 'toId']));
  expect(one).toEqual({ ...other, status: 'closed' });
  expect(other.status).toBe('closed');
  expect(await phone.pushes()).toEqual([]);
});

it('keeps a declined sender away for 30 days, at no charge', async () => {
  const [ada, bora] = await adaAndBora();
  await decline(bora, await pendingInvite(ada, bora));
  expect(await deckOf(ada)).toEqual([]);
  stage.clock.advance(30 * DAY - 1);
  expect(await outcomeOf(invite(ada, bora))).toBe('member-unavailable');
  expect(await usageOf(ada)).toMatchObject({ date: '2027-01-07', invitesSent: 1 });
  stage.clock.advance(1);
  expect(await outcomeOf(invite(ada, bora))).toBe('ok');
});

it('lets a member who declined change their mind', async () => {
  const [ada, bora] = await adaAndBora();
  await decline(bora, await pendingInvite(ada, bora));
  await invite(bora, ada);
  expect(await invite(ada, bora)).toEqual({ matchId: expect.any(String) });
});

it('judges expiry by the clock, before any sweep', async () => {
  const [ada, bora] = await adaAndBora();
  const sent = await pendingInvite(ada, bora);
  stage.clock.advance(7 * DAY);
  expect(await outcomeOf(accept(bora, sent))).toBe('invite-closed');
  expect(await deckOf(ada)).toEqual([bora.id]);
  expect(await invite(bora, ada)).toEqual({ matchId: null });
  expect((await all('invites')).map(({ status }) => status).sort()).toEqual(['closed', 'pending']);
});

it('gives one refusal, at no charge, for everyone who cannot be invited', async () => {
  const [ada, blocker, ...others] = await addCrowd(stage, [
    {},
    {},
    { paused: true },
    { hidden: true },
    { status: 'suspended' },
    { status: 'deleted' },
  ]);
  await stage.call(blocker, safetyOperations.blockMember, { memberId: ada.id });
  for (const other of [ada, blocker, ...others, { id: 'nobody' }]) {
    expect(await outcomeOf(invite(ada, other))).toBe('member-unavailable');
    expect(await outcomeOf(open(ada, other))).toBe('member-unavailable');
  }
  expect(await usageOf(ada)).toBeUndefined();
});

it('shows a hidden member to those whom they invite, and lets a paused one invite nobody', async () => {
  const [ada, bora, cem] = await addCrowd(stage, [{ hidden: true }, {}, {}]);
  await invite(ada, bora);
  expect(await open(bora, ada)).toMatchObject({ card: { id: ada.id } });
  expect(await invite(bora, ada)).toEqual({ matchId: expect.any(String) });
  await stage.call(ada, accountOperations.editProfile, { paused: true });
  expect(await outcomeOf(invite(ada, cem))).toBe('profile-paused');
});

it('ends a Match for both when either unmatches, and keeps the two apart', async () => {
  const [ada, bora, outsider] = await addCrowd(stage, alike(3));
  const { matchId } = await accept(bora, await pendingInvite(ada, bora));
  await stage.call(outsider, matchingOperations.unmatch, { matchId });
  expect(await all('matches')).toMatchObject([{ status: 'active' }]);
  await stage.call(bora, matchingOperations.unmatch, { matchId });
  expect(await all('matches')).toMatchObject([{ status: 'ended', listedFor: [] }]);
  expect(await all('invites')).toEqual([]);
  expect(await deckOf(ada)).toEqual([outsider.id]);
  expect(await outcomeOf(invite(ada, bora))).toBe('member-unavailable');
});
