import {
  COFFEE_NOW_ALERTS,
  eventStatusAt,
  FREE_INVITES_PER_DAY,
  FREE_PROFILES_PER_DAY,
  istanbulDay,
  MAX_UNREAD_KEPT,
} from '@bahane/domain';
import { countBy, xor } from 'es-toolkit';

const pairOf = (ids) => [...ids].sort().join('_');
const pathsOf = (docs) => docs.map(({ path }) => path);
const having = (status) => (doc) => doc.status === status;

/** The keys that more than `most` of the items share. */
const moreThan = (most, items, keyOf) =>
  Object.entries(countBy(items, keyOf)).flatMap(([key, count]) =>
    count > most ? `${key} (${count})` : [],
  );

/** Each rule gives what breaks it. `stored` holds every document, by collection. */
export function invariantsOf({ stage, ledger, members }, stored, pushes) {
  const { events, matches, invites, messages, chats } = stored;
  const byId = (docs, wanted) => docs.find(({ id }) => id === wanted);
  const isFree = (id) => byId(members, id).isFree;
  const isActive = (id) => byId(stored.profiles, id)?.status === 'active';
  const liveEvents = events.filter((event) => eventStatusAt(event, stage.now()) === 'scheduled');
  const liveMatches = matches.filter(having('active'));
  const openInvites = invites.filter(having('pending'));
  const ties = [
    ...liveMatches,
    ...openInvites.map((invite) => ({ ...invite, memberIds: [invite.fromId, invite.toId] })),
  ];
  const blocks = stored.blockLists.flatMap(({ id, members }) => members.map((one) => [id, one.id]));
  const pushed = (kind) => pushes.filter((push) => push.kind === kind);
  const copiesOf = countBy(messages, ({ text }) => text);
  const readersOf = (matchId) => byId(matches, matchId)?.listedFor ?? [];
  const ownerOf = ({ path }) => path.split('/')[1];

  return {
    'no event is overfull': pathsOf(events.filter((one) => one.attendeeIds.length > one.capacity)),
    'no event is published twice': moreThan(1, events, ({ title }) => title),
    'a host has one Coffee now at a time': moreThan(
      1,
      liveEvents.filter(({ isCoffeeNow }) => isCoffeeNow),
      ({ hostId }) => hostId,
    ),
    'each seat has its attendance': xor(
      events.flatMap(({ id, attendeeIds }) => attendeeIds.map((memberId) => `${id}_${memberId}`)),
      stored.attendances.map(({ id }) => id),
    ),
    'seat counts equal their seats': pathsOf(
      events.filter(
        ({ seatsKey, attendeeIds }) =>
          byId(stored.eventSeats, seatsKey).seatsTaken !== new Set(attendeeIds).size,
      ),
    ),
    'only active members hold seats and invites': pathsOf([
      ...liveEvents.filter(({ attendeeIds }) => !attendeeIds.every(isActive)),
      ...openInvites.filter(({ fromId, toId }) => ![fromId, toId].every(isActive)),
    ]),
    'a deleted member has no match': pathsOf(
      liveMatches.filter(({ memberIds }) => memberIds.some((id) => ledger.deletedIds.has(id))),
    ),
    'a pair has one match or invite at most': moreThan(1, ties, (tie) => pairOf(tie.memberIds)),
    'invites and matches show current names': pathsOf(
      ties.filter((tie) =>
        Object.values(tie.members ?? [tie.from, tie.to]).some(
          ({ id, displayName }) => byId(stored.profiles, id)?.displayName !== displayName,
        ),
      ),
    ),
    'no match or invite crosses a block': pathsOf(
      ties.filter(({ memberIds }) => blocks.map(pairOf).includes(pairOf(memberIds))),
    ),
    'a block separates both, and nothing else does': xor(
      blocks.flatMap(([a, b]) => [`${a} ${b}`, `${b} ${a}`]),
      stored.separations.flatMap(({ id, memberIds }) => memberIds.map((other) => `${id} ${other}`)),
    ),
    'no Free member sends too many invites': moreThan(
      FREE_INVITES_PER_DAY,
      [...ledger.invites.values()].filter(({ fromId }) => isFree(fromId)),
      ({ fromId, createdAt }) => `${fromId} ${istanbulDay(createdAt)}`,
    ),
    'no Free member sees too many profiles': [...ledger.cardsShown].flatMap(([key, ids]) =>
      isFree(key.split(' ')[0]) && ids.size > FREE_PROFILES_PER_DAY ? key : [],
    ),
    'a sent message is stored once, and a refused one never': ledger.messages
      .filter(({ matchId }) => readersOf(matchId).length > 0)
      .filter(({ text, refusals }) => (copiesOf[text] ?? 0) !== (refusals.every(Boolean) ? 0 : 1)),
    'no message is refused in an open chat': ledger.messages.filter(
      ({ refusals, matchId, senderId }) =>
        refusals.some(Boolean) &&
        byId(liveMatches, matchId) &&
        !ledger.everSuspendedIds.has(senderId),
    ),
    'no preview outlives its chat': pathsOf(
      chats.filter(
        (chat) => isActive(ownerOf(chat)) && !readersOf(chat.id).includes(ownerOf(chat)),
      ),
    ),
    'unread counts equal their messages': liveMatches.flatMap(({ id, memberIds }) =>
      memberIds.flatMap((memberId) => {
        const path = `inboxes/${memberId}/chats/${id}`;
        const received = messages.filter(
          (one) => one.channelId === id && one.senderId !== memberId,
        );
        const unread = chats.find((chat) => chat.path === path)?.arrivals.length ?? 0;
        return unread === Math.min(received.length, MAX_UNREAD_KEPT) ? [] : path;
      }),
    ),
    'recommendation counts equal their records': pathsOf(
      stored.venues.filter(
        ({ id, recommendCount }) =>
          recommendCount !== stored.recommendations.filter(({ venueId }) => venueId === id).length,
      ),
    ),
    'nobody is reminded twice': moreThan(1, pushed('reminder'), ({ to, path }) => to.token + path),
    'nobody gets too many Coffee now alerts': moreThan(
      COFFEE_NOW_ALERTS.perMemberPerDay,
      pushed('coffeeNow'),
      ({ to, staleAt }) => `${to.token} ${istanbulDay(staleAt)}`,
    ),
  };
}
