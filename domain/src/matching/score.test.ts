import { range, sum } from 'es-toolkit';
import { expect, it } from 'vitest';
import { DAY } from '../kernel';
import { tasteOfSignature } from './roster/listing';
import { scoreCompatibility } from './score';

const NOW = Date.parse('2027-01-07T09:00:00Z');
const filter = { methods: ['pourOver'], tasteNotes: ['fruity'] };
const total = (a, b) => scoreCompatibility(a, b, NOW).total;

it('scores half the methods and all the notes 55, and says why', () => {
  expect(scoreCompatibility({ ...filter, methods: ['espresso', 'pourOver'] }, filter, NOW)).toEqual(
    {
      total: 55,
      parts: { methods: 25, tasteNotes: 30, mood: 0 },
      shared: { methods: ['pourOver'], tasteNotes: ['fruity'], mood: null },
    },
  );
});

it('gives nothing for two empty sets of notes or two missing moods', () => {
  const plain = { methods: ['espresso'], tasteNotes: [], mood: null, moodSetAt: NOW };
  expect(total(plain, plain)).toBe(50);
});

it('adds 20 only while both have had the same mood for less than a day', () => {
  const inMood = (mood, age) => ({ ...filter, mood, moodSetAt: NOW - age });
  expect(total(inMood('chatty', 0), inMood('chatty', DAY - 1))).toBe(100);
  expect(total(inMood('chatty', 0), inMood('chatty', DAY))).toBe(80);
  expect(total(inMood('chatty', 0), inMood('focused', 0))).toBe(80);
});

it('counts a repeated method once', () => {
  expect(total({ ...filter, methods: ['pourOver', 'pourOver'] }, filter)).toBe(80);
});

it('rounds once, half up, as exact fractions do, in parts that add up', () => {
  const fraction = (a, b) =>
    [a.filter((item) => b.includes(item)).length, new Set([...a, ...b]).size || 1].map(BigInt);
  const tastes = range(32, 1024).map(tasteOfSignature);
  // Only the sizes of the sets matter, so on one side a set of each size stands for all.
  const sizes = [0, 1, 3, 7, 15, 31];
  const some = sizes
    .slice(1)
    .flatMap((methods) => sizes.map((notes) => tasteOfSignature(methods * 32 + notes)));
  const wrong = some.flatMap((a) =>
    tastes.filter((b) => {
      const [m, ofM] = fraction(a.methods, b.methods);
      const [n, ofN] = fraction(a.tasteNotes, b.tasteNotes);
      const exact = Number((2n * (50n * m * ofN + 30n * n * ofM) + ofM * ofN) / (2n * ofM * ofN));
      const score = scoreCompatibility(a, b, NOW);
      return [score.total, total(b, a), sum(Object.values(score.parts))].some(
        (each) => each !== exact,
      );
    }),
  );
  expect(wrong).toEqual([]);
});
