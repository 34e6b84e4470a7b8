import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button, IconButton, Row } from '../../design';
import { useIsOnline } from '../../runtime';

/** On a narrower phone the cup would push the label onto a second line. */
const ROOM_FOR_CUP = 360;

interface InviteButtonsProps {
  onInvite: () => unknown;
  onAddNote: () => unknown;
  busy?: boolean;
  leading?: ReactNode;
}

export function InviteButtons({ onInvite, onAddNote, busy, leading }: InviteButtonsProps) {
  const { t } = useTranslation('matching');
  const disabled = !useIsOnline();
  const icon = useWindowDimensions().width >= ROOM_FOR_CUP ? 'cup' : undefined;
  return (
    <Row gap="xs">
      {leading}
      <Button
        label={t('invite.action')}
        icon={icon}
        flex
        busy={busy}
        disabled={disabled}
        onPress={onInvite}
      />
      <IconButton
        icon="edit-2"
        large
        label={t('invite.addNote')}
        disabled={disabled}
        onPress={onAddNote}
      />
    </Row>
  );
}
