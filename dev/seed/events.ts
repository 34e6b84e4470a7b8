import {
  coffeeNowTime,
  DAY,
  earlyAccessEnd,
  eventsOperations,
  HOUR,
  liveSeatsOf,
  scoreCompatibility,
  startOfIstanbulDay,
  type CoffeeEvent,
  type EventFields,
} from '@bahane/domain';
import {
  attendanceOf,
  events,
  eventSeats,
  newAttendance,
  newEvent,
  resolvePlace,
  storedEventOf,
} from '@bahane/functions/src/events';
import { profiles, readAll } from '@bahane/functions/src/runtime';
import { chunk, orderBy } from 'es-toolkit';
import { PERSONAS } from './personas';
import { OPEN_TABLES, PROGRAMME } from './programme';
import type { Stage } from './stage';

export const MODA = { lat: 40.9843, lng: 29.0251 };
const EVENTS_PER_COMMIT = 100;
const CROWD = 40;

/** A public meetup at a pin in Moda, a day from now, changed as `spec` says. */
export const eventFieldsOf = ({ now }: Stage, spec: Partial<EventFields> = {}): EventFields => ({
  title: 'Filter break in Moda',
  description: '',
  type: 'meetup',
  mood: 'chatty',
  time: { startsAt: now() + DAY, endsAt: now() + DAY + 2 * HOUR },
  place: { venueId: null, name: '', position: MODA },
  capacity: 10,
  visibility: 'public',
  ticketNote: '',
  earlyAccess: false,
  ...spec,
});

/** Publishes an event as its host would. */
export function addEvent(
  stage: Stage,
  host: { id: string },
  { matchIds = [], ...spec }: Partial<EventFields> & { matchIds?: string[] } = {},
) {
  const clientId = stage.backend.random.id();
  return stage.call(host, eventsOperations.createEvent, {
    ...eventFieldsOf(stage, spec),
    matchIds,
    clientId,
  });
}

/** An event in any state, such as under way or crowded, for `saveEvents`. */
export function inventEvent(
  stage: Stage,
  spec: Partial<CoffeeEvent> & { hostId: string },
): CoffeeEvent {
  const { time, earlyAccess: _, ...fields } = eventFieldsOf(stage);
  const event = newEvent(stage.backend, {
    ...fields,
    ...time,
    id: stage.backend.random.id(),
    hostId: spec.hostId,
    venueId: null,
    cityId: '34',
    place: { name: 'Kadıköy', address: 'İstanbul', position: MODA },
    earlyAccessUntil: null,
    isCoffeeNow: false,
  });
  return { ...event, attendeeIds: [spec.hostId], ...spec };
}

export async function saveEvents({ db, now }: Stage, invented: CoffeeEvent[]): Promise<void> {
  for (const some of chunk(invented, EVENTS_PER_COMMIT)) {
    const batch = db.batch();
    for (const event of some) {
      batch.set(events(db).doc(event.id), storedEventOf(event));
      batch.set(eventSeats(db).doc(event.seatsKey), liveSeatsOf(event));
      for (const id of event.attendeeIds)
        batch.set(attendanceOf(db, event.id, id), newAttendance(event, id, now()));
    }
    await batch.commit();
  }
}

export async function seedEvents(stage: Stage): Promise<void> {
  const now = stage.now();
  const members = await readAll(profiles(stage.db).limit(CROWD));
  // The first of them host the nearest tables, so let those suit the Free persona.
  const crowd = orderBy(
    members,
    [(member) => scoreCompatibility(PERSONAS.free, member, now).total],
    ['desc'],
  )
    .map(({ id }) => id)
    .filter((id) => !(id in PERSONAS));

  async function invent(cafe: number, guests: number, spec: Partial<CoffeeEvent>) {
    const [regular = PERSONAS.premium.id, ...others] = crowd.slice(cafe, cafe + guests + 1);
    const hostId = spec.type ? PERSONAS.business.id : regular;
    const where = await resolvePlace(stage.backend, { venueId: `cafe-${cafe}`, position: MODA });
    return inventEvent(stage, { ...spec, ...where, hostId, attendeeIds: [hostId, ...others] });
  }

  const planned = PROGRAMME.map(({ cafe, guests, at: [day, hour], hours, ...spec }) => {
    const startsAt = startOfIstanbulDay(now) + day * DAY + hour * HOUR;
    const earlyAccessUntil = spec.type === 'cupping' ? earlyAccessEnd(now, startsAt) : null;
    return invent(cafe, guests, {
      ...spec,
      startsAt,
      endsAt: startsAt + hours * HOUR,
      earlyAccessUntil,
    });
  });
  const live = OPEN_TABLES.map(([title, mood, cafe, minutes]) =>
    invent(cafe, 1, {
      title,
      mood,
      capacity: 4,
      isCoffeeNow: true,
      ...coffeeNowTime(minutes, now),
    }),
  );
  await saveEvents(stage, await Promise.all([...planned, ...live]));
}
