import { z } from 'zod/v3';
import { defineOperations, idSchema, perDay, perHour, returns, typedText } from '../kernel';
import { positionSchema } from '../places';
import { tipFields, type Tip } from './recommendation';
import { VENUE_NAME_LENGTH, venueFields, venueFilterSchema, type Venue } from './venue';

export const VENUES_PER_PAGE = 20;
export const TIPS_PER_PAGE = 10;
/** How far from the member the list reaches, and from its centre the map. */
export const VENUE_REACH_KM = 50;
export const MAX_VENUES_ON_MAP = 1000;

export type VenuePin = Pick<Venue, 'id' | 'name' | 'position' | 'featuredUntil'>;

const venueQuery = venueFilterSchema.extend({
  /** Used for this answer and never stored. */
  position: positionSchema,
  text: typedText({ max: VENUE_NAME_LENGTH.max }).default(''),
});

const venueId = idSchema;
const newestFirstCursor = z.object({ at: z.number(), id: idSchema });
export type RecommendationCursor = z.infer<typeof newestFirstCursor>;

export const spotsOperations = defineOperations({
  /** Nearest first. */
  listVenues: {
    access: 'member',
    input: venueQuery.extend({
      roasterId: idSchema.nullish(),
      offset: z.number().int().min(0).default(0),
    }),
    output: returns<{ venues: Venue[]; nextOffset: number | null }>(),
  },
  mapVenues: {
    access: 'member',
    input: venueQuery.extend({ radiusKm: z.number().positive().max(VENUE_REACH_KM) }),
    output: returns<{ pins: VenuePin[]; hasMore: boolean }>(),
  },
  addVenue: {
    access: 'member',
    input: venueFields.extend({ venueId, despiteDuplicates: z.boolean() }),
    /** Nothing was added if any come back. */
    output: returns<{ duplicates: Venue[] }>(),
    rate: perDay(30),
  },
  recommendVenue: {
    access: 'member',
    input: tipFields.extend({ venueId }),
    output: returns(),
    refusals: ['own-venue'],
    rate: perHour(60),
  },
  withdrawRecommendation: {
    access: 'member',
    input: z.object({ venueId }),
    output: returns(),
  },
  listTips: {
    access: 'member',
    input: z.object({ venueId, before: z.number().nullish() }),
    output: returns<{ tips: Tip[]; next: number | null }>(),
  },
  listMyRecommendations: {
    access: 'member',
    input: z.object({ after: newestFirstCursor.nullish() }),
    output: returns<{
      recommendations: { venue: Venue; tip: string | null }[];
      next: RecommendationCursor | null;
    }>(),
  },
});
