import { countBy, range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { anyFilters, anyTraits, expectedDeck, shapeOf } from '../../../../tests/support/deckOracle';
import { DAY, HOUR } from '../../kernel';
import { NO_DECK_FILTERS } from '../filters';
import { scoreCompatibility } from '../score';
import { rosterListingOf } from './listing';
import { deckRanking } from './ranking';
import { searchRoster } from './searchRoster';
import { editsBySheet, rewriteSheet } from './sheets';

const NOW = Date.parse('2027-01-07T09:00:00Z');
const twin = (id) => ({
  id,
  methods: ['pourOver'],
  tasteNotes: ['fruity'],
  cityId: '34',
  status: 'active',
  lastActiveAt: NOW,
});
const listingsOf = (members) =>
  members.flatMap((member) => (member.cityId === '34' && rosterListingOf(member)) || []);

/** A roster in memory, after folding each of `folded` in turn. */
function rosterOf(folded, edits, capacity) {
  let sheets = [];
  let nextId = 0;
  for (const batch of folded) {
    for (const { sheet, entries } of editsBySheet(
      sheets,
      batch.map((edit) => ({ edit })),
    )) {
      const lines = [...(sheet?.listings ?? []), ...entries.map(({ edit }) => edit)];
      const rewritten = rewriteSheet(lines, NOW, capacity).map((each) => ({
        ...each,
        id: String(nextId++),
      }));
      sheets = sortBy([...sheets.filter((other) => other !== sheet), ...rewritten], ['from']);
    }
  }
  const roster = {
    sheets,
    edits,
    reads: 0,
    async read(ids) {
      roster.reads += ids.length;
      return ids.map((id) => sheets.find((sheet) => sheet.id === id).listings);
    },
  };
  return roster;
}

async function firstPage(roster, viewerId, now = NOW) {
  const ranking = deckRanking(twin(viewerId), NO_DECK_FILTERS, now);
  return (await searchRoster(roster, { ranking, limit: 10 }, { viewerId, now })).ids;
}

it('equals a brute-force ranking across pages, under any filters, exclusions, edits and read budget', async () => {
  const anyMember = fc.record({
    first: anyTraits(NOW),
    edited: fc.option(anyTraits(NOW), { freq: 2 }),
    isFolded: fc.boolean(),
    isLeftOut: fc.constantFrom(false, false, false, true),
  });
  const anyCase = fc.record({
    viewer: anyTraits(NOW).map((traits) => ({ ...traits, id: 'm0', cityId: '34' })),
    crowd: fc.array(anyMember, { maxLength: 80, size: 'max' }),
    filters: anyFilters,
    capacity: fc.integer({ min: 1, max: 12 }),
    limit: fc.integer({ min: 1, max: 10 }),
    sheetBudget: fc.constantFrom(1, 4, undefined),
  });
  const seen = { cards: 0, cursors: 0 };

  const property = fc.asyncProperty(
    anyCase,
    async ({ viewer, crowd, filters, capacity, limit, sheetBudget }) => {
      const stories = crowd.map(({ first, edited, ...rest }, index) => {
        const [before, after] = [first, edited ?? first].map((traits) => ({
          ...traits,
          id: `m${index}`,
        }));
        const removal = listingsOf([before]).map(({ id, group }) => ({ id, group }));
        return {
          ...rest,
          before,
          after,
          edits: edited ? [...removal, ...listingsOf([after])] : [],
        };
      });
      const editsWhere = (isFolded) =>
        stories.filter((each) => each.isFolded === isFolded).flatMap(({ edits }) => edits);
      const roster = rosterOf(
        [listingsOf(stories.map(({ before }) => before)), editsWhere(true)],
        editsWhere(false),
        capacity,
      );
      const members = stories.map(({ after }) => after);
      const leftOut = stories.filter(({ isLeftOut }) => isLeftOut).map(({ after }) => after.id);

      const dealt = [];
      let page = { ids: [], cursor: [] };
      do {
        const search = {
          ranking: deckRanking(viewer, filters, NOW),
          limit,
          leaveOut: [...leftOut, ...dealt],
          cursor: page.cursor,
        };
        page = await searchRoster(roster, search, { viewerId: viewer.id, now: NOW, sheetBudget });
        dealt.push(...page.ids);
        seen.cursors += Math.sign(page.cursor.length);
      } while (page.ids.length === limit || page.cursor.length > 0);

      seen.cards += dealt.length;
      const cards = dealt.map((id) => ({
        id,
        score: scoreCompatibility(
          viewer,
          members.find((each) => each.id === id),
          NOW,
        ),
      }));
      expect(shapeOf(cards)).toEqual(shapeOf(expectedDeck(viewer, members, filters, leftOut, NOW)));
    },
  );
  await fc.assert(property, { seed: 1, numRuns: 400 });
  expect(seen.cards).toBeGreaterThan(2000);
  expect(seen.cursors).toBeGreaterThan(100);
}, 60_000);

it('reads no more sheets when a taste is shared by ten times as many', async () => {
  const readsAmong = async (count) => {
    const roster = rosterOf([listingsOf(range(count).map((index) => twin(`m${index}`)))], []);
    expect(await firstPage(roster, 'viewer')).toHaveLength(10);
    return roster.reads;
  };
  expect(await readsAmong(2000)).toBe(2);
  expect(await readsAmong(20_000)).toBe(2);
});

it('keeps the order of equal scores for a day, and changes it the next', async () => {
  const roster = rosterOf([listingsOf(range(30).map((index) => twin(`m${index}`)))], [], 4);
  const atNoon = await firstPage(roster, 'viewer');
  expect(await firstPage(roster, 'viewer', NOW + 11 * HOUR)).toEqual(atNoon);
  expect(await firstPage(roster, 'viewer', NOW + DAY)).not.toEqual(atNoon);
});

it('gives each of many equal members about the same share of first pages', async () => {
  const roster = rosterOf([listingsOf(range(100).map((index) => twin(`m${index}`)))], []);
  const pages = await Promise.all(range(2000).map((index) => firstPage(roster, `viewer${index}`)));
  const shares = Object.values(countBy(pages.flat(), (id) => id)).map((count) => count / 200);
  expect(shares).toHaveLength(100);
  expect(Math.min(...shares)).toBeGreaterThan(0.6);
  expect(Math.max(...shares)).toBeLessThan(1.5);
}, 60_000);
