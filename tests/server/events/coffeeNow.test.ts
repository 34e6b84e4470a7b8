import { randomUUID } from 'node:crypto';
import {
  coffeeNowTime,
  DAY,
  eventsOperations as operations,
  HOUR,
  MINUTE,
  NO_EVENT_FILTER,
  notificationsOperations,
  WEEKDAYS,
} from '@bahane/domain';
import { events } from '@bahane/functions/src/events';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import type { MemberSpec } from '../../../dev/seed/account';
import { inventEvent, MODA, saveEvents } from '../../../dev/seed/events';
import { addVenue, openOn } from '../../../dev/seed/spots';
import { NOON, outcomeOf } from '../../support/stage';
import { useEventStage } from './eventStage';

const { stage, addMember, join, cancel, block } = useEventStage();

const openTable = (host: { id: string }, changed = {}) =>
  stage.call(host, operations.hostCoffeeNow, {
    clientId: randomUUID(),
    title: 'Coffee and a chat',
    mood: 'chatty',
    place: { venueId: null, name: '', position: MODA },
    startsInMinutes: 15,
    capacity: 2,
    ...changed,
  });

const liveTables = (member: { id: string }, position = MODA) =>
  stage.call(member, operations.listCoffeeNow, { ...NO_EVENT_FILTER, position });

async function addSubscriber(spec?: MemberSpec) {
  const member = await addMember({ position: MODA, ...spec });
  await stage.call(member, notificationsOperations.chooseNotice, {
    kind: 'coffeeNow',
    wanted: true,
  });
  return member;
}

test('the suggested cafe is the nearest one not known to be closed, and none if all are far', async () => {
  const member = await addMember();
  await addVenue(stage, { name: 'Closes at noon', position: MODA, hours: openOn(WEEKDAYS, 7, 12) });
  await addVenue(stage, { name: 'Hours unknown', position: { ...MODA, lat: 40.987 } });
  await addVenue(stage, {
    name: 'Open',
    position: { ...MODA, lat: 40.99 },
    hours: openOn(WEEKDAYS, 7, 22),
  });
  const suggestion = (position = MODA) =>
    stage.call(member, operations.suggestCoffeeNowCafe, { position, startsInMinutes: 15 });

  expect(await suggestion()).toMatchObject({ name: 'Hours unknown' });
  expect(await suggestion({ ...MODA, lng: 29.1 })).toBeNull();
});

test('a table starts within the hour, has up to six seats, and ends by itself an hour later', async () => {
  const host = await addMember();
  expect(await outcomeOf(openTable(host, { startsInMinutes: 61 }))).toBe('invalid-input');
  expect(await outcomeOf(openTable(host, { capacity: 7 }))).toBe('invalid-input');
  const table = await openTable(host);
  expect(table).toMatchObject({
    startsAt: NOON + 15 * MINUTE,
    endsAt: NOON + 75 * MINUTE,
    seatsTaken: 1,
  });
  await stage.runJobs();

  stage.clock.set(table.endsAt);
  expect(await liveTables(host)).toEqual([]);
  expect(await outcomeOf(openTable(host))).toBe('ok');
  await stage.runJobs();

  expect((await events(stage.db).doc(table.id).get()).data()?.status).toBe('ended');
  expect(host.pushes('reminder')).toEqual([]);
});

test('a host has one table at a time, however fast they tap', async () => {
  const host = await addMember();
  const outcomes = await Promise.all(range(3).map(() => outcomeOf(openTable(host))));
  expect(outcomes.sort()).toEqual(['already-hosting', 'already-hosting', 'ok']);
});

test('a retry opens no second table, and brings what the host has changed since', async () => {
  const host = await addMember();
  const clientId = randomUUID();
  const first = await openTable(host, { clientId });
  stage.clock.set(NOON + MINUTE);
  expect(await openTable(host, { clientId })).toEqual(first);
  expect(await openTable(host, { clientId, title: 'Later', startsInMinutes: 30 })).toMatchObject({
    id: first.id,
    title: 'Later',
    startsAt: NOON + 30 * MINUTE,
  });
});

