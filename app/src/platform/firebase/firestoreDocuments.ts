import { CALL_TIMEOUT } from '@bahane/domain';
import { mapValues } from 'es-toolkit/object/mapValues';
import {
  collection,
  doc,
  getDocFromServer,
  getDocsFromServer,
  limit,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  startAfter,
  Timestamp,
  where,
  type DocumentSnapshot,
  type Firestore,
  type QuerySnapshot,
  type Transaction,
} from 'firebase/firestore';
import {
  Failure,
  type DocumentQuery,
  type Documents,
  type Listener,
  type Stop,
} from '../../core/runtime';
import { promptly, translated } from './errors';

// Without it, a listener is not told when the server confirms what the SDK had already guessed.
const WITH_METADATA = { includeMetadataChanges: true };

export function plain(snapshot: DocumentSnapshot): unknown {
  const fields = snapshot.data({ serverTimestamps: 'estimate' });
  if (!fields) return null;
  const inMillis = (value: unknown) => (value instanceof Timestamp ? value.toMillis() : value);
  return { id: snapshot.id, ...mapValues(fields, inMillis) };
}

/** Passes on only what the server has said. Offline, the SDK answers "nothing" from its own cache. */
function fromServer<Snapshot extends DocumentSnapshot | QuerySnapshot, Value>(
  subscribe: (next: (snapshot: Snapshot) => void, fail: (error: Error) => void) => Stop,
  valueOf: (snapshot: Snapshot) => unknown,
  listener: Listener<Value>,
): Stop {
  const patience = setTimeout(() => listener.fail(new Failure('slow')), CALL_TIMEOUT);
  const unsubscribe = subscribe(
    (snapshot) => {
      if (snapshot.metadata.fromCache) return;
      clearTimeout(patience);
      listener.next(valueOf(snapshot) as Value);
    },
    (error) => {
      clearTimeout(patience);
      listener.fail(translated(error));
    },
  );
  return () => {
    clearTimeout(patience);
    unsubscribe();
  };
}

/** Offline, a plain write would hang and land whenever the network returns; a transaction fails. */
export async function commitNow(db: Firestore, write: (transaction: Transaction) => unknown) {
  await promptly(
    runTransaction(db, (transaction) => Promise.resolve(write(transaction)), { maxAttempts: 1 }),
  );
}

export function firestoreDocuments(db: Firestore): Documents {
  const build = (wanted: DocumentQuery) =>
    query(
      collection(db, wanted.path),
      ...(wanted.where ?? []).map((filter) => where(...filter)),
      ...(wanted.orderBy ?? []).map((order) => orderBy(...order)),
      ...(wanted.startAfter ? [startAfter(...wanted.startAfter)] : []),
      limit(wanted.limit),
    );

  return {
    get: async <Doc>(path: string) =>
      plain(await promptly(getDocFromServer(doc(db, path)))) as Doc | null,
    list: async <Doc>(wanted: DocumentQuery) =>
      (await promptly(getDocsFromServer(build(wanted)))).docs.map(plain) as Doc[],
    watch: (path, listener) =>
      fromServer(
        (next, fail) => onSnapshot(doc(db, path), WITH_METADATA, next, fail),
        plain,
        listener,
      ),
    watchList: (wanted, listener) =>
      fromServer(
        (next, fail) => onSnapshot(build(wanted), WITH_METADATA, next, fail),
        ({ docs }: QuerySnapshot) => docs.map(plain),
        listener,
      ),
    write: (path, fields) => commitNow(db, (transaction) => transaction.set(doc(db, path), fields)),
    remove: (path) => commitNow(db, (transaction) => transaction.delete(doc(db, path))),
  };
}
