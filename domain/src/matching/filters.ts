import { isEqual } from 'es-toolkit/predicate/isEqual';
import { z } from 'zod/v3';
import { BREW_METHODS, MOODS } from '../account';
import { choiceOf } from '../kernel';
import { DISTANCE_BANDS } from '../places';
import { TOP_SCORE } from './score';

const reachSchema = z.enum(DISTANCE_BANDS).exclude(['far']);

/** The bands that the distance filter offers, nearest first. */
export const DECK_REACHES = reachSchema.options;

export const deckFiltersSchema = z.object({
  mood: z.enum(MOODS).nullable().default(null),
  baristasOnly: z.boolean().default(false),
  minScore: z.number().int().min(0).max(TOP_SCORE).default(0),
  /** Members who brew at least one of these. */
  methods: choiceOf(BREW_METHODS).default([]),
  /** This band and the nearer ones. */
  within: reachSchema.nullable().default(null),
});
export type DeckFilters = z.output<typeof deckFiltersSchema>;

export const NO_DECK_FILTERS: DeckFilters = deckFiltersSchema.parse({});

export function withoutPremiumFilters({ mood, baristasOnly }: DeckFilters): DeckFilters {
  return { ...NO_DECK_FILTERS, mood, baristasOnly };
}

export function usesPremiumFilters(filters: DeckFilters): boolean {
  return !isEqual(filters, withoutPremiumFilters(filters));
}

export function countDeckFilters({ methods, ...others }: DeckFilters): number {
  return [methods.length, ...Object.values(others)].filter(Boolean).length;
}
