import { inflateSync } from 'node:zlib';
import { declaredCollections } from '@bahane/functions/src/runtime';
import { attempt, union } from 'es-toolkit';
import { SENT_PUSHES } from '../../../dev/functions/fakePushService';

/** Bytes are searched too, and unpacked where they are compressed. */
function readable(_key, value) {
  if (value?.type !== 'Buffer') return value;
  const bytes = Buffer.from(value.data);
  return String(attempt(() => inflateSync(bytes))[1] ?? bytes);
}

/** Every document and Auth account whose path or content holds one of the needles. */
export async function placesHolding({ db, backend }, needles) {
  const declared = declaredCollections().map((path) => path.split('/').at(-1));
  const found = (await db.listCollections()).map(({ id }) => id);
  // The stand-in for Apple and Google keeps its log in the emulator.
  const groups = union(declared, found).filter((id) => id !== SENT_PUSHES);
  const snapshots = await Promise.all(groups.map((id) => db.collectionGroup(id).get()));
  const { users } = await backend.auth.listUsers();
  return [
    ...snapshots.flatMap(({ docs }) => docs.map((doc) => [doc.ref.path, doc.data()])),
    ...users.map((user) => [`auth/${user.uid}`, user]),
  ]
    .filter((place) => needles.some((needle) => JSON.stringify(place, readable).includes(needle)))
    .map(([path]) => path);
}
