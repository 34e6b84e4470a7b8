import { TASTE_NOTES, type TasteNote } from '../account';
import type { Coffee } from './coffee';
import { tasteNoteOfFlavour } from './flavours';

type Tasted = Pick<Coffee, 'notes' | 'origins'>;

export interface CoffeeTaste {
  tasteNotes: TasteNote[];
  /** Its own flavours or, when the bag names none, what its origins are known for. */
  source: 'flavours' | 'origins';
}

export function tasteOfCoffee({ notes, origins }: Tasted): CoffeeTaste {
  const own = notes.flatMap((flavour) => tasteNoteOfFlavour(flavour) ?? []);
  const known = own.length > 0 ? own : origins.flatMap(({ tasteNotes }) => tasteNotes);
  return {
    tasteNotes: TASTE_NOTES.filter((note) => known.includes(note)),
    source: own.length > 0 ? 'flavours' : 'origins',
  };
}

export interface CoffeeFit extends CoffeeTaste {
  /** The share of the coffee's taste notes that the member likes, from 0 to 100. */
  percent: number;
  verdict: 'good' | 'partial' | 'new';
  shared: TasteNote[];
}

const GOOD_FIT_PERCENT = 50;

/** Null when the coffee's taste or the member's is not known. */
export function fitOfCoffee(coffee: Tasted, liked: readonly TasteNote[]): CoffeeFit | null {
  const taste = tasteOfCoffee(coffee);
  if (taste.tasteNotes.length === 0 || liked.length === 0) return null;
  const shared = taste.tasteNotes.filter((note) => liked.includes(note));
  const percent = Math.round((100 * shared.length) / taste.tasteNotes.length);
  const lesserVerdict = percent > 0 ? 'partial' : 'new';
  return {
    ...taste,
    shared,
    percent,
    verdict: percent >= GOOD_FIT_PERCENT ? 'good' : lesserVerdict,
  };
}
