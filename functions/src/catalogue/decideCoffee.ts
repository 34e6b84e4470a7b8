import {
  COFFEE_LIMITS,
  fieldsOfCoffee,
  mergeCoffeeFields,
  type Coffee,
  type CoffeeFields,
} from '@bahane/domain';
import { changeEach, type Backend, type Change } from '../runtime';
import { brands, coffees } from './collections';
import { describeCoffee } from './describeCoffee';
import { pendingCoffees, pendingSuggestionsOf, type Decision, type Verdict } from './pending';
import { idOfNames } from './saveBrand';
import { saveCoffee, type CoffeeContent } from './saveCoffee';

/** The same roaster's coffee of the same name: the suggestion is another pack of it. */
async function findTwin(
  change: Change,
  { name, brandName }: CoffeeFields,
): Promise<Coffee | undefined> {
  if (!brandName) return undefined;
  const namesakes = coffees(change.db).where('nameKey', '==', idOfNames(brandName, name));
  const [found] = (await namesakes.where('status', '==', 'approved').limit(1).get()).docs;
  const twin = found && (await change.read(found.ref));
  return twin && twin.gtins.length < COFFEE_LIMITS.barcodes ? twin : undefined;
}

async function approve(
  change: Change,
  pending: Coffee,
  fields: CoffeeFields,
  now: number,
): Promise<CoffeeContent> {
  const twin = await findTwin(change, fields);
  if (!twin) return { ...pending, ...(await describeCoffee(change, fields, 'approved', now)) };

  change.delete(coffees(change.db).doc(pending.id));
  const merged = mergeCoffeeFields(fieldsOfCoffee(twin), fields);
  const gtins = [...twin.gtins, ...pending.gtins];
  return { ...twin, ...(await describeCoffee(change, merged, 'approved', now)), gtins };
}

/** A roaster that was suggested with this coffee alone has nothing left to wait for. */
export async function dropUnusedBrand(change: Change, brandId: string): Promise<void> {
  const ref = brands(change.db).doc(brandId);
  if ((await change.read(ref))?.status !== 'pending') return;
  const users = await pendingCoffees(change.db).where('brand.id', '==', brandId).limit(2).get();
  if (users.size < 2) change.delete(ref);
}

/** Null when the coffee no longer waits. Approving it approves its roaster too. */
export async function decideCoffee(
  { db, clock }: Backend,
  change: Change,
  coffeeId: string,
  verdict: Verdict<CoffeeFields>,
): Promise<Decision | null> {
  const pending = await change.read(coffees(db).doc(coffeeId));
  if (pending?.status !== 'pending') return null;

  const coffee =
    verdict.status === 'approved'
      ? await approve(change, pending, verdict.corrections ?? fieldsOfCoffee(pending), clock.now())
      : { ...pending, status: verdict.status };
  await saveCoffee(change, coffee);
  const keepsBrand = verdict.status === 'approved' && coffee.brand?.id === pending.brand?.id;
  if (pending.brand && !keepsBrand) await dropUnusedBrand(change, pending.brand.id);

  const waiting = pendingSuggestionsOf(db, coffeeId);
  const { docs } = await waiting.get();
  const reason = verdict.status === 'rejected' ? verdict.reason : null;
  const outcome = { status: verdict.status, reason, coffeeId: coffee.id };
  for (const { ref } of docs) change.update(ref, outcome);
  // For one that was made since the query.
  change.afterCommit(() => changeEach(waiting, (late, _, ref) => late.update(ref, outcome)));
  return { id: coffee.id, name: coffee.name, authorIds: docs.map((doc) => doc.data().authorId) };
}
