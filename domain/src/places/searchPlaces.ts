import { once } from 'es-toolkit/function/once';
import { union } from 'es-toolkit/array/union';
import { foldForSearch } from '../kernel';
import { CITIES, cityById, districtsOf } from './cities';
import type { Position } from './position';

export interface Place {
  kind: 'city' | 'district';
  name: string;
  cityId: string;
  cityName: string;
  position: Position;
}

/** What people call a province besides its name. */
const NICKNAMES: Record<string, string> = {
  Afyonkarahisar: 'Afyon',
  Gaziantep: 'Antep',
  Kahramanmaraş: 'Maraş',
  Mersin: 'İçel',
  Şanlıurfa: 'Urfa',
};

const wordsOf = (text: string): string[] => foldForSearch(text).match(/[a-z0-9]+/g) ?? [];

const indexed = (place: Place) => {
  const nickname = wordsOf(NICKNAMES[place.cityName] ?? '');
  const fullName = wordsOf(place.name).join('');
  const names = place.kind === 'city' ? [fullName, ...nickname] : [fullName];
  return {
    place,
    names,
    ownWords: [...names, ...wordsOf(place.name)],
    cityWords: [...wordsOf(place.cityName), ...nickname],
  };
};
type Entry = ReturnType<typeof indexed>;

const LARGEST_CITIES = ['34', '06', '35', '16', '07'].map(cityById);

/** Every province: the five largest, then the rest in alphabetical order. */
export const CITY_PLACES: readonly Place[] = union(LARGEST_CITIES, CITIES).map(
  ({ id, name, centre }) => ({ kind: 'city', name, cityId: id, cityName: name, position: centre }),
);

/** Their order here is their order among equal matches. */
const entries = once(() => {
  const districts = CITY_PLACES.flatMap((province) =>
    districtsOf(province.cityId).map(({ name, position }): Place => ({
      ...province,
      kind: 'district',
      name,
      position,
    })),
  );
  return [...CITY_PLACES, ...districts].map(indexed);
});

const begins = (candidates: string[], typed: string) =>
  candidates.some((candidate) => candidate.startsWith(typed));

/** Ways to match, best first. The third finds "kadıköy istanbul" and "İstanbul / Kadıköy". */
const MATCHES: ((entry: Entry, words: string[]) => boolean)[] = [
  ({ names }, words) => names.includes(words.join('')),
  ({ names }, words) => begins(names, words.join('')),
  ({ ownWords, cityWords }, words) =>
    words.some((word) => begins(ownWords, word)) &&
    words.every((word) => begins([...ownWords, ...cityWords], word)),
  ({ names }, words) => names.some((name) => name.includes(words.join(''))),
];

/** Provinces and districts by name, best first, whatever the case or the Turkish letters. */
export function searchPlaces(text: string): Place[] {
  const words = wordsOf(text);
  if (words.length === 0) return [];
  const found = MATCHES.flatMap((matches) => entries().filter((entry) => matches(entry, words)));
  return [...new Set(found)].map(({ place }) => place);
}
