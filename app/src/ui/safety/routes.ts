import type { ContextRoutes } from '../runtime';
import { BlockedMembersScreen } from './BlockedMembersScreen';

declare module '../runtime/routes' {
  interface Routes {
    BlockedMembers: undefined;
  }
}

export const safetyRoutes: ContextRoutes = {
  screens: { BlockedMembers: { component: BlockedMembersScreen, path: 'blocked' } },
};
