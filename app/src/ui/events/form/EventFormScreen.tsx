import { EVENT_SEATS, EVENT_TYPES, repeatedEventTime } from '@bahane/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { eventDraftChanged, selectEventDraft, type EventDraft } from '../../../core/events';
import { liveMatch } from '../../../core/matching';
import { Notice, Pending, Screen } from '../../design';
import { useOwnProfile } from '../../account';
import { useAppDispatch, useAppSelector, useLive, useNow, type ScreenProps } from '../../runtime';
import { useVenue } from '../../spots';
import { MissingEvent } from '../detail/MissingEvent';
import { useEventDetail } from '../detail/useEventDetail';
import { blankDraft, draftOf } from './drafts';
import { EventForm } from './EventForm';
import { placeAt } from './PlaceField';

interface Start {
  blank: EventDraft;
}

function Edit({ eventId }: { eventId: string }) {
  const { t } = useTranslation('events');
  const { detail, ...missing } = useEventDetail(eventId);
  if (!detail) return <MissingEvent {...missing} />;
  if (detail.event.role !== 'host') return <MissingEvent {...missing} isGone />;
  return (
    <EventForm
      title={t('hosting.edit')}
      initial={draftOf(detail.event)}
      editing={detail.event}
      invitedIds={detail.inviteeIds}
    />
  );
}

function Copy({ eventId }: { eventId: string }) {
  const { t } = useTranslation('events');
  const now = useNow();
  const { detail, ...missing } = useEventDetail(eventId);
  if (!detail) return <MissingEvent {...missing} />;
  const time = repeatedEventTime(detail.event, now);
  return <EventForm title={t('form.createTitle')} initial={{ ...draftOf(detail.event), time }} />;
}

function WithMatch({ blank, matchId }: Start & { matchId: string }) {
  const { t } = useTranslation('events');
  const match = useLive(liveMatch, matchId).data;
  const forTwo = { capacity: EVENT_SEATS.min, visibility: 'inviteOnly' } as const;
  return (
    <EventForm
      title={t('form.planTitle')}
      initial={{ ...blank, ...forTwo, title: t('form.plannedTitle'), matchIds: [matchId] }}
      sharedMethods={match?.score.shared.methods}
    />
  );
}

function AtVenue({ blank, venueId }: Start & { venueId: string }) {
  const { t } = useTranslation('events');
  const { venue, ...pending } = useVenue(venueId);
  if (venue === undefined) {
    return (
      <Screen modal title={t('form.createTitle')}>
        <Pending {...pending} />
      </Screen>
    );
  }
  return (
    <EventForm
      title={t('form.createTitle')}
      initial={venue ? { ...blank, place: placeAt(venue) } : blank}
    />
  );
}

function FromDraft({ blank }: Start) {
  const { t } = useTranslation('events');
  const dispatch = useAppDispatch();
  const [resumed, setResumed] = useState(useAppSelector(selectEventDraft));
  const startOver = () => {
    dispatch(eventDraftChanged(null));
    setResumed(null);
  };
  return (
    <EventForm
      keepsDraft
      key={resumed ? 'resumed' : 'blank'}
      title={t('form.createTitle')}
      initial={resumed ?? blank}
      notice={
        resumed && (
          <Notice
            message={t('form.draft')}
            action={{ label: t('form.startOver'), onPress: startOver }}
          />
        )
      }
    />
  );
}

export function EventFormScreen({ route }: ScreenProps<'EventForm'>) {
  const { t } = useTranslation('events');
  const { eventId, matchId, venueId, copyOf } = route.params ?? {};
  // A link can name any type.
  const type = EVENT_TYPES.find((known) => known === route.params?.type);
  const blank = blankDraft(useOwnProfile(), useNow(), type);
  if (eventId) return <Edit eventId={eventId} />;
  if (copyOf) return <Copy eventId={copyOf} />;
  if (matchId) return <WithMatch blank={blank} matchId={matchId} />;
  if (venueId) return <AtVenue blank={blank} venueId={venueId} />;
  return type ? (
    <EventForm title={t('form.createTitle')} initial={blank} />
  ) : (
    <FromDraft blank={blank} />
  );
}
