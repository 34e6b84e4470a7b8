import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import type { Ad } from './ad';
import { chooseAd, holdsBanner, type AdGap } from './placement';

const START = 1000;
const listOf = (length: number) => range(length).map((row) => ({ id: `row-${row}` }));
const adFor = (id: string): Ad => ({
  kind: 'event',
  id,
  title: id,
  type: 'cupping',
  mood: 'curious',
  startsAt: START,
});
const chosen = (ids: string[], gap: Partial<AdGap> = {}, now = 0) =>
  chooseAd(ids.map(adFor), { list: 'events', row: 1, rows: listOf(20), ...gap }, now)?.id;

it.each([
  [30, [1, 13, 25]],
  [2, [1]],
  [1, [0]],
])('a list of %i rows has banners below rows %j', (length, expected) => {
  const rows = listOf(length);
  expect(range(length).filter((row) => holdsBanner({ list: 'events', row, rows }))).toEqual(
    expected,
  );
});

it('moves on to the next ad further down a list, and in the next list', () => {
  expect(chosen(['a', 'b'])).toBe('a');
  expect(chosen(['a', 'b'], { row: 13 })).toBe('b');
  expect(chosen(['a', 'b'], { list: 'spots' })).toBe('b');
});

it('passes over an ad for a neighbouring row, and a saved one that has run out', () => {
  expect(chosen(['row-0', 'row-3', 'row-4'])).toBe('row-4');
  expect(chosen(['a'], {}, START)).toBeUndefined();
});
