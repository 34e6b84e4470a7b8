import type { Backend, Change } from '../runtime';
import { photos, type EncodedPhoto } from './collections';

/** Returns the new photo's id, which is its whole address: random, and never reused. */
export function storePhoto(
  { db, random }: Backend,
  change: Change,
  ownerId: string,
  photo: EncodedPhoto,
): string {
  const id = random.id();
  change.set(photos(db).doc(id), { ...photo, ownerId });
  return id;
}
