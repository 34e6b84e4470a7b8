import { selectViewpoint } from '@bahane/app/src/core/account';
import { eventsApi, liveSeats, selectListedEvent } from '@bahane/app/src/core/events';
import { ownEntitlement } from '@bahane/app/src/core/membership';
import { selectDevicePosition } from '@bahane/app/src/core/places';
import { Failure } from '@bahane/app/src/core/runtime';
import { eventsOperations, NO_EVENT_FILTER } from '@bahane/domain';
import { expect, test, vi } from 'vitest';
import { setTier } from '../../../dev/seed/account';
import { addEvent, eventFieldsOf } from '../../../dev/seed/events';
import { fakeHardware } from '../../support/fakeHardware';
import { openPhone } from '../../support/phone';
import { outcomeOf, useStage } from '../../support/stage';

const stage = useStage();

async function openEventsTab() {
  const member = await stage.addMember();
  const phone = await openPhone(stage, member, { position: { lat: 40.98691, lng: 29.02643 } });
  await phone.until(
    (state) =>
      selectViewpoint(state)?.isCityCentre === false && ownEntitlement.select(state).data === null,
  );
  await phone.dispatch(eventsApi.endpoints.nearbyEvents.initiate(NO_EVENT_FILTER));
  return { member, phone };
}

test('a Free member’s phone cannot read an early-access event, and lists it while they have Premium', async () => {
  const { id } = await addEvent(stage, await stage.addMember({ tier: 'business' }), {
    earlyAccess: true,
  });
  const { member, phone } = await openEventsTab();
  const { documents } = phone.ports;

  expect(selectListedEvent(phone.state(), id)).toBeUndefined();
  expect(await outcomeOf(documents.get(`events/${id}`))).toBe('forbidden');
  expect(await outcomeOf(documents.list({ path: 'eventSeats', limit: 1 }))).toBe('forbidden');
  expect(await documents.get(`eventSeats/${id}`)).toBeNull();

  await setTier(stage.backend, member.id, 'premium');
  await phone.until((state) => selectListedEvent(state, id));
  await setTier(stage.backend, member.id, 'premium', -1);
  await phone.until((state) => !selectListedEvent(state, id));
  await setTier(stage.backend, member.id, 'premium');
  await phone.until((state) => selectListedEvent(state, id));
});

test('a member who is abroad sees their own city’s events, and a push brings the list up to date', async () => {
  const host = await stage.addMember();
  const { id } = await addEvent(stage, host);
  const listeners = new Set<(push: object) => void>();
  const onMessage = (listener) => (listeners.add(listener), () => listeners.delete(listener));
  const phone = await openPhone(stage, await stage.addMember(), {
    position: { lat: 37.33, lng: -122.01 },
    push: { ...fakeHardware({}).ports.push, onMessage },
  });
  await phone.until(selectDevicePosition);
  await phone.dispatch(eventsApi.endpoints.nearbyEvents.initiate(NO_EVENT_FILTER));
  expect(selectListedEvent(phone.state(), id)).toBeDefined();

  await stage.call(host, eventsOperations.cancelEvent, { eventId: id });
  for (const listener of listeners) listener({ kind: 'eventChange', path: `/events/${id}` });
  await phone.until((state) => !selectListedEvent(state, id));
});

test('seats follow another member’s join, and a listed event outlasts an offline restart', async () => {
  const { id, seatsKey } = await addEvent(stage, await stage.addMember());
  const { phone } = await openEventsTab();
  const stop = phone.dispatch(liveSeats.watch(seatsKey));

  await stage.call(await stage.addMember(), eventsOperations.joinEvent, { eventId: id });
  await phone.until((state) => liveSeats.select(state, seatsKey).data?.seatsTaken === 2);
  stop();

  await phone.setOnline(false);
  await phone.restart();
  expect(selectListedEvent(phone.state(), id)).toMatchObject({ title: 'Filter break in Moda' });
});

test('after a lost reply, publishing again gives one event with the latest fields', async () => {
  const { phone } = await openEventsTab();
  const { call } = phone.ports.server;
  async function publish(clientId, changes, { isReplyLost = false } = {}) {
    vi.spyOn(phone.ports.server, 'call').mockImplementation(async (operation, input) => {
      const reply = await call(operation, input);
      return isReplyLost ? Promise.reject(new Failure('unavailable')) : reply;
    });
    const input = { ...eventFieldsOf(stage, changes), clientId, matchIds: [] };
    await phone.dispatch(eventsApi.endpoints.createEvent.initiate(input));
  }
  const published = async () =>
    (await stage.db.collection('events').get()).docs.map((event) => event.get('title')).sort();

  await publish('first-form', { title: 'Fliter hour' }, { isReplyLost: true });
  await publish('first-form', { title: 'Filter hour' }, { isReplyLost: true });
  await phone.restart();
  await publish('second-form', { title: 'Filter hour' });
  expect(await published()).toEqual(['Filter hour']);

  await publish('third-form', { title: 'Cupping' }, { isReplyLost: true });
  await publish('fourth-form', { title: 'Latte art' });
  expect(await published()).toEqual(['Cupping', 'Filter hour', 'Latte art']);
});
