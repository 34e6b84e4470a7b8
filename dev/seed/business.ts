import {
  businessOperations,
  DAY,
  moderationOperations,
  scatter,
  type Holding,
  type Profile,
} from '@bahane/domain';
import { claimOf, visitorAfterView, visitorOf } from '@bahane/functions/src/business';
import { profiles, readAll } from '@bahane/functions/src/runtime';
import { venues } from '@bahane/functions/src/spots';
import { chunk, range } from 'es-toolkit';
import { ROASTERS } from './catalogue';
import { PERSONAS } from './personas';
import type { Stage } from './stage';

export const EVIDENCE = 'I run it. Call the shop on 0216 000 00 00 and ask for me.';
const VISITORS_PER_COMMIT = 400;
const CUSTOMERS = 90;
const DAYS_OF_HISTORY = 60;

/** Claims a page and has the claim approved, as the app would. */
export async function grantHolding(
  stage: Stage,
  owner: { id: string },
  target: Holding,
  moderator?: { id: string; role: string },
): Promise<void> {
  await stage.call(owner, businessOperations.claimHolding, { target, evidence: EVIDENCE });
  await stage.call(
    moderator ?? (await stage.addMember({ role: 'admin' })),
    moderationOperations.reviewClaim,
    {
      id: claimOf(stage.backend, target, owner.id).id,
      verdict: { status: 'approved' },
    },
  );
}

/** Past views of a page. Each member's times come oldest first, one to a day. */
export async function saveViews(
  { db }: Stage,
  holding: Holding,
  views: { member: Profile; times: number[] }[],
): Promise<void> {
  for (const some of chunk(views, VISITORS_PER_COMMIT)) {
    const batch = db.batch();
    for (const {
      member,
      times: [first, ...later],
    } of some) {
      if (first === undefined) continue;
      const visitor = later.reduce(
        ({ days }, time) => visitorAfterView(holding, member, time, days),
        visitorAfterView(holding, member, first, []),
      );
      batch.set(visitorOf(db, holding, member.id), visitor);
    }
    await batch.commit();
  }
}

/** Two months of views that grow busier as today nears, with good days and bad. */
export function addViewHistory(stage: Stage, holding: Holding, members: Profile[]) {
  const chanceOn = (day: number) => (0.06 + 0.002 * day) * (0.6 + scatter(holding.id, day));
  const views = members.map((member) => ({
    member,
    times: range(1, DAYS_OF_HISTORY + 1)
      .filter((day) => scatter(holding.id, member.id, day) < chanceOn(day))
      .map((day) => stage.now() - (DAYS_OF_HISTORY - day) * DAY),
  }));
  return saveViews(stage, holding, views);
}

export async function seedBusiness(stage: Stage): Promise<void> {
  const { business: owner, admin } = PERSONAS;
  const brands = ROASTERS.slice(0, 1).map(({ id }): Holding => ({ kind: 'brand', id }));
  for (const brand of brands) await grantHolding(stage, owner, brand, admin);
  const buyer = await stage.addMember({ displayName: 'Nazlı', tier: 'business', language: 'tr' });
  await stage.call(buyer, businessOperations.claimHolding, {
    target: { kind: 'venue', id: 'cafe-2' },
    evidence: 'Geçen ay devraldım. Dükkânı 0216 000 00 00’dan arayıp beni sorabilirsiniz.',
  });

  const members = (await readAll(profiles(stage.db).limit(CUSTOMERS))).filter(
    ({ id }) => !(id in PERSONAS),
  );
  const cafes = await readAll(venues(stage.db).where('ownerId', '==', owner.id));
  for (const holding of [...brands, ...cafes.map(({ id }): Holding => ({ kind: 'venue', id }))]) {
    await addViewHistory(stage, holding, members);
  }
}
