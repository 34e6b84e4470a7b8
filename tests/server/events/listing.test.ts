import { DAY, eventsOperations as operations, HOUR, type EventCursor } from '@bahane/domain';
import { expect, test } from 'vitest';
import { inventCityEvents, listByReadingAll } from '../../../bench/events/city';
import { inventEvent, MODA, saveEvents } from '../../../dev/seed/events';
import { useEventStage } from './eventStage';

const { stage, addMember, list, titlesListed, hours } = useEventStage();

const publish = (specs: Record<string, object>) =>
  saveEvents(
    stage,
    Object.entries(specs).map(([title, spec]) =>
      inventEvent(stage, { hostId: 'host', title, ...spec }),
    ),
  );

test('each period holds the events that overlap it, soonest first', async () => {
  const member = await addMember();
  await publish({
    over: hours(-3, -1),
    festival: hours(-48, 72),
    started: hours(-1, 1),
    tonight: hours(11.9, 13),
    midnight: hours(12, 13),
    sunday: hours(83, 83.5),
    monday: hours(84, 85),
  });
  const days = (first: number, last: number) => ({
    firstDay: stage.now() + first * DAY,
    lastDay: stage.now() + last * DAY,
  });

  expect(await titlesListed(member, { when: 'now' })).toEqual(['festival', 'started']);
  expect(await titlesListed(member, { when: 'today' })).toEqual(['festival', 'started', 'tonight']);
  expect(await titlesListed(member, { when: 'week' })).toEqual([
    'festival',
    'started',
    'tonight',
    'midnight',
    'sunday',
  ]);
  expect(await titlesListed(member, { when: days(2, 4) })).toEqual([
    'festival',
    'sunday',
    'monday',
  ]);
  expect(await titlesListed(member, { when: days(-30, -20) })).toEqual([]);
});

test('mood and type narrow the list, alone and together', async () => {
  const member = await addMember();
  await publish({
    both: { mood: 'curious', type: 'cupping', ...hours(1, 2) },
    mood: { mood: 'curious', ...hours(2, 3) },
    type: { type: 'cupping', ...hours(3, 4) },
  });

  expect(await titlesListed(member, { mood: 'curious' })).toEqual(['both', 'mood']);
  expect(await titlesListed(member, { type: 'cupping' })).toEqual(['both', 'type']);
  expect(await titlesListed(member, { mood: 'curious', type: 'cupping' })).toEqual(['both']);
});

test('the radius decides, across a province border too', async () => {
  const member = await addMember();
  await publish({
    gebze: {
      cityId: '41',
      place: { name: 'Gebze', address: 'Kocaeli', position: { lat: 40.8, lng: 29.43 } },
    },
  });
  const tuzla = { lat: 40.82, lng: 29.3 };

  expect(await titlesListed(member, { position: tuzla, radiusKm: 12 })).toEqual(['gebze']);
  expect(await titlesListed(member, { position: tuzla, radiusKm: 11 })).toEqual([]);
  expect(await titlesListed(member, { position: { lat: 90, lng: 180 }, radiusKm: 50 })).toEqual([]);
});

test('the pages are exactly what reading every event gives, each for at most 150 reads', async () => {
  const member = await addMember();
  await saveEvents(stage, inventCityEvents(stage, 300));

  for (const radiusKm of [1, 4, 50]) {
    const ids = [];
    let after: EventCursor | null = null;
    do {
      const search: object = { radiusKm, after };
      const { result, reads } = await stage.meter.measure(() => list(member, search));
      expect(reads).toBeLessThanOrEqual(150);
      ids.push(...result.events.map(({ id }) => id));
      after = result.next;
    } while (after);

    expect(ids).not.toEqual([]);
    expect(ids).toEqual(await listByReadingAll(stage, MODA, radiusKm));
  }
});

test('my events move from upcoming to past, a page at a time', async () => {
  const member = await addMember();
  await saveEvents(
    stage,
    Array.from({ length: 22 }, (_, index) =>
      inventEvent(stage, { hostId: member.id, title: `No. ${index}`, ...hours(index, index + 1) }),
    ),
  );
  const lastPage = async (period: 'upcoming' | 'past') => {
    const { next } = await stage.call(member, operations.listMyEvents, { period });
    return (await stage.call(member, operations.listMyEvents, { period, after: next })).events.map(
      ({ title }) => title,
    );
  };

  expect([await lastPage('upcoming'), await lastPage('past')]).toEqual([['No. 20', 'No. 21'], []]);
  stage.clock.advance(22 * HOUR);
  expect([await lastPage('upcoming'), await lastPage('past')]).toEqual([[], ['No. 1', 'No. 0']]);
});
