import type { ContextRoutes } from '../runtime';
import { DiscoverScreen } from './discover/DiscoverScreen';
import { InvitesScreen } from './invites/InvitesScreen';
import { MemberScreen } from './member/MemberScreen';
import { MatchMomentScreen } from './moment/MatchMomentScreen';

declare module '../runtime/routes' {
  interface Routes {
    Invites: undefined;
    Member: { memberId: string };
    MatchMoment: { matchId: string };
  }
}

export const matchingRoutes: ContextRoutes = {
  tabs: { Discover: { component: DiscoverScreen } },
  screens: {
    Invites: { component: InvitesScreen, path: 'invites' },
    Member: { component: MemberScreen, path: 'members/:memberId' },
    MatchMoment: {
      component: MatchMomentScreen,
      path: 'matches/:matchId',
      options: { animation: 'fade' },
    },
  },
};
