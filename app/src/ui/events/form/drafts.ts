import {
  freshMood,
  USUAL_EVENT_MOOD,
  usualEventTime,
  EVENT_SEATS,
  type EventSummary,
  type EventType,
  type Profile,
} from '@bahane/domain';
import { pick } from 'es-toolkit/object/pick';
import type { EventDraft } from '../../../core/events';

export const blankDraft = (host: Profile, now: number, type: EventType = 'meetup'): EventDraft => ({
  title: '',
  description: '',
  type,
  mood: freshMood(host, now) ?? USUAL_EVENT_MOOD,
  time: usualEventTime(now),
  capacity: EVENT_SEATS.usual,
  visibility: 'public',
  ticketNote: '',
  earlyAccess: false,
  matchIds: [],
});

export const draftOf = (event: EventSummary): EventDraft => ({
  ...pick(event, ['title', 'description', 'type', 'mood', 'capacity', 'visibility', 'ticketNote']),
  time: pick(event, ['startsAt', 'endsAt']),
  place: { venueId: event.venueId, name: event.place.name, position: event.place.position },
  earlyAccess: event.earlyAccessUntil !== null,
  matchIds: [],
});
