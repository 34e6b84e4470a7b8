import { businessOperations } from '@bahane/domain';
import { grantHolding } from '../../../dev/seed/business';
import { addVenue } from '../../../dev/seed/spots';
import { useStage } from '../../support/stage';

/** A stage, and the businesses on it. */
export function useShops() {
  const stage = useStage();
  const addOwner = (spec = {}) =>
    stage.addMember({ displayName: 'Selin', tier: 'business', ...spec });
  return {
    stage,
    addOwner,
    read: async (path) => (await stage.db.doc(path).get()).data(),
    view: (member, page) => stage.call(member, businessOperations.recordView, page),
    async addOwnedCafe(spec = {}) {
      const [owner, venue] = await Promise.all([addOwner(), addVenue(stage, spec)]);
      const cafe = { kind: 'venue', id: venue.id } as const;
      await grantHolding(stage, owner, cafe);
      return {
        owner,
        venue,
        cafe,
        place: { venueId: venue.id, name: '', position: venue.position },
      };
    },
  };
}
