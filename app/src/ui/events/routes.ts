import type { ContextRoutes } from '../runtime';

export const eventsRoutes: ContextRoutes = {};
