import { expect, test } from 'vitest';
import { reuseUnchanged } from './reuseUnchanged';

const row = (id, text = id) => ({ id, text });

test('a row that only moved is the same object, and one that changed is not', () => {
  const before = [row('c'), row('b'), row('a')];
  const after = reuseUnchanged(before, [row('d'), row('c'), row('b', 'edited')]);
  expect(after).toEqual([row('d'), row('c'), row('b', 'edited')]);
  expect(after[1]).toBe(before[0]);
});

test('so is a row that moved inside the head of a list', () => {
  const before = { rows: [row('b'), row('a')], hasMore: false };
  const after = reuseUnchanged(before, { rows: [row('c'), row('b')], hasMore: true });
  expect(after).toEqual({ rows: [row('c'), row('b')], hasMore: true });
  expect(after.rows[1]).toBe(before.rows[0]);
});

test('an answer that says nothing new is the old answer', () => {
  for (const before of [[row('a'), row('b')], row('a'), ['a', 'b'], [], null])
    expect(reuseUnchanged(before, structuredClone(before))).toBe(before);
});

test('a new order is news', () => {
  expect(reuseUnchanged([row('a'), row('b')], [row('b'), row('a')])).toEqual([row('b'), row('a')]);
});
