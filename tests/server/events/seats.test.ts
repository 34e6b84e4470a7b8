import { DAY, eventsOperations as operations, HOUR, SECOND } from '@bahane/domain';
import { attendances, events, eventSeats } from '@bahane/functions/src/events';
import { readAll } from '@bahane/functions/src/runtime';
import { chunk, countBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addEvent, eventFieldsOf } from '../../../dev/seed/events';
import { outcomeOf } from '../../support/stage';
import { useEventStage } from './eventStage';

const { stage, addMember, addCrowd, join, leave, cancel, open, attendees, block } = useEventStage();

async function expectSeatsToAddUp() {
  const records = await readAll(attendances(stage.db));
  for (const event of await readAll(events(stage.db))) {
    const seated = records
      .filter(({ eventId }) => eventId === event.id)
      .map(({ userId }) => userId);
    const live = await eventSeats(stage.db).doc(event.seatsKey).get();
    expect(seated.sort()).toEqual(event.attendeeIds.sort());
    expect(live.data()).toMatchObject({ seatsTaken: seated.length, capacity: event.capacity });
    expect(seated.length).toBeLessThanOrEqual(event.capacity);
  }
}

test('of 50 members who rush 10 free seats, 10 join and 40 are told it is full', async () => {
  const event = await addEvent(stage, await addMember(), { capacity: 11 });
  const crowd = await addCrowd(50);

  const outcomes = await Promise.all(crowd.map((member) => join(member, event)));

  expect(countBy(outcomes, String)).toEqual({ ok: 10, 'event-full': 40 });
  await expectSeatsToAddUp();
});

test('a 200-seat event fills in two minutes, in bursts of ten, and turns nobody away', async () => {
  const [host, ...crowd] = await addCrowd(200);
  const event = await addEvent(stage, host, { capacity: 200 });

  const outcomes = [];
  for (const burst of chunk(crowd, 10)) {
    outcomes.push(...(await Promise.all(burst.map((member) => join(member, event)))));
    stage.clock.advance(6 * SECOND);
  }

  expect(countBy(outcomes, String)).toEqual({ ok: 199 });
  await expectSeatsToAddUp();
});

test('seats equal the Attendance records after any overlapping joins, leaves, edits and cancels', async () => {
  const [host, ...crowd] = await addCrowd(7);
  const hosted = [
    await addEvent(stage, host, { capacity: 3 }),
    await addEvent(stage, host, { capacity: 5 }),
  ];
  const moves = fc.record({
    roll: fc.nat(39),
    member: fc.constantFrom(...crowd),
    which: fc.nat(1),
    capacity: fc.integer({ min: 2, max: 7 }),
  });

  const outcomes = new Set();
  for (const together of chunk(fc.sample(moves, { seed: 3, numRuns: 120, unbiased: true }), 4)) {
    const calls = together.map(async ({ roll, member, which, capacity }) => {
      const event = hosted[which];
      if (roll < 20) return join(member, event);
      if (roll < 30) return leave(member, event);
      if (roll < 38)
        return outcomeOf(
          stage.call(host, operations.editEvent, {
            ...eventFieldsOf(stage, { capacity }),
            eventId: event.id,
          }),
        );
      const outcome = await cancel(host, event);
      hosted[which] = await addEvent(stage, host, { capacity });
      return outcome;
    });
    for (const outcome of await Promise.all(calls)) outcomes.add(outcome);
    await expectSeatsToAddUp();
  }
  expect([...outcomes]).toEqual(expect.arrayContaining(['ok', 'event-full']));
});

test('joining twice takes one seat, and the host can cancel but not leave', async () => {
  const [host, guest] = [await addMember(), await addMember()];
  const event = await addEvent(stage, host, { capacity: 2 });

  expect([await join(guest, event), await join(guest, event)]).toEqual(['ok', 'ok']);
  expect((await open(guest, event)).event).toMatchObject({ seatsTaken: 2, role: 'attendee' });
  expect(await leave(host, event)).toBe('host-cannot-leave');
  expect(await cancel(guest, event)).toBe('forbidden');
});

test('an event can be joined until it ends', async () => {
  const [host, late, tooLate] = await addCrowd(3);
  const event = await addEvent(stage, host);

  stage.clock.set(event.endsAt - 1);
  expect(await join(late, event)).toBe('ok');
  stage.clock.set(event.endsAt);
  expect(await join(tooLate, event)).toBe('event-over');
});

