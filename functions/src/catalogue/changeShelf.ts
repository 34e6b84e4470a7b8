import { shelfItemId, type Profile, type ShelfItem } from '@bahane/domain';
import { commitIfUnchanged, type Backend } from '../runtime';
import { shelfItems } from './collections';

/** A coffee stays on the shelf while it is scanned or liked. */
export function changeShelf(
  { db, clock }: Backend,
  { id: memberId, cityId }: Profile,
  coffeeId: string,
  edit: (item: ShelfItem, now: number) => Partial<ShelfItem>,
): Promise<void> {
  return commitIfUnchanged(db, async (change) => {
    const ref = shelfItems(db).doc(shelfItemId(memberId, coffeeId));
    const blank = { memberId, coffeeId, scannedAt: null, liked: false, touchedAt: 0 };
    const before = { ...blank, ...(await change.read(ref)), cityId };
    const after = { ...before, ...edit(before, clock.now()) };
    if (after.liked || after.scannedAt) change.set(ref, after);
    else change.delete(ref);
  });
}
