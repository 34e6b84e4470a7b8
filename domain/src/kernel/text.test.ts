import { expect, test } from 'vitest';
import { compareTurkish, foldForSearch, upperCase } from './text';

test.each(['istanbul', 'ISTANBUL', 'ıstanbul', 'Istanbul', ' İSTANBUL '])(
  '"%s" is searched as İstanbul',
  (typed) => {
    expect(foldForSearch(typed)).toBe(foldForSearch('İstanbul'));
  },
);

test('capitals follow the language', () => {
  expect(upperCase('tarih seç', 'tr')).toBe('TARİH SEÇ');
  expect(upperCase('ılık', 'tr')).toBe('ILIK');
  expect(upperCase('pick a time', 'en')).toBe('PICK A TIME');
});

test('names sort by the Turkish alphabet', () => {
  const names = ['İzmir', 'Denizli', 'Iğdır', 'Çorum', 'Isparta'];
  expect(names.sort(compareTurkish)).toEqual(['Çorum', 'Denizli', 'Iğdır', 'Isparta', 'İzmir']);
});
