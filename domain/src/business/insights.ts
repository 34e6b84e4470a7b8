import { compact } from 'es-toolkit/array/compact';
import { sortBy } from 'es-toolkit/array/sortBy';
import {
  BREW_METHODS,
  freshMood,
  MOODS,
  TASTE_NOTES,
  type BrewMethod,
  type Mood,
  type MoodState,
  type Taste,
  type TasteNote,
} from '../account';

/** In a smaller group, an owner could tell who is who. */
export const SMALLEST_CUSTOMER_GROUP = 5;

export const TRAITS = [...BREW_METHODS, ...TASTE_NOTES, ...MOODS];
export type Trait = (typeof TRAITS)[number];

export interface CustomerGroup<Shared extends Trait> {
  trait: Shared;
  size: number;
}

/** The members who opened a page during the chart's days. Each list has its largest group first. */
export interface CustomerInsights {
  visitors: number;
  methods: CustomerGroup<BrewMethod>[];
  notes: CustomerGroup<TasteNote>[];
  moods: CustomerGroup<Mood>[];
}

export const traitsOf = (member: Taste & MoodState, now: number): Trait[] =>
  compact([...member.methods, ...member.tasteNotes, freshMood(member, now)]);

export function insightsOf(visitors: number, sizes: Record<Trait, number>): CustomerInsights {
  const groupsOf = <Shared extends Trait>(traits: readonly Shared[]) =>
    sortBy(
      traits.map((trait): CustomerGroup<Shared> => ({ trait, size: sizes[trait] })),
      [({ size }) => -size],
    ).filter(({ size }) => size >= SMALLEST_CUSTOMER_GROUP);
  return {
    visitors,
    methods: groupsOf(BREW_METHODS),
    notes: groupsOf(TASTE_NOTES),
    moods: groupsOf(MOODS),
  };
}
