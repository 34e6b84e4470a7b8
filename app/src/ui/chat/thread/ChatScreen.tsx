import { useTranslation } from 'react-i18next';
import { EmptyState, Pending, Screen } from '../../design';
import type { ScreenProps } from '../../runtime';
import { useLeaveChat } from '../useLeaveChat';
import { Conversation } from './Conversation';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useMatch } from './useMatch';

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { t } = useTranslation('chat');

  const { match, isError, refetch } = useMatch(route.params.matchId);
  const leave = useLeaveChat();

  if (match) return <Conversation key={match.id} match={match} />;
  return (
    <Screen>
      {match === null ? (
        <EmptyState
          scene="chats"
          title={t('ended.title')}
          message={t('ended.message')}
          action={{ label: t('ended.back'), onPress: leave }}
        />
      ) : (
        <Pending failed={isError} onRetry={refetch} skeleton={<ThreadSkeleton />} />
      )}
    </Screen>
  );
}
