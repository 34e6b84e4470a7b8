import {
  latestDigests,
  markRead,
  selectChats,
  selectUnreadChatCount,
} from '@bahane/app/src/core/chat';
import { matchingApi, newestMatches } from '@bahane/app/src/core/matching';
import { CHATS_AT_FIRST, MINUTE } from '@bahane/domain';
import { chatDigests } from '@bahane/functions/src/chat/collections';
import { readAll } from '@bahane/functions/src/runtime';
import { expect, it } from 'vitest';
import { addMessages } from '../../../dev/seed/chat';
import { addCrowd, addMatch } from '../../../dev/seed/matching';
import { openPhone } from '../../support/phone';
import { useStage } from '../../support/stage';

const stage = useStage();

it('starts with the latest chats, counts the unread beyond them, and reaches all the rest', async () => {
  const ada = await stage.addMember();
  const [silent, unread, revived, ...others] = await addCrowd(
    stage,
    Array(CHATS_AT_FIRST + 3).fill({}),
  );
  const hear = async (friend, unreadCount = 0) => {
    const match = await addMatch(stage, ada, friend);
    await addMessages(
      stage,
      match,
      [{ senderId: friend.id, text: 'Selam', sentAt: stage.now() }],
      unreadCount,
    );
    return { matchId: match.id, sentAt: stage.now() };
  };
  const [, , old] = await Promise.all([
    addMatch(stage, ada, silent),
    addMatch(stage, ada, revived),
    hear(unread, 1),
  ]);
  stage.clock.advance(MINUTE);
  await Promise.all(others.map((friend) => hear(friend)));
  stage.clock.advance(MINUTE);
  await hear(revived);

  const phone = await openPhone(stage, ada);
  const listed = (count) =>
    phone.until((state) => selectChats(state)?.length === count && selectChats(state));
  const latest = await listed(CHATS_AT_FIRST);
  expect(latest[0].partner.id).toBe(revived.id);
  expect(latest.filter(({ isNew, unreadCount }) => isNew || unreadCount)).toEqual([]);
  expect(await phone.until(selectUnreadChatCount)).toBe(1);
  expect(
    await phone.dispatch(matchingApi.endpoints.matchWith.initiate(unread.id)).unwrap(),
  ).toMatchObject({ id: old.matchId });

  phone.dispatch(markRead(old.matchId, old.sentAt));
  expect(selectUnreadChatCount(phone.state())).toBe(0);
  await expect
    .poll(() => readAll(chatDigests(stage.db, ada.id).where('hasUnread', '==', true)))
    .toEqual([]);

  phone.dispatch(latestDigests.extend);
  await listed(CHATS_AT_FIRST + 2);
  phone.dispatch(newestMatches.extend);
  const all = await listed(CHATS_AT_FIRST + 3);
  expect(all.filter(({ isNew }) => isNew)).toMatchObject([{ partner: { id: silent.id } }]);
});
