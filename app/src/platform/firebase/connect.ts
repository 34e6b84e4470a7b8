import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFunctions } from 'firebase/functions';

interface Settings {
  options: FirebaseOptions;
  /** Where the functions are served, without a final slash. */
  functionsUrl: string;
  persistence: Persistence;
  /** Tells apart connections that share a process. */
  name?: string;
}

export type FirebaseConnection = ReturnType<typeof connectFirebase>;

export function connectFirebase({ options, functionsUrl, persistence, name }: Settings) {
  const app = initializeApp(options, name);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
    functionsUrl,
  };
}
