import type { DocumentQuery, Documents, Listener } from '@bahane/app/src/core/runtime';
import { once } from 'es-toolkit';

declare global {
  /** What Firestore would bill for this page's own look-ups, and its listeners' first answers. */
  var BAHANE_READS: number | undefined;
}

function bill(documents = 1) {
  globalThis.BAHANE_READS = (globalThis.BAHANE_READS ?? 0) + Math.max(1, documents);
}

export const countingReads = (documents: Documents): Documents => ({
  ...documents,
  get(path) {
    bill();
    return documents.get(path);
  },
  watch(path, listener) {
    bill();
    return documents.watch(path, listener);
  },
  async list<Doc>(query: DocumentQuery) {
    const found = await documents.list<Doc>(query);
    bill(found.length);
    return found;
  },
  watchList<Doc>(query: DocumentQuery, listener: Listener<Doc[]>) {
    const billFirst = once(bill);
    return documents.watchList<Doc>(query, {
      ...listener,
      next(found) {
        billFirst(found.length);
        listener.next(found);
      },
    });
  },
});
