import type { ContextRoutes } from '../runtime';
import { PaywallScreen } from './PaywallScreen';
import type { PaywallReason } from './usePaywall';

declare module '../runtime/routes' {
  interface Routes {
    Paywall: { reason?: PaywallReason } | undefined;
  }
}

export const membershipRoutes: ContextRoutes = {
  screens: {
    Paywall: {
      component: PaywallScreen,
      path: 'membership',
      options: { animation: 'slide_from_bottom' },
    },
  },
};