test('live tables show the score with the host, open ones first, and never where the host is', async () => {
  const [viewer, twin] = [await addMember(), await addMember()];
  const other = await addMember({
    methods: ['espresso', 'pourOver'],
    position: { lat: 41.0412, lng: 29.0071 },
  });
  const full = await openTable(twin, { startsInMinutes: 0 });
  await join(await addMember(), full);
  const open = await openTable(other);

  const tables = await liveTables(viewer);

  expect(tables).toMatchObject([
    { event: { id: open.id }, host: { score: 55 } },
    { event: { id: full.id, seatsTaken: 2 }, host: { score: 80 } },
  ]);
  expect(JSON.stringify(tables)).not.toContain('41.04');
  expect(await liveTables(other, { lat: 39.9, lng: 32.8 })).toMatchObject([
    { event: { role: 'host' } },
  ]);
});

test('among 40 live tables the list reads one page, and leads with a late one that was joined', async () => {
  const viewer = await addMember();
  const tables = range(40).map((minutes) =>
    inventEvent(stage, {
      hostId: `host-${minutes}`,
      isCoffeeNow: true,
      ...coffeeNowTime(minutes, NOON),
    }),
  );
  await saveEvents(stage, tables);
  await stage.call(viewer, operations.joinEvent, { eventId: tables[39].id });

  const { result, reads } = await stage.meter.measure(() => liveTables(viewer));
  expect(result.map(({ event }) => event.id)).toEqual(
    [39, ...range(9)].map((index) => tables[index].id),
  );
  expect(reads).toBeLessThan(30);
});

test('only nearby members who opted in, score 50 or more and are not blocked get the alert', async () => {
  const host = await addMember({ displayName: 'Selin' });
  const atFifty = await addSubscriber({ tasteNotes: ['bold'], language: 'tr' });
  const blocked = await addSubscriber();
  const others = [
    blocked,
    await addMember({ position: MODA }),
    await addSubscriber({ methods: ['espresso', 'coldBrew', 'pourOver'] }),
    await addSubscriber({ position: { lat: 41.08, lng: 29.04 } }),
  ];
  await block(blocked, host);

  const table = await openTable(host);

  expect(atFifty.pushes()).toMatchObject([
    {
      title: 'Selin yakınlarda kahveye çıkıyor',
      body: 'Coffee and a chat · 12.15 · Kadıköy',
      path: `/events/${table.id}`,
    },
  ]);
  expect(others.flatMap((member) => member.pushes())).toEqual([]);
});

test('the 20 most compatible are alerted', async () => {
  const host = await addMember();
  const twins = [];
  for (const id of range(21)) twins.push(await addSubscriber({ id: `twin-${id}` }));
  stage.clock.advance(MINUTE);
  const lessAlike = await addSubscriber({ tasteNotes: [] });

  await openTable(host);

  expect(twins.flatMap((member) => member.pushes('coffeeNow'))).toHaveLength(20);
  expect(lessAlike.pushes('coffeeNow')).toEqual([]);
});

test('a member gets three alerts a day at most, and none from 23:00 to 08:00', async () => {
  const member = await addSubscriber();
  const hosts = await Promise.all(range(5).map(() => addMember()));
  await Promise.all(hosts.map((host) => openTable(host)));
  expect(member.pushes()).toHaveLength(3);

  const alertsAt = async (hour: number) => {
    const before = member.pushes().length;
    stage.clock.set(NOON + DAY + (hour - 12) * HOUR);
    await cancel(hosts[0], await openTable(hosts[0]));
    return member.pushes().length - before;
  };
  expect([
    await alertsAt(7.75),
    await alertsAt(8),
    await alertsAt(22.75),
    await alertsAt(23),
  ]).toEqual([0, 1, 1, 0]);
});