test('a seat alert goes out once, when someone leaves or the host adds a seat', async () => {
  const [host, guest, waiting] = [await addMember(), await addMember(), await addMember()];
  const event = await addEvent(stage, host, { capacity: 2 });
  const askForAlert = () =>
    outcomeOf(stage.call(waiting, operations.setSeatAlert, { eventId: event.id, isOn: true }));
  expect(await askForAlert()).toBe('seat-is-free');
  await join(guest, event);
  await askForAlert();
  expect((await open(waiting, event)).awaitsSeat).toBe(true);

  for (const move of [leave, join, leave, join]) await move(guest, event);
  expect(waiting.pushes()).toMatchObject([{ kind: 'seatOpen', path: `/events/${event.id}` }]);

  await askForAlert();
  await stage.call(host, operations.editEvent, {
    ...eventFieldsOf(stage, { capacity: 3 }),
    eventId: event.id,
  });
  expect(waiting.pushes()).toHaveLength(2);
});

test('a removed attendee is told, and cannot come back', async () => {
  const [host, guest] = [await addMember(), await addMember()];
  const event = await addEvent(stage, host);
  await join(guest, event);
  const removal = { eventId: event.id, memberId: guest.id };

  expect(await outcomeOf(stage.call(guest, operations.removeAttendee, removal))).toBe('forbidden');
  await stage.call(host, operations.removeAttendee, removal);

  expect(guest.pushes()).toMatchObject([{ body: 'The host took you off the guest list.' }]);
  expect(await join(guest, event)).toBe('not-found');
  await expectSeatsToAddUp();
});

test('a host removes a hidden or blocked guest without learning who they are', async () => {
  const [host, hidden, blocked, visitor] = await Promise.all([
    addMember(),
    addMember({ hidden: true }),
    addMember(),
    addMember(),
  ]);
  const [event, another] = [
    await addEvent(stage, host, { capacity: 20 }),
    await addEvent(stage, host),
  ];
  await join(hidden, event);
  await join(blocked, event);
  await join(hidden, another);
  await block(host, blocked);
  const page = (member, { id }) => stage.call(member, operations.listAttendees, { eventId: id });
  const remove = (memberId, { id }) =>
    stage.call(host, operations.removeAttendee, { eventId: id, memberId });

  const told = await page(host, event);
  expect(told.aliases).toHaveLength(2);
  expect(JSON.stringify(told)).not.toMatch(new RegExp(`${hidden.id}|${blocked.id}`));
  expect((await page(visitor, event)).aliases).toEqual([]);
  expect(await remove(told.aliases[0], another)).toMatchObject({ seatsTaken: 2 });

  await remove(told.aliases[0], event);
  expect(await remove(told.aliases[0], event)).toMatchObject({ seatsTaken: 2 });
  expect(await join(hidden, event)).toBe('not-found');
  expect(await remove(told.aliases[1], event)).toMatchObject({ seatsTaken: 1 });
  await expectSeatsToAddUp();
});

test('attendees mark their arrival on the day, and only other attendees see it', async () => {
  const [host, guest, visitor] = await addCrowd(3);
  const event = await addEvent(stage, host);
  await join(guest, event);
  const mark = (member = guest) =>
    outcomeOf(stage.call(member, operations.markArrival, { eventId: event.id, arrival: 'here' }));

  expect(await mark()).toBe('not-event-day');
  stage.clock.advance(DAY - 5 * HOUR);
  expect([await mark(), await mark(visitor)]).toEqual(['ok', 'forbidden']);

  expect(await attendees(host, event)).toMatchObject([{ isHost: true }, { arrival: 'here' }]);
  expect(await attendees(visitor, event)).toMatchObject([{ isHost: true }, { arrival: null }]);
});

test.each([
  [6, ['Ada is joining you', 'Ada is on the way', 'Ada can’t come', 'Ada gave up their seat']],
  [7, []],
])(
  'at %i seats the host hears %j, however often each call is repeated',
  async (capacity, heard) => {
    const [host, guest] = [await addMember(), await addMember({ displayName: 'Ada' })];
    const event = await addEvent(stage, host, { capacity });
    stage.clock.set(event.startsAt - HOUR);
    await join(guest, event);
    for (const arrival of ['onMyWay', 'onMyWay', null, 'cantCome'])
      await stage.call(guest, operations.markArrival, { eventId: event.id, arrival });
    await leave(guest, event);
    await leave(guest, event);
    expect(host.pushes().map(({ title }) => title)).toEqual(heard);
  },
);
