import { accountRoutes } from '../account/routes';
import { businessRoutes } from '../business/routes';
import { catalogueRoutes } from '../catalogue/routes';
import { chatRoutes } from '../chat/routes';
import { eventsRoutes } from '../events/routes';
import { matchingRoutes } from '../matching/routes';
import { membershipRoutes } from '../membership/routes';
import { moderationRoutes } from '../moderation/routes';
import { notificationsRoutes } from '../notifications/routes';
import { safetyRoutes } from '../safety/routes';
import { spotsRoutes } from '../spots/routes';
import type { ContextRoutes, Routes, ScreenRoute, Standing } from '../runtime';

export const CONTEXTS: ContextRoutes[] = [
  accountRoutes,
  membershipRoutes,
  safetyRoutes,
  notificationsRoutes,
  matchingRoutes,
  catalogueRoutes,
  spotsRoutes,
  chatRoutes,
  eventsRoutes,
  businessRoutes,
  moderationRoutes,
];

const SCREENS = CONTEXTS.flatMap(({ screens }) =>
  Object.entries(screens ?? {}).map(([name, route]) => ({
    name,
    ...(route as ScreenRoute<keyof Routes>),
  })),
);

/** The screens that exist for a standing. One made for it alone comes first, and so opens first. */
export function screensFor(standing: Standing) {
  const standings: Standing[] = standing === 'admin' ? ['member', 'admin'] : [standing];
  return SCREENS.map((screen) => ({ ...screen, for: screen.for ?? ['member' as const] }))
    .filter((screen) => screen.for.some((one) => standings.includes(one)))
    .sort((a, b) => a.for.length - b.for.length);
}
