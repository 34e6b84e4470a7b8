import { Timestamp, type CollectionReference, type Firestore } from 'firebase-admin/firestore';

const declaredPaths = new Set<string>();

/**
 * Declares a collection and the type of its documents. `{id}` stands for a parent document:
 * `collection('channels/{id}/messages')` is opened with `messages(db, channelId)`.
 */
export function collection<Doc extends object>(path: string) {
  declaredPaths.add(path);
  return (db: Firestore, parentId = '') =>
    db.collection(path.replace('{id}', () => parentId)) as CollectionReference<Doc, Doc>;
}

/** Every declared path, so that the rules test can demand a row for each. */
export function declaredCollections(): string[] {
  return [...declaredPaths];
}

/** For documents that a TTL policy removes. Removal lags up to a day, so it decides nothing. */
export interface Purgeable {
  purgeAt: Timestamp;
}

export function purgedAt(epochMs: number): Purgeable {
  return { purgeAt: Timestamp.fromMillis(epochMs) };
}
