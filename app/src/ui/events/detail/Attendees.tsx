import { isGoing, isShownToStrangers, type Attendee, type EventSummary } from '@bahane/domain';
import { uniq } from 'es-toolkit/array/uniq';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../../core/events';
import { useOwnProfile } from '../../account';
import { Button, ConfirmSheet, Notice, Section, SectionPending, Stack, Text } from '../../design';
import { useAttempt } from '../../runtime';
import { SafetyMenu, useUnblocked } from '../../safety';
import { AttendeeRow, UnseenGuestRow } from './attendeeRows';

type Guest = Pick<Attendee, 'id' | 'displayName'>;

interface AttendeesProps {
  event: EventSummary;
  /** False while the live seats are ahead of what has been fetched. */
  isCurrent: boolean;
  canRemove: boolean;
}

function RemoveSheet({
  eventId,
  guest,
  onClose,
}: {
  eventId: string;
  guest: Guest;
  onClose: () => void;
}) {
  const { t } = useTranslation('events');
  const attempt = useAttempt();
  const [remove, { isLoading }] = eventsApi.useRemoveAttendeeMutation();
  const confirm = async () => {
    if (await attempt(remove({ eventId, memberId: guest.id }))) onClose();
  };
  return (
    <ConfirmSheet
      open
      danger
      title={guest.displayName}
      message={t('hosting.removeMessage')}
      confirmLabel={t('hosting.removeConfirm')}
      busy={isLoading}
      onConfirm={confirm}
      onClose={onClose}
    />
  );
}

export function Attendees({ event, isCurrent, canRemove }: AttendeesProps) {
  const { t } = useTranslation('events');
  const list = eventsApi.useAttendeesInfiniteQuery(event.id);
  const pages = list.currentData?.pages;
  const fetched = pages?.flatMap((page) => page.attendees);
  const aliases = canRemove && pages ? uniq(pages.flatMap((page) => page.aliases)) : [];
  const attendees = useUnblocked(fetched && uniqBy(fetched, ({ id }) => id), ({ id }) => id);
  const [chosen, setChosen] = useState<Attendee>();
  const [removing, setRemoving] = useState<Guest>();
  const isComplete = isCurrent && !list.hasNextPage && !list.isFetching;
  const unseen = attendees && isComplete ? event.seatsTaken - attendees.length - aliases.length : 0;
  const isShown = isShownToStrangers(useOwnProfile());
  const isUnnamed = !isShown && isGoing(event) && event.visibility === 'public';
  const removal = {
    label: t('hosting.remove'),
    icon: 'user-minus',
    onPress: () => setRemoving(chosen),
  } as const;

  return (
    <Section
      title={t('detail.going')}
      hint={t('seats.taken', { taken: event.seatsTaken, capacity: event.capacity })}
    >
      <Stack>
        {attendees?.map((attendee) => (
          <AttendeeRow key={attendee.id} attendee={attendee} onMenu={() => setChosen(attendee)} />
        ))}
        {aliases.map((id) => (
          <UnseenGuestRow
            key={id}
            onRemove={() => setRemoving({ id, displayName: t('hosting.unseenGuest') })}
          />
        ))}
        {!attendees && <SectionPending query={list} />}
        {list.hasNextPage && (
          <Button
            compact
            variant="text"
            label={t('detail.showMore')}
            busy={list.isFetchingNextPage}
            onPress={list.fetchNextPage}
          />
        )}
        {unseen > 0 && <Text tone="secondary">{t('detail.unseen', { count: unseen })}</Text>}
      </Stack>
      {isUnnamed && <Notice icon="eye-off" message={t('detail.unnamed')} />}
      <SafetyMenu
        open={Boolean(chosen)}
        onClose={() => setChosen(undefined)}
        member={chosen}
        actions={canRemove ? [removal] : []}
      />
      {removing && (
        <RemoveSheet eventId={event.id} guest={removing} onClose={() => setRemoving(undefined)} />
      )}
    </Section>
  );
}
