import type { Attendee } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { BlankAvatar, IconButton, ListRow } from '../../design';
import { MemberRow } from '../../matching';
import { ArrivalBadge } from '../ArrivalBadge';

export function AttendeeRow({ attendee, onMenu }: { attendee: Attendee; onMenu: () => void }) {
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

/** A guest whom the host is not shown, but still has a say over. */
export function UnseenGuestRow({ onRemove }: { onRemove: () => void }) {
  const { t } = useTranslation('events');
  return (
    <ListRow
      leading={<BlankAvatar />}
      title={t('hosting.unseenGuest')}
      subtitle={t('hosting.unseenGuestHint')}
      trailing={
        <IconButton
          variant="plain"
          icon="user-minus"
          label={t('hosting.remove')}
          onPress={onRemove}
        />
      }
    />
  );
}
