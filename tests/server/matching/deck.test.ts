import { accountOperations, DAY, HOUR, matchingOperations, safetyOperations } from '@bahane/domain';
import { changeProfile } from '@bahane/functions/src/account';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { addCrowd, addMatch } from '../../../dev/seed/matching';
import { anyFilters, anyTraits, expectedDeck, shapeOf } from '../../support/deckOracle';
import { NOON, outcomeOf } from '../../support/stage';
import { alike, idsOf, useMatching } from './support';

const { stage, adaAndBora, deal, deckOf, invite, skip, swipeThrough } = useMatching();

it('deals what brute force would, after any edits, blocks, skips, invites and matches', async () => {
  const anyCase = fc.record({
    own: anyTraits(NOON),
    crowd: fc.array(anyTraits(NOON), { minLength: 60, maxLength: 60 }),
    edits: fc.array(anyTraits(NOON), { minLength: 6, maxLength: 6 }),
    filters: anyFilters,
  });
  let cardsSeen = 0;
  const property = fc.asyncProperty(anyCase, async ({ own, crowd, edits, filters }) => {
    await stage.wipe();
    const viewer = await stage.addMember({
      ...own,
      id: 'viewer',
      cityId: '34',
      status: 'active',
      paused: false,
      tier: 'premium',
    });
    const members = await addCrowd(
      stage,
      crowd.map((traits, index) => ({ ...traits, id: `m${index}` })),
    );
    const [blocker, skipped, invited, matched, ...others] = members.filter(
      ({ status, paused, hidden }) => status === 'active' && !paused && !hidden,
    );
    await stage.call(blocker, safetyOperations.blockMember, { memberId: viewer.id });
    await skip(viewer, [skipped]);
    await invite(viewer, invited);
    await addMatch(stage, viewer, matched);
    for (const [index, edit] of edits.entries()) {
      await changeProfile(stage.backend, others[index].id, () => edit);
      Object.assign(others[index], edit);
      if (index === 2) await stage.runJobs();
    }

    const { cards } = await swipeThrough(viewer, filters);
    const leftOut = idsOf([blocker, skipped, invited, matched]);
    expect(shapeOf(cards)).toEqual(shapeOf(expectedDeck(viewer, members, filters, leftOut, NOON)));
    cardsSeen += cards.length;
  });
  await fc.assert(property, { seed: 3, numRuns: 5, endOnFailure: true });
  expect(cardsSeen).toBeGreaterThan(30);
});

it('shows a distance band, and no position, birth year or role', async () => {
  const [ada, bora] = await adaAndBora({}, { position: { lat: 41.04, lng: 28.98 }, role: 'admin' });
  expect((await deal(ada)).cards).toEqual([
    {
      id: bora.id,
      displayName: 'Bora',
      photoId: null,
      age: 31,
      isBarista: false,
      methods: ['pourOver'],
      tasteNotes: ['fruity'],
      mood: null,
      cityId: '34',
      score: expect.objectContaining({ total: 80 }),
      distance: { band: 'under5', isFromCityCentre: true },
    },
  ]);
  expect((await deal(bora)).cards[0].distance).toBeNull();
});

it('deals nothing different after a member moves within one grid cell', async () => {
  const [ada, bora] = await adaAndBora(
    { position: { lat: 41, lng: 29 } },
    { position: { lat: 41.016, lng: 29 } },
  );
  const before = await deal(ada);
  await stage.call(bora, accountOperations.checkIn, { position: { lat: 41.024, lng: 29.004 } });
  expect(await deal(ada)).toEqual(before);
});

it('says why a deck is empty', async () => {
  const ada = await stage.addMember();
  expect(await deal(ada)).toMatchObject({ cards: [], end: 'nobody' });
  await stage.addMember();
  expect(await deal(ada, { filters: { baristasOnly: true } })).toMatchObject({
    cards: [],
    end: 'filters',
  });
  await stage.call(ada, accountOperations.editProfile, { paused: true });
  expect(await deal(ada)).toMatchObject({ cards: [], end: 'paused' });
});

it('refuses each Premium filter once Premium has lapsed, and keeps the free ones', async () => {
  const ada = await stage.addMember({ tier: 'premium' });
  const tried = [
    { minScore: 10 },
    { methods: ['espresso'] },
    { within: 'under25' },
    { mood: 'chatty', baristasOnly: true },
  ];
  const outcomes = () => Promise.all(tried.map((filters) => outcomeOf(deal(ada, { filters }))));
  expect(await outcomes()).toEqual(['ok', 'ok', 'ok', 'ok']);
  stage.clock.advance(30 * DAY);
  expect(await outcomes()).toEqual(['premium-filters', 'premium-filters', 'premium-filters', 'ok']);
});

it('brings a skipped member back after 14 days, or at once when the skip is undone', async () => {
  const [ada, bora] = await adaAndBora();
  await skip(ada, [bora]);
  await stage.call(ada, matchingOperations.saveSkips, { undone: [bora.id] });
  expect(await deckOf(ada)).toEqual([bora.id]);
  await skip(ada, [bora]);
  stage.clock.advance(14 * DAY - 1);
  expect(await deckOf(ada)).toEqual([]);
  stage.clock.advance(1);
  expect(await deckOf(ada)).toEqual([bora.id]);
});

it('drops a member who has been away for 30 days, until they return', async () => {
  const [ada, bora] = await adaAndBora();
  stage.clock.advance(30 * DAY);
  await stage.runJobs();
  expect(await deckOf(ada)).toEqual([]);
  await stage.call(bora, accountOperations.checkIn, {});
  expect(await deckOf(ada)).toEqual([bora.id]);
});

it('bills a member with 300 skips no more than one with none, the next day too', async () => {
  const [ada, bora] = await adaAndBora({ tier: 'premium' }, { tier: 'premium' });
  const crowd = await addCrowd(stage, alike(320));
  for (const from of [0, 100, 200]) await skip(ada, crowd.slice(from, from + 100));
  stage.clock.advance(24 * HOUR);
  const withSkips = await stage.meter.measure(() => deckOf(ada));
  const without = await stage.meter.measure(() => deckOf(bora));
  expect(withSkips.result).toHaveLength(10);
  expect(withSkips.reads).toBe(without.reads);
  expect(without.reads).toBeLessThanOrEqual(20);
});
