import {
  canSeeAttendee,
  canSeeEvent,
  holdsSeat,
  Refusal,
  scoreCompatibility,
  summaryOf,
  type CoffeeEvent,
  type EventPerson,
  type EventViewer,
  type Profile,
} from '@bahane/domain';
import { filterAsync } from 'es-toolkit';
import { readTier } from '../membership';
import { fingerprint, type Backend } from '../runtime';
import { blockedIdsOf } from '../safety';
import { events } from './collections';

export async function readViewer<Member extends { id: string }>(
  backend: Backend,
  member: Member,
): Promise<Member & EventViewer> {
  const [tier, blockedIds] = await Promise.all([
    readTier(backend, member.id),
    blockedIdsOf(backend.db, member.id),
  ]);
  return { ...member, tier, blockedIds };
}

/** An event that is hidden from the viewer is refused exactly like one that does not exist. */
export function requireVisible(
  event: CoffeeEvent | undefined,
  viewer: EventViewer,
  now: number,
): CoffeeEvent {
  if (!event || !canSeeEvent(event, viewer, now)) throw new Refusal('not-found');
  return event;
}

export async function readVisibleEvent(backend: Backend, caller: Profile, eventId: string) {
  const [viewer, stored] = await Promise.all([
    readViewer(backend, caller),
    events(backend.db).doc(eventId).get(),
  ]);
  return { viewer, event: requireVisible(stored.data(), viewer, backend.clock.now()) };
}

/** Those of these members who may be told of the event. */
export function whoCanSee(
  backend: Backend,
  event: CoffeeEvent,
  memberIds: string[],
): Promise<string[]> {
  return filterAsync(
    memberIds,
    async (id) =>
      holdsSeat(event, id) ||
      canSeeEvent(event, await readViewer(backend, { id }), backend.clock.now()),
  );
}

/** An attendee as the viewer is shown them, or null if they are not. */
export function personAt(
  event: CoffeeEvent,
  attendee: Profile | undefined,
  viewer: Profile & EventViewer,
  now: number,
): EventPerson | null {
  if (!attendee || !canSeeAttendee(event, attendee, viewer)) return null;
  const score = attendee.id === viewer.id ? null : scoreCompatibility(viewer, attendee, now).total;
  return { ...summaryOf(attendee), score };
}

/** Stands for a guest at one event, and tells nothing of who they are or where else they go. */
export const aliasAt = (backend: Backend, event: CoffeeEvent, memberId: string): string =>
  fingerprint(backend, 'guest', event.id, memberId);
