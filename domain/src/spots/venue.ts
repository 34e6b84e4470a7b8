import { z } from 'zod/v3';
import { BREW_METHODS, type BrewMethod } from '../account';
import { choiceOf, problem, publicText } from '../kernel';
import { locateCity, positionSchema, type Position } from '../places';
import { openingHoursSchema, openStateOf, type OpeningHours } from './openingHours';

export const VENUE_NAME_LENGTH = { min: 1, max: 80 };
export const VENUE_ADDRESS_LENGTH = { max: 160 };
export const MAX_ROASTERS_PER_VENUE = 10;

/** `venues/{id}`: members read the approved ones, and only the server writes them. */
export interface Venue {
  id: string;
  name: string;
  position: Position;
  address: string;
  cityId: string;
  district: string;
  methods: BrewMethod[];
  /** Null when nobody has told us. */
  hours: OpeningHours | null;
  /** The Brands whose coffee it serves. */
  roasterIds: string[];
  ownerId: string | null;
  /** When its owner's Business tier ends. */
  featuredUntil: number | null;
  status: 'pending' | 'approved' | 'rejected';
  recommendCount: number;
  createdAt: number;
}

/** What a member, a moderator or an imported row says of a venue. */
export const venueFields = z.object({
  name: publicText(VENUE_NAME_LENGTH),
  position: positionSchema.pipe(
    positionSchema.refine((position) => locateCity(position) !== null, problem('outside-turkey')),
  ),
  address: publicText(VENUE_ADDRESS_LENGTH),
  methods: choiceOf(BREW_METHODS, 1),
  hours: openingHoursSchema.nullable(),
});
export type VenueFields = z.output<typeof venueFields>;

/** The province and the likely district of a position that `venueFields` has accepted. */
export function areaOf(position: Position): Pick<Venue, 'cityId' | 'district'> {
  const city = locateCity(position);
  if (!city) throw new Error('A venue must lie in Turkey');
  return { cityId: city.id, district: city.district };
}

export function newVenue(id: string, fields: VenueFields, now: number): Venue {
  return {
    id,
    ...fields,
    ...areaOf(fields.position),
    roasterIds: [],
    ownerId: null,
    featuredUntil: null,
    status: 'pending',
    recommendCount: 0,
    createdAt: now,
  };
}

export const isFeatured = ({ featuredUntil }: Pick<Venue, 'featuredUntil'>, now: number): boolean =>
  featuredUntil !== null && featuredUntil > now;

export const venueFilterSchema = z.object({
  /** It must serve all of these. */
  methods: choiceOf(BREW_METHODS).default([]),
  /** Leaves out venues whose hours are unknown. */
  openNow: z.boolean().default(false),
});
export type VenueFilter = z.output<typeof venueFilterSchema>;

export function passesVenueFilter(
  venue: Pick<Venue, 'methods' | 'hours'>,
  { methods, openNow }: VenueFilter,
  now: number,
): boolean {
  return (
    methods.every((method) => venue.methods.includes(method)) &&
    (!openNow || openStateOf(venue.hours, now).status === 'open')
  );
}

/** `venueSubmissions/{venueId}`: who added a venue and what came of it. Its author reads it. */
export interface VenueSubmission {
  id: string;
  authorId: string;
  name: string;
  status: Venue['status'];
  /** Why a moderator turned it down. */
  reason: string | null;
  createdAt: number;
}
