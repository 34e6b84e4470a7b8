import { BREW_METHODS, TASTE_NOTES } from '@bahane/domain';
import { range } from 'es-toolkit';
import { addCatalogue } from '../../../dev/seed/catalogue';
import { MODA } from '../../../dev/seed/events';
import { addPhone } from '../../../dev/seed/notifications';
import { GUJI } from '../../../dev/seed/sampleCoffees';
import { inventVenue, saveVenues } from '../../../dev/seed/spots';
import { diceOf } from './dice';
import { openLedger } from './ledger';
import { unreliablePhone } from './unreliablePhone';

const MEMBERS = 100;
const VENUES = 3;
/** Members mostly deal with their own circle, so that their calls collide. */
const CIRCLE_SIZE = 4;

const idOf = (index: number) => `member-${String(index).padStart(3, '0')}`;

/** Members of every tier, two of them moderators, with a few cafes and a coffee. */
export async function addTown(stage, seed: string) {
  const venues = range(VENUES).map((index) => inventVenue(stage, { id: `cafe-${index}` }));
  await Promise.all([saveVenues(stage, venues), addCatalogue(stage, [GUJI])]);
  const ledger = openLedger(stage);
  const town = {
    stage,
    ledger,
    memberIds: range(MEMBERS).map(idOf),
    venueIds: venues.map(({ id }) => id),
    eventIds: [],
  };

  async function addResident(id: string, index: number) {
    const dice = diceOf(seed, id);
    const profile = await stage.addMember({
      id,
      // A name holds the id, so one search finds either in a reply or a push.
      displayName: id,
      position: MODA,
      methods: [dice.oneOf(BREW_METHODS)],
      tasteNotes: [dice.oneOf(TASTE_NOTES)],
      role: index % 50 === 0 ? 'admin' : 'user',
      tier: ['business', 'premium', 'premium'][index % 10],
    });
    const circleStart = index - (index % CIRCLE_SIZE);
    return {
      id,
      dice,
      isFree: index % 10 > 2,
      isModerator: profile.role === 'admin',
      circle: town.memberIds
        .slice(circleStart, circleStart + CIRCLE_SIZE)
        .filter((one) => one !== id),
      pushToken: (await addPhone(stage, profile)).token,
      ...unreliablePhone(stage, ledger, profile, dice),
    };
  }

  return { ...town, members: await Promise.all(town.memberIds.map(addResident)) };
}
