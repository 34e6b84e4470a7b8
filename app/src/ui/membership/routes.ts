import type { ContextRoutes } from '../runtime';

export const membershipRoutes: ContextRoutes = {};
