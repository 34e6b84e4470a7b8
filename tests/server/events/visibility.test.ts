import {
  accountOperations,
  adsOperations,
  DAY,
  eventsOperations as operations,
  safetyOperations,
} from '@bahane/domain';
import { expect, test } from 'vitest';
import { setTier } from '../../../dev/seed/account';
import { addEvent, inventEvent, MODA, saveEvents } from '../../../dev/seed/events';
import { addMatch } from '../../../dev/seed/matching';
import { addVenue } from '../../../dev/seed/spots';
import { outcomeOf } from '../../support/stage';
import { useEventStage } from './eventStage';

const { stage, addMember, list, join, open, attendees, block, hours } = useEventStage();

const atCafe = async () => ({ venueId: (await addVenue(stage)).id, name: '', position: MODA });

/** Every way by which the member learns that the event exists. */
async function waysToLearnOf(
  member: Awaited<ReturnType<typeof addMember>>,
  event: Awaited<ReturnType<typeof addEvent>>,
) {
  const eventId = event.id;
  const lists = {
    list: await list(member),
    venue: await stage.call(member, operations.listVenueEvents, {
      venueId: event.venueId ?? 'none',
    }),
    mine: await stage.call(member, operations.listMyEvents, { period: 'upcoming' }),
    ad: await stage.call(member, adsOperations.listAds, {}),
    push: member.pushes(),
  };
  const calls = {
    link: () => open(member, event),
    attendees: () => attendees(member, event),
    calendar: () => stage.call(member, operations.getEventCalendar, { eventId }),
    alert: () => stage.call(member, operations.setSeatAlert, { eventId, isOn: true }),
    cancel: () => stage.call(member, operations.cancelEvent, { eventId }),
    report: () =>
      stage.call(member, safetyOperations.report, {
        targetType: 'event',
        targetId: eventId,
        reason: 'spam',
      }),
    join: () => stage.call(member, operations.joinEvent, { eventId }),
  };
  const ways = Object.entries(lists).flatMap(([way, reply]) =>
    JSON.stringify(reply).includes(eventId) ? [way] : [],
  );
  for (const [way, call] of Object.entries(calls)) {
    if ((await outcomeOf(call())) !== 'not-found') ways.push(way);
  }
  return ways;
}

const cardsIn = async ({ id }: { id: string }) =>
  (await stage.db.collection(`channels/${id}/messages`).get()).docs.filter(
    (doc) => doc.get('kind') === 'event',
  );

const BY_ID = ['link', 'attendees', 'calendar', 'alert', 'cancel', 'report', 'join'];

test('a Free member learns nothing of an early-access event until it opens, even if invited', async () => {
  const [host, free, premium] = [
    await addMember({ tier: 'business' }),
    await addMember(),
    await addMember({ tier: 'premium' }),
  ];
  const match = await addMatch(stage, host, free);
  const event = await addEvent(stage, host, {
    type: 'cupping',
    earlyAccess: true,
    time: hours(72, 74),
    place: await atCafe(),
    matchIds: [match.id],
  });

  expect(await waysToLearnOf(premium, event)).toEqual(['list', 'venue', ...BY_ID]);
  stage.clock.advance(DAY - 1);
  expect(await waysToLearnOf(free, event)).toEqual([]);
  expect(await cardsIn(match)).toHaveLength(0);

  stage.clock.advance(1);
  expect(await waysToLearnOf(free, event)).toEqual(['list', 'venue', 'mine', ...BY_ID]);
});

test('an invite-only event reaches its invitee every way, and a stranger no way', async () => {
  const [host, invitee, stranger] = [
    await addMember(),
    await addMember(),
    await addMember({ tier: 'business' }),
  ];
  const match = await addMatch(stage, host, invitee);
  const othersMatch = await addMatch(stage, invitee, stranger);
  const event = await addEvent(stage, host, {
    visibility: 'inviteOnly',
    place: await atCafe(),
    matchIds: [match.id, othersMatch.id],
  });
  await stage.call(host, operations.inviteToEvent, { eventId: event.id, matchIds: [match.id] });

  expect(await waysToLearnOf(stranger, event)).toEqual([]);
  expect(await waysToLearnOf(invitee, event)).toEqual(['list', 'venue', 'mine', 'push', ...BY_ID]);
  expect(invitee.pushes('eventInvite')).toHaveLength(1);
  expect([(await cardsIn(match)).length, (await cardsIn(othersMatch)).length]).toEqual([1, 0]);
});

