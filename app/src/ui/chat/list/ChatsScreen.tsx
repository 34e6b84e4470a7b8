import { useTranslation } from 'react-i18next';
import { EmptyState, PagedList, Screen, Section, Stack } from '../../design';
import { PushPrompt } from '../../notifications';
import { useAppNavigation } from '../../runtime';
import { ChatRow } from './ChatRow';
import { InvitesEntry } from './InvitesEntry';
import { NewMatches } from './NewMatches';
import { useChats } from './useChats';

export function ChatsScreen() {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const { newMatches, conversations, failed, refresh, loadMore } = useChats();
  const hasNewMatches = newMatches.length > 0;
  const hasConversations = Boolean(conversations?.length);
  const open = (matchId: string) => navigation.navigate('Chat', { matchId });
  const discover = {
    label: t('empty.discover'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Discover' }),
  };

  return (
    <Screen title={t('title')} scroll={false}>
      <PagedList
        items={conversations}
        keyOf={({ matchId }) => matchId}
        renderItem={(chat) => <ChatRow chat={chat} />}
        gap="xxs"
        failed={failed}
        onRefresh={refresh}
        onEndReached={loadMore}
        header={
          <Stack gap="lg">
            <Stack gap="sm">
              <InvitesEntry />
              {(hasNewMatches || hasConversations) && (
                <PushPrompt kind="message" reason={t('pushReason')} dismissible />
              )}
            </Stack>
            {hasNewMatches && <NewMatches chats={newMatches} onOpen={open} />}
            {hasConversations && <Section title={t('messages')} />}
          </Stack>
        }
        empty={
          hasNewMatches ? (
            <EmptyState scene="chats" title={t('silent.title')} message={t('silent.message')} />
          ) : (
            <EmptyState
              scene="chats"
              title={t('empty.title')}
              message={t('empty.message')}
              action={discover}
            />
          )
        }
      />
    </Screen>
  );
}
