import {
  BREW_METHODS,
  cityById,
  DAY,
  DECK_REACHES,
  distanceKm,
  HOUR,
  MOODS,
  NO_DECK_FILTERS,
  scoreCompatibility,
  TASTE_NOTES,
} from '@bahane/domain';
import fc from 'fast-check';

const REACH_KM = { under2: 2, under5: 5, under10: 10, under25: 25 };

const mostly = (usual, other) =>
  fc.oneof({ weight: 9, arbitrary: fc.constant(usual) }, { weight: 1, arbitrary: other });
const degrees = (from) =>
  fc.integer({ min: from * 100, max: from * 100 + 8 }).map((cell) => cell / 100);

/** All that the deck looks at in a Profile. */
export const anyTraits = (now) =>
  fc.record(
    {
      methods: fc.oneof(
        fc.constant(['pourOver']),
        fc.subarray([...BREW_METHODS], { minLength: 1 }),
      ),
      tasteNotes: fc.oneof(fc.constant(['fruity']), fc.subarray([...TASTE_NOTES])),
      mood: fc.constantFrom(null, 'chatty', ...MOODS),
      moodSetAt: fc.constantFrom(now, now - HOUR, now - DAY + 1, now - DAY),
      isBarista: fc.boolean(),
      cell: fc.option(fc.record({ lat: degrees(41), lng: degrees(29) }, { noNullPrototype: true })),
      lastActiveAt: mostly(now, fc.constantFrom(now - 30 * DAY + 1, now - 30 * DAY)),
      cityId: mostly('34', fc.constant('41')),
      paused: mostly(false, fc.boolean()),
      hidden: mostly(false, fc.boolean()),
      status: mostly('active', fc.constantFrom('suspended', 'deleted')),
    },
    { noNullPrototype: true },
  );

export const anyFilters = fc
  .tuple(
    fc.record({
      mood: fc.constantFrom('chatty', ...MOODS),
      baristasOnly: fc.constant(true),
      minScore: fc.integer({ min: 0, max: 100 }),
      methods: fc.subarray([...BREW_METHODS]),
      within: fc.constantFrom(...DECK_REACHES),
    }),
    fc.subarray(Object.keys(NO_DECK_FILTERS)),
  )
  .map(([values, chosen]) => ({
    ...NO_DECK_FILTERS,
    ...Object.fromEntries(chosen.map((name) => [name, values[name]])),
  }));

/** The deck by brute force: look at everyone, and sort. */
export function expectedDeck(viewer, members, filters, leftOut, now) {
  const origin = viewer.cell ?? cityById(viewer.cityId).centre;
  return members
    .filter(
      ({ id, cityId }) => id !== viewer.id && !leftOut.includes(id) && cityId === viewer.cityId,
    )
    .filter(({ status, paused, hidden }) => status === 'active' && !paused && !hidden)
    .filter(({ lastActiveAt }) => lastActiveAt > now - 30 * DAY)
    .filter(
      ({ mood, moodSetAt }) => !filters.mood || (mood === filters.mood && moodSetAt > now - DAY),
    )
    .filter(({ isBarista }) => isBarista || !filters.baristasOnly)
    .filter(
      ({ methods }) =>
        filters.methods.length === 0 || methods.some((each) => filters.methods.includes(each)),
    )
    .filter(
      ({ cell }) =>
        !filters.within || (cell && distanceKm(origin, cell) < REACH_KM[filters.within]),
    )
    .map((member) => ({ id: member.id, score: scoreCompatibility(viewer, member, now) }))
    .filter(({ score }) => score.total >= filters.minScore)
    .sort((a, b) => b.score.total - a.score.total);
}

/** Equal for two decks with the same people, each once, and the same run of scores. */
export const shapeOf = (cards) => ({
  scores: cards.map(({ score }) => score.total),
  ids: cards.map(({ id }) => id).sort(),
});
