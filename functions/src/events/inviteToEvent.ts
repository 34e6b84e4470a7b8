import { eventsOperations, partnerIn, type CoffeeEvent, type Profile } from '@bahane/domain';
import { compact, uniq } from 'es-toolkit';
import { postEventCard } from '../chat';
import { readActiveMatch } from '../matching';
import { queueNotice } from '../notifications';
import { operation, type Backend, type Change } from '../runtime';
import { changeEvent, requireHost, requireScheduled } from './changeEvent';
import { noticeOf } from './notices';
import { whoCanSee } from './viewer';

/** Invites the other member of each active match, once, by push and by a card in their chat. */
export async function inviteMatches(
  backend: Backend,
  change: Change,
  before: CoffeeEvent,
  { host, matchIds }: { host: Profile; matchIds: string[] },
): Promise<CoffeeEvent> {
  const matches = await Promise.all(
    uniq(matchIds).map((id) => readActiveMatch(backend.db, id, host.id)),
  );
  const knownIds = [...before.attendeeIds, ...before.inviteeIds, ...before.removedIds];
  const guests = compact(matches).flatMap((match) => {
    const id = partnerIn(match, host.id)?.id;
    return id && !knownIds.includes(id) ? [{ id, matchId: match.id }] : [];
  });
  if (guests.length === 0) return before;

  const guestIds = guests.map(({ id }) => id);
  const event = { ...before, inviteeIds: [...before.inviteeIds, ...guestIds] };
  const toldIds = await whoCanSee(backend, event, guestIds);
  queueNotice(backend, change, toldIds, noticeOf('invited', event, host));
  await Promise.all(
    guests
      .filter(({ id }) => toldIds.includes(id))
      .map(({ matchId }) =>
        postEventCard(backend, change, { matchId, senderId: host.id, eventId: event.id }),
      ),
  );
  return event;
}

export const inviteToEvent = operation(
  eventsOperations.inviteToEvent,
  (backend, host, { eventId, matchIds }) =>
    changeEvent(backend, host, eventId, (change, event) => {
      requireHost(event, host);
      requireScheduled(event, backend);
      return inviteMatches(backend, change, event, { host, matchIds });
    }),
);
