import {
  AD_REFRESH_INTERVAL,
  adsOperations,
  DAY,
  eventsOperations,
  HOUR,
  safetyOperations,
} from '@bahane/domain';
import { range, uniq } from 'es-toolkit';
import { expect, it } from 'vitest';
import { setTier } from '../../../dev/seed/account';
import { addEvent, eventFieldsOf } from '../../../dev/seed/events';
import { addCrowd } from '../../../dev/seed/matching';
import { addVenue, inventVenue, saveVenues } from '../../../dev/seed/spots';
import { NOON } from '../../support/stage';
import { useShops } from '../business/shop';

const { stage, addOwner, addOwnedCafe } = useShops();
const { call } = stage;
const cupping = {
  type: 'cupping',
  time: { startsAt: NOON + 3 * DAY, endsAt: NOON + 3 * DAY + HOUR },
} as const;
const adsFor = async (member) =>
  (await call(member, adsOperations.listAds, {})).map(({ id }) => id);

it('advertises the featured venues and Business events of the member’s own city', async () => {
  const { owner, venue } = await addOwnedCafe();
  const [local, inAnkara] = await addCrowd(stage, [{}, { cityId: '06' }]);
  const event = await addEvent(stage, owner, cupping);
  await Promise.all([addVenue(stage, { name: 'Unclaimed' }), addEvent(stage, inAnkara)]);

  const ads = await call(local, adsOperations.listAds, {});
  expect(ads).toMatchObject([
    { kind: 'venue', id: venue.id },
    { kind: 'event', id: event.id },
  ]);
  expect(JSON.stringify(ads)).not.toContain(owner.id);
  expect(await adsFor(inAnkara)).toEqual([]);

  await setTier(stage.backend, owner.id, 'premium');
  expect(await adsFor(local)).toEqual([]);
});

it('never shows an invite-only event, nor one in early access until that ends', async () => {
  const [owner, member] = await Promise.all([addOwner(), stage.addMember()]);
  const early = await addEvent(stage, owner, { ...cupping, earlyAccess: true });
  await addEvent(stage, owner, { ...cupping, visibility: 'inviteOnly' });
  stage.clock.set(NOON + DAY - 1);
  expect(await adsFor(member)).toEqual([]);
  stage.clock.advance(AD_REFRESH_INTERVAL);
  expect(await adsFor(member)).toEqual([early.id]);
});

it.each([{ visibility: 'inviteOnly' }, { earlyAccess: true }] as const)(
  'drops a running ad at once when its event is changed to %o',
  async (change) => {
    const [owner, member] = await Promise.all([addOwner(), stage.addMember()]);
    const { id: eventId } = await addEvent(stage, owner, cupping);
    expect(await adsFor(member)).toEqual([eventId]);
    await call(owner, eventsOperations.editEvent, {
      ...eventFieldsOf(stage, { ...cupping, ...change }),
      eventId,
    });
    expect(await adsFor(member)).toEqual([]);
  },
);

it('honours blocks both ways, removals, seats already held and cancellations', async () => {
  const { owner, venue } = await addOwnedCafe();
  const [blocker, blocked, removed, going, other] = await addCrowd(stage, [{}, {}, {}, {}, {}]);
  const { id: eventId } = await addEvent(stage, owner, cupping);
  await call(blocker, safetyOperations.blockMember, { memberId: owner.id });
  await call(owner, safetyOperations.blockMember, { memberId: blocked.id });
  for (const guest of [removed, going]) await call(guest, eventsOperations.joinEvent, { eventId });
  await call(owner, eventsOperations.removeAttendee, { eventId, memberId: removed.id });

  const seen = await Promise.all([blocker, blocked, removed, going, other].map(adsFor));
  expect(seen).toEqual([[], [], [venue.id], [venue.id], [venue.id, eventId]]);
  await call(owner, eventsOperations.cancelEvent, { eventId });
  expect(await adsFor(other)).toEqual([venue.id]);
});

it('shares a city among its advertisers, at a cost that does not grow with them', async () => {
  await saveVenues(
    stage,
    range(40).map((n) => inventVenue(stage, { id: `cafe-${n}`, featuredUntil: NOON + DAY })),
  );
  const members = await addCrowd(
    stage,
    range(20).map((n) => ({ id: `member-${n}` })),
  );
  await adsFor(members[0]);
  const { result, reads } = await stage.meter.measure(() => Promise.all(members.map(adsFor)));
  expect(uniq(result.flat()).length).toBeGreaterThan(20);
  expect(reads / members.length).toBe(6);
});
