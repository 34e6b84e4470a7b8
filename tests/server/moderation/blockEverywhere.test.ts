import {
  catalogueOperations,
  eventsOperations,
  HOUR,
  matchingOperations,
  NO_EVENT_FILTER,
  Refusal,
  safetyOperations,
  spotsOperations,
  type Match,
} from '@bahane/domain';
import { expect, test } from 'vitest';
import { addMessages } from '../../../dev/seed/chat';
import { openPhone } from '../../support/phone';
import { outcomeOf, useStage } from '../../support/stage';
import { MODA } from './community';
import { addEntangledPair } from './entangled';

const stage = useStage();
const nearby = { ...NO_EVENT_FILTER, position: MODA };
const invite = (from, to) => stage.call(from, matchingOperations.sendInvite, { memberId: to.id });

/** Every way in which a phone learns of another member: by operation, or straight from Firestore. */
function surfacesOf(viewer, other, { venueId, coffeeId, festival, matchId }) {
  const call = (operation, input) => () => stage.call(viewer, operation, input);
  const list =
    (path, ...where) =>
    () =>
      viewer.app.ports.documents.list({ path, where, limit: 50 });
  return {
    deck: call(matchingOperations.dealCards, {}),
    card: call(matchingOperations.openCard, { memberId: other.id }),
    invites: () =>
      Promise.all(['fromId', 'toId'].map((side) => list('invites', [side, '==', viewer.id])())),
    chats: list('matches', ['listedFor', 'array-contains', viewer.id]),
    match: () =>
      viewer.app.ports.documents.get(`matches/${matchId}`).then((match) => match?.members),
    chatPreviews: list(`inboxes/${viewer.id}/chats`),
    messages: list(`channels/${matchId}/messages`),
    events: call(eventsOperations.listEvents, nearby),
    coffeeNow: call(eventsOperations.listCoffeeNow, nearby),
    myEvents: call(eventsOperations.listMyEvents, { period: 'upcoming' }),
    venueEvents: call(eventsOperations.listVenueEvents, { venueId }),
    eventLink: call(eventsOperations.getEvent, { eventId: other.event.id }),
    eventCalendar: call(eventsOperations.getEventCalendar, { eventId: other.event.id }),
    // At a large event a seat is kept, but its host and guest no longer see each other.
    host: call(eventsOperations.getEvent, { eventId: other.joinedEvent.id }),
    guests: call(eventsOperations.listAttendees, { eventId: viewer.joinedEvent.id }),
    attendees: call(eventsOperations.listAttendees, { eventId: festival.id }),
    tips: call(spotsOperations.listTips, { venueId }),
    coffeePeople: call(catalogueOperations.listCoffeePeople, { coffeeId }),
  };
}

async function surfacesShowing(viewer, other, world) {
  const traces = [
    other.id,
    other.displayName,
    other.photoId,
    other.event.id,
    other.coffeeNow.id,
    ...other.invitationIds,
    'Selam',
  ];
  const shown = Object.entries(surfacesOf(viewer, other, world)).map(async ([name, look]) => {
    const reply = await look().catch((error) =>
      error instanceof Refusal ? null : Promise.reject(error),
    );
    return traces.some((trace) => JSON.stringify([reply]).includes(trace)) ? [name] : [];
  });
  return (await Promise.all(shown)).flat();
}

test('after a block neither member finds anything of the other, on any surface', async () => {
  const world = { ...(await addEntangledPair(stage)), matchId: 'none' };
  const { a, b } = world;
  for (const member of [a, b])
    Object.assign(member, { app: await openPhone(stage, member), invitationIds: [] });
  const walk = () => Promise.all([surfacesShowing(a, b, world), surfacesShowing(b, a, world)]);

  const asStrangers = await walk();
  await invite(b, a);
  const whenInvited = await walk();
  await stage.call(a, safetyOperations.blockMember, { memberId: b.id });
  expect.soft(await walk()).toEqual([[], []]);

  await stage.call(a, safetyOperations.unblockMember, { memberId: b.id });
  await invite(a, b);
  world.matchId = (await invite(b, a)).matchId ?? '';
  const match = (await stage.db.doc(`matches/${world.matchId}`).get()).data() as Match;
  for (const host of [a, b]) host.invitationIds.push((await world.host(host, 4, [match.id])).id);
  await addMessages(stage, match, [{ senderId: a.id, text: 'Selam', sentAt: Date.now() + HOUR }]);
  const whenMatched = await walk();
  await stage.call(b, safetyOperations.blockMember, { memberId: a.id });
  expect.soft(await walk()).toEqual([[], []]);

  // The walk means something only if each surface did show the other member before.
  for (const side of [0, 1]) {
    const everShown = [asStrangers, whenInvited, whenMatched].flatMap((seen) => seen[side]);
    expect.soft(new Set(everShown)).toEqual(new Set(Object.keys(surfacesOf(a, b, world))));
  }

  stage.clock.advance(2 * HOUR);
  for (const [one, other] of [
    [a, b],
    [b, a],
  ]) {
    const pushes = await other.phone.pushes();
    expect(await outcomeOf(invite(one, other))).toBe('member-unavailable');
    expect(await outcomeOf(world.join(one, other.event))).toBe('not-found');
    await world.hostNow(one);
    await stage.call(one, eventsOperations.cancelEvent, { eventId: one.joinedEvent.id });
    // All that still gets through is that a kept seat is off, with no name.
    const news = (await other.phone.pushes()).slice(pushes.length);
    expect(news).toMatchObject([{ kind: 'eventChange' }]);
    expect(JSON.stringify(news)).not.toContain(one.displayName);
  }
});
