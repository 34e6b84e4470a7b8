import { ORIGIN_INDEX_ID, type OriginSummary } from '@bahane/domain';
import { coffees, originIndex, origins, saveCoffee } from '@bahane/functions/src/catalogue';
import { commitIfUnchanged, pagesOf } from '@bahane/functions/src/runtime';
import { isEqual } from 'es-toolkit';
import type { Firestore } from 'firebase-admin/firestore';
import { writtenOrigins } from './content';

/** A coffee carries a copy of its origins, so that one read draws its page. */
async function refreshCopies(db: Firestore, summary: OriginSummary): Promise<void> {
  for await (const page of pagesOf(coffees(db).where('originIds', 'array-contains', summary.id))) {
    await commitIfUnchanged(db, async (change) => {
      await change.preload(page.map(({ ref }) => ref));
      for (const { ref } of page) {
        const coffee = await change.read(ref);
        const refreshed = coffee?.origins.map((copy) => (copy.id === summary.id ? summary : copy));
        if (coffee && refreshed) await saveCoffee(change, { ...coffee, origins: refreshed });
      }
    });
  }
}

export async function loadOrigins(db: Firestore): Promise<void> {
  const index = originIndex(db).doc(ORIGIN_INDEX_ID);
  const before = (await index.get()).data()?.origins ?? [];
  const summaries = writtenOrigins().map(({ summary }) => summary);
  const edited = summaries.filter((summary) =>
    before.some((old) => old.id === summary.id && !isEqual(old, summary)),
  );
  for (const summary of edited) await refreshCopies(db, summary);

  const batch = db.batch().set(index, { origins: summaries });
  for (const { origin } of writtenOrigins()) batch.set(origins(db).doc(origin.id), origin);
  await batch.commit();
}
