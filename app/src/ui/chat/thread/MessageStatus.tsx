import { formatTime } from '@bahane/domain';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  digestPath,
  liveDigest,
  sendMessage,
  type MessageRow,
  type OutboxEntry,
} from '../../../core/chat';
import { Icon, size, space, Tappable, Text } from '../../design';
import { useAppDispatch, useLanguage, useLive, useProblemText } from '../../runtime';

interface MessageStatusProps {
  row: MessageRow;
  matchId: string;
  partnerId?: string;
}

/** The line under a message: why it waits, or the time at the end of a run. */
export function MessageStatus({ row, matchId, partnerId }: MessageStatusProps) {
  const { t } = useTranslation('chat');
  const language = useLanguage();
  const { message, outgoing, isOwn, isNewest, endsRun } = row;
  if (outgoing?.status === 'failed') return <Retry entry={outgoing} />;
  if (!endsRun) return null;

  const isSending = outgoing?.status === 'sending';
  return (
    <Text variant="caption" tone="secondary" style={styles.line}>
      {isSending ? t('status.sending') : formatTime(message.sentAt, 'time', language)}
      {isOwn && isNewest && !isSending && partnerId && (
        <Receipt
          digest={digestPath(partnerId, matchId)}
          sentAt={outgoing ? Infinity : message.sentAt}
        />
      )}
    </Text>
  );
}

function Receipt({ digest, sentAt }: { digest: string; sentAt: number }) {
  const { t } = useTranslation('chat');
  const readUpTo = useLive(liveDigest, digest).data?.readUpTo ?? 0;
  return ` · ${t(readUpTo >= sentAt ? 'status.seen' : 'status.sent')}`;
}

function Retry({ entry }: { entry: OutboxEntry }) {
  const { t } = useTranslation('chat');
  const dispatch = useAppDispatch();
  const problemText = useProblemText();
  return (
    <>
      {entry.problem?.kind === 'refusal' && (
        <Text role="alert" variant="caption" tone="secondary" align="right">
          {entry.problem.code === 'rate-limited' ? t('status.tooFast') : problemText(entry.problem)}
        </Text>
      )}
      <Tappable onPress={() => dispatch(sendMessage(entry))} style={styles.retry}>
        <Icon name="refresh-cw" size={14} tone="danger" />
        <Text variant="label" tone="danger">
          {t('status.retry')}
        </Text>
      </Tappable>
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.xxs },
  retry: {
    minHeight: size.target,
    marginTop: -space.xxs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
});
