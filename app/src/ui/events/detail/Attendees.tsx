import { isGoing, isShownToStrangers, type Attendee, type EventSummary } from '@bahane/domain';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { eventsApi } from '../../../core/events';
import { useOwnProfile } from '../../account';
import {
  Button,
  ConfirmSheet,
  IconButton,
  Notice,
  Section,
  SectionPending,
  Stack,
  Text,
} from '../../design';
import { MemberRow } from '../../matching';
import { useAttempt } from '../../runtime';
import { SafetyMenu, useUnblocked } from '../../safety';
import { ArrivalBadge } from '../ArrivalBadge';

interface AttendeesProps {
  event: EventSummary;
  /** False while the live seats are ahead of what has been fetched. */
  isCurrent: boolean;
  canRemove: boolean;
}

function AttendeeRow({ attendee, onMenu }: { attendee: Attendee; onMenu: () => void }) {
  const { t } = useTranslation('events');
  const { arrival, score, isHost, displayName: name } = attendee;
  return (
    <MemberRow
      member={attendee}
      score={score}
      detail={isHost ? t('detail.host') : undefined}
      badge={arrival && <ArrivalBadge arrival={arrival} />}
      trailing={
        score !== null && (
          <IconButton
            variant="plain"
            icon="more-horizontal"
            label={t('detail.personMenu', { name })}
            onPress={onMenu}
          />
        )
      }
    />
  );
}

function RemoveSheet({
  eventId,
  attendee,
  onClose,
}: {
  eventId: string;
  attendee: Attendee;
  onClose: () => void;
}) {
  const { t } = useTranslation('events');
  const attempt = useAttempt();
  const [remove, { isLoading }] = eventsApi.useRemoveAttendeeMutation();
  const confirm = async () => {
    if (await attempt(remove({ eventId, memberId: attendee.id }))) onClose();
  };
  return (
    <ConfirmSheet
      open
      danger
      title={attendee.displayName}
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
  const fetched = list.currentData?.pages.flatMap((page) => page.attendees);
  const attendees = useUnblocked(fetched && uniqBy(fetched, ({ id }) => id), ({ id }) => id);
  const [chosen, setChosen] = useState<Attendee>();
  const [removing, setRemoving] = useState<Attendee>();
  const isComplete = isCurrent && !list.hasNextPage && !list.isFetching;
  const unseen = attendees && isComplete ? event.seatsTaken - attendees.length : 0;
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
        <RemoveSheet
          eventId={event.id}
          attendee={removing}
          onClose={() => setRemoving(undefined)}
        />
      )}
    </Section>
  );
}
