import { describe, expect, it } from 'vitest';
import { missingIndex } from './indexPlanner';

const NONE = { indexes: [], fieldOverrides: [] };
const equal = (field) => ({ field, kind: 'equal' });
const range = (field) => ({ field, kind: 'range' });
const contains = (field) => ({ field, kind: 'contains' });
const up = (fieldPath) => ({ fieldPath, order: 'ASCENDING' });
const down = (fieldPath) => ({ fieldPath, order: 'DESCENDING' });
const beans = { collectionGroup: 'beans', queryScope: 'COLLECTION' };
const query = (where, orderBy = [], more = {}) => ({
  ...beans,
  alternatives: [where],
  orderBy,
  ...more,
});
const composite = (...indexes) => ({
  ...NONE,
  indexes: indexes.map((fields) => ({ ...beans, fields })),
});
const exempt = (fieldPath) => ({
  ...NONE,
  fieldOverrides: [{ collectionGroup: 'beans', fieldPath, indexes: [] }],
});

describe('automatic indexes', () => {
  it.each([
    ['a whole collection', query([])],
    ['a whole collection group', query([], [], { queryScope: 'COLLECTION_GROUP' })],
    ['several equalities', query([equal('a'), equal('b'), contains('c')])],
    ['an equality paged by id', query([equal('a'), range('__name__')], [up('__name__')])],
    ['a range sorted by its own field', query([range('a'), range('a')], [down('a')])],
  ])('serve %s', (_, shape) => {
    expect(missingIndex(NONE, shape)).toBeNull();
  });

  it.each([
    ['an equality with a sort', query([equal('a')], [down('b')])],
    ['an equality with a range', query([contains('a'), range('b')])],
    ['two ranges', query([range('b'), range('a')])],
    ['two sorts', query([], [up('a'), up('b')])],
    ['ids sorted against the last field', query([], [down('a'), up('__name__')])],
    ['ids sorted downwards', query([], [down('__name__')])],
    ['a filtered sum', query([equal('a')], [], { aggregated: ['b'] })],
    ['a filtered collection group', query([equal('a')], [], { queryScope: 'COLLECTION_GROUP' })],
  ])('do not serve %s, and the suggested index does', (_, shape) => {
    const suggestion = missingIndex(NONE, shape);
    expect(suggestion).not.toBeNull();
    expect(missingIndex({ ...NONE, ...suggestion }, shape)).toBeNull();
  });

  it.each(['taste.note', 'taste', '*'])('are lost by exempting %s', (fieldPath) => {
    expect(missingIndex(exempt(fieldPath), query([equal('taste.note')]))).not.toBeNull();
  });
});

describe('composite indexes', () => {
  const shape = query([equal('a'), equal('b')], [down('c')]);

  it('take equalities in any order', () => {
    expect(missingIndex(composite([up('b'), up('a'), down('c')]), shape)).toBeNull();
  });

  it('merge when they share the sort order', () => {
    expect(missingIndex(composite([up('a'), down('c')], [up('b'), down('c')]), shape)).toBeNull();
  });

  it.each([
    ['the other direction', [up('a'), up('b'), up('c')]],
    ['a field too many', [up('a'), up('b'), up('d'), down('c')]],
    ['a field too few', [up('a'), down('c')]],
  ])('are no use with %s', (_, fields) => {
    expect(missingIndex(composite(fields), shape)).not.toBeNull();
  });
});