test('a seat holder keeps access when their Premium lapses', async () => {
  const [host, member] = [
    await addMember({ tier: 'business' }),
    await addMember({ tier: 'premium' }),
  ];
  const [joined, other] = [
    await addEvent(stage, host, { earlyAccess: true }),
    await addEvent(stage, host, { earlyAccess: true }),
  ];
  await join(member, joined);

  await setTier(stage.backend, member.id, 'premium', 0);

  expect((await list(member)).events).toMatchObject([{ id: joined.id }]);
  expect(await waysToLearnOf(member, other)).toEqual([]);
});

test('a page that skips hidden events is still full, and its cursor names none of them', async () => {
  const free = await addMember();
  await saveEvents(
    stage,
    Array.from({ length: 63 }, (_, index) =>
      inventEvent(stage, {
        hostId: 'host',
        ...hours(30 + index, 31 + index),
        ...(index % 3 > 0 && { id: `early-${index}`, earlyAccessUntil: stage.now() + DAY }),
      }),
    ),
  );

  const page = await list(free);

  expect(page.events).toHaveLength(20);
  expect(JSON.stringify(page)).not.toContain('early-');
  expect(await list(free, { after: page.next })).toMatchObject({ events: [{}], next: null });
});

test('a block hides a small table from the one who has not joined, and the two from each other at a large one', async () => {
  const [host, blocker, blocked] = [await addMember(), await addMember(), await addMember()];
  const [small, large] = [
    await addEvent(stage, host, { capacity: 6 }),
    await addEvent(stage, host, { capacity: 7 }),
  ];
  await join(blocker, small);
  await join(blocker, large);
  await block(blocker, blocked);

  expect(await waysToLearnOf(blocked, small)).toEqual([]);
  expect(await join(blocked, large)).toBe('ok');
  expect(await attendees(blocked, large)).toMatchObject([{ id: host.id }, { id: blocked.id }]);
  expect(await attendees(blocker, large)).toMatchObject([{ id: host.id }, { id: blocker.id }]);
});

test('a block parts two who share a small table: the blocker leaves, unless they are its host', async () => {
  const [other, blocker, blocked] = [await addMember(), await addMember(), await addMember()];
  const tables = await Promise.all(
    [other, blocker, blocked].map((host) => addEvent(stage, host, { capacity: 6 })),
  );
  for (const guest of [blocker, blocked])
    await Promise.all(tables.map((table) => join(guest, table)));
  const pushesBefore = blocked.pushes();
  await block(blocker, blocked);

  const opens = (member) => Promise.all(tables.map((table) => outcomeOf(open(member, table))));
  expect(await opens(blocker)).toEqual(['not-found', 'ok', 'not-found']);
  expect(await opens(blocked)).toEqual(['ok', 'not-found', 'ok']);
  expect(blocked.pushes()).toEqual(pushesBefore);
});

test('a block with the host hides their events, but a seat holder keeps a large one without the host', async () => {
  const [host, guest] = [await addMember(), await addMember()];
  const [joined, other] = [
    await addEvent(stage, host, { capacity: 7 }),
    await addEvent(stage, host),
  ];
  await join(guest, joined);
  await block(host, guest);

  expect(await waysToLearnOf(guest, other)).toEqual([]);
  expect(JSON.stringify([await open(guest, joined), await attendees(guest, joined)])).not.toContain(
    host.id,
  );
});

test('attendee lists leave out paused and hidden members, and show only a name, photo and score', async () => {
  const [host, paused, hidden] = [
    await addMember({ displayName: 'Selin' }),
    await addMember(),
    await addMember({ hidden: true }),
  ];
  const event = await addEvent(stage, host, { capacity: 4 });
  await join(paused, event);
  await join(hidden, event);
  await stage.call(paused, accountOperations.editProfile, { paused: true });

  expect(await attendees(await addMember(), event)).toEqual([
    { id: host.id, displayName: 'Selin', photoId: null, score: 80, isHost: true, arrival: null },
  ]);
  expect(host.pushes().map(({ title }) => title)).toEqual([
    'Deniz is joining you',
    'A coffee lover is joining you',
  ]);
});
