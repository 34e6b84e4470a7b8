import type { MemberSummary } from '@bahane/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { MessageRow } from '../../../core/chat';
import { Badge, space, Stack } from '../../design';
import { PhotoBubble } from '../photos/PhotoBubble';
import { Bubble } from './Bubble';
import { EventCard } from './EventCard';
import { MessageStatus } from './MessageStatus';

interface MessageItemProps {
  row: MessageRow;
  matchId: string;
  partner: MemberSummary | null;
  onChoose: (row: MessageRow) => void;
}

export const MessageItem = memo(function MessageItem({
  row,
  matchId,
  partner,
  onChoose,
}: MessageItemProps) {
  const { t } = useTranslation('chat');
  const { message, isOwn, outgoing, endsRun } = row;
  const sender = isOwn ? t('you') : (partner?.displayName ?? t('deletedMember'));

  return (
    <Stack
      gap="xxs"
      align={isOwn ? 'flex-end' : 'flex-start'}
      style={{ paddingBottom: endsRun ? space.xs : space.xxs }}
    >
      {message.kind === 'text' && (
        <Bubble
          text={message.text}
          isOwn={isOwn}
          isUnsent={outgoing?.status === 'failed'}
          menu={{ label: `${sender}: ${message.text}`, open: () => onChoose(row) }}
        />
      )}
      {message.kind === 'photo' && (
        <PhotoBubble
          {...{ matchId, message, sender, isOwn, outgoing }}
          onMenu={() => onChoose(row)}
        />
      )}
      {message.kind === 'event' && <EventCard eventId={message.eventId} />}
      {message.kind === 'removed' && <Badge icon="slash" label={t('preview.removed')} />}
      <MessageStatus row={row} matchId={matchId} partnerId={partner?.id} />
    </Stack>
  );
});
