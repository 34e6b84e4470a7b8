import {
  accountOperations,
  matchingOperations,
  moderationOperations,
  partnerIn,
  safetyOperations,
} from '@bahane/domain';
import { changeProfile } from '@bahane/functions/src/account';
import { matchingContext } from '@bahane/functions/src/matching';
import { unpack } from '@bahane/functions/src/matching/roster/packed';
import { chunk } from 'es-toolkit';
import { expect, it } from 'vitest';
import { addCrowd, addMatch } from '../../../dev/seed/matching';
import { addPhone } from '../../../dev/seed/notifications';
import { outcomeOf } from '../../support/stage';
import { alike, useMatching } from './support';

const { stage, accept, adaAndBora, all, deal, deckOf, decline, invite, pendingInvite, skip } =
  useMatching();
const { steps } = matchingContext;
const block = (member, { id }) =>
  stage.call(member, safetyOperations.blockMember, { memberId: id });
const unblock = (member, { id }) =>
  stage.call(member, safetyOperations.unblockMember, { memberId: id });
const setStatus = ({ id }, status) => changeProfile(stage.backend, id, () => ({ status }));

it('ends the Match and empties both decks on a block, and an unblock makes them strangers', async () => {
  const [ada, bora] = await adaAndBora();
  await addMatch(stage, ada, bora);
  await block(ada, bora);
  expect(await all('matches')).toMatchObject([{ status: 'ended', listedFor: [] }]);
  expect(partnerIn((await all('matches'))[0], bora.id)).toBeNull();
  expect([await deckOf(ada), await deckOf(bora)]).toEqual([[], []]);
  await unblock(ada, bora);
  expect([await deckOf(ada), await deckOf(bora)]).toEqual([[bora.id], [ada.id]]);
});

it('leaves no invite or active Match when a block races an invite or an acceptance', async () => {
  const couples = chunk(await addCrowd(stage, alike(16)), 2);
  await Promise.all(
    couples.map(async ([a, b], index) => {
      if (index % 2) await invite(a, b);
      await Promise.all([outcomeOf(invite(b, a)), block(a, b)]);
    }),
  );
  expect(await all('invites')).toEqual([]);
  expect((await all('matches')).filter(({ status }) => status === 'active')).toEqual([]);
});

it('does not let a block and an unblock send the same invite again', async () => {
  const [ada, bora] = await adaAndBora();
  await invite(ada, bora);
  await block(ada, bora);
  await unblock(ada, bora);
  expect(await outcomeOf(invite(ada, bora))).toBe('member-unavailable');
});

it('carries a new name to invites and matches', async () => {
  const [ada, bora, cem, derya] = await addCrowd(stage, alike(4));
  await Promise.all([invite(ada, bora), invite(cem, ada), addMatch(stage, ada, derya)]);
  await stage.call(ada, accountOperations.editProfile, { displayName: 'Adalet' });
  const shown = [
    ...(await all('invites')).flatMap(({ from, to }) => [from, to]),
    partnerIn((await all('matches'))[0], derya.id),
  ];
  expect(shown.filter(({ id }) => id === ada.id)).toMatchObject(
    alike(3, { displayName: 'Adalet' }),
  );
});

it('takes a suspended member’s card and invites away at once', async () => {
  const [ada, bora] = await adaAndBora();
  const sent = await pendingInvite(ada, bora);
  await setStatus(ada, 'suspended');
  expect([await all('invites'), await deckOf(bora)]).toEqual([[], []]);
  expect(await outcomeOf(accept(bora, sent))).toBe('invite-closed');
  await setStatus(ada, 'active');
  expect([await deckOf(ada), await deckOf(bora)]).toEqual([[bora.id], [ada.id]]);
});

it('leaves the other member a nameless chat after a deletion, and no trace of who left', async () => {
  const [leaver, partner, skipper, invited] = await addCrowd(stage, [
    { displayName: 'Zümrüt' },
    {},
    {},
    {},
  ]);
  await Promise.all([deal(leaver), deal(skipper), skip(leaver, [skipper])]);
  await Promise.all([skip(skipper, [leaver]), invite(leaver, invited)]);
  await accept(partner, await pendingInvite(leaver, partner, 'Ben Zümrüt'));
  await stage.call(leaver, matchingOperations.setNewcomerNotice, { wanted: true });

  await setStatus(leaver, 'deleted');
  const [match] = await all('matches');
  expect(match).toMatchObject({ status: 'ended', listedFor: [partner.id] });
  expect(partnerIn(match, partner.id)).toBeNull();

  await Promise.all(alike(2).map(() => steps.erase(stage.backend, leaver.id)));
  expect(await all('matches')).toMatchObject([{ memberIds: [partner.id] }]);
  await stage.db.doc(`profiles/${leaver.id}`).delete();
  const stored = await Promise.all((await stage.db.listCollections()).map((each) => each.get()));
  const readable = (value) => (Buffer.isBuffer(value) ? unpack(value) : value);
  const everything = JSON.stringify(
    stored.flatMap(({ docs }) =>
      docs.map((doc) => [doc.ref.path, Object.values(doc.data()).map(readable)]),
    ),
  );
  expect(everything).toContain(partner.id);
  expect(everything).not.toMatch(new RegExp(`${leaver.id}|Zümrüt`));
});

it('exports a member’s own data without telling of a decline', async () => {
  const [ada, bora] = await adaAndBora();
  await decline(bora, await pendingInvite(ada, bora));
  await skip(ada, [bora]);
  const { sections } = await stage.call(ada, moderationOperations.exportData, {});
  expect(sections).toMatchObject({
    invitesSent: [{ status: 'closed', respondedAt: null }],
    skippedUntil: { [bora.id]: expect.any(Number) },
  });
});

it('lets only its recipient report a note, and removes it from the Match too', async () => {
  const [ada, bora] = await adaAndBora();
  const sent = await pendingInvite(ada, bora, 'Takipçi satılır');
  await accept(bora, sent);
  const { capture, remove } = steps.reportTargets.invite;
  expect(await capture(stage.backend, sent.id, ada)).toBeNull();
  expect(await capture(stage.backend, sent.id, bora)).toEqual({
    authorId: ada.id,
    text: 'Takipçi satılır',
  });
  await remove(stage.backend, sent.id);
  expect([await all('invites'), await all('matches')]).toMatchObject([
    [{ message: null }],
    [{ notes: [] }],
  ]);
});

it('tells a member who asked, once, when someone whom they can see joins their city', async () => {
  const [ada, bora] = await adaAndBora({ cityId: '36' }, { cityId: '36' });
  const [adasPhone, borasPhone] = await Promise.all([addPhone(stage, ada), addPhone(stage, bora)]);
  await stage.call(ada, matchingOperations.setNewcomerNotice, { wanted: true });
  const blocked = await stage.addMember();
  await block(ada, blocked);
  await stage.call(blocked, accountOperations.editProfile, {
    home: { cityId: '36', district: null },
  });
  await stage.addMember({ cityId: '36', hidden: true });
  expect(await adasPhone.pushes()).toEqual([]);

  await Promise.all(alike(3).map(() => stage.addMember({ cityId: '36' })));
  expect(await adasPhone.pushes()).toMatchObject([
    { kind: 'newcomer', title: 'A new coffee lover in Kars' },
  ]);
  expect(await borasPhone.pushes()).toEqual([]);
});
