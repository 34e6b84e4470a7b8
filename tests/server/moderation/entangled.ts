import { randomUUID } from 'node:crypto';
import {
  catalogueOperations,
  eventsOperations,
  matchingOperations,
  moderationOperations,
  notificationsOperations,
  spotsOperations,
} from '@bahane/domain';
import { addEvent } from '../../../dev/seed/events';
import { addPhone } from '../../../dev/seed/notifications';
import { communityOn, MODA } from './community';

/** Two members who have each done all that a member can do in public, around each other. */
export async function addEntangledPair(stage) {
  const { addAdmin, setPhoto, submitVenue, suggestCoffee } = communityOn(stage);
  const { call } = stage;
  const join = (member, { id }) => call(member, eventsOperations.joinEvent, { eventId: id });
  const addPerson = async (displayName) => {
    const member = await stage.addMember({ displayName, position: MODA, tier: 'premium' });
    await call(member, notificationsOperations.chooseNotice, { kind: 'coffeeNow', wanted: true });
    return { ...member, photoId: await setPhoto(member), phone: await addPhone(stage, member) };
  };
  const [admin, ...pair] = await Promise.all([addAdmin(), addPerson('Zümrüt'), addPerson('Bartu')]);

  const verdict = { status: 'approved' };
  const [{ id: venueId }, { id: coffeeId }] = await Promise.all([
    submitVenue(pair[0]),
    suggestCoffee(pair[0]),
  ]);
  await call(admin, moderationOperations.reviewVenue, { id: venueId, verdict });
  await call(admin, moderationOperations.reviewCoffee, { id: coffeeId, verdict });

  const place = { venueId, name: '', position: MODA };
  const gathering = { title: 'Filtre molası', mood: 'chatty', place, capacity: 4 } as const;
  const hostNow = (member) =>
    call(member, eventsOperations.hostCoffeeNow, {
      ...gathering,
      clientId: randomUUID(),
      startsInMinutes: 15,
    });
  const host = (member, capacity, matchIds: string[] = []) =>
    addEvent(stage, member, { ...gathering, capacity, matchIds });

  const festival = await host(admin, 20);
  const [a, b] = await Promise.all(
    pair.map(async (member) => {
      await call(member, spotsOperations.recommendVenue, { venueId, tip: 'Filtresi harika' });
      await call(member, catalogueOperations.likeCoffee, { coffeeId, liked: true });
      await call(member, matchingOperations.dealCards, {});
      await join(member, festival);
      return {
        ...member,
        event: await host(member, 20),
        joinedEvent: await host(member, 20),
        coffeeNow: await hostNow(member),
      };
    }),
  );
  await Promise.all([join(a, b.joinedEvent), join(b, a.joinedEvent)]);
  return { a, b, admin, venueId, coffeeId, festival, host, hostNow, join };
}
