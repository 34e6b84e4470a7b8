import { entitlementFrom, type Entitlement } from '@bahane/domain';
import { isEqual, unionBy } from 'es-toolkit';
import { readAll, type Backend, type Change } from '../runtime';
import { entitlements, purchaseRef, purchases, type Purchase } from './collections';

/** Writes an Entitlement together with all that other contexts derive from it. */
export async function writeEntitlement(
  backend: Backend,
  change: Change,
  entitlement: Entitlement,
): Promise<void> {
  change.set(entitlements(backend.db).doc(entitlement.userId), entitlement);
  for (const { entitlementChanged } of backend.steps)
    await entitlementChanged?.(backend, change, entitlement);
}

/** Brings a member's Entitlement in line with their purchases, of which `changed` are being written. */
export async function settleEntitlement(
  backend: Backend,
  change: Change,
  memberId: string,
  changed: Purchase[],
): Promise<Entitlement> {
  const { db, clock } = backend;
  const before = await change.hold(entitlements(db).doc(memberId));
  const stored = await readAll(purchases(db).where('memberId', '==', memberId));
  const latest = unionBy(changed, stored, (purchase) => purchaseRef(db, purchase).id);
  const own = latest.filter((purchase) => purchase.memberId === memberId);
  const entitlement = entitlementFrom(memberId, own, clock.now());
  if (!isEqual(before, entitlement)) await writeEntitlement(backend, change, entitlement);
  return entitlement;
}
