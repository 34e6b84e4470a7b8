import { randomUUID } from 'node:crypto';
import { businessOperations, HOUR, moderationOperations } from '@bahane/domain';
import { idOfNames } from '@bahane/functions/src/catalogue';
import { addCatalogue, GUJI_ID } from '../../../dev/seed/catalogue';
import { addEvent, MODA } from '../../../dev/seed/events';
import { addMatch } from '../../../dev/seed/matching';
import { GUJI, withCheckDigit } from '../../../dev/seed/sampleCoffees';
import { addVenue, openOn } from '../../../dev/seed/spots';
import { communityOn, inventPhoto } from '../moderation/community';

/**
 * A caller who may do everything, and values that take an operation past its first checks, so that
 * the one odd part of an input gets as far as it can.
 */
export async function addRealValues(stage) {
  const { addAdmin, queue, report, submitVenue, suggestCoffee } = communityOn(stage);
  const [caller, other, venue] = await Promise.all([
    addAdmin({ tier: 'business' }),
    addAdmin(),
    addVenue(stage),
    addCatalogue(stage, [GUJI]),
  ]);
  const brandId = idOfNames(GUJI.roaster);
  const target = { kind: 'venue', id: venue.id };
  for (const page of [target, { kind: 'brand', id: brandId }]) {
    const evidence = 'My name is on the lease.';
    await stage.call(caller, businessOperations.claimHolding, { target: page, evidence });
  }
  for (const { id } of await queue(other, 'claim')) {
    await stage.call(other, moderationOperations.reviewClaim, {
      id,
      verdict: { status: 'approved' },
    });
  }
  const time = { startsAt: stage.now() + HOUR, endsAt: stage.now() + 2 * HOUR };
  let serial = 0;
  const newGtin = () => withCheckDigit(`0869998${String(++serial).padStart(6, '0')}`);

  const known = {
    ...target,
    target,
    time,
    brandId,
    venueId: venue.id,
    roasterId: brandId,
    coffeeId: GUJI_ID,
    originId: 'ethiopia',
    gtin: newGtin(),
    memberId: other.id,
    targetId: other.id,
    matchId: (await addMatch(stage, caller, other)).id,
    eventId: (await addEvent(stage, caller, { time })).id,
    email: 'deniz@bahane.test',
    home: { cityId: '34', district: 'Kadıköy' },
    birthYear: 1996,
    position: MODA,
    hours: openOn([0], 9, 18),
    photo: await inventPhoto(),
  };

  const withClientId = () => ({ clientId: randomUUID() });
  /** For operations that would take a second call for a repeat of the first. */
  const unused = {
    createEvent: withClientId,
    hostCoffeeNow: async () => {
      await stage.db.doc(`coffeeNowHosts/${caller.id}`).delete();
      return withClientId();
    },
    sendPhoto: () => ({ id: randomUUID() }),
    sendInvite: async () => ({ memberId: (await stage.addMember()).id }),
    addVenue: () => ({ venueId: randomUUID() }),
    suggestCoffee: () => ({ gtin: newGtin() }),
    reviewVenue: async () => ({ id: (await submitVenue(other)).id }),
    reviewCoffee: async () => ({ id: (await suggestCoffee(other, ++serial)).id }),
    async resolveReport() {
      await report(caller, 'member', other.id, randomUUID());
      return { reportId: (await queue(caller, 'report'))[0].id };
    },
  };

  return { caller, known, unusedFor: async (name: string) => unused[name]?.() };
}
