import { connectFirebase } from '@bahane/app/src/platform/firebase/connect';
import { firebasePorts } from '@bahane/app/src/platform/firebase/firebasePorts';
import type { Documents } from '@bahane/app/src/core/runtime';
import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { DEV_PROJECT, devStack, functionsUrlOf } from '../addresses';
import { requireIndexFor } from '../stack/firestore/indexes';

/** The emulator answers a query that has no index; production would not. */
const demandingIndexes = (documents: Documents): Documents => ({
  ...documents,
  list(query) {
    requireIndexFor(query);
    return documents.list(query);
  },
  watchList(query, listener) {
    requireIndexFor(query);
    return documents.watchList(query, listener);
  },
});

/** The real Firebase adapters, aimed at the emulators. */
export function emulatedFirebase(
  persistence: Persistence,
  { projectId = DEV_PROJECT, name }: { projectId?: string; name?: string } = {},
) {
  const stack = devStack();
  const connection = connectFirebase({
    options: { projectId, apiKey: 'any' },
    functionsUrl: functionsUrlOf(stack),
    persistence,
    name,
  });
  connectAuthEmulator(connection.auth, `http://${stack.host}:${stack.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(connection.firestore, stack.host, stack.firestore);
  const ports = firebasePorts(connection);
  return { connection, ports: { ...ports, documents: demandingIndexes(ports.documents) } };
}

/** The Auth emulator takes plain JSON for a custom token. */
export const testLogin = (uid: string) => JSON.stringify({ uid });
