import { selectOwnProfile } from '@bahane/app/src/core/account';
import { selectChats } from '@bahane/app/src/core/chat';
import { moderationApi } from '@bahane/app/src/core/moderation';
import { safetyApi, selectBlockedIds } from '@bahane/app/src/core/safety';
import { moderationOperations, safetyOperations } from '@bahane/domain';
import { expect, test, vi } from 'vitest';
import { addMatch } from '../../../dev/seed/matching';
import { openPhone } from '../../support/phone';
import { useStage } from '../../support/stage';

const stage = useStage();

test('a block empties the chat list as its reply arrives, and an unblock elsewhere reaches the phone', async () => {
  const [member, other] = await Promise.all([stage.addMember(), stage.addMember()]);
  await addMatch(stage, member, other);
  const phone = await openPhone(stage, member);
  await phone.until((state) => selectChats(state)?.length);

  await phone
    .dispatch(
      safetyApi.endpoints.blockMember.initiate({ memberId: other.id, knownAs: other.displayName }),
    )
    .unwrap();
  expect(selectChats(phone.state())).toEqual([]);
  await phone.setOnline(false);
  await phone.restart();
  expect(selectBlockedIds(phone.state())).toEqual(new Set([other.id]));

  await stage.call(member, safetyOperations.unblockMember, { memberId: other.id });
  await phone.setOnline(true);
  await phone.until((state) => selectBlockedIds(state).size === 0);
});

test('a moderator whose token lacks the new claim gets a fresh one, and the queue', async () => {
  const token = { ...(await stage.addMember({ role: 'admin' })), role: 'user' };
  const phone = await openPhone(stage, token);
  vi.spyOn(phone.ports.identity, 'refreshClaims').mockImplementation(async () => {
    token.role = 'admin';
  });
  expect(
    await phone.dispatch(moderationApi.endpoints.queueCounts.initiate({})).unwrap(),
  ).toMatchObject({ report: 0 });
});

test('deleting the account on one phone signs the others out and clears them', async () => {
  const member = await stage.addMember();
  const phone = await openPhone(stage, member);
  await phone.until(selectOwnProfile);
  await stage.call(member, moderationOperations.deleteAccount, {});
  await phone.until(({ session }) => session.memberId === '');
  expect(phone.disk.size).toBe(0);
});
