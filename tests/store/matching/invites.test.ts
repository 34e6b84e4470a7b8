import {
  matchingApi,
  newestMatches,
  selectWaitingInvites,
  sentInvites,
} from '@bahane/app/src/core/matching';
import { accountOperations, DAY, safetyOperations } from '@bahane/domain';
import { expect, it, onTestFinished } from 'vitest';
import { addCrowd } from '../../../dev/seed/matching';
import { alike, useMatching } from '../../server/matching/support';
import { openDiscover } from './discover';

const { stage, adaAndBora, all, invite, usageOf } = useMatching();
const waitingOn = (phone) => selectWaitingInvites(phone.state(), stage.now());
const matchesOn = (phone) => newestMatches.select(phone.state()).data?.rows;

it('carries an invite, its acceptance and an unmatch to both phones', async () => {
  const [ada, bora] = await adaAndBora();
  const [adas, boras] = await Promise.all([openDiscover(stage, ada), openDiscover(stage, bora)]);
  onTestFinished(adas.dispatch(sentInvites.watch()));
  adas.invite(bora.id);
  expect(adas.ids()).toEqual([]);

  const { id: inviteId } = await boras.until(() => waitingOn(boras)[0]);
  await adas.until(() => adas.allowance().invitesLeft === 4);
  const { data } = await boras.dispatch(matchingApi.endpoints.acceptInvite.initiate({ inviteId }));
  expect(boras.ids()).toEqual([]);
  await adas.until((state) => sentInvites.select(state).data?.rows[0]?.matchId === data.matchId);
  for (const phone of [adas, boras]) await phone.until(() => matchesOn(phone)?.length === 1);

  await boras.dispatch(matchingApi.endpoints.unmatch.initiate(data));
  await adas.until(() => matchesOn(adas).length === 0);
});

it('keeps the deck and an open card in step with invites that this phone did not send', async () => {
  const [bora, can] = await addCrowd(stage, alike(2));
  const ada = await stage.addMember();
  const phone = await openDiscover(stage, ada);
  for (const other of [bora, can]) await invite(ada, other);

  await phone.dispatch(matchingApi.endpoints.openCard.initiate(bora.id));
  expect(phone.ids()).toEqual([can.id]);
  await invite(can, ada);
  await phone.until(() => phone.ids().length === 0);

  await invite(bora, ada);
  const openCard = matchingApi.endpoints.openCard.select(bora.id);
  await phone.until((state) => openCard(state).data.relation.kind === 'matched');
});

it('stops counting an invite when it expires, with no word from the server', async () => {
  const [ada, bora] = await adaAndBora();
  await invite(bora, ada);
  const phone = await openDiscover(stage, ada);
  await phone.until(() => waitingOn(phone).length === 1);
  stage.clock.advance(7 * DAY);
  expect(waitingOn(phone)).toEqual([]);
});

it('gives the card back when the daily limit refuses its invite', async () => {
  const [ada, bora] = await adaAndBora();
  for (const other of await addCrowd(stage, alike(5))) await invite(ada, other);
  const phone = await openDiscover(stage, ada);
  expect(await phone.invite(bora.id)).toMatchObject({ error: { code: 'invite-limit' } });
  expect(phone.ids()).toEqual([bora.id]);
  expect(await all('invites')).toHaveLength(5);
});

it('drops a held card, at no charge, when its owner has since blocked the member or paused', async () => {
  const [blocker, pauser] = await addCrowd(stage, alike(2));
  const ada = await stage.addMember();
  const phone = await openDiscover(stage, ada);
  await stage.call(blocker, safetyOperations.blockMember, { memberId: ada.id });
  await stage.call(pauser, accountOperations.editProfile, { paused: true });
  for (const { id } of [blocker, pauser]) {
    expect(await phone.invite(id)).toMatchObject({ error: { code: 'member-unavailable' } });
  }
  expect(phone.ids()).toEqual([]);
  expect(await usageOf(ada)).toMatchObject({ invitesSent: 0 });
});

it('counts a card that is opened from another list', async () => {
  const [distant] = await addCrowd(stage, [{ cityId: '41' }]);
  const phone = await openDiscover(stage, await stage.addMember());
  await phone.dispatch(matchingApi.endpoints.openCard.initiate(distant.id));
  expect(phone.allowance().profilesLeft).toBe(29);
});
