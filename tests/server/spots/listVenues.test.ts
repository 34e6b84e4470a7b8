import {
  BREW_METHODS,
  distanceKm,
  passesVenueFilter,
  spotsOperations as spots,
  VENUE_REACH_KM,
  WEEKDAYS,
} from '@bahane/domain';
import { range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { beforeEach, describe, expect, it } from 'vitest';
import { addVenue, inventVenue, openOn, saveVenues } from '../../../dev/seed/spots';
import { useStage } from '../../support/stage';

const MODA = { lat: 40.9843, lng: 29.0251 };
const ANKARA = { lat: 39.92, lng: 32.85 };
const northOfModa = (km) => ({ ...MODA, lat: MODA.lat + km / 111 });
const stage = useStage();
let member;
beforeEach(async () => {
  member = await stage.addMember();
});

async function listAll(query = {}, offset = 0) {
  const { venues, nextOffset } = await stage.call(member, spots.listVenues, {
    position: MODA,
    ...query,
    offset,
  });
  const names = venues.map(({ name }) => name);
  return nextOffset === null ? names : [...names, ...(await listAll(query, nextOffset))];
}

describe('listVenues', () => {
  it('pages through exactly what sorting every venue would give, from anywhere and under any filter', async () => {
    const position = fc
      .record({
        lat: fc.integer({ min: 41030, max: 41180 }),
        lng: fc.integer({ min: 28400, max: 29300 }),
      })
      .map(({ lat, lng }) => ({ lat: lat / 1000, lng: lng / 1000 }));
    const hours = fc.constantFrom(null, openOn(WEEKDAYS, 8, 22), openOn(WEEKDAYS, 18, 2));
    const specs = fc.record({ position, hours, methods: fc.subarray([...BREW_METHODS]) });
    const all = fc
      .sample(specs, { seed: 5, numRuns: 120 })
      .map((spec, index) => inventVenue(stage, { ...spec, name: `Cafe ${index}` }));
    await saveVenues(stage, all);

    const queries = fc.record({
      position,
      openNow: fc.boolean(),
      methods: fc.subarray([...BREW_METHODS], { maxLength: 2 }),
    });
    await fc.assert(
      fc.asyncProperty(queries, async (query) => {
        const km = (venue) => distanceKm(query.position, venue.position);
        const expected = all.filter(
          (venue) => km(venue) <= VENUE_REACH_KM && passesVenueFilter(venue, query, stage.now()),
        );
        expect(await listAll(query)).toEqual(sortBy(expected, [km, 'id']).map(({ name }) => name));
      }),
      { seed: 5, numRuns: 10 },
    );
  });

  it('counts Friday 18:00–02:00 as open on Saturday at 01:00, and unknown hours never', async () => {
    await addVenue(stage, { name: 'Late', hours: openOn([4], 18, 2) });
    await addVenue(stage, { name: 'Unknown' });
    stage.clock.set(Date.parse('2027-01-09T01:00+03:00'));
    expect(await listAll({ openNow: true })).toEqual(['Late']);
  });

  it('reads a page, not the neighbourhood, and a handful of tiles for the map', async () => {
    await saveVenues(
      stage,
      range(300).map((index) => inventVenue(stage, { position: northOfModa(index / 300) })),
    );
    const list = await stage.meter.measure(() =>
      stage.call(member, spots.listVenues, { position: MODA }),
    );
    const map = await stage.meter.measure(() =>
      stage.call(member, spots.mapVenues, { position: MODA, radiusKm: 3 }),
    );
    expect(list.reads).toBeLessThanOrEqual(25);
    expect(map.result.pins).toHaveLength(300);
    expect(map.reads).toBeLessThanOrEqual(5);
  });

  it('reads no tile in which nobody serves the method, until somebody does', async () => {
    const cafes = range(8).map((at) =>
      inventVenue(stage, { name: `Cafe ${at}`, position: northOfModa(5 * at), methods: [] }),
    );
    await saveVenues(stage, cafes);
    const search = () => stage.meter.measure(() => listAll({ methods: ['coldBrew'] }));
    expect(await search()).toMatchObject({ result: [], reads: 2 });
    await saveVenues(stage, [{ ...cafes[7], methods: ['espresso', 'coldBrew'] }]);
    expect(await search()).toMatchObject({ result: ['Cafe 7'], reads: 4 });
  });

  it('finds a rare name in any province, and the nearest branches of a chain', async () => {
    const branches = range(45).map((index) =>
      inventVenue(stage, { name: `Zincir ${index}`, position: northOfModa(index / 4) }),
    );
    await saveVenues(stage, [
      ...branches,
      inventVenue(stage, { name: 'Işık Kahve', position: ANKARA }),
    ]);
    expect(await listAll({ text: ' ISIK kah' })).toEqual(['Işık Kahve']);
    expect(await listAll({ text: 'zincir' })).toEqual(branches.map(({ name }) => name));
  });

  it('lists the cafes that serve a roaster, and none that wait for a moderator', async () => {
    await addVenue(stage, { name: 'Serves', roasterIds: ['lodos'] });
    await addVenue(stage, { name: 'Other', roasterIds: ['poyraz'], position: northOfModa(1) });
    await addVenue(stage, { name: 'Waiting', roasterIds: ['lodos'], status: 'pending' });
    expect(await listAll({ roasterId: 'lodos' })).toEqual(['Serves']);
    expect(await listAll({ text: 'waiting' })).toEqual([]);
    expect(await listAll()).toEqual(['Serves', 'Other']);
  });

  it('loses none of many venues saved to one tile at once, and follows one that moves', async () => {
    const [moved] = await Promise.all(
      range(6).map((index) => addVenue(stage, { name: `Cafe ${index}` })),
    );
    await saveVenues(stage, [{ ...moved, position: ANKARA }]);
    expect(await listAll()).toHaveLength(5);
    expect(await listAll({ position: ANKARA })).toEqual([moved.name]);
  });
});
