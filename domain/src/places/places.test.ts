import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import {
  CITIES,
  cityIdSchema,
  distanceBandOf,
  distanceKm,
  districtsOf,
  locateCity,
  roundedDistance,
  searchPlaces,
  snapToGrid,
} from '.';

describe('the bundled places', () => {
  it('holds 81 provinces and 973 districts, in Turkish order', () => {
    expect(CITIES).toHaveLength(81);
    expect(CITIES.flatMap(({ id }) => districtsOf(id))).toHaveLength(973);
    expect(districtsOf('34')).toHaveLength(39);
    expect(CITIES.map(({ name }) => name).join()).toContain('Iğdır,Isparta,İstanbul,İzmir');
  });

  it.each(['6', '00', '82', 'İstanbul'])('refuses "%s" as a province code', (id) => {
    expect(cityIdSchema.safeParse(id).success).toBe(false);
  });
});

describe('locateCity', () => {
  it('finds every province from its own centre', () => {
    expect(CITIES.map(({ centre }) => locateCity(centre)?.id)).toEqual(CITIES.map(({ id }) => id));
  });

  it.each([
    ['Tuzla', 'İstanbul', 40.816, 29.303],
    ['Gebze', 'Kocaeli', 40.802, 29.431],
    ['Kadıköy', 'İstanbul', 40.981, 29.025],
    ['Adalar', 'İstanbul', 40.875, 29.128],
    ['Kaş', 'Antalya', 36.199, 29.641],
    ['Bodrum', 'Muğla', 37.034, 27.43],
    ['Bozcaada', 'Çanakkale', 39.835, 26.07],
  ])('places %s in %s', (district, name, lat, lng) => {
    expect(locateCity({ lat, lng })).toMatchObject({ name, district });
  });

  it('keeps a Bosphorus ferry in İstanbul', () => {
    expect(locateCity({ lat: 41.012, lng: 28.998 })?.name).toBe('İstanbul');
  });

  it.each([
    ['Rhodes', 36.434, 28.217],
    ['Lesbos', 39.107, 26.555],
    ['Kos', 36.893, 27.288],
    ['Kastellorizo', 36.149, 29.592],
    ['Batumi', 41.646, 41.64],
    ['Aleppo', 36.202, 37.134],
    ['Qamishli', 37.05, 41.227],
    ['Nicosia', 35.186, 33.382],
    ['the Black Sea', 42.5, 31],
    ['the middle of the Marmara', 40.75, 28.2],
    ['the Gulf of Guinea', 0, 0],
  ])('finds no province in %s', (_, lat, lng) => {
    expect(locateCity({ lat, lng })).toBeNull();
  });
});

describe('searchPlaces', () => {
  it.each([
    ['istanbul', 'İstanbul'],
    ['ISTANBUL', 'İstanbul'],
    ['ıstanbul', 'İstanbul'],
    [' Istanbul ', 'İstanbul'],
    ['is', 'İstanbul'],
    ['ISPARTA', 'Isparta'],
    ['kadikoy', 'Kadıköy'],
    ['kadı köy', 'Kadıköy'],
    ['İstanbul / Kadıköy', 'Kadıköy'],
    ['kâğıthane', 'Kağıthane'],
    ['urfa', 'Şanlıurfa'],
    ['19 mayis', '19 Mayıs'],
  ])('answers "%s" with %s first', (text, name) => {
    expect(searchPlaces(text)[0]?.name).toBe(name);
  });

  it('tells districts of one name apart by their province', () => {
    expect(searchPlaces('yenişehir, mersin')).toMatchObject([{ cityName: 'Mersin' }]);
  });

  it.each(['', '  ', '.*', 'zzzz'])('finds nothing for "%s"', (text) => {
    expect(searchPlaces(text)).toEqual([]);
  });
});

describe('what others can learn of a position', () => {
  it('does not change while a member moves within one cell', () => {
    expect(snapToGrid({ lat: 40.9862, lng: 29.0261 })).toEqual(
      snapToGrid({ lat: 40.9938, lng: 29.0342 }),
    );
  });

  it('stays within a kilometre of the truth, and snaps to itself', () => {
    const degrees = (min: number, max: number) => fc.double({ min, max, noNaN: true });
    fc.assert(
      fc.property(fc.record({ lat: degrees(36, 42), lng: degrees(26, 45) }), (position) => {
        const cell = snapToGrid(position);
        expect(distanceKm(position, cell)).toBeLessThan(1);
        expect(snapToGrid(cell)).toEqual(cell);
      }),
      { seed: 34 },
    );
  });

  it('is a band that holds its lower edge', () => {
    expect([0, 1.99, 2, 9.9, 10, 400].map(distanceBandOf)).toEqual([
      'under2',
      'under2',
      'under5',
      'under10',
      'under25',
      'far',
    ]);
  });
});

it.each([
  [0, 10, 'metres'],
  [0.347, 350, 'metres'],
  [0.998, 1, 'kilometres'],
  [1.44, 1.4, 'kilometres'],
  [12.4, 12, 'kilometres'],
])('says %s km as %s %s', (km, value, unit) => {
  expect(roundedDistance(km)).toEqual({ value, unit });
});
