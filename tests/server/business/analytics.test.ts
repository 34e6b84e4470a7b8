import { businessOperations, DAY, eventsOperations, MINUTE, spotsOperations } from '@bahane/domain';
import { keyBy, range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { grantHolding, saveViews } from '../../../dev/seed/business';
import { addCatalogue, ROASTERS } from '../../../dev/seed/catalogue';
import { addEvent } from '../../../dev/seed/events';
import { addCrowd } from '../../../dev/seed/matching';
import { addVenue } from '../../../dev/seed/spots';
import { NOON, outcomeOf } from '../../support/stage';
import { useShops } from './shop';

const MIDNIGHT = Date.parse('2027-01-07T21:00:00Z');

const { stage, addOwner, addOwnedCafe, view } = useShops();
const { call } = stage;
const addAlike = (count, spec = {}) =>
  addCrowd(
    stage,
    range(count).map(() => spec),
  );
async function figuresOf(owner, page) {
  const { trends, ...rest } = await call(owner, businessOperations.getAnalytics, page);
  return { ...rest, ...keyBy(trends, ({ metric }) => metric) };
}

it('counts 200 views at once, each member once and the owner never', async () => {
  const { owner, cafe } = await addOwnedCafe();
  const crowd = await addAlike(200);
  await Promise.all([...crowd, ...crowd.slice(0, 20), owner].map((member) => view(member, cafe)));
  const { views, insights } = await figuresOf(owner, cafe);
  expect([views.daily.at(-1), views.total, insights?.visitors]).toEqual([200, 200, 200]);
});

it('puts views, joins and recommendations on their İstanbul day, also once it has closed', async () => {
  const { owner, cafe, place } = await addOwnedCafe();
  const [early, ...late] = await addAlike(3);
  const { id: eventId } = await addEvent(stage, owner, { place });
  const engage = async (member) => {
    await view(member, cafe);
    await call(member, eventsOperations.joinEvent, { eventId });
    await call(member, spotsOperations.recommendVenue, { venueId: cafe.id, tip: '' });
  };
  const lastDays = async (count) => {
    const { views, joins, recommends } = await figuresOf(owner, cafe);
    return [views, joins, recommends].map(({ daily }) => daily.slice(-count).join(' '));
  };

  stage.clock.set(MIDNIGHT - 1);
  expect(await lastDays(1)).toEqual(['0', '0', '0']);
  await engage(early);
  stage.clock.set(MIDNIGHT);
  for (const member of [early, ...late]) await engage(member);
  expect(await lastDays(2)).toEqual(['1 3', '1 2', '1 2']);
  stage.clock.advance(DAY + MINUTE);
  expect(await lastDays(4)).toEqual(['0 1 3 0', '0 1 2 0', '0 1 2 0']);
  expect(await lastDays(4)).toEqual(['0 1 3 0', '0 1 2 0', '0 1 2 0']);
});

it('compares 30 days with the 30 before, and counts no closed day twice', async () => {
  const { owner, cafe } = await addOwnedCafe();
  const times = [60, 59, 30, 29, 1, 0].map((daysAgo) => NOON - daysAgo * DAY);
  await saveViews(
    stage,
    cafe,
    (await addAlike(5)).map((member) => ({ member, times })),
  );
  await figuresOf(owner, cafe);

  const { result, reads, writes } = await stage.meter.measure(() => figuresOf(owner, cafe));
  expect(result).toMatchObject({
    since: MIDNIGHT - 30 * DAY,
    views: { total: 15, totalBefore: 10, daily: { length: 30, 0: 5 } },
  });
  expect({ reads, writes }).toEqual({ reads: 7, writes: 0 });
});

it('tells of a group only from five members, and holds the groups still for the day', async () => {
  const { owner, cafe } = await addOwnedCafe();
  const visit = async (count, spec) =>
    Promise.all((await addAlike(count, spec)).map((member) => view(member, cafe)));
  const insights = async () => (await figuresOf(owner, cafe)).insights;
  const regular = {
    methods: ['espresso', 'pourOver'],
    tasteNotes: ['nutty'],
    mood: 'chatty',
    moodSetAt: NOON,
  };

  await visit(4, regular);
  expect(await insights()).toBeNull();
  await visit(1, {
    methods: ['espresso'],
    tasteNotes: ['bold'],
    mood: 'chatty',
    moodSetAt: NOON - DAY,
  });
  const first = await insights();
  expect(first).toEqual({
    visitors: 5,
    methods: [{ trait: 'espresso', size: 5 }],
    notes: [],
    moods: [],
  });

  await visit(1, regular);
  expect(await insights()).toEqual(first);
  stage.clock.advance(DAY);
  expect(await insights()).toEqual({
    visitors: 6,
    methods: [
      { trait: 'espresso', size: 6 },
      { trait: 'pourOver', size: 5 },
    ],
    notes: [{ trait: 'nutty', size: 5 }],
    moods: [{ trait: 'chatty', size: 5 }],
  });
});

it('gives a brand its views and its owner’s joins, and nobody else its figures', async () => {
  const [owner, rival] = await Promise.all([addOwner(), addOwner(), addCatalogue(stage)]);
  const brand = { kind: 'brand', id: ROASTERS[0].id } as const;
  await grantHolding(stage, owner, brand);
  await view(rival, brand);
  await call(rival, eventsOperations.joinEvent, { eventId: (await addEvent(stage, owner)).id });
  expect((await call(owner, businessOperations.getAnalytics, brand)).trends).toMatchObject([
    { metric: 'views', total: 1 },
    { metric: 'joins', total: 1 },
  ]);
  expect(await outcomeOf(figuresOf(rival, brand))).toBe('forbidden');
});

it('keeps no view of a page that has no owner or does not exist', async () => {
  const [member, { id }] = await Promise.all([stage.addMember(), addVenue(stage)]);
  await Promise.all([view(member, { kind: 'venue', id }), view(member, { kind: 'brand', id })]);
  expect((await stage.db.collection('visitors').get()).size).toBe(0);
});
