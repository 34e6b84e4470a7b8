import {
  accountOperations as account,
  BREW_METHODS,
  FREE_HAND_SIZE,
  FREE_INVITES_PER_DAY,
  FREE_PROFILES_PER_DAY,
  matchingOperations as matching,
  moderationOperations as moderation,
  MOODS,
  safetyOperations as safety,
} from '@bahane/domain';
import { activeMatchesOf } from '@bahane/functions/src/matching';
import { range } from 'es-toolkit';

export const someMatchOf = async (me, { stage }) =>
  me.dice.oneOf(await activeMatchesOf(stage.db, me.id));

async function answerInvite(me, { stage }) {
  const received = await stage.db.collection('invites').where('toId', '==', me.id).get();
  const invite = me.dice.oneOf(received.docs);
  const answer = me.dice.chance(0.8) ? matching.acceptInvite : matching.declineInvite;
  if (invite) await me.call(answer, { inviteId: invite.id });
}

const inviteTooMany = (me, { memberIds }) =>
  Promise.all(
    range(FREE_INVITES_PER_DAY + 2).map(() =>
      me.call(matching.sendInvite, { memberId: me.dice.oneOf(memberIds) }),
    ),
  );

async function swipeToTheEnd(me, { memberIds }) {
  const swiped = [];
  while (swiped.length <= FREE_PROFILES_PER_DAY) {
    const [deal] = await Promise.all([
      me.call(matching.dealCards, { swiped }),
      me.call(matching.openCard, { memberId: me.dice.oneOf(memberIds) }),
    ]);
    if (!deal?.cards.length || !me.isFree) break;
    swiped.push(...deal.cards.map(({ id }) => id));
  }
  await me.call(matching.saveSkips, { skipped: swiped.slice(0, FREE_HAND_SIZE) });
}

async function chat(me, town) {
  const match = await someMatchOf(me, town);
  if (match) await me.sendMessage(match.id);
}

async function unmatch(me, town) {
  const match = await someMatchOf(me, town);
  if (match) await me.call(matching.unmatch, { matchId: match.id });
}

async function blockOrUnblock(me, { ledger }) {
  const standing = [...ledger.blocks].find(({ blockerId }) => blockerId === me.id);
  if (standing) {
    ledger.blocks.delete(standing);
    return me.call(safety.unblockMember, { memberId: standing.blockedId });
  }
  const blockedId = me.dice.oneOf(me.circle);
  if (await me.call(safety.blockMember, { memberId: blockedId })) {
    ledger.blocks.add({ blockerId: me.id, blockedId });
  }
}

const editProfile = ({ id, dice, call }) =>
  call(account.editProfile, {
    displayName: `${id} ${dice.below(1000)}`,
    methods: [dice.oneOf(BREW_METHODS)],
    paused: dice.chance(0.05),
    hidden: dice.chance(0.05),
  });

const report = ({ dice, call, circle }) =>
  call(safety.report, { targetType: 'member', targetId: dice.oneOf(circle), reason: 'spam' });

async function deleteAccount(me, { ledger, memberIds }) {
  if (ledger.deletedIds.size >= memberIds.length / 5) return;
  ledger.deletedIds.add(me.id);
  await me.call(moderation.deleteAccount, {});
}

/** Each with how often it is chosen. */
export const PEOPLE_MOVES = [
  [36, (me) => me.call(matching.sendInvite, { memberId: me.dice.oneOf(me.circle) })],
  [6, (me) => me.call(matching.openCard, { memberId: me.dice.oneOf(me.circle) })],
  [3, (me) => me.call(account.setMood, { mood: me.dice.oneOf(MOODS) })],
  [2, (me) => me.call(account.checkIn, {})],
  [24, answerInvite],
  [3, inviteTooMany],
  [2, swipeToTheEnd],
  [30, chat],
  [3, unmatch],
  [8, blockOrUnblock],
  [8, editProfile],
  [3, report],
  [1, deleteAccount],
];

export async function moderate({ dice, call }, { ledger }) {
  const reason = 'Adverts again.';
  const waiting = await call(moderation.listQueue, { kind: 'report' });
  for (const { item } of waiting.rows.slice(0, 2)) {
    const action = dice.oneOf(['dismiss', 'warn', 'suspend']);
    if (action === 'suspend') ledger.everSuspendedIds.add(item.author?.id);
    await call(moderation.resolveReport, { reportId: item.id, action, reason });
  }
  const suspended = dice.oneOf((await call(moderation.listSuspended, {})).rows);
  if (suspended && dice.chance(0.3)) {
    await call(moderation.liftSuspension, { memberId: suspended.id, reason });
  }
}
