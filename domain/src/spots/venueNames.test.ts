import { describe, expect, it } from 'vitest';
import { areSimilarVenueNames, venueNameSearch, venueSearchTerms } from '.';

describe('areSimilarVenueNames', () => {
  it.each([
    ['Kuytu Kahve', 'KUYTU COFFEE CO.', true],
    ['Kuytu Kahve', 'Cafe Kuytu Moda', true],
    ['Kuytu Kahve', 'Kuyto', true],
    ['Üç Damla', 'ucdamla', true],
    ['Kahve Evi', 'kahve evi', true],
    ['Kuytu Kahve', 'Lodos Kahve', false],
    ['Ada Cafe', 'Eda Cafe', false],
    ['Ay', 'Saray Kahvesi', false],
  ])('judges "%s" and "%s": %s', (a, b, isSimilar) => {
    expect(areSimilarVenueNames(a, b)).toBe(isSimilar);
  });
});

describe('venueNameSearch', () => {
  const name = 'Işıl’ın Yeldeğirmeni Kahvesi';

  it.each(['ISIL', "ışıl'ın", 'isilin', 'kahve yeldegirmeni', ' Yel '])(
    'finds it by "%s"',
    (text) => {
      const { term, matches } = venueNameSearch(text);
      expect(venueSearchTerms(name)).toContain(term);
      expect(matches(name)).toBe(true);
    },
  );

  it('needs every typed word', () => {
    expect(venueNameSearch('ışıl moda').matches(name)).toBe(false);
  });

  it('asks the index for the word that tells cafes apart', () => {
    expect(venueNameSearch('Coffee Ada').term).toBe('ada');
  });
});
