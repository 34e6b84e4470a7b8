import { compact } from 'es-toolkit/array/compact';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { selectDraft, type ChatSummary } from '../../../core/chat';
import { CountBadge, Row, space, Stack, Tappable, Text, type Tone } from '../../design';
import { useAppNavigation, useAppSelector, useTimeText } from '../../runtime';
import { PartnerAvatar } from '../PartnerAvatar';

function usePreview({ matchId, last, unreadCount, hasUnsent }: ChatSummary): {
  text: string;
  tone: Tone;
} {
  const { t } = useTranslation('chat');
  const draft = useAppSelector((state) => selectDraft(state, matchId)).trim();
  const said = !last || last.kind === 'text' ? (last?.excerpt ?? '') : t(`preview.${last.kind}`);
  if (unreadCount > 0) return { text: said, tone: 'primary' };
  if (hasUnsent) return { text: t('preview.unsent'), tone: 'danger' };
  if (draft) return { text: t('preview.draft', { text: draft }), tone: 'accent' };
  return { text: last?.isOwn ? t('preview.own', { text: said }) : said, tone: 'secondary' };
}

export const ChatRow = memo(function ChatRow({ chat }: { chat: ChatSummary }) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const { matchId, partner, unreadCount: count, activeAt } = chat;
  const preview = usePreview(chat);
  const name = partner?.displayName ?? t('deletedMember');
  const time = useTimeText().brief(activeAt);

  return (
    <Tappable
      aria-label={compact([name, count > 0 && t('unread', { count }), preview.text, time]).join(
        ', ',
      )}
      onPress={() => navigation.navigate('Chat', { matchId })}
      style={styles.row}
    >
      <PartnerAvatar partner={partner} size={52} />
      <Stack flex gap="xxs">
        <Row gap="xs">
          <Text
            flex
            variant="subheading"
            tone={partner ? 'primary' : 'secondary'}
            numberOfLines={1}
          >
            {name}
          </Text>
          <Text variant="caption" tone={count > 0 ? 'accent' : 'secondary'}>
            {time}
          </Text>
        </Row>
        <Row gap="xs">
          <Text flex variant={count > 0 ? 'label' : 'body'} tone={preview.tone} numberOfLines={1}>
            {preview.text}
          </Text>
          <CountBadge count={count} />
        </Row>
      </Stack>
    </Tappable>
  );
}, isEqual);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.xs },
});
