import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { doc, setLogLevel, writeBatch } from 'firebase/firestore';
import { afterAll } from 'vitest';
import { ADMIN, OTHER, OWNER } from './row';

export const RULES = readFileSync('firestore.rules', 'utf8');

// The SDK logs every denied write, and here most writes are meant to be denied.
setLogLevel('silent');

/** Four clients under the real rules, in a project of the calling file's own. */
export async function openRules(name: string) {
  const environment = await initializeTestEnvironment({
    projectId: `demo-rules-${name}`,
    firestore: { rules: RULES },
  });
  afterAll(() => environment.cleanup());

  return {
    as: {
      signedOut: environment.unauthenticatedContext().firestore(),
      owner: environment.authenticatedContext(OWNER).firestore(),
      other: environment.authenticatedContext(OTHER).firestore(),
      admin: environment.authenticatedContext(ADMIN, { role: 'admin' }).firestore(),
    },

    /** Leaves exactly these documents, by path, in the database. */
    async given(documents: Record<string, object>) {
      await environment.clearFirestore();
      await environment.withSecurityRulesDisabled(async (server) => {
        const db = server.firestore();
        const batch = writeBatch(db);
        for (const [path, data] of Object.entries(documents)) batch.set(doc(db, path), data);
        await batch.commit();
      });
    },
  };
}

/** Whether the rules let a request through. Any other failure is the test's own, and is thrown. */
export async function isAllowed(request: Promise<unknown>) {
  try {
    await request;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}
