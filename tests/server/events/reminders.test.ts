import { eventsOperations as operations, HOUR, MINUTE } from '@bahane/domain';
import { attendances } from '@bahane/functions/src/events';
import { readAll } from '@bahane/functions/src/runtime';
import { expect, test } from 'vitest';
import { addEvent, eventFieldsOf } from '../../../dev/seed/events';
import { useEventStage } from './eventStage';

const { stage, push, addMember, hours, join, leave } = useEventStage();

async function meetupInThreeHours() {
  const [host, guest] = [await addMember(), await addMember({ language: 'tr' })];
  const event = await addEvent(stage, host, { title: 'Filtre molası', time: hours(3, 5) });
  await join(guest, event);
  return { host, guest, event };
}

async function sweepAfter(ms: number) {
  stage.clock.advance(ms);
  await stage.runJobs();
}

test('two hours before the start, overlapping sweeps send each attendee one reminder in their language', async () => {
  const { host, guest, event } = await meetupInThreeHours();
  await sweepAfter(HOUR - 1);
  expect(push.sent).toEqual([]);

  stage.clock.advance(1);
  await Promise.all([stage.runJobs(), stage.runJobs()]);
  await sweepAfter(10 * MINUTE);

  expect(guest.pushes()).toMatchObject([
    {
      title: 'Az kaldı: Filtre molası',
      body: 'Başlangıç 15.00 · Kadıköy',
      path: `/events/${event.id}`,
    },
  ]);
  expect(host.pushes()).toMatchObject([
    { title: 'Coming up: Filtre molası', body: 'Starts at 15:00 · Kadıköy' },
  ]);
  expect(await readAll(attendances(stage.db))).toMatchObject([
    { reminderSent: true },
    { reminderSent: true },
  ]);
});

test('a late joiner is reminded by the next sweep, and nobody twice, even after joining again', async () => {
  const { guest, event } = await meetupInThreeHours();
  await sweepAfter(HOUR);
  const late = await addMember();
  await join(late, event);
  await leave(guest, event);
  await join(guest, event);

  await sweepAfter(MINUTE);

  expect([late.pushes().length, guest.pushes().length]).toEqual([1, 1]);
});

test('missed sweeps are caught up while the event lasts, and not after it', async () => {
  const { guest } = await meetupInThreeHours();
  await addEvent(stage, guest, { title: 'Already over', time: hours(1, 2) });

  await sweepAfter(4 * HOUR);

  expect(guest.pushes()).toMatchObject([{ title: 'Başladı: Filtre molası' }]);
});

test('the reminder follows a new start', async () => {
  const { host, guest, event } = await meetupInThreeHours();
  await stage.call(host, operations.editEvent, {
    ...eventFieldsOf(stage, { time: hours(6, 7) }),
    eventId: event.id,
  });

  await sweepAfter(3 * HOUR);
  expect(guest.pushes('reminder')).toHaveLength(0);
  await sweepAfter(HOUR);
  expect(guest.pushes('reminder')).toHaveLength(1);
});

test('a refused reminder is sent again, and a bad token stops nobody else’s', async () => {
  const { host, guest, event } = await meetupInThreeHours();
  const uninstalled = await addMember();
  await join(uninstalled, event);
  push.answers.set(guest.token, 'refused').set(uninstalled.token, 'gone');

  await sweepAfter(HOUR);
  expect([host.pushes().length, guest.pushes().length]).toEqual([1, 0]);

  push.answers.delete(guest.token);
  await sweepAfter(10 * MINUTE);
  expect([host.pushes().length, guest.pushes().length]).toEqual([1, 1]);
});
