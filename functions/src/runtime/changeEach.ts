import type { Query, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import type { Change } from './change';
import { commitIfUnchanged } from './commitIfUnchanged';
import { pagesOf } from './pages';

/** Gives each document of a query a change of its own, as it is by then, unless it has gone. */
export async function changeEach<Doc extends object>(
  query: Query<Doc, Doc>,
  edit: (
    change: Change,
    doc: Doc,
    ref: QueryDocumentSnapshot<Doc, Doc>['ref'],
  ) => Promise<void> | void,
): Promise<void> {
  for await (const page of pagesOf(query)) {
    const changes = page.map(({ ref }) =>
      commitIfUnchanged(query.firestore, async (change) => {
        const doc = await change.read(ref);
        if (doc) await edit(change, doc, ref);
      }),
    );
    await Promise.all(changes);
  }
}
