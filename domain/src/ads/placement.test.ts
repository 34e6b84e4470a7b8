import { range } from 'es-toolkit';
import { expect, it } from 'vitest';
import { adTurnAt } from './placement';

const rowsWithAds = (rows: number) =>
  range(rows).filter((row) => adTurnAt({ list: 'events', row, rows }) !== null);

it('puts an ad below the second row and every twelfth after it, or below an only row', () => {
  expect(rowsWithAds(30)).toEqual([1, 13, 25]);
  expect(rowsWithAds(2)).toEqual([1]);
  expect(rowsWithAds(1)).toEqual([0]);
});

it('moves on to the next ad further down a list, and in the next list', () => {
  expect(adTurnAt({ list: 'events', row: 1, rows: 20 })).toBe(0);
  expect(adTurnAt({ list: 'events', row: 13, rows: 20 })).toBe(1);
  expect(adTurnAt({ list: 'spots', row: 1, rows: 20 })).toBe(1);
});
