import type { ContextRoutes } from '../runtime';

export const moderationRoutes: ContextRoutes = {};
