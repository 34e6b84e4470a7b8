import { callableServer } from './callableServer';
import type { FirebaseConnection } from './connect';
import { firebaseIdentity } from './firebaseIdentity';
import { firestoreDocuments } from './firestoreDocuments';

export function firebasePorts(connection: FirebaseConnection) {
  return {
    server: callableServer(connection),
    documents: firestoreDocuments(connection.firestore),
    identity: firebaseIdentity(connection.auth),
  };
}
