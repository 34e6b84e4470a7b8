import { useAppNavigation } from '../runtime';

/** For a chat that has ended: the screens under it may be about the same person. */
export function useLeaveChat() {
  const navigation = useAppNavigation();
  return () => navigation.popTo('Tabs', { screen: 'Chats' });
}
