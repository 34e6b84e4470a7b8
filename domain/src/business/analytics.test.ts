import { expect, it } from 'vitest';
import { changeOfTrend } from './analytics';

it.each([
  [15, 10, 50],
  [2, 3, -33],
  [0, 4, -100],
  [4, 4, 0],
  [4, 0, null],
  [0, 0, null],
])('%i after %i is a change of %s per cent', (total, totalBefore, change) => {
  expect(changeOfTrend({ metric: 'views', daily: [], total, totalBefore })).toBe(change);
});
