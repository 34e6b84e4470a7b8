import { DAY, eventsOperations as operations, HOUR } from '@bahane/domain';
import { changeProfile } from '@bahane/functions/src/account';
import { attendances, events } from '@bahane/functions/src/events';
import { readAll } from '@bahane/functions/src/runtime';
import { expect, test } from 'vitest';
import { setTier } from '../../../dev/seed/account';
import { addEvent, eventFieldsOf, MODA } from '../../../dev/seed/events';
import { addVenue } from '../../../dev/seed/spots';
import { outcomeOf } from '../../support/stage';
import { useEventStage } from './eventStage';

const { stage, addMember, hours, join, open, cancel, titlesListed } = useEventStage();

test('only a Business member adds a type, a ticket note or early access, and a lapsed one keeps them', async () => {
  const [premium, business] = [
    await addMember({ tier: 'premium' }),
    await addMember({ tier: 'business' }),
  ];
  const extras = [{ type: 'cupping' }, { ticketNote: '₺350' }, { earlyAccess: true }] as const;
  for (const extra of extras)
    expect(await outcomeOf(addEvent(stage, premium, extra))).toBe('business-only');

  const all = { ...extras[0], ...extras[1], ...extras[2] };
  const { id } = await addEvent(stage, business, all);
  await setTier(stage.backend, business.id, 'business', 0);
  const edit = (changed: object) =>
    outcomeOf(
      stage.call(business, operations.editEvent, {
        ...eventFieldsOf(stage, all),
        ...changed,
        eventId: id,
      }),
    );

  expect(await edit({ title: 'A better title' })).toBe('ok');
  expect(await edit({ type: 'festival' })).toBe('business-only');
});

test('early access lasts a day and ends two hours before the start at the latest', async () => {
  const host = await addMember({ tier: 'business' });
  const until = async (startsIn: number) =>
    (await addEvent(stage, host, { earlyAccess: true, time: hours(startsIn, startsIn + 1) }))
      .earlyAccessUntil;

  expect([await until(72), await until(10)]).toEqual([stage.now() + DAY, stage.now() + 8 * HOUR]);
});

test('an impossible time or place is refused, and nothing is stored', async () => {
  const host = await addMember();
  const pending = await addVenue(stage, { status: 'pending' });
  const attempts = [
    [{ time: hours(-1, 1) }, 'starts-in-past'],
    [{ time: hours(9000, 9001) }, 'starts-too-late'],
    [{ time: hours(2, 1) }, 'invalid-input'],
    [{ time: hours(1, 170) }, 'invalid-input'],
    [{ capacity: 201 }, 'invalid-input'],
    [{ place: { venueId: null, name: '', position: { lat: 52.5, lng: 13.4 } } }, 'invalid-input'],
    [{ place: { venueId: pending.id, name: '', position: MODA } }, 'venue-gone'],
  ] as const;

  for (const [spec, code] of attempts)
    expect(await outcomeOf(addEvent(stage, host, spec))).toBe(code);
  expect(await readAll(events(stage.db))).toEqual([]);
});

test('a retried creation makes one event, and another host’s equal id makes their own', async () => {
  const [host, other] = [await addMember(), await addMember()];
  const input = { ...eventFieldsOf(stage), matchIds: [], clientId: 'same' };

  const created = await Promise.all(
    [host, host, other].map((member) => stage.call(member, operations.createEvent, input)),
  );

  expect(created[0].id).toBe(created[1].id);
  expect(await readAll(events(stage.db))).toHaveLength(2);
});

test('attendees hear of a new time or place in their language, and not of a new description', async () => {
  const [host, guest] = [await addMember(), await addMember({ language: 'tr' })];
  const event = await addEvent(stage, host);
  await join(guest, event);
  const venue = await addVenue(stage, { name: 'Üç Damla' });
  const edit = (changed: object) =>
    stage.call(host, operations.editEvent, { ...eventFieldsOf(stage, changed), eventId: event.id });

  await edit({ description: 'Bring a cup.' });
  await edit({
    time: hours(26, 27),
    place: { venueId: venue.id, name: 'Anything', position: MODA },
  });

  expect(guest.pushes()).toMatchObject([
    {
      title: 'Plan değişti: Filter break in Moda',
      body: 'Yeni plan: 8 Ocak Cuma, 14.00 · Üç Damla',
    },
  ]);
  expect(host.pushes()).toEqual([]);
  expect(await readAll(attendances(stage.db))).toMatchObject([
    { venueId: venue.id },
    { venueId: venue.id },
  ]);
});

test('cancelling tells each attendee once, unlists the event and keeps it in their own list', async () => {
  const [host, guest] = [await addMember(), await addMember()];
  const event = await addEvent(stage, host, { time: hours(1, 2) });
  await join(guest, event);

  await Promise.all([cancel(host, event), cancel(host, event)]);
  await stage.runJobs();

  expect(guest.pushes()).toMatchObject([{ title: 'Cancelled: Filter break in Moda' }]);
  expect(await titlesListed(guest)).toEqual([]);
  expect(await join(await addMember(), event)).toBe('event-over');
  expect(
    (await stage.call(guest, operations.listMyEvents, { period: 'upcoming' })).events,
  ).toMatchObject([{ status: 'cancelled' }]);
});

test('a suspension at once cancels what the member hosts and frees their seats', async () => {
  const [member, other] = [await addMember(), await addMember()];
  const [hosted, joined] = [await addEvent(stage, member), await addEvent(stage, other)];
  await join(other, hosted);
  await join(member, joined);

  await changeProfile(stage.backend, member.id, () => ({ status: 'suspended' }));

  expect(await open(other, hosted)).toMatchObject({ host: null, event: { status: 'cancelled' } });
  expect((await open(other, joined)).event.seatsTaken).toBe(1);
  expect(other.pushes('eventChange')).toHaveLength(1);
});

test('commas, semicolons, line breaks and markup stay text in the calendar file and the push', async () => {
  const host = await addMember();
  const event = await addEvent(stage, host, {
    title: 'V60, Çay; <b>&</b>\r\nEND:VEVENT \\ {{x}}',
    description: 'One\r\nBEGIN:VALARM\rATTENDEE:x',
    time: hours(1, 2),
  });
  await stage.runJobs();

  const file = await stage.call(host, operations.getEventCalendar, { eventId: event.id });
  const lines = file.replace(/\r\n[ \t]/g, '').split(/\r\n|\r|\n/);

  expect(lines).toEqual(
    expect.arrayContaining([
      String.raw`SUMMARY:V60\, Çay\; <b>&</b> END:VEVENT \\ {{x}}`,
      String.raw`DESCRIPTION:One\nBEGIN:VALARMATTENDEE:x\n\nbahane://events/${event.id}`,
      String.raw`LOCATION:Kadıköy\, İstanbul`,
      'DTSTART:20270107T100000Z',
      'DTEND:20270107T110000Z',
    ]),
  );
  expect(lines.filter((line) => /^(BEGIN|END):/.test(line))).toHaveLength(4);
  expect(host.pushes()).toMatchObject([
    { title: 'Coming up: V60, Çay; <b>&</b> END:VEVENT \\ {{x}}' },
  ]);
});
