import {
  COFFEE_NOW_ALERT_RADIUS_KM,
  distanceKm,
  type Position,
  type Profile,
} from '@bahane/domain';
import { pick } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { readAll, type Change } from '../runtime';
import { alertSubscribers, type AlertSubscriber } from './collections';

/** Wider than the alert radius everywhere in Turkey, so an area and its neighbours cover it. */
const AREA_DEGREES = 0.0625;
const NEIGHBOURS = [-AREA_DEGREES, 0, AREA_DEGREES];
/** The alert radius in degrees, where those are shortest in Turkey. */
const REACH = { lat: COFFEE_NOW_ALERT_RADIUS_KM / 111, lng: COFFEE_NOW_ALERT_RADIUS_KM / 82 };
const MAX_SUBSCRIBERS_READ = 200;

const areaOf = ({ lat, lng }: Position) =>
  [lat, lng].map((degrees) => Math.floor(degrees / AREA_DEGREES)).join('_');

export function writeSubscriber(change: Change, profile: Profile, wanted: boolean): void {
  const ref = alertSubscribers(change.db).doc(profile.id);
  const { cell, status } = profile;
  if (!wanted || !cell || status !== 'active') return change.delete(ref);
  const copied = pick(profile, [
    'id',
    'methods',
    'tasteNotes',
    'mood',
    'moodSetAt',
    'lastActiveAt',
  ]);
  change.set(ref, { ...copied, cell, area: areaOf(cell) });
}

/** Members near a place who asked for Coffee now alerts, the most recently active first. */
export async function alertSubscribersNear(
  db: Firestore,
  place: Position,
): Promise<AlertSubscriber[]> {
  const areas = NEIGHBOURS.flatMap((north) =>
    NEIGHBOURS.map((east) => areaOf({ lat: place.lat + north, lng: place.lng + east })),
  );
  let query = alertSubscribers(db).where('area', 'in', areas).orderBy('lastActiveAt', 'desc');
  // Most of the areas lies out of reach, and its members would crowd out the true neighbours.
  for (const axis of ['lat', 'lng'] as const) {
    query = query
      .where(`cell.${axis}`, '>=', place[axis] - REACH[axis])
      .where(`cell.${axis}`, '<=', place[axis] + REACH[axis])
      .orderBy(`cell.${axis}`);
  }
  const around = await readAll(query.limit(MAX_SUBSCRIBERS_READ));
  return around.filter(({ cell }) => distanceKm(cell, place) <= COFFEE_NOW_ALERT_RADIUS_KM);
}
