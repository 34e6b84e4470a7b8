import type { DocumentReference, QueryConstraint } from 'firebase/firestore';

export const OWNER = 'owner-uid';
export const OTHER = 'other-uid';
export const ADMIN = 'admin-uid';

export const MEMBERS = ['owner', 'other', 'admin'] as const;
export const EVERYONE = ['signedOut', ...MEMBERS] as const;
export const OPERATIONS = ['create', 'get', 'list', 'update', 'delete'] as const;

/** One of OWNER's documents, and who may do what to it. Everybody sends the same requests. */
export interface Row {
  /** As the server declares it, such as `channels/{id}/messages`. */
  collection: string;
  /** Tells rows of one collection apart, such as "while pending". */
  when?: string;
  /** The document. By default OWNER is its id and fills each `{…}`. */
  path?: string;
  data: object;
  /** Other documents that the rules look up, by path. */
  given?: Record<string, object>;
  /** Whatever is not named here must be denied. */
  allow: Partial<Record<(typeof OPERATIONS)[number], readonly (typeof EVERYONE)[number][]>>;
  /** The constraints of the app's query. Without them the whole collection is listed. */
  list?: QueryConstraint[];
  /** The app's write, where it is more than `setDoc(ref, data)`. */
  create?: (ref: DocumentReference) => Promise<unknown>;
  /** The app's write, where it is more than `updateDoc(ref, data)`. */
  update?: (ref: DocumentReference) => Promise<unknown>;
}

/** A collection that no client may touch, not even under the member's own id. */
export const serverOnly = (collection: string): Row => ({
  collection,
  data: { ownerId: OWNER, userId: OWNER, memberId: OWNER },
  allow: {},
});
