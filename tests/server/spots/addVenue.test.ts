import { spotsOperations as spots } from '@bahane/domain';
import { commitIfUnchanged } from '@bahane/functions/src/runtime';
import {
  decideVenue,
  pendingVenues,
  readApprovedVenue,
  spotsContext,
} from '@bahane/functions/src/spots';
import { beforeEach, describe, expect, it } from 'vitest';
import { addVenue } from '../../../dev/seed/spots';
import { outcomeOf, useStage } from '../../support/stage';

const TUZLA = { lat: 40.816, lng: 29.303 };
const FORM = {
  venueId: 'new',
  name: 'Liman Kahve',
  position: TUZLA,
  address: '',
  methods: ['espresso'],
  hours: null,
  despiteDuplicates: false,
};

const stage = useStage();
let author;
beforeEach(async () => {
  author = await stage.addMember();
});

const add = (changes = {}) => stage.call(author, spots.addVenue, { ...FORM, ...changes });
const decide = (verdict) =>
  commitIfUnchanged(stage.db, (change) => decideVenue(change, 'new', verdict));
const waiting = async () => (await pendingVenues(stage.db).get()).size;
const submission = async () => (await stage.db.doc('venueSubmissions/new').get()).data();
const onMap = async () =>
  (await stage.call(author, spots.mapVenues, { position: TUZLA, radiusKm: 5 })).pins;

describe('addVenue', () => {
  it('keeps one pending venue off the map until a moderator corrects and approves it', async () => {
    await Promise.all([add(), add()]);
    expect([await waiting(), await onMap()]).toEqual([1, []]);

    await decide({ status: 'approved', corrections: { name: 'Liman Kahvecisi' } });
    expect(await onMap()).toMatchObject([{ name: 'Liman Kahvecisi' }]);
    expect(await submission()).toMatchObject({ authorId: author.id, status: 'approved' });
    const venue = await readApprovedVenue(stage.db, 'new');
    expect(venue).toMatchObject({ cityId: '34', district: 'Tuzla', ownerId: null });
    expect(JSON.stringify(venue)).not.toContain(author.id);
  });

  it('takes what the author changed before a retry, until a moderator decides', async () => {
    await add();
    await add({ name: 'Liman Kahvecisi' });
    await decide({ status: 'approved' });
    await add({ name: 'Too late' });
    expect(await onMap()).toMatchObject([{ name: 'Liman Kahvecisi' }]);
  });

  it('gives the author the reason for a rejection, and takes no second verdict', async () => {
    await add();
    await decide({ status: 'rejected', reason: 'It has closed.' });
    expect(await decide({ status: 'approved' })).toBeNull();
    expect(await submission()).toMatchObject({ status: 'rejected', reason: 'It has closed.' });
  });

  it('shows a near venue with a similar name first, and adds only if the member insists', async () => {
    const twin = await addVenue(stage, {
      name: 'LİMAN COFFEE',
      position: { ...TUZLA, lat: 40.817 },
    });
    await addVenue(stage, { name: 'Fener Kahve', position: TUZLA });
    await addVenue(stage, { name: 'Liman Kahve', position: { ...TUZLA, lat: 40.83 } });

    expect([await add(), await waiting()]).toEqual([{ duplicates: [twin] }, 0]);
    expect([await add({ despiteDuplicates: true }), await waiting()]).toEqual([
      { duplicates: [] },
      1,
    ]);
  });

  it('refuses a pin abroad, a blank name, no method, impossible hours and another venue’s id', async () => {
    const wrong = [
      { position: { lat: 36.434, lng: 28.217 } },
      { name: ' \u200b' },
      { methods: [] },
      { hours: [{ day: 0, opens: 600, closes: 600 }] },
    ];
    for (const changes of wrong) expect(await outcomeOf(add(changes))).toBe('invalid-input');
    const { id: venueId } = await addVenue(stage);
    expect(await outcomeOf(add({ venueId }))).toBe('forbidden');
  });

  it('takes a reported venue off the map, and forgets an author who leaves', async () => {
    await add();
    await decide({ status: 'approved' });
    await spotsContext.steps.reportTargets.venue.remove(stage.backend, 'new');
    expect(await onMap()).toEqual([]);
    await spotsContext.steps.erase(stage.backend, author.id);
    expect(await submission()).toBeUndefined();
  });
});
