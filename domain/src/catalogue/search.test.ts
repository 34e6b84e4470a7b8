import { sortBy } from 'es-toolkit';
import { expect, it } from 'vitest';
import { compareTurkish } from '../kernel';
import { closestMatches, hasAllTerms, queryTermsOf, searchTermsOf, sortKeyOf } from './search';

const TEXTS = ['Huehuetenango Işıl', 'Kırk Yıl', 'Nariño'];

it.each([
  ['HUEHUETENANGO', true],
  ['kirk hue', true],
  ['ISIL, narino!', true],
  ['kırk y', true],
  ['kırk kenya', false],
  ['tenango', false],
])('agrees between server and phone on "%s"', (text, found) => {
  const terms = queryTermsOf(text);
  expect(terms.every((term) => searchTermsOf(TEXTS)[term])).toBe(found);
  expect(hasAllTerms(TEXTS, terms)).toBe(found);
});

it.each([
  ['kenya', ['Kenya']],
  ['kanya', ['Kenya', 'Konya']],
  ['kenay', ['Kenya']],
  ['etyopya', ['Etiyopya Guji']],
  ['etiyyopya gujı', ['Etiyopya Guji']],
  ['ethiopia', []],
  ['gui', []],
])('forgives one typo in a longer word, when nothing fits better: "%s"', (text, found) => {
  const names = ['Kenya', 'Konya', 'Etiyopya Guji'];
  expect(closestMatches(names, (name) => [name], queryTermsOf(text))).toEqual(found);
});

it('orders names by the Turkish alphabet', () => {
  const names = [
    'Şile',
    'İnci',
    'Çay',
    'Sumatra',
    'Işık',
    'Cuma',
    'Ödemiş',
    'Oz',
    'Guji',
    'Guji Natürel',
    'Zeytin',
  ];
  const keyed = names.map((name) => ({ name, key: sortKeyOf(name, 'zz') }));
  expect(sortBy(keyed, ['key']).map(({ name }) => name)).toEqual(names.sort(compareTurkish));
});
