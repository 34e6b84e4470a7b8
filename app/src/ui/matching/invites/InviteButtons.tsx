import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton, Row, useIsNarrow } from '../../design';
import { useIsOnline } from '../../runtime';

interface InviteButtonsProps {
  onInvite: () => unknown;
  onAddNote: () => unknown;
  busy?: boolean;
  leading?: ReactNode;
}

export function InviteButtons({ onInvite, onAddNote, busy, leading }: InviteButtonsProps) {
  const { t } = useTranslation('matching');
  const disabled = !useIsOnline();
  // On a narrow phone the cup would push the label onto a second line.
  const icon = useIsNarrow() ? undefined : 'cup';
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
