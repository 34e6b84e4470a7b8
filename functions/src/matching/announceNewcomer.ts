import { isShownToStrangers, type Profile } from '@bahane/domain';
import { queueNotice } from '../notifications';
import {
  commitIfUnchanged,
  pagesOf,
  type Backend,
  type Change,
  type ProfileChange,
} from '../runtime';
import { blockedIdsOf } from '../safety';
import { newcomerWatches } from './collections';
import { newcomerNotice } from './notices';

export function announceNewcomer(
  backend: Backend,
  change: Change,
  { before, after }: ProfileChange,
): void {
  if (before?.cityId === after.cityId) return;
  if (before) change.delete(newcomerWatches(backend.db).doc(after.id));
  if (isShownToStrangers(after)) change.afterCommit(() => tellWatchers(backend, after));
}

/** A watch is spent in the commit that sends its push, so a rush of newcomers sends one. */
async function tellWatchers(backend: Backend, { id, cityId }: Profile) {
  const { db } = backend;
  for await (const page of pagesOf(newcomerWatches(db).where('cityId', '==', cityId))) {
    const blocked = await blockedIdsOf(db, id);
    const watches = page.map(({ ref }) => ref).filter((watch) => !blocked.has(watch.id));
    await commitIfUnchanged(db, async (change) => {
      const stored = await Promise.all(watches.map((watch) => change.read(watch)));
      const unspent = watches.filter((_, index) => stored[index]);
      for (const watch of unspent) change.delete(watch);
      queueNotice(
        backend,
        change,
        unspent.map((watch) => watch.id),
        newcomerNotice(cityId),
      );
    });
  }
}
