import type { ContextRoutes } from '../runtime';

export const notificationsRoutes: ContextRoutes = {};
