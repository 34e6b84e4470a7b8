import type { ContextRoutes } from '../runtime';
import { NotificationSettingsScreen } from './NotificationSettingsScreen';
import { PushWatcher } from './PushWatcher';

declare module '../runtime/routes' {
  interface Routes {
    NotificationSettings: undefined;
  }
}

export const notificationsRoutes: ContextRoutes = {
  screens: {
    NotificationSettings: { component: NotificationSettingsScreen, path: 'settings/notifications' },
  },
  watchers: [PushWatcher],
};
