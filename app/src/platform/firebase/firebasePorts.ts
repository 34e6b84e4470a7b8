import { callableServer } from './callableServer';
import type { FirebaseConnection } from './connect';
import { firebaseIdentity } from './firebaseIdentity';
import { firestoreDocuments } from './firestoreDocuments';
import { firestoreMessages } from './firestoreMessages';

export function firebasePorts(connection: FirebaseConnection) {
  return {
    server: callableServer(connection),
    documents: firestoreDocuments(connection.firestore),
    messages: firestoreMessages(connection.firestore),
    identity: firebaseIdentity(connection.auth),
  };
}
