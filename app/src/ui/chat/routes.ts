import type { ContextRoutes } from '../runtime';
import { ChatsScreen } from './list/ChatsScreen';
import { useChatsBadge } from './list/useBadges';
import { ChatPhotoScreen } from './photos/ChatPhotoScreen';
import { ChatScreen } from './thread/ChatScreen';

declare module '../runtime/routes' {
  interface Routes {
    Chat: { matchId: string };
    ChatPhoto: { matchId: string; messageId: string; isOwn: boolean };
  }
}

export const chatRoutes: ContextRoutes = {
  tabs: { Chats: { component: ChatsScreen, useBadge: useChatsBadge } },
  screens: {
    Chat: { component: ChatScreen, path: 'chats/:matchId' },
    ChatPhoto: { component: ChatPhotoScreen, options: { animation: 'fade' } },
  },
};
