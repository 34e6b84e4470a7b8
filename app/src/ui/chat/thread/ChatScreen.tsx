import { useTranslation } from 'react-i18next';
import { EmptyState, Pending, Screen } from '../../design';
import { useAppNavigation, type ScreenProps } from '../../runtime';
import { Conversation } from './Conversation';
import { ThreadSkeleton } from './ThreadSkeleton';
import { useMatch } from './useMatch';

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const { match, isError, refetch } = useMatch(route.params.matchId);
  const leave = () => navigation.popTo('Tabs', { screen: 'Chats' });

  if (match) return <Conversation key={match.id} match={match} onEnded={leave} />;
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
