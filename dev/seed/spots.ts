import {
  BREW_METHODS,
  DAY,
  newVenue,
  recommendationIdOf,
  shiftOf,
  WEEKDAYS,
  type OpeningHours,
  type Venue,
} from '@bahane/domain';
import { commitIfUnchanged, profiles, readAll } from '@bahane/functions/src/runtime';
import { recommendations, writeVenues } from '@bahane/functions/src/spots';
import { chunk } from 'es-toolkit';
import { CAFES, TIPS } from './cafes';
import { ROASTERS } from './catalogue';
import { PERSONAS } from './personas';
import type { Stage } from './stage';

type VenueStage = Pick<Stage, 'db' | 'now' | 'backend'>;

const VENUES_PER_COMMIT = 250;
const MOST_RECOMMENDATIONS = 24;

/** Whole hours, such as `openOn([4], 18, 2)` for Friday night. */
export const openOn = (days: readonly number[], opens: number, closes: number): OpeningHours =>
  days.map((day) => shiftOf(day, opens * 60, closes * 60));

/** An approved cafe in Moda with unknown hours, changed as `spec` says. */
export function inventVenue(stage: VenueStage, spec: Partial<Venue> = {}): Venue {
  const { position = { lat: 40.9843, lng: 29.0251 } } = spec;
  const venue = newVenue(
    stage.backend.random.id(),
    {
      name: 'Kuytu Demleme',
      position,
      address: 'Moda Caddesi',
      methods: ['espresso', 'pourOver'],
      hours: null,
    },
    stage.now(),
  );
  return { ...venue, status: 'approved', ...spec };
}

export async function saveVenues({ db }: VenueStage, venues: Venue[]): Promise<void> {
  for (const some of chunk(venues, VENUES_PER_COMMIT)) {
    await commitIfUnchanged(db, (change) => writeVenues(change, some));
  }
}

export async function addVenue(stage: VenueStage, spec?: Partial<Venue>): Promise<Venue> {
  const venue = inventVenue(stage, spec);
  await saveVenues(stage, [venue]);
  return venue;
}

const USUAL_HOURS = [
  openOn(WEEKDAYS, 8, 22),
  openOn(WEEKDAYS, 0, 24),
  [...openOn([0, 1, 2, 3, 6], 9, 23), ...openOn([4, 5], 9, 2)],
  null,
  openOn(WEEKDAYS, 7, 4),
  [...openOn([1, 2, 3, 4, 5, 6], 8, 13), ...openOn([1, 2, 3, 4, 5], 15, 20)],
  openOn([0, 1, 2, 3, 4, 5], 7, 19),
];

export async function seedSpots(stage: Stage): Promise<void> {
  const { db, now } = stage;
  const fans = (await readAll(profiles(db).limit(MOST_RECOMMENDATIONS))).filter(
    ({ id }) => !(id in PERSONAS),
  );
  const featured = { ownerId: PERSONAS.business.id, featuredUntil: now() + 30 * DAY };

  const venues = CAFES.map(([name, address, lat, lng], index) =>
    inventVenue(stage, {
      id: `cafe-${index + 1}`,
      name,
      address,
      position: { lat, lng },
      methods: BREW_METHODS.filter(
        (_, method) => method === 0 || ((index * 7 + 9) >> (method - 1)) % 2 === 1,
      ),
      hours: USUAL_HOURS[index % USUAL_HOURS.length] ?? null,
      roasterIds: ROASTERS.filter((_, roaster) => (index + roaster) % 4 === 0).map(({ id }) => id),
      recommendCount: Math.min(fans.length, (21 + index * 17) % MOST_RECOMMENDATIONS),
      ...(index % 9 === 0 && featured),
    }),
  );
  await saveVenues(stage, venues);

  const batch = db.batch();
  venues.forEach(({ id: venueId, recommendCount }, index) => {
    fans.slice(fans.length - recommendCount).forEach(({ id: userId }, rank) => {
      const createdAt = now() - (1 + rank * 3) * DAY;
      const tip = rank < 3 ? (TIPS[(index + rank) % TIPS.length] ?? null) : null;
      const ref = recommendations(db).doc(recommendationIdOf(venueId, userId));
      batch.set(ref, { venueId, userId, tip, tippedAt: tip ? createdAt : null, createdAt });
    });
  });
  await batch.commit();
}
