import {
  businessOperations as operations,
  catalogueOperations,
  eventsOperations,
  safetyOperations,
  spotsOperations,
  WEEKDAYS,
} from '@bahane/domain';
import { expect, it } from 'vitest';
import { grantHolding } from '../../../dev/seed/business';
import { addCatalogue, GUJI_ID, ROASTERS } from '../../../dev/seed/catalogue';
import { addEvent } from '../../../dev/seed/events';
import { addCrowd } from '../../../dev/seed/matching';
import { withCheckDigit } from '../../../dev/seed/sampleCoffees';
import { openOn } from '../../../dev/seed/spots';
import { outcomeOf } from '../../support/stage';
import { useShops } from './shop';

const { stage, addOwner, addOwnedCafe, read } = useShops();
const { call } = stage;
const [LODOS, MARTI] = ROASTERS;
const gtin = (item) => `0${withCheckDigit(`868999009${item}`)}`;

async function addBrandOwners() {
  await addCatalogue(stage);
  return Promise.all(
    [LODOS, MARTI].map(async ({ id: brandId }) => {
      const owner = await addOwner();
      await grantHolding(stage, owner, { kind: 'brand', id: brandId });
      const send = (operation, input) => outcomeOf(call(owner, operation, { brandId, ...input }));
      const coffee = {
        name: 'Kış Harmanı',
        originIds: ['kenya'],
        process: null,
        notes: [],
        gtins: [],
      };
      return {
        owner,
        send,
        save: (fields) => send(operations.saveBrandCoffee, { ...coffee, ...fields }),
      };
    }),
  );
}

it('an owner’s hours, methods and roasters reach the filters at once; nobody else can edit', async () => {
  const { owner, venue } = await addOwnedCafe();
  await addCatalogue(stage);
  const edit = {
    ...venue,
    venueId: venue.id,
    methods: ['coldBrew'],
    hours: openOn(WEEKDAYS, 9, 18),
    roasterIds: [LODOS.id, LODOS.id, 'invented'],
    recommendCount: 999,
  };
  expect(await outcomeOf(call(await addOwner(), operations.editVenue, edit))).toBe('forbidden');

  await call(owner, operations.editVenue, edit);
  const { venues } = await call(owner, spotsOperations.listVenues, {
    position: venue.position,
    methods: ['coldBrew'],
    openNow: true,
    roasterId: LODOS.id,
  });
  expect(venues).toMatchObject([{ roasterIds: [LODOS.id], recommendCount: 0, ownerId: owner.id }]);
});

it('a brand can be respelled, on its coffees too, but not renamed', async () => {
  const [lodos] = await addBrandOwners();
  expect(await lodos.send(operations.editBrand, { name: MARTI.name, type: 'brand' })).toBe(
    'brand-renamed',
  );
  expect(
    await lodos.send(operations.editBrand, { brandId: MARTI.id, name: MARTI.name, type: 'brand' }),
  ).toBe('forbidden');
  await lodos.send(operations.editBrand, { name: 'LODOS kavurucu', type: 'brand' });
  expect(await read(`brands/${LODOS.id}`)).toMatchObject({
    name: 'LODOS kavurucu',
    type: 'brand',
    ownerId: expect.any(String),
  });
  expect(await read(`coffees/${GUJI_ID}`)).toMatchObject({ brand: { name: 'LODOS kavurucu' } });
});

it('an owner lists a coffee, answers for it, changes its barcodes and removes it for good', async () => {
  const [lodos] = await addBrandOwners();
  await lodos.save({ coffeeId: 'winter', gtins: [gtin(101), gtin(102)] });
  await lodos.save({ coffeeId: 'winter', gtins: [gtin(102)] });
  expect(await read('coffees/winter')).toMatchObject({
    status: 'approved',
    brand: LODOS,
    origins: [{ id: 'kenya' }],
  });
  expect(await read(`barcodes/${gtin(101)}`)).toBeUndefined();
  expect(await read(`barcodes/${gtin(102)}`)).toEqual({ coffeeId: 'winter' });

  await call(await stage.addMember(), safetyOperations.report, {
    targetType: 'coffee',
    targetId: 'winter',
    reason: 'spam',
  });
  const [report] = (await stage.db.collection('reports').get()).docs;
  expect(report.get('authorId')).toBe(lodos.owner.id);

  await lodos.send(operations.removeBrandCoffee, { coffeeId: 'winter' });
  expect(await read(`barcodes/${gtin(102)}`)).toBeUndefined();
  expect(await lodos.save({ coffeeId: 'winter' })).toBe('not-found');
});

it('never gives one brand another’s coffee or barcode, even in a race', async () => {
  const [lodos, marti] = await addBrandOwners();
  const guji = await read(`coffees/${GUJI_ID}`);
  expect(await marti.save({ coffeeId: 'copy', gtins: guji.gtins })).toBe('barcode-taken');
  expect(await marti.save({ coffeeId: GUJI_ID })).toBe('forbidden');
  expect(await marti.save({ coffeeId: 'planted', brandId: LODOS.id })).toBe('forbidden');
  expect(await marti.send(operations.removeBrandCoffee, { coffeeId: GUJI_ID })).toBe('forbidden');
  expect(await read(`coffees/${GUJI_ID}`)).toEqual(guji);

  const race = await Promise.all(
    [lodos, marti].map(({ save }, n) => save({ coffeeId: `new-${n}`, gtins: [gtin(103)] })),
  );
  expect(race.sort()).toEqual(['barcode-taken', 'ok']);

  await call(await stage.addMember(), catalogueOperations.suggestCoffee, {
    gtin: gtin(104),
    name: 'Yaz',
    brandName: LODOS.name,
    originIds: [],
    process: null,
    notes: [],
  });
  expect(await marti.save({ coffeeId: 'early', gtins: [gtin(104)] })).toBe('barcode-suggested');
});

it('gives the host alone a guest list in Turkish order, with blocked and paused guests unnamed', async () => {
  const [host, rival] = await Promise.all([addOwner(), addOwner()]);
  const names = ['Zeynep', 'İpek', 'Çağla', 'Irmak', 'Blocked'].map((displayName) => ({
    displayName,
  }));
  const guests = await addCrowd(stage, [...names, { paused: true }]);
  const { id: eventId } = await addEvent(stage, host, { type: 'cupping' });
  for (const guest of guests) await call(guest, eventsOperations.joinEvent, { eventId });
  await call(guests[4], safetyOperations.blockMember, { memberId: host.id });

  const list = await call(host, operations.getGuestList, { eventId });
  expect(list.guests.map(({ displayName }) => displayName)).toEqual([
    'Çağla',
    'Irmak',
    'İpek',
    'Zeynep',
  ]);
  expect(list.unnamed).toBe(2);
  expect(await outcomeOf(call(rival, operations.getGuestList, { eventId }))).toBe('forbidden');

  const hostedBy = async (member) =>
    (await call(member, eventsOperations.listMyEvents, { period: 'upcoming', hostedOnly: true }))
      .events;
  expect(await hostedBy(host)).toMatchObject([{ id: eventId }]);
  expect(await hostedBy(guests[0])).toEqual([]);
});
